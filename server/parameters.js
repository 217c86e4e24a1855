import { apodSchema, FIRST_APOD_DATE, translationSchema } from '../contracts/apod.js'
import { HOUR_MS } from '../utils/time.js'
import { FeedError } from './errors.js'

const MAX_UTC_OFFSET_MS = 14 * HOUR_MS
const dateSchema = apodSchema.shape.date

/** Accepts every date from the first entry to the latest local date on Earth. */
export function parseDateParameter(date, timeMs) {
  const maxTimeMs = timeMs + MAX_UTC_OFFSET_MS
  if (
    dateSchema.safeParse(date).success &&
    date >= FIRST_APOD_DATE &&
    Date.parse(date) <= maxTimeMs
  ) {
    return date
  }
  const maxDate = new Date(maxTimeMs).toISOString().slice(0, 10)
  const message = `Parameter date must be YYYY-MM-DD, from ${FIRST_APOD_DATE} to ${maxDate}`
  throw new FeedError(message, { statusCode: 400 })
}

export function parseLanguageParameter(lang) {
  const { options } = translationSchema.shape.lang
  if (!options.includes(lang)) {
    throw new FeedError(`Parameter lang must be one of ${options.join(', ')}`, { statusCode: 400 })
  }
  return lang
}
