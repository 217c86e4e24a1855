import {
  findAlertEvent,
  listAlertEvents,
  MAX_SCHEDULED_ALERT_COUNT,
  MAX_UNLISTED_LAUNCH_ALERT_COUNT,
  pruneAlerts,
} from '../../../domain/alerts/alerts.js'
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../../utils/time.js'
import { buildPlan } from '../../../dev/buildPlan.js'

const NOW_MS = Date.parse('2027-01-10T12:00:00Z')
const NO_SOURCES = { plans: [], launches: null, passes: null }
const PASS_ALERT = { kind: 'issPass', timeMs: NOW_MS + DAY_MS }
const LAUNCH_ALERT = { kind: 'launch', id: 'launch-1' }
const PLAN_ALERT = { kind: 'plan', id: 'plan-1' }

function buildLaunch(overrides) {
  const liftoffTime = '2027-01-11T08:00:00Z'
  return { id: 'launch-1', liftoffTime, liftoffPrecision: 'minute', status: 'go', ...overrides }
}

function getDeliveryTimeMs(alert, sources, nowMs = NOW_MS) {
  return findAlertEvent(alert, { ...NO_SOURCES, ...sources }, nowMs)?.deliveryTimeMs
}

test('a plan alert is delivered 30 minutes before the start in the site’s time zone', () => {
  const plans = [buildPlan({ timeZone: 'America/Santiago' })]

  expect(getDeliveryTimeMs(PLAN_ALERT, { plans })).toBe(Date.parse('2027-01-15T20:30:00-03:00'))
})

test('a launch alert is delivered 15 minutes before liftoff', () => {
  const launches = [buildLaunch()]

  expect(getDeliveryTimeMs(LAUNCH_ALERT, { launches })).toBe(Date.parse('2027-01-11T07:45:00Z'))
})

test.each([{ liftoffPrecision: 'day' }, { status: 'hold' }])(
  'a launch with %j is not scheduled but keeps its alert',
  (overrides) => {
    const sources = { ...NO_SOURCES, launches: [buildLaunch(overrides)] }

    expect(listAlertEvents([LAUNCH_ALERT], sources, NOW_MS)).toEqual([])
    expect(pruneAlerts([LAUNCH_ALERT], sources, NOW_MS)).toEqual([LAUNCH_ALERT])
  }
)

test('a pass alert follows a pass that a new orbit moved by 3 minutes', () => {
  const passes = [-93, 3].map((minutes) => ({
    startTimeMs: PASS_ALERT.timeMs + minutes * MINUTE_MS,
  }))

  expect(getDeliveryTimeMs(PASS_ALERT, { passes })).toBe(PASS_ALERT.timeMs - 7 * MINUTE_MS)
})

test('a pass alert is not scheduled when the forecast no longer has the pass', () => {
  expect(getDeliveryTimeMs(PASS_ALERT, { passes: [] })).toBeUndefined()
})

test('a pass alert keeps its time while there is no forecast', () => {
  expect(getDeliveryTimeMs(PASS_ALERT, { passes: null })).toBe(PASS_ALERT.timeMs - 10 * MINUTE_MS)
})

test('an alert is not scheduled again once its delivery time is reached', () => {
  expect(getDeliveryTimeMs(PASS_ALERT, {}, PASS_ALERT.timeMs - 10 * MINUTE_MS)).toBeUndefined()
})

test('listAlertEvents keeps the soonest alerts that iOS can schedule', () => {
  const alerts = Array.from({ length: 100 }, (_, index) => ({
    kind: 'issPass',
    timeMs: NOW_MS + (index + 1) * HOUR_MS,
  }))

  const events = listAlertEvents([...alerts].reverse(), NO_SOURCES, NOW_MS)

  expect(events.map(({ alert }) => alert)).toEqual(alerts.slice(0, MAX_SCHEDULED_ALERT_COUNT))
})

test('pruneAlerts drops a past pass and a deleted plan', () => {
  const alerts = [{ kind: 'issPass', timeMs: NOW_MS - 1 }, PLAN_ALERT, PASS_ALERT]

  expect(pruneAlerts(alerts, { ...NO_SOURCES, launches: [] }, NOW_MS)).toEqual([PASS_ALERT])
})

test('pruneAlerts keeps the alert of a launch that left the feed', () => {
  const sources = { ...NO_SOURCES, launches: [] }

  expect(pruneAlerts([LAUNCH_ALERT], sources, NOW_MS)).toEqual([LAUNCH_ALERT])
})

test('pruneAlerts drops the oldest unlisted launch alert above the limit', () => {
  const unlistedAlerts = Array.from(
    { length: MAX_UNLISTED_LAUNCH_ALERT_COUNT + 1 },
    (_, index) => ({
      kind: 'launch',
      id: `unlisted-${index}`,
    })
  )
  const sources = { ...NO_SOURCES, launches: [buildLaunch()] }

  expect(pruneAlerts([LAUNCH_ALERT, ...unlistedAlerts], sources, NOW_MS)).toEqual([
    LAUNCH_ALERT,
    ...unlistedAlerts.slice(1),
  ])
})
