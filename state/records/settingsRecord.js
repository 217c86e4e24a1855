import { z } from 'zod'

import { LANGUAGES } from '../../domain/learn/taxonomy.js'
import {
  latitudeSchema,
  localTimeSchema,
  longitudeSchema,
  timeZoneSchema,
} from '../../utils/schemas.js'

export const NIGHT_MODES = ['off', 'on', 'auto']

export const settingsRecord = {
  key: 'settings',
  version: 1,
  schema: z
    .object({
      // `null` follows the device's language.
      language: z.enum(LANGUAGES).nullable(),
      nightMode: z.enum(NIGHT_MODES),
      nightModeOverride: z.object({ isNight: z.boolean(), expiresAtMs: z.number() }).nullable(),
      reminderTime: localTimeSchema.nullable(),
      lat: latitudeSchema.nullable(),
      lon: longitudeSchema.nullable(),
      timeZone: timeZoneSchema.nullable(),
      locationSource: z.enum(['device', 'manual', 'none']),
      equipment: z.enum(['eyes', 'binoculars', 'telescope']),
    })
    .refine(
      ({ lat, lon, timeZone, locationSource }) =>
        [lat, lon, timeZone].every((value) => (value === null) === (locationSource === 'none')),
      'lat, lon and timeZone must be null exactly when locationSource is "none"'
    ),
  defaultData: {
    language: null,
    nightMode: 'off',
    nightModeOverride: null,
    reminderTime: null,
    lat: null,
    lon: null,
    timeZone: null,
    locationSource: 'none',
    equipment: 'eyes',
  },
}
