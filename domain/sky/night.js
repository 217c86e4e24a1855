// A night runs from local noon to the next local noon and is identified by the date of its evening.
import { getMoonPosition } from 'suncalc'
import { toDegrees } from '../../utils/angles.js'
import { addDays } from '../../utils/calendar.js'
import { getLocalDate, getLocalTime, getZonedTimeMs } from '../../utils/timeZone.js'
import { getSunAltitude, isSunUp, SUN_ALTITUDE_LIMITS } from './darkness.js'
import { findIntervalsBelow, invertIntervals, sampleCurve } from './intervals.js'

const NOON = '12:00'
// Under the midnight Sun there is no sunrise to end the night.
const EARLIEST_MORNING = '04:00'
const MOON_RADIUS_KM = 1737.4
// Rise and set tables assume 34′ of refraction; suncalc applies 29′.
const RESIDUAL_REFRACTION_DEGREES = 5 / 60

/** The date of the night that contains `timeMs`. */
export function getNightDate(timeMs, timeZone) {
  const localDate = getLocalDate(timeMs, timeZone)
  return getLocalTime(timeMs, timeZone) < NOON ? addDays(localDate, -1) : localDate
}

/** The date of the night in progress or, once the Sun has risen, of the coming night. */
export function getTonightDate(timeMs, location) {
  const { timeZone } = location
  const isDaytime = getLocalTime(timeMs, timeZone) >= EARLIEST_MORNING && isSunUp(timeMs, location)
  return isDaytime ? getLocalDate(timeMs, timeZone) : getNightDate(timeMs, timeZone)
}

export function getNightBounds(localDate, timeZone) {
  return {
    startMs: getZonedTimeMs(localDate, NOON, timeZone),
    endMs: getZonedTimeMs(addDays(localDate, 1), NOON, timeZone),
  }
}

function getMoonUpperLimbAltitude(timeMs, { latitude, longitude }) {
  const { altitude, distance } = getMoonPosition(new Date(timeMs), latitude, longitude)
  return altitude + toDegrees(MOON_RADIUS_KM / distance) + RESIDUAL_REFRACTION_DEGREES
}

// An interval edge that equals a bound is a truncation, not an event.
function findFirstStartMs(intervals, bounds) {
  return intervals.find(({ startMs }) => startMs > bounds.startMs)?.startMs ?? null
}

function findFirstEndMs(intervals, bounds) {
  return intervals.find(({ endMs }) => endMs < bounds.endMs)?.endMs ?? null
}

/**
 * The Sun and Moon events of the night that begins on `localDate`; an absent event is `null`.
 * `sunBelow` holds, for each key of SUN_ALTITUDE_LIMITS, the intervals with the Sun below it.
 */
export function getNightEvents(localDate, location) {
  const bounds = getNightBounds(localDate, location.timeZone)

  const sunCurve = sampleCurve((timeMs) => getSunAltitude(timeMs, location), bounds)
  const sunBelow = Object.fromEntries(
    Object.entries(SUN_ALTITUDE_LIMITS).map(([limitName, altitude]) => [
      limitName,
      findIntervalsBelow(sunCurve, altitude),
    ])
  )

  const moonCurve = sampleCurve((timeMs) => getMoonUpperLimbAltitude(timeMs, location), bounds)
  const moonDownIntervals = findIntervalsBelow(moonCurve, 0)
  const moonUpIntervals = invertIntervals(moonDownIntervals, bounds)

  return {
    localDate,
    location,
    bounds,
    sunBelow,
    moonUpIntervals,
    moonDownIntervals,
    sunsetMs: findFirstStartMs(sunBelow.horizon, bounds),
    duskMs: findFirstStartMs(sunBelow.astronomical, bounds),
    dawnMs: findFirstEndMs(sunBelow.astronomical, bounds),
    sunriseMs: findFirstEndMs(sunBelow.horizon, bounds),
    moonriseMs: findFirstStartMs(moonUpIntervals, bounds),
    moonsetMs: findFirstEndMs(moonUpIntervals, bounds),
  }
}
