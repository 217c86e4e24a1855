import { sessionPlanSchema } from '../../../domain/plans/schema.js'
import { validatePlanFields } from '../../../domain/plans/validation.js'
import { buildPlan } from '../../../dev/buildPlan.js'

const nowMs = Date.parse('2027-01-11T02:00+01:00')

function validateNewPlan(overrides) {
  return validatePlanFields(buildPlan(overrides), { isNewPlan: true, nowMs })
}

test('sessionPlanSchema accepts a complete plan unchanged', () => {
  expect(sessionPlanSchema.parse(buildPlan())).toEqual(buildPlan())
})

test.each([
  ['date', '2027-01-10', 'past'],
  ['date', '2027-02-30', 'invalid'],
  ['startTime', '24:00', 'invalid'],
  ['site', '  ', 'required'],
  ['site', 'a'.repeat(61), 'tooLong'],
  ['lat', 90.01, 'outOfRange'],
  ['lat', NaN, 'required'],
  ['lon', -180.01, 'outOfRange'],
  ['timeZone', 'Mars/Olympus', 'invalid'],
  ['targets', Array(41).fill('Comet'), 'tooMany'],
  ['notes', 'a'.repeat(501), 'tooLong'],
])('validatePlanFields rejects invalid %s (case %#)', (field, value, expectedCode) => {
  expect(validateNewPlan({ [field]: value })).toEqual({ errorCodes: { [field]: expectedCode } })
})

test.each([
  ['date', '2027-01-11'],
  ['site', '🔭'.repeat(60)],
  ['lat', -90],
  ['lon', 180],
  ['notes', 'a'.repeat(500)],
])('validatePlanFields accepts %s at its limit', (field, value) => {
  expect(validateNewPlan({ [field]: value }).fields[field]).toBe(value)
})

test('validatePlanFields reports every invalid field', () => {
  const { errorCodes } = validateNewPlan({ date: '2020-01-01', site: '', lat: 100 })
  expect(errorCodes).toEqual({ date: 'past', site: 'required', lat: 'outOfRange' })
})

test('validatePlanFields trims text', () => {
  expect(validateNewPlan({ site: ' Garden ' }).fields.site).toBe('Garden')
})

test("validatePlanFields takes today from the site's time zone", () => {
  const { errorCodes } = validateNewPlan({ date: '2027-01-10', timeZone: 'America/Denver' })
  expect(errorCodes).toBeUndefined()
})

test('validatePlanFields accepts a past date for an existing plan', () => {
  const plan = buildPlan({ date: '2020-01-01' })
  expect(validatePlanFields(plan, { isNewPlan: false, nowMs }).errorCodes).toBeUndefined()
})
