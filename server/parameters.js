import { apodSchema, FIRST_APOD_DATE, translationSchema } from '../contracts/apod.js'
import { HOUR_MS } from '../utils/time.js'
import { FeedError } from './errors.js'

const MAX_UTC_OFFSET_MS = 14 * HOUR_MS

/** Accepts every date from the first entry to the latest local date on Earth. */
export function parseDateParameter(date, timeMs) {
  const maxDate = new Date(timeMs + MAX_UTC_OFFSET_MS).toISOString().slice(0, 10)
  if (!apodSchema.shape.date.safeParse(date).success || date < FIRST_APOD_DATE || date > maxDate) {
    const message = `Parameter date must be YYYY-MM-DD, from ${FIRST_APOD_DATE} to ${maxDate}`
    throw new FeedError(message, { statusCode: 400 })
  }
  return date
}

export function parseLanguageParameter(lang) {
  const { options } = translationSchema.shape.lang
  if (!options.includes(lang)) {
    throw new FeedError(`Parameter lang must be one of ${options.join(', ')}`, { statusCode: 400 })
  }
  return lang
}
