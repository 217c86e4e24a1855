import { getLocalDate, isValidTimeZone } from '../../utils/timeZone.js'
import { planFieldsSchema } from './schema.js'

/**
 * Returns `{ fields }`, normalized, or `{ errorCodes }` by field name. A new plan must not be dated
 * before today at its site; an existing plan may be.
 */
export function validatePlanFields(input, { isNewPlan, nowMs }) {
  const { data, error } = planFieldsSchema.safeParse(input)
  const errorCodes = {}
  for (const { path, message } of error?.issues ?? []) errorCodes[path[0]] ??= message

  const canCompareDate = isNewPlan && isValidTimeZone(input.timeZone)
  if (canCompareDate && input.date < getLocalDate(nowMs, input.timeZone)) errorCodes.date ??= 'past'

  return Object.keys(errorCodes).length > 0 ? { errorCodes } : { fields: data }
}
