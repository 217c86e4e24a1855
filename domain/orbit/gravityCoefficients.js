// The part of SGP4's initialization that depends on Earth's gravity field alone.
import { toRadians } from '../../utils/angles.js'
import { DAY_MS, MINUTE_MS } from '../../utils/time.js'
import { J2, J3, J4, SURFACE_MEAN_MOTION } from './gravityModel.js'

// Keeps the long-period longitude term finite at an inclination of 180 degrees.
const MINIMUM_DIVISOR = 1.5e-12

function getSemiMajorAxis(meanMotion) {
  return (SURFACE_MEAN_MOTION / meanMotion) ** (2 / 3)
}

/** A TLE gives Kozai's mean motion, which includes a J2 term that Brouwer's theory adds itself. */
function getBrouwerMeanMotion(kozaiMeanMotion, eccentricity, cosInclination) {
  const oblateness = (0.75 * J2 * (3 * cosInclination ** 2 - 1)) / (1 - eccentricity ** 2) ** 1.5
  const kozaiAxis = getSemiMajorAxis(kozaiMeanMotion)
  const correction = oblateness / kozaiAxis ** 2
  const correctedAxis =
    kozaiAxis * (1 - correction / 3 - correction ** 2 - (134 / 81) * correction ** 3)
  return kozaiMeanMotion / (1 + oblateness / correctedAxis ** 2)
}

/** The mean elements at the epoch of a parsed TLE, in radians, minutes and Earth radii. */
export function getEpochElements(tle) {
  const inclination = toRadians(tle.inclination)
  const cosInclination = Math.cos(inclination)
  const kozaiMeanMotion = (2 * Math.PI * tle.revolutionsPerDay) / (DAY_MS / MINUTE_MS)
  const meanMotion = getBrouwerMeanMotion(kozaiMeanMotion, tle.eccentricity, cosInclination)
  return {
    meanMotion,
    semiMajorAxis: getSemiMajorAxis(meanMotion),
    eccentricity: tle.eccentricity,
    inclination,
    cosInclination,
    sinInclination: Math.sin(inclination),
    ascendingNode: toRadians(tle.ascendingNode),
    argumentOfPerigee: toRadians(tle.argumentOfPerigee),
    meanAnomaly: toRadians(tle.meanAnomaly),
  }
}

/** The constant rates, in radians per minute, at which J2 and J4 advance the angular elements. */
export function getSecularRates({ meanMotion, semiMajorAxis, eccentricity, cosInclination }) {
  const cosSquared = cosInclination ** 2
  const cosFourth = cosInclination ** 4
  const axisRatio = Math.sqrt(1 - eccentricity ** 2)
  const semiLatusRectum = semiMajorAxis * axisRatio ** 2

  const j2Rate = (1.5 * J2 * meanMotion) / semiLatusRectum ** 2
  const j2SquaredRate = (0.5 * J2 * j2Rate) / semiLatusRectum ** 2
  const j4Rate = (-(15 / 32) * J4 * meanMotion) / semiLatusRectum ** 4
  const firstOrderAscendingNode = -j2Rate * cosInclination

  return {
    meanAnomaly:
      meanMotion +
      (j2Rate * axisRatio * (3 * cosSquared - 1)) / 2 +
      (j2SquaredRate * axisRatio * (13 - 78 * cosSquared + 137 * cosFourth)) / 16,
    argumentOfPerigee:
      (j2Rate * (5 * cosSquared - 1)) / 2 +
      (j2SquaredRate * (7 - 114 * cosSquared + 395 * cosFourth)) / 16 +
      j4Rate * (3 - 36 * cosSquared + 49 * cosFourth),
    firstOrderAscendingNode,
    ascendingNode:
      firstOrderAscendingNode +
      ((j2SquaredRate * (4 - 19 * cosSquared)) / 2 + 2 * j4Rate * (3 - 7 * cosSquared)) *
        cosInclination,
  }
}

/** The amplitudes of J3's long-period terms. */
export function getLongPeriodAmplitudes({ cosInclination, sinInclination }) {
  const asymmetry = -(J3 / J2) * sinInclination
  const divisor = Math.max(1 + cosInclination, MINIMUM_DIVISOR)
  return {
    eccentricity: asymmetry / 2,
    longitude: (asymmetry * (3 + 5 * cosInclination)) / (4 * divisor),
  }
}

/** The amplitudes of J2's short-period terms in an orbit with a radius of 1. */
export function getShortPeriodAmplitudes({ cosInclination, sinInclination }) {
  return {
    offset: 0.75 * J2 * (3 * cosInclination ** 2 - 1),
    speed: 0.5 * J2 * sinInclination ** 2,
    radius: 0.25 * J2 * sinInclination ** 2,
    argumentOfLatitude: -0.125 * J2 * (7 * cosInclination ** 2 - 1),
    ascendingNode: 0.75 * J2 * cosInclination,
    inclination: 0.75 * J2 * cosInclination * sinInclination,
  }
}
