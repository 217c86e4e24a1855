// Positions are J2000 unit vectors { x, y, z }. Refraction is ignored: it is under 0.1° above 10°.
import { Observer, Rotation_EQJ_HOR } from 'astronomy-engine'
import { normalizeDegrees, toDegrees, toRadians } from '../../utils/angles.js'

/** The unit vector for J2000 `rightAscension` and `declination`, both in degrees. */
export function createUnitVector(rightAscension, declination) {
  const cosDeclination = Math.cos(toRadians(declination))
  return {
    x: cosDeclination * Math.cos(toRadians(rightAscension)),
    y: cosDeclination * Math.sin(toRadians(rightAscension)),
    z: Math.sin(toRadians(declination)),
  }
}

/** Returns a function from a J2000 unit vector to its `{ north, west, up }` components. */
export function createHorizonTransform(timeMs, { latitude, longitude }) {
  const observer = new Observer(latitude, longitude, 0)
  const [xAxis, yAxis, zAxis] = Rotation_EQJ_HOR(new Date(timeMs), observer).rot
  return ({ x, y, z }) => ({
    north: xAxis[0] * x + yAxis[0] * y + zAxis[0] * z,
    west: xAxis[1] * x + yAxis[1] * y + zAxis[1] * z,
    up: xAxis[2] * x + yAxis[2] * y + zAxis[2] * z,
  })
}

export function toHorizonAngles({ north, west, up }) {
  return {
    altitude: toDegrees(Math.atan2(up, Math.hypot(north, west))),
    azimuth: normalizeDegrees(toDegrees(Math.atan2(-west, north))),
  }
}

export function toHorizonVector({ altitude, azimuth }) {
  const { x, y, z } = createUnitVector(azimuth, altitude)
  return { north: x, west: -y, up: z }
}
