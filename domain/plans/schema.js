import { z } from 'zod'
import { isValidTimeZone } from '../../utils/timeZone.js'

export const SITE_MAX_LENGTH = 60
export const NOTES_MAX_LENGTH = 500
export const TARGET_MAX_LENGTH = 60
export const MAX_TARGET_COUNT = 40
// Keeps the record well under the 2 MB that Android can read back.
export const MAX_PLAN_COUNT = 1000

/** A character is a code point, so an emoji counts once although it is two UTF-16 units. */
export function countCharacters(text) {
  return [...text].length
}

function createTextSchema(maxLength) {
  return z
    .string()
    .trim()
    .refine((text) => countCharacters(text) <= maxLength, 'tooLong')
}

function createDegreesSchema(limit) {
  return z.number('required').min(-limit, 'outOfRange').max(limit, 'outOfRange')
}

/** The fields that the user edits. Each issue's message is an error code for the form. */
export const planFieldsSchema = z.object({
  // `date` and `startTime` are the wall-clock start in `timeZone`.
  date: z.iso.date('invalid'),
  startTime: z.iso.time({ precision: -1, error: 'invalid' }),
  site: createTextSchema(SITE_MAX_LENGTH).min(1, 'required'),
  lat: createDegreesSchema(90),
  lon: createDegreesSchema(180),
  timeZone: z.string('required').refine(isValidTimeZone, 'invalid'),
  // Each is the ID of a sky target, such as "planet:mars", or free text.
  targets: z.array(createTextSchema(TARGET_MAX_LENGTH).min(1)).max(MAX_TARGET_COUNT, 'tooMany'),
  notes: createTextSchema(NOTES_MAX_LENGTH),
})

export const sessionPlanSchema = planFieldsSchema.extend({
  id: z.string().min(1),
  createdAt: z.iso.datetime(),
  updatedAt: z.iso.datetime(),
})
