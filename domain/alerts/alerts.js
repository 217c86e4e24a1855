// An alert is `{ kind: 'issPass', timeMs }` or `{ kind: 'launch' | 'plan', id }`.
// `sources` is `{ plans, launches, passes }`; the last two are null while they are unknown.
import { MINUTE_MS } from '../../utils/time.js'
import { hasCountdown } from '../live/launches.js'
import { getPlanStartMs } from '../plans/plans.js'

export const LEAD_MINUTES = { issPass: 10, launch: 15, plan: 30 }

// iOS keeps only 64 scheduled notifications, one of which is the daily reminder.
export const MAX_SCHEDULED_ALERT_COUNT = 63

// A launch that is absent from the feed is complete or postponed, and a postponed one can return.
export const MAX_UNLISTED_LAUNCH_ALERT_COUNT = 50

// A new orbit or a nearby location moves a pass by minutes; passes are about 90 minutes apart.
const PASS_TOLERANCE_MS = 15 * MINUTE_MS

function isSamePass(firstTimeMs, secondTimeMs) {
  return Math.abs(firstTimeMs - secondTimeMs) <= PASS_TOLERANCE_MS
}

export function isSameAlert(first, second) {
  if (first.kind !== second.kind) return false
  return first.kind === 'issPass' ? isSamePass(first.timeMs, second.timeMs) : first.id === second.id
}

const findById = (items, alert) => items?.find(({ id }) => id === alert.id)

// Each returns `{ subject, startTimeMs }`, or nothing when the event has no known start.
const EVENT_FINDERS = {
  issPass(alert, { passes }) {
    // The forecast reaches further than an orbit stays valid, so an offline phone keeps the time.
    if (!passes) return { subject: null, startTimeMs: alert.timeMs }
    const pass = passes.find(({ startTimeMs }) => isSamePass(startTimeMs, alert.timeMs))
    return pass && { subject: pass, startTimeMs: pass.startTimeMs }
  },
  launch(alert, { launches }, nowMs) {
    const launch = findById(launches, alert)
    if (!launch || !hasCountdown(launch, nowMs)) return null
    return { subject: launch, startTimeMs: Date.parse(launch.liftoffTime) }
  },
  plan(alert, { plans }) {
    const plan = findById(plans, alert)
    return plan && { subject: plan, startTimeMs: getPlanStartMs(plan) }
  },
}

/** `{ alert, subject, startTimeMs, deliveryTimeMs }`, or null unless the delivery is still ahead. */
export function findAlertEvent(alert, sources, nowMs) {
  const event = EVENT_FINDERS[alert.kind](alert, sources, nowMs)
  if (!event) return null
  const deliveryTimeMs = event.startTimeMs - LEAD_MINUTES[alert.kind] * MINUTE_MS
  return deliveryTimeMs > nowMs ? { ...event, alert, deliveryTimeMs } : null
}

/** The events to schedule, soonest first. */
export function listAlertEvents(alerts, sources, nowMs) {
  return alerts
    .map((alert) => findAlertEvent(alert, sources, nowMs))
    .filter(Boolean)
    .sort((first, second) => first.deliveryTimeMs - second.deliveryTimeMs)
    .slice(0, MAX_SCHEDULED_ALERT_COUNT)
}

/**
 * Drops the alerts that cannot be delivered again, and the oldest alerts of unlisted launches above
 * MAX_UNLISTED_LAUNCH_ALERT_COUNT. `alerts` is in insertion order.
 */
export function pruneAlerts(alerts, { plans, launches }, nowMs) {
  const excessLaunchAlerts = alerts
    .filter((alert) => alert.kind === 'launch' && launches && !findById(launches, alert))
    .slice(0, -MAX_UNLISTED_LAUNCH_ALERT_COUNT)
  return alerts.filter((alert) => {
    if (alert.kind === 'issPass') return alert.timeMs > nowMs
    if (alert.kind === 'launch') return !excessLaunchAlerts.includes(alert)
    return findById(plans, alert)
  })
}
