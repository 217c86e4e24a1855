// A fixed point on the sky has a closed-form rise, transit and set, so no search is needed.
import { EquatorFromVector, RotateVector, Rotation_EQJ_EQD, SiderealTime } from 'astronomy-engine'
import { normalizeLongitude, toDegrees, toRadians } from '../../utils/angles.js'
import { createUnitVector, toHorizonAngles } from './horizon.js'
import { clampToInterval, getMidpointMs, intersectIntervals } from './intervals.js'

const SIDEREAL_DAY_MS = 86_164_091
const MS_PER_HOUR_ANGLE_DEGREE = SIDEREAL_DAY_MS / 360
const DEGREES_PER_HOUR = 15

/** The values that every visibility calculation for one night from `getNightEvents` shares. */
export function createSkyFrame({ bounds, location }) {
  const referenceDate = new Date(getMidpointMs(bounds))
  return {
    referenceDate,
    precession: Rotation_EQJ_EQD(referenceDate),
    localSiderealAngle: SiderealTime(referenceDate) * DEGREES_PER_HOUR + location.longitude,
    sinLatitude: Math.sin(toRadians(location.latitude)),
    cosLatitude: Math.cos(toRadians(location.latitude)),
  }
}

function getHorizonAngles({ sinLatitude, cosLatitude }, hourAngle, declination) {
  const { x, y, z } = createUnitVector(hourAngle, declination)
  return toHorizonAngles({
    north: z * cosLatitude - x * sinLatitude,
    west: y,
    up: z * sinLatitude + x * cosLatitude,
  })
}

function listIntervalsAbove(frame, transitTimesMs, declination, minimumAltitude) {
  const cosHourAngle =
    (Math.sin(toRadians(minimumAltitude)) - frame.sinLatitude * Math.sin(toRadians(declination))) /
    (frame.cosLatitude * Math.cos(toRadians(declination)))
  if (cosHourAngle >= 1) return []
  if (cosHourAngle <= -1) return [{ startMs: -Infinity, endMs: Infinity }]
  const halfDurationMs = Math.round(toDegrees(Math.acos(cosHourAngle)) * MS_PER_HOUR_ANGLE_DEGREE)
  return transitTimesMs.map((transitMs) => ({
    startMs: transitMs - halfDurationMs,
    endMs: transitMs + halfDurationMs,
  }))
}

/**
 * When the J2000 `vector` is above `minimumAltitude` during `skyIntervals`, and where it is highest:
 * `{ intervals, bestTimeMs, altitude, azimuth }`, or `null` if it never is.
 */
export function getVisibility(frame, vector, skyIntervals, minimumAltitude) {
  const { ra, dec } = EquatorFromVector(RotateVector(frame.precession, vector))
  const referenceHourAngle = normalizeLongitude(frame.localSiderealAngle - ra * DEGREES_PER_HOUR)
  const nearestTransitMs = Math.round(
    frame.referenceDate.getTime() - referenceHourAngle * MS_PER_HOUR_ANGLE_DEGREE
  )
  const transitTimesMs = [-1, 0, 1].map((dayCount) => nearestTransitMs + dayCount * SIDEREAL_DAY_MS)

  const intervals = intersectIntervals(
    listIntervalsAbove(frame, transitTimesMs, dec, minimumAltitude),
    skyIntervals
  )
  if (intervals.length === 0) return null

  // The altitude is greatest at the visible instant nearest to a transit.
  const { bestTimeMs, transitOffsetMs } = intervals
    .flatMap((interval) =>
      transitTimesMs.map((transitMs) => {
        const timeMs = clampToInterval(transitMs, interval)
        return { bestTimeMs: timeMs, transitOffsetMs: timeMs - transitMs }
      })
    )
    .reduce((nearest, candidate) =>
      Math.abs(candidate.transitOffsetMs) < Math.abs(nearest.transitOffsetMs) ? candidate : nearest
    )
  const hourAngle = transitOffsetMs / MS_PER_HOUR_ANGLE_DEGREE
  return { intervals, bestTimeMs, ...getHorizonAngles(frame, hourAngle, dec) }
}
