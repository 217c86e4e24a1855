import { normalizeDegrees } from '../../utils/angles.js'

const COMPASS_POINTS = ['n', 'ne', 'e', 'se', 's', 'sw', 'w', 'nw']
const DEGREES_PER_POINT = 360 / COMPASS_POINTS.length

/** The nearest of the eight compass points to `azimuth` (degrees clockwise from north). */
export function getCompassPoint(azimuth) {
  const pointIndex = Math.round(normalizeDegrees(azimuth) / DEGREES_PER_POINT)
  return COMPASS_POINTS[pointIndex % COMPASS_POINTS.length]
}

/** Classifies `altitude` (degrees above the horizon) for a description in words. */
export function getAltitudeBand(altitude) {
  if (altitude < 30) return 'low'
  if (altitude < 55) return 'middle'
  if (altitude < 75) return 'high'
  return 'overhead'
}
