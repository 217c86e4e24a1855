import { z } from 'zod'
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../utils/time.js'
import { nonEmptyTextSchema, timestampSchema } from './common.js'

export const KP_INTERVAL_MS = 3 * HOUR_MS
export const MAX_KP = 9
export const ASTEROID_DAY_COUNT = 7

/** The `craft` of people who belong to no space station expedition. */
export const OTHER_CRAFT = 'Other'

const tleSchema = z.object({
  line1: z.string().length(69),
  line2: z.string().length(69),
  fetchedAt: timestampSchema,
})

export const launchSchema = z.object({
  id: nonEmptyTextSchema,
  vehicle: nonEmptyTextSchema,
  mission: nonEmptyTextSchema,
  site: nonEmptyTextSchema,
  windowStart: timestampSchema,
  windowEnd: timestampSchema,
  liftoffTime: timestampSchema,
  // From `day` on, the three times are placeholders that only identify a period in UTC.
  liftoffPrecision: z.enum(['minute', 'hour', 'day', 'month', 'quarter', 'halfYear', 'year']),
  status: z.enum(['go', 'toBeConfirmed', 'toBeDetermined', 'hold', 'inFlight']),
  providerName: nonEmptyTextSchema.nullable(),
  missionDescription: nonEmptyTextSchema.nullable(),
})

/** `time` is the start of the 3-hour interval. */
export const kpReadingSchema = z.object({
  kp: z.number().min(0).max(MAX_KP),
  time: timestampSchema,
})

export const flareSchema = z.object({
  beginTime: timestampSchema,
  // These three are null while the flare is in progress.
  peakTime: timestampSchema.nullable(),
  endTime: timestampSchema.nullable(),
  peakClass: z
    .string()
    .regex(/^[ABCMX]\d+(\.\d+)?$/)
    .nullable(),
})

const kpSchema = z.object({
  current: kpReadingSchema,
  series: z
    .array(kpReadingSchema.extend({ isForecast: z.boolean() }))
    .refine((series) => series.some(({ isForecast }) => !isForecast), 'expected an observation'),
  flares: z.array(flareSchema),
  // Null distinguishes "the flare upstream failed" from "no flares occurred".
  flaresFetchedAt: timestampSchema.nullable(),
  fetchedAt: timestampSchema,
})

export const asteroidSchema = z.object({
  id: nonEmptyTextSchema,
  name: nonEmptyTextSchema,
  diameterMinM: z.number().positive(),
  diameterMaxM: z.number().positive(),
  missKm: z.number().positive(),
  speedKps: z.number().positive(),
  hazardous: z.boolean(),
  date: timestampSchema,
})

const crewSchema = z.object({
  count: z.int().nonnegative(),
  byCraft: z.array(
    z.object({
      craft: nonEmptyTextSchema,
      crewCount: z.int().positive(),
      crewNames: z.array(nonEmptyTextSchema),
    })
  ),
  fetchedAt: timestampSchema,
})

export const FEEDS = {
  iss_tle: { path: '/iss/tle', schema: tleSchema, refreshIntervalMs: 6 * HOUR_MS },
  launches: { path: '/launches', schema: z.array(launchSchema), refreshIntervalMs: HOUR_MS },
  kp: { path: '/kp', schema: kpSchema, refreshIntervalMs: 15 * MINUTE_MS },
  neo: { path: '/neo', schema: z.array(asteroidSchema), refreshIntervalMs: DAY_MS },
  crew: { path: '/crew', schema: crewSchema, refreshIntervalMs: HOUR_MS },
}
