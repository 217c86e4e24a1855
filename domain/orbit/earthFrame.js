// The Earth-fixed frame (x to the prime meridian, z to the north pole) and the WGS-84 ellipsoid.
import { toDegrees, toRadians } from '../../utils/angles.js'
import { DAY_MS } from '../../utils/time.js'

const { atan2, cos, sin, sqrt } = Math

export const EQUATORIAL_RADIUS_KM = 6378.137
const POLAR_RADIUS_KM = 6356.7523142
const AXIS_RATIO = POLAR_RADIUS_KM / EQUATORIAL_RADIUS_KM
const SQUARED_ECCENTRICITY = 1 - AXIS_RATIO ** 2
const EQUATORIAL_EVOLUTE_KM = SQUARED_ECCENTRICITY * EQUATORIAL_RADIUS_KM
const POLAR_EVOLUTE_KM = EQUATORIAL_EVOLUTE_KM / AXIS_RATIO

const J2000_MS = Date.UTC(2000, 0, 1, 12)

export function getDaysSinceJ2000(timeMs) {
  return (timeMs - J2000_MS) / DAY_MS
}

/** Greenwich mean sidereal time (IAU 1982). */
export function getSiderealDegrees(timeMs) {
  const days = getDaysSinceJ2000(timeMs)
  return 280.46061837 + days * (360.98564736629 + days * 2.9079e-13)
}

/** Rotates an inertial (TEME) vector into the Earth-fixed frame at `timeMs`. */
export function convertToEarthFixed({ x, y, z }, timeMs) {
  const angle = toRadians(getSiderealDegrees(timeMs))
  const sine = sin(angle)
  const cosine = cos(angle)
  return { x: x * cosine + y * sine, y: y * cosine - x * sine, z }
}

/**
 * The latitude and altitude of a point `axisDistanceKm` from Earth's axis and `z` km north of the
 * equatorial plane, by Bowring's closed form, which is within 1 cm in low Earth orbit.
 */
export function convertToGeodetic(axisDistanceKm, z) {
  const scaledDistanceKm = axisDistanceKm * AXIS_RATIO
  const scaledRadiusKm = sqrt(z * z + scaledDistanceKm * scaledDistanceKm)
  const sinParametric = z / scaledRadiusKm
  const cosParametric = scaledDistanceKm / scaledRadiusKm
  // The surface normal passes through the meridian's centre of curvature.
  const normalZ = z + POLAR_EVOLUTE_KM * sinParametric * sinParametric * sinParametric
  const normalX =
    axisDistanceKm - EQUATORIAL_EVOLUTE_KM * cosParametric * cosParametric * cosParametric
  const normalLength = sqrt(normalX * normalX + normalZ * normalZ)
  const sinLatitude = normalZ / normalLength
  const surfaceKm =
    EQUATORIAL_RADIUS_KM * sqrt(1 - SQUARED_ECCENTRICITY * sinLatitude * sinLatitude)
  return {
    latitude: toDegrees(atan2(normalZ, normalX)),
    altitudeKm: (axisDistanceKm * normalX) / normalLength + z * sinLatitude - surfaceKm,
  }
}

/** The Earth-fixed position of a point at sea level, and its `east`, `north` and `up` unit vectors. */
export function createLocalFrame({ latitude, longitude }) {
  const sinLatitude = sin(toRadians(latitude))
  const cosLatitude = cos(toRadians(latitude))
  const sinLongitude = sin(toRadians(longitude))
  const cosLongitude = cos(toRadians(longitude))
  const up = { x: cosLatitude * cosLongitude, y: cosLatitude * sinLongitude, z: sinLatitude }
  const normalLengthKm = EQUATORIAL_RADIUS_KM / sqrt(1 - SQUARED_ECCENTRICITY * sinLatitude ** 2)
  return {
    positionKm: {
      x: normalLengthKm * up.x,
      y: normalLengthKm * up.y,
      z: normalLengthKm * up.z * (1 - SQUARED_ECCENTRICITY),
    },
    east: { x: -sinLongitude, y: cosLongitude, z: 0 },
    north: { x: -sinLatitude * cosLongitude, y: -sinLatitude * sinLongitude, z: cosLatitude },
    up,
  }
}

export function getDotProduct(first, second) {
  return first.x * second.x + first.y * second.y + first.z * second.z
}
