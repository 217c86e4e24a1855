import { DAY_MS } from '../../utils/time.js'
import { getSunAltitude, SUN_ALTITUDE_LIMITS } from './darkness.js'
import { findIntervalsBelow, sampleCurve } from './intervals.js'

const AURORAL_OVAL_LATITUDE = 63

const VISIBILITY_THRESHOLDS = [
  { minimumLatitude: 50, minimumKp: 5 },
  { minimumLatitude: 40, minimumKp: 7 },
]

/** The Kp from which aurora may be visible at `latitude`; `null` nearer the equator than 40°. */
export function getRequiredKp(latitude) {
  const threshold = VISIBILITY_THRESHOLDS.find(
    ({ minimumLatitude }) => Math.abs(latitude) >= minimumLatitude
  )
  return threshold?.minimumKp ?? null
}

/** `high` under the auroral oval, where aurora needs no storm; `low` where no Kp is enough. */
export function getAuroraLatitudeBand(latitude) {
  if (Math.abs(latitude) >= AURORAL_OVAL_LATITUDE) return 'high'
  return getRequiredKp(latitude) === null ? 'low' : 'middle'
}

/**
 * `null` when `kp` is too low for the location. Otherwise `horizon` is the compass point to face and
 * `darkFromMs` is the first time within a day (`timeMs` itself at night) at which the sky is dark
 * enough, or `null`.
 */
export function getAuroraOutlook(kp, location, timeMs) {
  const requiredKp = getRequiredKp(location.latitude)
  if (requiredKp === null || kp < requiredKp) return null
  const sunCurve = sampleCurve((sampleMs) => getSunAltitude(sampleMs, location), {
    startMs: timeMs,
    endMs: timeMs + DAY_MS,
  })
  const [darkness] = findIntervalsBelow(sunCurve, SUN_ALTITUDE_LIMITS.nautical)
  return { horizon: location.latitude < 0 ? 's' : 'n', darkFromMs: darkness?.startMs ?? null }
}
