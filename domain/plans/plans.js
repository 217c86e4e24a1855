import { addDays } from '../../utils/calendar.js'
import { getZonedTimeMs } from '../../utils/timeZone.js'
import { getNightDate } from '../sky/night.js'

export function getPlanLocation({ lat, lon, timeZone }) {
  return { latitude: lat, longitude: lon, timeZone }
}

export function getPlanStartMs({ date, startTime, timeZone }) {
  return getZonedTimeMs(date, startTime, timeZone)
}

/** A session that starts before noon belongs to the night of the previous evening. */
export function getPlanNightDate({ date, startTime }) {
  return startTime < '12:00' ? addDays(date, -1) : date
}

function compareStarts(first, second) {
  const [firstStart, secondStart] = [first, second].map((plan) => plan.date + plan.startTime)
  return Number(firstStart > secondStart) - Number(firstStart < secondStart)
}

/** `upcoming` is soonest first and keeps a plan until its night ends; `past` is latest first. */
export function partitionPlans(plans, nowMs) {
  const timeZones = [...new Set(plans.map(({ timeZone }) => timeZone))]
  const nightDatesByTimeZone = new Map(
    timeZones.map((timeZone) => [timeZone, getNightDate(nowMs, timeZone)])
  )
  const upcoming = []
  const past = []
  for (const plan of [...plans].sort(compareStarts)) {
    const isPast = getPlanNightDate(plan) < nightDatesByTimeZone.get(plan.timeZone)
    if (isPast) past.push(plan)
    else upcoming.push(plan)
  }
  return { upcoming, past: past.reverse() }
}

/** The distinct sites of `plans` as `{ site, lat, lon, timeZone }`, most recently edited first. */
export function listRecentSites(plans, maxCount) {
  const sitesByName = new Map()
  const plansByRecency = [...plans].sort(
    (first, second) => Date.parse(second.updatedAt) - Date.parse(first.updatedAt)
  )
  for (const { site, lat, lon, timeZone } of plansByRecency) {
    const name = site.toLowerCase()
    if (!sitesByName.has(name)) sitesByName.set(name, { site, lat, lon, timeZone })
  }
  return [...sitesByName.values()].slice(0, maxCount)
}

// About 1 km: a device position varies by less between readings, and so does the sky.
const SAME_SITE_DEGREES = 0.01

/** The plan for the night that begins on `nightDate` at `location`, if there is one. */
export function findNightPlan(plans, nightDate, { latitude, longitude }) {
  return plans.find(
    (plan) =>
      Math.abs(plan.lat - latitude) <= SAME_SITE_DEGREES &&
      Math.abs(plan.lon - longitude) <= SAME_SITE_DEGREES &&
      getPlanNightDate(plan) === nightDate
  )
}

/** Adds `target` to `targets`, or removes it if it is present. */
export function toggleTarget(targets, target) {
  return targets.includes(target)
    ? targets.filter((existingTarget) => existingTarget !== target)
    : [...targets, target]
}
