// Near-Earth SGP4, from Spacetrack Report No. 3 (Hoots and Roehrich, 1980) with the corrections of
// "Revisiting Spacetrack Report #3" (Vallado et al., 2006). Units are radians, minutes and Earth radii.
import { getDragCoefficients } from './dragCoefficients.js'
import {
  getEpochElements,
  getLongPeriodAmplitudes,
  getSecularRates,
  getShortPeriodAmplitudes,
} from './gravityCoefficients.js'
import { EARTH_RADIUS_KM, SPEED_UNIT_KM_PER_SECOND } from './gravityModel.js'
import { parseTle } from './tle.js'

const { atan2, cos, max, min, sin, sqrt, PI } = Math

const DEEP_SPACE_PERIOD_MINUTES = 225
const MINIMUM_ECCENTRICITY = 1e-6
const DECAYED_ECCENTRICITY = -0.001

const KEPLER_TOLERANCE = 1e-12
const KEPLER_MAXIMUM_STEP = 0.95
const KEPLER_MAXIMUM_ITERATIONS = 10

/** Throws when the TLE is malformed or needs the deep-space model. */
export function createOrbit(line1, line2) {
  const tle = parseTle(line1, line2)
  const elements = getEpochElements(tle)
  const periodMinutes = (2 * PI) / elements.meanMotion
  if (!(periodMinutes < DEEP_SPACE_PERIOD_MINUTES)) {
    throw new Error(
      `TLE line2 revolutionsPerDay describes a deep-space orbit: expected a period under ` +
        `${DEEP_SPACE_PERIOD_MINUTES} minutes, received ${periodMinutes.toFixed(1)}`
    )
  }
  const rates = getSecularRates(elements)
  return {
    epochMs: tle.epochMs,
    periodMinutes,
    elements,
    rates,
    drag: getDragCoefficients(elements, rates, tle.dragTerm),
    longPeriod: getLongPeriodAmplitudes(elements),
    shortPeriod: getShortPeriodAmplitudes(elements),
  }
}

/** The mean elements after `time` minutes of gravity and drag, or `null` once drag exhausts them. */
function applySecularEffects({ elements, rates, drag }, time) {
  const dragFreeAnomaly = elements.meanAnomaly + rates.meanAnomaly * time
  const heightRatio = 1 + drag.heightVariation * cos(dragFreeAnomaly)
  const heightTerm = heightRatio * heightRatio * heightRatio
  const perigeeShift =
    drag.perigeeRate * time + drag.anomalyAmplitude * (heightTerm - drag.epochHeightTerm)
  const shiftedAnomaly = dragFreeAnomaly + perigeeShift

  const axisScale =
    1 -
    time *
      (drag.axisLoss1 + time * (drag.axisLoss2 + time * (drag.axisLoss3 + time * drag.axisLoss4)))
  const eccentricity =
    elements.eccentricity -
    drag.eccentricityLoss1 * time -
    drag.eccentricityAmplitude * (sin(shiftedAnomaly) - drag.epochSinAnomaly)
  if (axisScale <= 0 || eccentricity < DECAYED_ECCENTRICITY || eccentricity >= 1) return null

  const anomalyGain =
    drag.anomalyGain2 +
    time * (drag.anomalyGain3 + time * (drag.anomalyGain4 + time * drag.anomalyGain5))
  return {
    semiMajorAxis: elements.semiMajorAxis * axisScale * axisScale,
    eccentricity: max(eccentricity, MINIMUM_ECCENTRICITY),
    ascendingNode: elements.ascendingNode + time * (rates.ascendingNode + time * drag.nodeGain2),
    argumentOfPerigee: elements.argumentOfPerigee + rates.argumentOfPerigee * time - perigeeShift,
    meanAnomaly: shiftedAnomaly + elements.meanMotion * anomalyGain * time * time,
  }
}

/** Solves Kepler's equation, with angles measured from the ascending node, by Newton's method. */
function solveKeplerEquation(meanArgument, eccentricityX, eccentricityY) {
  let eccentricArgument = meanArgument
  for (let iteration = 0; iteration < KEPLER_MAXIMUM_ITERATIONS; iteration++) {
    const sine = sin(eccentricArgument)
    const cosine = cos(eccentricArgument)
    const step =
      (meanArgument - eccentricArgument + eccentricityX * sine - eccentricityY * cosine) /
      (1 - eccentricityX * cosine - eccentricityY * sine)
    eccentricArgument += max(-KEPLER_MAXIMUM_STEP, min(KEPLER_MAXIMUM_STEP, step))
    // Convergence is quadratic, so the remaining error is at most about the square of the step.
    if (step * step < KEPLER_TOLERANCE) break
  }
  return eccentricArgument
}

/** Adds the long-period terms and locates the satellite in the orbital plane. */
function getPlaneState({ longPeriod }, meanElements) {
  const { semiMajorAxis, eccentricity, argumentOfPerigee, meanAnomaly } = meanElements
  const meanSemiLatusRectum = semiMajorAxis * (1 - eccentricity * eccentricity)
  // The x axis of the eccentricity vector points to the ascending node.
  const eccentricityX = eccentricity * cos(argumentOfPerigee)
  const eccentricityY =
    eccentricity * sin(argumentOfPerigee) + longPeriod.eccentricity / meanSemiLatusRectum
  const meanArgument =
    meanAnomaly + argumentOfPerigee + (longPeriod.longitude * eccentricityX) / meanSemiLatusRectum

  const squaredAxisRatio = 1 - eccentricityX * eccentricityX - eccentricityY * eccentricityY
  if (squaredAxisRatio <= 0) return null
  const axisRatio = sqrt(squaredAxisRatio)
  const semiLatusRectum = semiMajorAxis * squaredAxisRatio

  const eccentricArgument = solveKeplerEquation(meanArgument, eccentricityX, eccentricityY)
  const sine = sin(eccentricArgument)
  const cosine = cos(eccentricArgument)
  const eccentricitySinAnomaly = eccentricityX * sine - eccentricityY * cosine
  const radius = semiMajorAxis * (1 - eccentricityX * cosine - eccentricityY * sine)
  const ellipseCorrection = eccentricitySinAnomaly / (1 + axisRatio)

  return {
    radius,
    axisRatio,
    semiLatusRectum,
    argumentOfLatitude: atan2(
      sine - eccentricityY - eccentricityX * ellipseCorrection,
      cosine - eccentricityX + eccentricityY * ellipseCorrection
    ),
    radialSpeed: (sqrt(semiMajorAxis) * eccentricitySinAnomaly) / radius,
    transverseSpeed: sqrt(semiLatusRectum) / radius,
  }
}

/** Adds the terms of J2 that repeat twice per revolution. */
function applyShortPeriodTerms({ elements, shortPeriod }, { semiMajorAxis, ascendingNode }, plane) {
  const { argumentOfLatitude, semiLatusRectum } = plane
  const sinTerm = sin(2 * argumentOfLatitude) / semiLatusRectum
  const cosTerm = cos(2 * argumentOfLatitude) / semiLatusRectum
  const offsetTerm = shortPeriod.offset / semiLatusRectum
  const meanMotion = 1 / (semiMajorAxis * sqrt(semiMajorAxis))
  return {
    radius:
      plane.radius * (1 - (offsetTerm * plane.axisRatio) / semiLatusRectum) +
      shortPeriod.radius * cosTerm,
    argumentOfLatitude:
      argumentOfLatitude + (shortPeriod.argumentOfLatitude * sinTerm) / semiLatusRectum,
    ascendingNode: ascendingNode + (shortPeriod.ascendingNode * sinTerm) / semiLatusRectum,
    inclination: elements.inclination + (shortPeriod.inclination * cosTerm) / semiLatusRectum,
    radialSpeed: plane.radialSpeed - meanMotion * shortPeriod.speed * sinTerm,
    transverseSpeed:
      plane.transverseSpeed + meanMotion * (shortPeriod.speed * cosTerm + offsetTerm),
  }
}

function convertToTeme(state) {
  const sinArgument = sin(state.argumentOfLatitude)
  const cosArgument = cos(state.argumentOfLatitude)
  // Two axes of the orbital plane: towards the ascending node, and towards the northernmost point.
  const nodeX = cos(state.ascendingNode)
  const nodeY = sin(state.ascendingNode)
  const cosInclination = cos(state.inclination)
  const apexX = -nodeY * cosInclination
  const apexY = nodeX * cosInclination
  const apexZ = sin(state.inclination)

  const nodeKm = state.radius * cosArgument * EARTH_RADIUS_KM
  const apexKm = state.radius * sinArgument * EARTH_RADIUS_KM
  const { radialSpeed, transverseSpeed } = state
  const nodeSpeed =
    (radialSpeed * cosArgument - transverseSpeed * sinArgument) * SPEED_UNIT_KM_PER_SECOND
  const apexSpeed =
    (radialSpeed * sinArgument + transverseSpeed * cosArgument) * SPEED_UNIT_KM_PER_SECOND

  return {
    positionKm: {
      x: nodeKm * nodeX + apexKm * apexX,
      y: nodeKm * nodeY + apexKm * apexY,
      z: apexKm * apexZ,
    },
    velocityKmPerSecond: {
      x: nodeSpeed * nodeX + apexSpeed * apexX,
      y: nodeSpeed * nodeY + apexSpeed * apexY,
      z: apexSpeed * apexZ,
    },
  }
}

/**
 * The orbital plane (`ascendingNode`, `inclination`) and the polar coordinates within it (`radius`,
 * `argumentOfLatitude`, `radialSpeed`, `transverseSpeed`), or `null` after decay.
 */
export function getPolarState(orbit, minutesSinceEpoch) {
  if (!Number.isFinite(minutesSinceEpoch)) {
    throw new RangeError(`minutesSinceEpoch must be a finite number, received ${minutesSinceEpoch}`)
  }
  const meanElements = applySecularEffects(orbit, minutesSinceEpoch)
  if (meanElements === null) return null
  const planeState = getPlaneState(orbit, meanElements)
  if (planeState === null) return null
  const state = applyShortPeriodTerms(orbit, meanElements, planeState)
  return state.radius < 1 ? null : state
}

/** `{ positionKm, velocityKmPerSecond }` in the TEME frame, or `null` after decay. */
export function propagateOrbit(orbit, minutesSinceEpoch) {
  const state = getPolarState(orbit, minutesSinceEpoch)
  return state === null ? null : convertToTeme(state)
}
