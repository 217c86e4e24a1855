import { getSizeComparison, listCurrentAsteroids } from '../../../domain/live/asteroids.js'
import { addEntry, MAX_DAILY_IMAGE_COUNT } from '../../../domain/live/dailyImages.js'
import { isFeedDue } from '../../../domain/live/freshness.js'
import { getKpLevel } from '../../../domain/live/kp.js'
import {
  findNextLaunch,
  hasCountdown,
  listUpcomingLaunches,
} from '../../../domain/live/launches.js'
import { addDays } from '../../../utils/calendar.js'
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../../utils/time.js'

const LIFTOFF_TIME = '2027-01-10T00:00:00Z'
const LIFTOFF_MS = Date.parse(LIFTOFF_TIME)

function buildLaunch(fields) {
  const times = { liftoffTime: LIFTOFF_TIME, windowEnd: LIFTOFF_TIME }
  return { ...times, liftoffPrecision: 'minute', status: 'go', ...fields }
}

test.each([
  [0, 'quiet'],
  [2.67, 'unsettled'],
  [4.33, 'active'],
  [4.67, 'minorStorm'],
  [8.67, 'severeStorm'],
  [9, 'extremeStorm'],
])('getKpLevel(%d) is %s', (kp, expected) => {
  expect(getKpLevel(kp)).toBe(expected)
})

test.each([
  [0.5, 'car'],
  [9, 'bus'],
  [230, 'tower'],
  [20_000, 'mountain'],
])('getSizeComparison for diameterMinM %d is %s', (diameterMinM, expected) => {
  expect(getSizeComparison({ diameterMinM, diameterMaxM: diameterMinM * 2.24 })).toBe(expected)
})

test('listCurrentAsteroids starts at local midnight', () => {
  const asteroids = [{ date: '2027-01-09T22:59:00Z' }, { date: '2027-01-09T23:00:00Z' }]
  expect(listCurrentAsteroids(asteroids, '2027-01-10', 'Europe/Rome')).toEqual([asteroids[1]])
})

test('a launch on hold has no countdown', () => {
  expect(hasCountdown(buildLaunch({ status: 'hold' }), LIFTOFF_MS - HOUR_MS)).toBe(false)
})

test('after liftoff a launch is listed for an hour, but is no longer the next one', () => {
  const launches = [buildLaunch()]
  expect(findNextLaunch(launches, LIFTOFF_MS + MINUTE_MS)).toBeNull()
  expect(listUpcomingLaunches(launches, LIFTOFF_MS + MINUTE_MS)).toEqual(launches)
  expect(listUpcomingLaunches(launches, LIFTOFF_MS + HOUR_MS)).toEqual([])
})

test('a launch with day precision is the next one throughout that day', () => {
  const launch = buildLaunch({ liftoffPrecision: 'day' })
  expect(findNextLaunch([launch], LIFTOFF_MS + 23 * HOUR_MS)).toBe(launch)
})

test('isFeedDue is true when fetchedAtMs is in the future', () => {
  expect(isFeedDue('neo', LIFTOFF_MS + DAY_MS, LIFTOFF_MS)).toBe(true)
})

test('addEntry bounds the cache and never evicts the latest date', () => {
  const dates = Array.from({ length: 100 }, (_, index) => addDays('2027-01-10', -index))
  const entries = dates.reduce((cached, date) => addEntry(cached, { date }), [])
  expect(entries.map(({ date }) => date)).toEqual([
    '2027-01-10',
    ...dates.slice(1 - MAX_DAILY_IMAGE_COUNT),
  ])
})
