import { normalizeLongitude, toDegrees } from '../../utils/angles.js'
import { MINUTE_MS } from '../../utils/time.js'
import { convertToGeodetic, EQUATORIAL_RADIUS_KM, getSiderealDegrees } from './earthFrame.js'
import { EARTH_RADIUS_KM, SPEED_UNIT_KM_PER_SECOND } from './gravityModel.js'
import { getPolarState } from './sgp4.js'

const { atan2, cos, sin, sqrt } = Math

const TRACK_STEP_MS = MINUTE_MS

/** The point below the satellite, with its inertial speed; `null` after decay. */
export function getGroundPosition(orbit, timeMs) {
  const state = getPolarState(orbit, (timeMs - orbit.epochMs) / MINUTE_MS)
  if (state === null) return null
  const { argumentOfLatitude, inclination, radialSpeed, transverseSpeed } = state

  // Equatorial coordinates with the x axis towards the ascending node.
  const radiusKm = state.radius * EARTH_RADIUS_KM
  const apexKm = radiusKm * sin(argumentOfLatitude)
  const x = radiusKm * cos(argumentOfLatitude)
  const y = apexKm * cos(inclination)
  const z = apexKm * sin(inclination)

  const { latitude, altitudeKm } = convertToGeodetic(sqrt(x * x + y * y), z)
  const rightAscension = toDegrees(state.ascendingNode + atan2(y, x))
  const speed = sqrt(radialSpeed * radialSpeed + transverseSpeed * transverseSpeed)
  return {
    latitude,
    longitude: normalizeLongitude(rightAscension - getSiderealDegrees(timeMs)),
    altitudeKm,
    speedKmPerSecond: speed * SPEED_UNIT_KM_PER_SECOND,
  }
}

/** Splits a line into segments that stay on the map, extending each to the edge that it crosses. */
export function splitAtAntimeridian(points) {
  const segments = []
  points.forEach((point, index) => {
    const previous = points[index - 1]
    if (!previous) {
      segments.push([])
    } else if (Math.abs(point.longitude - previous.longitude) > 180) {
      const edge = Math.sign(previous.longitude) * 180
      const span = point.longitude + 2 * edge - previous.longitude
      const fraction = span === 0 ? 0 : (edge - previous.longitude) / span
      const latitude = previous.latitude + fraction * (point.latitude - previous.latitude)
      segments.at(-1).push({ latitude, longitude: edge })
      segments.push([{ latitude, longitude: -edge }])
    }
    segments.at(-1).push(point)
  })
  return segments
}

/** The ground track from `fromTimeMs` to `toTimeMs`, which may be earlier, as map segments. */
export function getGroundTrack(orbit, fromTimeMs, toTimeMs) {
  const durationMs = toTimeMs - fromTimeMs
  const stepCount = Math.max(1, Math.ceil(Math.abs(durationMs) / TRACK_STEP_MS))
  const points = Array.from({ length: stepCount + 1 }, (_, index) =>
    getGroundPosition(orbit, fromTimeMs + (durationMs * index) / stepCount)
  )
  return splitAtAntimeridian(points.filter((point) => point !== null))
}

/** The angular radius of the area in which a satellite at `altitudeKm` is above the horizon. */
export function getFootprintRadius(altitudeKm) {
  return toDegrees(Math.acos(EQUATORIAL_RADIUS_KM / (EQUATORIAL_RADIUS_KM + altitudeKm)))
}
