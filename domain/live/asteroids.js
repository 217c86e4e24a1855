import { getZonedTimeMs } from '../../utils/timeZone.js'

export const LUNAR_DISTANCE_KM = 384_400

const COMPARISON_SIZES_M = {
  car: 4.5,
  bus: 12,
  whale: 27,
  airliner: 60,
  pitch: 105,
  stadium: 200,
  tower: 330,
  skyscraper: 830,
  mountain: 2000,
}

/** The familiar object whose size has the smallest ratio to the middle of the diameter range. */
export function getSizeComparison({ diameterMinM, diameterMaxM }) {
  const diameterM = Math.sqrt(diameterMinM * diameterMaxM)
  const getMismatch = (name) => Math.abs(Math.log(COMPARISON_SIZES_M[name] / diameterM))
  return Object.keys(COMPARISON_SIZES_M).reduce((best, name) =>
    getMismatch(name) < getMismatch(best) ? name : best
  )
}

/** NeoWs puts parentheses around a name that is only a provisional designation. */
export function getAsteroidName({ name }) {
  return name.replace(/^\((.*)\)$/, '$1')
}

/** The approaches from the start of the local date `today`. */
export function listCurrentAsteroids(asteroids, today, timeZone) {
  const dayStartMs = getZonedTimeMs(today, '00:00', timeZone)
  return asteroids.filter(({ date }) => Date.parse(date) >= dayStartMs)
}
