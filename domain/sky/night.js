// A night runs from local noon to the next local noon and is identified by the date of its evening.
import { getMoonPosition } from 'suncalc'
import { toDegrees } from '../../utils/angles.js'
import { addDays } from '../../utils/calendar.js'
import { HOUR_MS } from '../../utils/time.js'
import { getLocalDate, getLocalTime, getZonedTimeMs } from '../../utils/timeZone.js'
import { getSunAltitude, isSunUp, SUN_ALTITUDE_LIMITS } from './darkness.js'
import {
  containsTime,
  findIntervalsBelow,
  findLongestInterval,
  getMidpointMs,
  invertIntervals,
  sampleCurve,
} from './intervals.js'

const NOON = '12:00'
// Under the midnight Sun there is no sunrise to end the night.
const EARLIEST_MORNING = '04:00'
// Near the polar night the Sun can set before noon or rise after it, outside the night's bounds.
const SUN_SEARCH_MARGIN_MS = 12 * HOUR_MS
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

function sampleSunCurve(location, bounds) {
  return sampleCurve((timeMs) => getSunAltitude(timeMs, location), bounds)
}

/**
 * The times at which the Sun crosses `altitude` at each end of the longest of `intervals`.
 * An end that `bounds` truncates is searched for up to SUN_SEARCH_MARGIN_MS outside them.
 */
function findSunCrossings(intervals, altitude, location, bounds) {
  const interval = findLongestInterval(intervals)
  if (!interval) return { startMs: null, endMs: null }
  if (interval.startMs > bounds.startMs && interval.endMs < bounds.endMs) return interval

  const searchBounds = {
    startMs: bounds.startMs - SUN_SEARCH_MARGIN_MS,
    endMs: bounds.endMs + SUN_SEARCH_MARGIN_MS,
  }
  const midpointMs = getMidpointMs(interval)
  const extendedIntervals = findIntervalsBelow(
    sampleSunCurve(location, searchBounds),
    altitude
  ).filter((candidate) => containsTime([candidate], midpointMs))
  return {
    startMs: findFirstStartMs(extendedIntervals, searchBounds),
    endMs: findFirstEndMs(extendedIntervals, searchBounds),
  }
}

/**
 * The Sun and Moon events of the night that begins on `localDate`; an absent event is `null`.
 * Sunrise follows sunset and dawn follows dusk, even if that puts one of them outside `bounds`.
 * `sunBelow` holds, for each key of SUN_ALTITUDE_LIMITS, the intervals with the Sun below it.
 */
export function getNightEvents(localDate, location) {
  const bounds = getNightBounds(localDate, location.timeZone)

  const sunCurve = sampleSunCurve(location, bounds)
  const sunBelow = Object.fromEntries(
    Object.entries(SUN_ALTITUDE_LIMITS).map(([limitName, altitude]) => [
      limitName,
      findIntervalsBelow(sunCurve, altitude),
    ])
  )
  const [horizonCrossings, astronomicalCrossings] = ['horizon', 'astronomical'].map((limitName) =>
    findSunCrossings(sunBelow[limitName], SUN_ALTITUDE_LIMITS[limitName], location, bounds)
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
    sunsetMs: horizonCrossings.startMs,
    duskMs: astronomicalCrossings.startMs,
    dawnMs: astronomicalCrossings.endMs,
    sunriseMs: horizonCrossings.endMs,
    moonriseMs: findFirstStartMs(moonUpIntervals, bounds),
    moonsetMs: findFirstEndMs(moonUpIntervals, bounds),
  }
}
