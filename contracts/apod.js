// APOD is NASA's Astronomy Picture of the Day.
import { z } from 'zod'
import { getLocalDate, getZonedTimeMs } from '../utils/timeZone.js'
import { nonEmptyTextSchema, timestampSchema } from './common.js'

export const APOD_PATH = '/apod'
export const TRANSLATION_PATH = '/apod/translate'

export const FIRST_APOD_DATE = '1995-06-16'
export const APOD_LANGUAGE = 'en'
export const TRANSLATION_LANGUAGES = ['fr', 'es', 'it']

const PUBLICATION_TIME_ZONE = 'America/New_York'
const PUBLICATION_LOCAL_TIME = '00:05'

const webUrlSchema = z.url({ protocol: /^https?$/ })

export const apodSchema = z.object({
  date: z.iso.date(),
  title: nonEmptyTextSchema,
  explanation: z.string(),
  mediaType: z.enum(['image', 'video']),
  // The phone-sized image, or the page that plays the video.
  url: webUrlSchema,
  hdUrl: webUrlSchema.nullable(),
  // A still of the video; null for an image.
  thumbnailUrl: webUrlSchema.nullable(),
  credit: nonEmptyTextSchema.nullable(),
  fetchedAt: timestampSchema,
})

export const translationSchema = z.object({
  date: z.iso.date(),
  lang: z.enum([APOD_LANGUAGE, ...TRANSLATION_LANGUAGES]),
  text: z.string(),
  fetchedAt: timestampSchema,
})

/** The current date in NASA's time zone; no later entry can exist. */
export function getNasaDate(timeMs) {
  return getLocalDate(timeMs, PUBLICATION_TIME_ZONE)
}

/** The approximate time at which NASA publishes the entry of `date`. */
export function getPublicationTimeMs(date) {
  return getZonedTimeMs(date, PUBLICATION_LOCAL_TIME, PUBLICATION_TIME_ZONE)
}
