import { HelioState, HelioVector, KM_PER_AU, MakeTime, RotationAxis } from 'astronomy-engine'

import { toRadians } from '../../utils/angles.js'
import { capitalize } from '../../utils/formatters.js'
import { DAY_MS, SECOND_MS } from '../../utils/time.js'
import { createUnitVector } from '../sky/horizon.js'
import {
  addScaledVector,
  convertEquatorialToEcliptic,
  getCrossProduct,
  getDotProduct,
  getLength,
  normalizeVector,
  projectOntoPlane,
  rotateInPlane,
  scaleVector,
  subtractVectors,
} from './vectors.js'

const J2000_MS = Date.UTC(2000, 0, 1, 12)
const SUN_GM_AU3_PER_DAY2 = 2.959122e-4
const LIGHT_SPEED_KM_PER_SECOND = 299_792.458
const SPIN_BASELINE_DAYS = 36_525
const EQUINOX_DIRECTION = { x: 1, y: 0, z: 0 }

function getJ2000Days(timeMs) {
  return (timeMs - J2000_MS) / DAY_MS
}

/** The heliocentric position in au of each of `bodyIds`, in the same order. */
export function getPositionsAu(bodyIds, timeMs) {
  const time = MakeTime(getJ2000Days(timeMs))
  return bodyIds.map((id) => convertEquatorialToEcliptic(HelioVector(capitalize(id), time)))
}

export function getSeparation(firstBodyId, secondBodyId, timeMs) {
  const positions = getPositionsAu([firstBodyId, secondBodyId], timeMs)
  const distanceKm = getLength(subtractVectors(...positions)) * KM_PER_AU
  return { distanceKm, lightTimeMs: (distanceKm / LIGHT_SPEED_KM_PER_SECOND) * SECOND_MS }
}

/**
 * The planet's osculating ellipse at `timeMs`, in au: `segmentCount + 1` points at equal steps of
 * longitude from 0° to 360°.
 */
export function getOrbitPointsAu(planetId, timeMs, segmentCount) {
  const state = HelioState(capitalize(planetId), getJ2000Days(timeMs))
  const position = convertEquatorialToEcliptic(state)
  const velocity = convertEquatorialToEcliptic({ x: state.vx, y: state.vy, z: state.vz })
  const angularMomentum = getCrossProduct(position, velocity)
  const semiLatusRectum = getLength(angularMomentum) ** 2 / SUN_GM_AU3_PER_DAY2
  const eccentricityVector = addScaledVector(
    normalizeVector(scaleVector(position, -1)),
    getCrossProduct(velocity, angularMomentum),
    1 / SUN_GM_AU3_PER_DAY2
  )
  const normal = normalizeVector(angularMomentum)
  const firstAxis = projectOntoPlane(EQUINOX_DIRECTION, normal)
  const secondAxis = getCrossProduct(normal, firstAxis)
  return Array.from({ length: segmentCount + 1 }, (_, index) => {
    const direction = rotateInPlane(firstAxis, secondAxis, (360 * index) / segmentCount)
    const radius = semiLatusRectum / (1 + getDotProduct(eccentricityVector, direction))
    return scaleVector(direction, radius)
  })
}

/**
 * The unit vector from Earth to the Moon, within 1°, from the largest terms of the lunar theory.
 * Astronomy Engine's full series costs more than all eight planets together.
 */
export function getMoonDirection(timeMs) {
  const days = getJ2000Days(timeMs)
  const meanLongitude = 218.316 + 13.1763582 * days
  const meanAnomaly = toRadians(134.963 + 13.064993 * days)
  const elongation = toRadians(297.85 + 12.190749 * days)
  const argumentOfLatitude = toRadians(93.272 + 13.22935 * days)
  const longitudeCorrection =
    6.289 * Math.sin(meanAnomaly) +
    1.274 * Math.sin(2 * elongation - meanAnomaly) +
    0.658 * Math.sin(2 * elongation)
  return createUnitVector(
    meanLongitude + longitudeCorrection,
    5.128 * Math.sin(argumentOfLatitude + toRadians(longitudeCorrection))
  )
}

/**
 * The body's north `pole`, and `getPrimeMeridian(timeMs)`, the unit vector to its longitude 0.
 * The pole is fixed at J2000: it moves too little in two centuries to be seen.
 */
export function createRotationModel(bodyId) {
  const { ra, north, spin } = RotationAxis(capitalize(bodyId), 0)
  const laterSpin = RotationAxis(capitalize(bodyId), SPIN_BASELINE_DAYS).spin
  const degreesPerDay = (laterSpin - spin) / SPIN_BASELINE_DAYS
  // Earth's pole has no stable right ascension; its spin angle is defined for a value of 0.
  const poleRightAscension = bodyId === 'earth' ? 0 : ra * 15
  const pole = convertEquatorialToEcliptic(north)
  const node = convertEquatorialToEcliptic(createUnitVector(poleRightAscension + 90, 0))
  const nodeNormal = getCrossProduct(pole, node)
  return {
    pole,
    getPrimeMeridian: (timeMs) =>
      rotateInPlane(node, nodeNormal, spin + degreesPerDay * getJ2000Days(timeMs)),
  }
}
