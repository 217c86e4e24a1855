import { z } from 'zod'
import { UpstreamError } from '../errors.js'

/** An absent, null, empty or mistyped value becomes null. */
export const optionalTextSchema = z.string().trim().min(1).nullable().catch(null)

function createValidationError(description, { issues: [{ path, message }] }) {
  return new UpstreamError(`${description} is invalid at "${path.join('.')}": ${message}`)
}

export function parseUpstreamValue(schema, value, description) {
  const { data, error } = schema.safeParse(value)
  if (error) throw createValidationError(description, error)
  return data
}

/** Drops malformed items. A list with only malformed items indicates a format change and throws. */
export function parseUpstreamList(itemSchema, list, description) {
  const results = parseUpstreamValue(z.array(z.unknown()), list, description).map((item) =>
    itemSchema.safeParse(item)
  )
  const items = results.filter(({ success }) => success).map(({ data }) => data)
  if (items.length === 0 && results.length > 0) {
    throw createValidationError(`Every item of ${description}`, results[0].error)
  }
  return items
}

export function sortByTime(items, fieldName) {
  return [...items].sort((a, b) => Date.parse(a[fieldName]) - Date.parse(b[fieldName]))
}
