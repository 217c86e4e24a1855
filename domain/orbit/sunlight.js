import { toDegrees, toRadians } from '../../utils/angles.js'
import {
  convertToEarthFixed,
  EQUATORIAL_RADIUS_KM,
  getDaysSinceJ2000,
  getDotProduct,
} from './earthFrame.js'

/**
 * The Earth-fixed unit vector towards the Sun, to 0.01 degrees (The Astronomical Almanac).
 * suncalc gives only a refracted direction for an observer, which cannot locate Earth's shadow.
 */
export function getSunDirection(timeMs) {
  const days = getDaysSinceJ2000(timeMs)
  const meanAnomaly = toRadians(357.528 + 0.9856003 * days)
  const eclipticLongitude = toRadians(
    280.46 + 0.9856474 * days + 1.915 * Math.sin(meanAnomaly) + 0.02 * Math.sin(2 * meanAnomaly)
  )
  const obliquity = toRadians(23.439 - 0.0000004 * days)
  const sinLongitude = Math.sin(eclipticLongitude)
  const inertialDirection = {
    x: Math.cos(eclipticLongitude),
    y: Math.cos(obliquity) * sinLongitude,
    z: Math.sin(obliquity) * sinLongitude,
  }
  return convertToEarthFixed(inertialDirection, timeMs)
}

/** Where the Sun is at the zenith. */
export function getSubsolarPoint(timeMs) {
  const { x, y, z } = getSunDirection(timeMs)
  return { latitude: toDegrees(Math.asin(z)), longitude: toDegrees(Math.atan2(y, x)) }
}

/** Models the shadow as a cylinder, whose edge lies in the middle of the penumbra. */
export function isSunlit(positionKm, sunDirection) {
  const sunwardKm = getDotProduct(positionKm, sunDirection)
  const squaredAxisDistance = getDotProduct(positionKm, positionKm) - sunwardKm ** 2
  return sunwardKm > 0 || squaredAxisDistance > EQUATORIAL_RADIUS_KM ** 2
}
