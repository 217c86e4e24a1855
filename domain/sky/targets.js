// A target is { id, type, key, equipment, vector, visibility }; see `getVisibility` for the last.
// Saved plans store `id`, so its `<type>:<key>` format must not change.
import { getMoonPosition } from 'suncalc'
import { createUnitVector } from './horizon.js'
import { intersectIntervals, sampleCurve } from './intervals.js'
import { findActivePeakMs, METEOR_SHOWERS } from './meteorShowers.js'
import { describePlanet, SKY_PLANET_IDS } from './planets.js'
import { createSkyFrame, getVisibility } from './visibility.js'

const MINIMUM_MOON_ALTITUDE = 5
const MINIMUM_MOON_ILLUMINATION = 0.02
const MINIMUM_RADIANT_ALTITUDE = 10
const MINIMUM_DEEP_SKY_ALTITUDE = 15
// Above this illumination, a faint target is timed for the moonless window if it is well placed then.
const BRIGHT_MOON_ILLUMINATION = 0.25
const WELL_PLACED_ALTITUDE = 30

function findMoonVisibility({ moonUpIntervals, sunBelow, moonPhase, location }) {
  if (moonPhase.illumination < MINIMUM_MOON_ILLUMINATION) return null
  const getPosition = (timeMs) =>
    getMoonPosition(new Date(timeMs), location.latitude, location.longitude)
  const intervals = intersectIntervals(moonUpIntervals, sunBelow.horizon)
  const [highestSample] = intervals
    .flatMap((interval) => sampleCurve((timeMs) => getPosition(timeMs).altitude, interval).samples)
    .sort((first, second) => second.value - first.value)
  if (!highestSample || highestSample.value < MINIMUM_MOON_ALTITUDE) return null
  const { altitude, azimuth } = getPosition(highestSample.timeMs)
  return { intervals, bestTimeMs: highestSample.timeMs, altitude, azimuth }
}

function findFaintTargetVisibility(conditions, frame, vector, minimumAltitude) {
  const { sunBelow, moonPhase, moonlessWindow } = conditions
  const skyIntervals = sunBelow.astronomical.length > 0 ? sunBelow.astronomical : sunBelow.nautical
  const visibility = getVisibility(frame, vector, skyIntervals, minimumAltitude)
  if (!visibility || !moonlessWindow || moonPhase.illumination < BRIGHT_MOON_ILLUMINATION) {
    return visibility
  }
  const moonlessVisibility = getVisibility(frame, vector, [moonlessWindow], WELL_PLACED_ALTITUDE)
  return { ...visibility, ...moonlessVisibility, intervals: visibility.intervals }
}

function createTarget(type, key, properties) {
  return { id: `${type}:${key}`, type, key, equipment: 'eyes', ...properties }
}

function createShowerTarget(shower, conditions, frame) {
  const vector = createUnitVector(shower.rightAscension, shower.declination)
  const peakMs = findActivePeakMs(shower, conditions.bounds)
  return createTarget('shower', shower.id, {
    vector,
    peakMs,
    hourlyRate: shower.hourlyRate,
    visibility:
      peakMs === null
        ? null
        : findFaintTargetVisibility(conditions, frame, vector, MINIMUM_RADIANT_ALTITUDE),
  })
}

function createMessierTarget(messierObject, conditions, frame) {
  const { number, rightAscension, declination, ...properties } = messierObject
  const vector = createUnitVector(rightAscension, declination)
  return createTarget('messier', number, {
    ...properties,
    vector,
    visibility: findFaintTargetVisibility(conditions, frame, vector, MINIMUM_DEEP_SKY_ALTITUDE),
  })
}

/** The station as a target; `passes` are the night's results of `findVisiblePasses`. */
export function createIssTarget(passes) {
  const [bestPass] = [...passes].sort((first, second) => second.peakAltitude - first.peakAltitude)
  const visibility = bestPass && {
    intervals: passes.map((pass) => ({ startMs: pass.startTimeMs, endMs: pass.endTimeMs })),
    bestTimeMs: bestPass.startTimeMs,
    altitude: bestPass.peakAltitude,
    azimuth: bestPass.peakAzimuth,
  }
  return createTarget('satellite', 'iss', { visibility: visibility ?? null })
}

/**
 * The Moon, planets, meteor showers and `messierObjects` on a night from `getNightConditions`.
 * A target that cannot be seen has a `null` visibility.
 */
export function listNightTargets(conditions, messierObjects) {
  const frame = createSkyFrame(conditions)
  return [
    createTarget('moon', 'moon', { visibility: findMoonVisibility(conditions) }),
    ...SKY_PLANET_IDS.map((planetId) =>
      createTarget('planet', planetId, describePlanet(planetId, conditions, frame))
    ),
    ...METEOR_SHOWERS.map((shower) => createShowerTarget(shower, conditions, frame)),
    ...messierObjects.map((object) => createMessierTarget(object, conditions, frame)),
  ]
}

/** The targets with `targetIds`, by best time. An unknown ID becomes a target of type "custom". */
export function selectTargets(targets, targetIds) {
  const getSortTimeMs = ({ visibility }) => visibility?.bestTimeMs ?? Number.MAX_SAFE_INTEGER
  return targetIds
    .map(
      (id) => targets.find((target) => target.id === id) ?? { id, type: 'custom', visibility: null }
    )
    .sort((first, second) => getSortTimeMs(first) - getSortTimeMs(second))
}
