import {
  findNightPlan,
  getPlanStartMs,
  listRecentSites,
  partitionPlans,
} from '../../../domain/plans/plans.js'
import { buildPlan } from '../../../dev/buildPlan.js'

test("getPlanStartMs reads the start in the site's time zone", () => {
  const plan = buildPlan({ timeZone: 'Australia/Sydney' })
  expect(getPlanStartMs(plan)).toBe(Date.parse('2027-01-15T21:00+11:00'))
})

test('partitionPlans sorts upcoming plans soonest first and past plans latest first', () => {
  const plans = ['20', '02', '15', '05'].map((day) =>
    buildPlan({ id: day, date: `2027-01-${day}` })
  )
  expect(partitionPlans(plans, Date.parse('2027-01-10T12:00Z'))).toMatchObject({
    upcoming: [{ id: '15' }, { id: '20' }],
    past: [{ id: '05' }, { id: '02' }],
  })
})

test('partitionPlans keeps a plan upcoming after midnight of its night', () => {
  const { upcoming } = partitionPlans([buildPlan()], Date.parse('2027-01-16T01:00+01:00'))
  expect(upcoming).toHaveLength(1)
})

test('listRecentSites returns each name once, most recently edited first', () => {
  const plans = [
    buildPlan({ site: 'garden', updatedAt: '2027-01-01T10:00:00.000Z' }),
    buildPlan({ site: 'Beach', updatedAt: '2027-01-02T10:00:00.000Z' }),
    buildPlan({ site: 'Garden', updatedAt: '2027-01-03T10:00:00.000Z' }),
  ]
  expect(listRecentSites(plans, 5).map(({ site }) => site)).toEqual(['Garden', 'Beach'])
})

test('findNightPlan matches a plan that starts after midnight to the previous evening', () => {
  const plan = buildPlan({ date: '2027-01-16', startTime: '01:00' })
  expect(findNightPlan([plan], '2027-01-15', { latitude: 42.22, longitude: 13.42 })).toBe(plan)
})

test('findNightPlan ignores a plan at another site', () => {
  const location = { latitude: 41.9, longitude: 12.5 }
  expect(findNightPlan([buildPlan()], '2027-01-15', location)).toBeUndefined()
})
