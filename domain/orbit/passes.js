import { normalizeDegrees, toDegrees, toRadians } from '../../utils/angles.js'
import { DAY_MS, MINUTE_MS, SECOND_MS } from '../../utils/time.js'
import { convertToEarthFixed, createLocalFrame, getDotProduct } from './earthFrame.js'
import { propagateOrbit } from './sgp4.js'
import { getSunDirection, isSunlit } from './sunlight.js'

const MINIMUM_PASS_ALTITUDE = 10
const MAXIMUM_SUN_ALTITUDE = -6

// Every pass longer than this step is found. It is also the spacing of `skyPath`.
const MINIMUM_STEP_MS = 10 * SECOND_MS
const TIME_TOLERANCE_MS = 250
const MAXIMUM_SEARCH_DAYS = 366

// Upper bounds: the speed of any near-Earth orbit relative to the ground, and of the Sun in the sky.
const MAXIMUM_SPEED_KM_PER_MS = 10.5 / SECOND_MS
const MAXIMUM_SUN_DEGREES_PER_MS = 362 / DAY_MS

// The visual magnitude of the ISS at 1,000 km when half lit.
const STANDARD_MAGNITUDE = -1.8

/** The satellite as the observer sees it, without refraction; `null` after decay. */
function getSighting(orbit, frame, timeMs) {
  const state = propagateOrbit(orbit, (timeMs - orbit.epochMs) / MINUTE_MS)
  if (state === null) return null
  const positionKm = convertToEarthFixed(state.positionKm, timeMs)
  const offsetKm = {
    x: positionKm.x - frame.positionKm.x,
    y: positionKm.y - frame.positionKm.y,
    z: positionKm.z - frame.positionKm.z,
  }
  const rangeKm = Math.sqrt(getDotProduct(offsetKm, offsetKm))
  const altitude = toDegrees(Math.asin(Math.min(1, getDotProduct(offsetKm, frame.up) / rangeKm)))
  return { positionKm, offsetKm, rangeKm, altitude }
}

/** 0 when the satellite is visible; otherwise a step that cannot skip a pass. */
function getSafeStepMs(orbit, frame, timeMs) {
  const sunDirection = getSunDirection(timeMs)
  const sunAltitude = toDegrees(Math.asin(Math.min(1, getDotProduct(sunDirection, frame.up))))
  if (sunAltitude >= MAXIMUM_SUN_ALTITUDE) {
    const daylightMs = (sunAltitude - MAXIMUM_SUN_ALTITUDE) / MAXIMUM_SUN_DEGREES_PER_MS
    return Math.max(MINIMUM_STEP_MS, daylightMs)
  }
  const sighting = getSighting(orbit, frame, timeMs)
  if (sighting === null) return Infinity
  if (sighting.altitude <= MINIMUM_PASS_ALTITUDE) {
    // The distance to the cone of directions that are above the minimum altitude.
    const distanceKm =
      sighting.rangeKm * Math.sin(toRadians(MINIMUM_PASS_ALTITUDE - sighting.altitude))
    return Math.max(MINIMUM_STEP_MS, distanceKm / MAXIMUM_SPEED_KM_PER_MS)
  }
  return isSunlit(sighting.positionKm, sunDirection) ? 0 : MINIMUM_STEP_MS
}

/** Bisects to the last time, going from `trueTimeMs` to `falseTimeMs`, at which `predicate` holds. */
function findBoundaryMs(predicate, trueTimeMs, falseTimeMs) {
  if (Math.abs(trueTimeMs - falseTimeMs) <= TIME_TOLERANCE_MS) return trueTimeMs
  const middleTimeMs = Math.round((trueTimeMs + falseTimeMs) / 2)
  return predicate(middleTimeMs)
    ? findBoundaryMs(predicate, middleTimeMs, falseTimeMs)
    : findBoundaryMs(predicate, trueTimeMs, middleTimeMs)
}

function findVisibleIntervals(orbit, frame, startTimeMs, endTimeMs) {
  const isVisible = (timeMs) => getSafeStepMs(orbit, frame, timeMs) === 0
  const intervals = []
  let passStartMs = null
  let previousTimeMs = startTimeMs
  let timeMs = startTimeMs
  while (previousTimeMs < endTimeMs) {
    const stepMs = getSafeStepMs(orbit, frame, timeMs)
    if (stepMs === 0 && passStartMs === null) {
      passStartMs = findBoundaryMs(isVisible, timeMs, previousTimeMs)
    } else if (stepMs > 0 && passStartMs !== null) {
      intervals.push([passStartMs, findBoundaryMs(isVisible, previousTimeMs, timeMs)])
      passStartMs = null
    }
    previousTimeMs = timeMs
    timeMs = Math.min(endTimeMs, timeMs + Math.floor(Math.max(stepMs, MINIMUM_STEP_MS)))
  }
  if (passStartMs !== null) intervals.push([passStartMs, endTimeMs])
  return intervals.filter(([fromTimeMs, toTimeMs]) => toTimeMs > fromTimeMs)
}

function getSkyPoint(orbit, frame, timeMs) {
  const { offsetKm, altitude } = getSighting(orbit, frame, timeMs)
  const azimuth = Math.atan2(
    getDotProduct(offsetKm, frame.east),
    getDotProduct(offsetKm, frame.north)
  )
  return { timeMs, altitude, azimuth: normalizeDegrees(toDegrees(azimuth)) }
}

/** Treats the station as a diffusely reflecting sphere, which is good to about 1 magnitude. */
function estimateMagnitude(orbit, frame, timeMs) {
  const { offsetKm, rangeKm } = getSighting(orbit, frame, timeMs)
  const phaseAngle = Math.acos(-getDotProduct(offsetKm, getSunDirection(timeMs)) / rangeKm)
  const phaseFactor = Math.sin(phaseAngle) + (Math.PI - phaseAngle) * Math.cos(phaseAngle)
  return STANDARD_MAGNITUDE + 5 * Math.log10(rangeKm / 1000) - 2.5 * Math.log10(phaseFactor)
}

function describePass(orbit, frame, startTimeMs, endTimeMs) {
  const durationMs = endTimeMs - startTimeMs
  const stepCount = Math.ceil(durationMs / MINIMUM_STEP_MS)
  const skyPath = Array.from({ length: stepCount + 1 }, (_, index) =>
    getSkyPoint(orbit, frame, startTimeMs + Math.round((durationMs * index) / stepCount))
  )
  const getAltitude = (timeMs) => getSighting(orbit, frame, timeMs).altitude
  const isRising = (timeMs) => getAltitude(timeMs) > getAltitude(timeMs - 1)
  const peakTimeMs = isRising(endTimeMs)
    ? endTimeMs
    : findBoundaryMs(isRising, startTimeMs, endTimeMs)
  const peak = getSkyPoint(orbit, frame, peakTimeMs)
  return {
    startTimeMs,
    startAzimuth: skyPath[0].azimuth,
    peakTimeMs,
    peakAzimuth: peak.azimuth,
    peakAltitude: peak.altitude,
    peakMagnitude: estimateMagnitude(orbit, frame, peakTimeMs),
    endTimeMs,
    endAzimuth: skyPath.at(-1).azimuth,
    skyPath,
  }
}

function assertWithinRange(name, value, minimum, maximum) {
  if (!(Number.isFinite(value) && value >= minimum && value <= maximum)) {
    throw new RangeError(`${name} must be from ${minimum} to ${maximum}, received ${value}`)
  }
}

/**
 * The intervals in which the satellite is above 10° and sunlit while the observer's Sun is below
 * -6°, clipped to the searched range. Each has `startTimeMs`, `peakTimeMs` and `endTimeMs`, the
 * azimuth at each (`startAzimuth`, `peakAzimuth`, `endAzimuth`), `peakAltitude`, `peakMagnitude`
 * and `skyPath`, a list of `{ timeMs, azimuth, altitude }`.
 */
export function findVisiblePasses(orbit, { latitude, longitude }, startTimeMs, endTimeMs) {
  assertWithinRange('latitude', latitude, -90, 90)
  assertWithinRange('longitude', longitude, -180, 180)
  const dayCount = (endTimeMs - startTimeMs) / DAY_MS
  assertWithinRange('Days from startTimeMs to endTimeMs', dayCount, 0, MAXIMUM_SEARCH_DAYS)

  const frame = createLocalFrame({ latitude, longitude })
  return findVisibleIntervals(orbit, frame, startTimeMs, endTimeMs).map(([fromTimeMs, toTimeMs]) =>
    describePass(orbit, frame, fromTimeMs, toTimeMs)
  )
}
