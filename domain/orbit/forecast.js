import { DAY_MS, HOUR_MS, SECOND_MS } from '../../utils/time.js'
import { findVisiblePasses } from './passes.js'

/** The ISS orbit is inclined by 51.6°, and the station is above 10° within 12.5° of its track. */
export const MAXIMUM_OBSERVER_LATITUDE = 64

const FORECAST_DURATION_MS = 7 * DAY_MS

// A shorter pass is over before anyone can find the station.
const MINIMUM_DURATION_MS = 30 * SECOND_MS

const BRIGHTNESS_BANDS = [
  { name: 'veryBright', maximumMagnitude: -3 },
  { name: 'bright', maximumMagnitude: -1.5 },
  { name: 'faint', maximumMagnitude: Infinity },
]

/**
 * Every pass that a forecast can show until `expiryMs`. The range does not depend on the current
 * time, so one search serves an element set for its whole life and each pass keeps its times.
 */
export function findForecastPasses(orbit, location, expiryMs) {
  const startTimeMs = Math.round(orbit.epochMs) - HOUR_MS
  const endTimeMs = Math.max(startTimeMs, expiryMs + FORECAST_DURATION_MS + HOUR_MS)
  return findVisiblePasses(orbit, location, startTimeMs, endTimeMs).filter(
    (pass) => pass.endTimeMs - pass.startTimeMs >= MINIMUM_DURATION_MS
  )
}

/** The pass in progress at `timeMs` and those that start in the next 7 days. */
export function selectUpcomingPasses(passes, timeMs) {
  return passes.filter(
    (pass) => pass.endTimeMs > timeMs && pass.startTimeMs < timeMs + FORECAST_DURATION_MS
  )
}

export function getBrightnessBand({ peakMagnitude }) {
  return BRIGHTNESS_BANDS.find(({ maximumMagnitude }) => peakMagnitude <= maximumMagnitude).name
}
