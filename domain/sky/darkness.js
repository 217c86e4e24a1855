import { getPosition } from 'suncalc'
import { toRadians } from '../../utils/angles.js'

/** Geometric altitude of the Sun's centre, in degrees, below which each stage of the night lies. */
export const SUN_ALTITUDE_LIMITS = { horizon: -0.833, civil: -6, nautical: -12, astronomical: -18 }

// suncalc adds this constant refraction to every altitude at or below the horizon.
const HORIZON_REFRACTION_DEGREES = 0.484

// Bennett's formula (Meeus, Astronomical Algorithms, equation 16.3).
function getRefractionDegrees(apparentAltitude) {
  const altitude = Math.max(apparentAltitude, HORIZON_REFRACTION_DEGREES)
  return 1 / Math.tan(toRadians(altitude + 7.31 / (altitude + 4.4))) / 60
}

/** Geometric (unrefracted) altitude in degrees, by which twilight is defined. */
export function getSunAltitude(timeMs, { latitude, longitude }) {
  const { altitude } = getPosition(new Date(timeMs), latitude, longitude)
  return altitude - getRefractionDegrees(altitude)
}

/** True from sunrise to sunset. */
export function isSunUp(timeMs, location) {
  return getSunAltitude(timeMs, location) > SUN_ALTITUDE_LIMITS.horizon
}
