// Areas on an equirectangular map, as polygons of `{ latitude, longitude }`.
import { normalizeLongitude, toDegrees, toRadians } from '../../utils/angles.js'
import { getSubsolarPoint } from './sunlight.js'

const HALF_CIRCLE_STEP_COUNT = 45

/** The eastern half of a circle around a northern `centerLatitude`, from north to south. */
function getHalfCircle(centerLatitude, radius) {
  const [sinCenter, cosCenter] = [Math.sin, Math.cos].map((ratio) =>
    ratio(toRadians(centerLatitude))
  )
  const [sinRadius, cosRadius] = [Math.sin, Math.cos].map((ratio) => ratio(toRadians(radius)))
  return Array.from({ length: HALF_CIRCLE_STEP_COUNT + 1 }, (_, index) => {
    const bearing = (Math.PI * index) / HALF_CIRCLE_STEP_COUNT
    const northward = sinRadius * Math.cos(bearing)
    const x = cosCenter * cosRadius - sinCenter * northward
    const y = sinRadius * Math.sin(bearing)
    const z = sinCenter * cosRadius + cosCenter * northward
    return {
      latitude: toDegrees(Math.atan2(z, Math.hypot(x, y))),
      offset: toDegrees(Math.atan2(y, x)),
    }
  })
}

/**
 * The area within `radius` degrees (under 90) of `center`. Longitudes can exceed ±180; a second
 * polygon, shifted by a full turn, covers the part that wraps around the antimeridian.
 */
export function getCirclePolygons(center, radius) {
  const hemisphere = center.latitude < 0 ? -1 : 1
  const containsPole = Math.abs(center.latitude) + radius > 90
  const eastHalf = [
    ...(containsPole ? [{ latitude: 90, offset: 180 }] : []),
    ...getHalfCircle(Math.abs(center.latitude), radius),
  ]
  const westHalf = eastHalf.map(({ latitude, offset }) => ({ latitude, offset: -offset })).reverse()
  return [center.longitude, center.longitude + (center.longitude < 0 ? 360 : -360)].map(
    (longitude) =>
      [...eastHalf, ...westHalf].map((point) => ({
        latitude: hemisphere * point.latitude,
        longitude: longitude + point.offset,
      }))
  )
}

/** The area in which the Sun is below `sunAltitude`, which must be negative. */
export function getNightPolygons(timeMs, sunAltitude) {
  const { latitude, longitude } = getSubsolarPoint(timeMs)
  const antisolarPoint = { latitude: -latitude, longitude: normalizeLongitude(longitude + 180) }
  return getCirclePolygons(antisolarPoint, 90 + sunAltitude)
}
