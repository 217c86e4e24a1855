import { addDays } from '../utils/calendar.js'
import { getLocalDate } from '../utils/timeZone.js'

export function buildPlan(overrides) {
  return {
    id: 'plan-1',
    date: '2027-01-15',
    startTime: '21:00',
    site: 'Campo Felice',
    lat: 42.22,
    lon: 13.42,
    timeZone: 'Europe/Rome',
    targets: [],
    notes: '',
    createdAt: '2027-01-01T10:00:00.000Z',
    updatedAt: '2027-01-01T10:00:00.000Z',
    ...overrides,
  }
}

/** One plan a week, the last of them next week. */
export function buildWeeklyPlans({ timeMs, timeZone }, planCount) {
  const today = getLocalDate(timeMs, timeZone)
  return Array.from({ length: planCount }, (_, index) =>
    buildPlan({
      id: `plan-${index}`,
      date: addDays(today, 7 * (1 - index)),
      targets: ['planet:jupiter', 'messier:42', 'messier:31'],
      notes: 'Park by the ski lift. Bring the red torch and a spare battery.',
    })
  )
}
