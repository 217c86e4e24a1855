// Vectors are { x, y, z } in the J2000 ecliptic frame: x to the March equinox, z to the north.
import { toDegrees, toRadians } from '../../utils/angles.js'

const OBLIQUITY = toRadians(23.4392911)
const COS_OBLIQUITY = Math.cos(OBLIQUITY)
const SIN_OBLIQUITY = Math.sin(OBLIQUITY)

export const ORIGIN = { x: 0, y: 0, z: 0 }

export function convertEquatorialToEcliptic({ x, y, z }) {
  return { x, y: y * COS_OBLIQUITY + z * SIN_OBLIQUITY, z: z * COS_OBLIQUITY - y * SIN_OBLIQUITY }
}

export function scaleVector({ x, y, z }, factor) {
  return { x: x * factor, y: y * factor, z: z * factor }
}

/** `base + vector × factor` */
export function addScaledVector(base, { x, y, z }, factor) {
  return { x: base.x + x * factor, y: base.y + y * factor, z: base.z + z * factor }
}

export function subtractVectors(first, second) {
  return addScaledVector(first, second, -1)
}

export function getDotProduct(first, second) {
  return first.x * second.x + first.y * second.y + first.z * second.z
}

export function getCrossProduct(first, second) {
  return {
    x: first.y * second.z - first.z * second.y,
    y: first.z * second.x - first.x * second.z,
    z: first.x * second.y - first.y * second.x,
  }
}

export function getLength({ x, y, z }) {
  return Math.hypot(x, y, z)
}

export function normalizeVector(vector) {
  return scaleVector(vector, 1 / getLength(vector))
}

/** The unit vector nearest to `vector` that is perpendicular to the unit vector `normal`. */
export function projectOntoPlane(vector, normal) {
  return normalizeVector(addScaledVector(vector, normal, -getDotProduct(vector, normal)))
}

/** The unit vector `degrees` from `firstAxis` towards the perpendicular `secondAxis`. */
export function rotateInPlane(firstAxis, secondAxis, degrees) {
  const angle = toRadians(degrees)
  return addScaledVector(scaleVector(firstAxis, Math.cos(angle)), secondAxis, Math.sin(angle))
}

/** Ecliptic longitude and latitude in degrees. */
export function getSphericalAngles({ x, y, z }) {
  return {
    longitude: toDegrees(Math.atan2(y, x)),
    latitude: toDegrees(Math.atan2(z, Math.hypot(x, y))),
  }
}
