import { z } from 'zod'

/** Response header that holds the time at which the server fetched the data from its upstream. */
export const FETCHED_AT_HEADER = 'x-fetched-at'

/** ISO 8601 in UTC, such as `2027-01-10T12:00:00Z`. */
export const timestampSchema = z.iso.datetime()

export const nonEmptyTextSchema = z.string().min(1)
