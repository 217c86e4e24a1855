import { MINUTE_MS } from '../../utils/time.js'
import { getZonedTimeMs } from '../../utils/timeZone.js'
import {
  containsTime,
  findLongestInterval,
  getDurationMs,
  getMidpointMs,
  intersectIntervals,
} from './intervals.js'
import { getMoonPhase } from './moonPhase.js'
import { getNightEvents } from './night.js'

const MAXIMUM_SCORE = 100
const FULL_MOON_PENALTY = 60
// A shorter moonless interval is too brief to recommend over the rest of the darkness.
const MINIMUM_MOONLESS_WINDOW_MS = 45 * MINUTE_MS
const NIGHT_SPAN_MARGIN_MS = 20 * MINUTE_MS
const MINIMUM_SCORES_BY_RATING = { excellent: 85, good: 70, fair: 55, bright: 0 }

/** The viewing score (0 to 100) at `timeMs` of a night from `getNightEvents`. */
export function getViewingScore(night, timeMs) {
  if (!containsTime(night.sunBelow.astronomical, timeMs)) return 0
  if (!containsTime(night.moonUpIntervals, timeMs)) return MAXIMUM_SCORE
  return MAXIMUM_SCORE - FULL_MOON_PENALTY * getMoonPhase(timeMs).illumination
}

// Illumination is almost linear over one night, so an interval's midpoint gives its mean score.
function getMeanScore(night, darkIntervals) {
  let weightedScore = 0
  let totalDurationMs = 0
  for (const interval of darkIntervals) {
    weightedScore += getViewingScore(night, getMidpointMs(interval)) * getDurationMs(interval)
    totalDurationMs += getDurationMs(interval)
  }
  return totalDurationMs === 0 ? 0 : Math.round(weightedScore / totalDurationMs)
}

/** The intervals of the deepest stage of darkness that the night reaches; empty on a polar day. */
function getDarkestIntervals({ sunBelow }) {
  const stages = [sunBelow.astronomical, sunBelow.nautical, sunBelow.civil, sunBelow.horizon]
  return stages.find((intervals) => intervals.length > 0) ?? []
}

function getRating({ sunBelow }, score) {
  if (sunBelow.horizon.length === 0) return 'polarDay'
  if (sunBelow.astronomical.length === 0) return 'noDarkness'
  return Object.keys(MINIMUM_SCORES_BY_RATING).find(
    (rating) => score >= MINIMUM_SCORES_BY_RATING[rating]
  )
}

/** The phase at the middle of the night that begins on `localDate`. */
export function getNightMoonPhase(localDate, timeZone) {
  return getMoonPhase(getZonedTimeMs(localDate, '23:59', timeZone))
}

/**
 * The result of `getNightEvents` plus the headline values: `score` (the mean over astronomical
 * darkness), `rating`, `moonPhase` and `bestWindow` (`null` on a polar day).
 */
export function getNightConditions(localDate, location) {
  const night = getNightEvents(localDate, location)
  const moonlessIntervals = intersectIntervals(night.sunBelow.astronomical, night.moonDownIntervals)
  const moonlitIntervals = intersectIntervals(night.sunBelow.astronomical, night.moonUpIntervals)
  const score = getMeanScore(night, [...moonlessIntervals, ...moonlitIntervals])
  const moonlessWindow = findLongestInterval(
    moonlessIntervals.filter((interval) => getDurationMs(interval) >= MINIMUM_MOONLESS_WINDOW_MS)
  )

  return {
    ...night,
    score,
    rating: getRating(night, score),
    moonPhase: getMoonPhase(getMidpointMs(night.bounds)),
    moonlitIntervals,
    moonlessWindow,
    bestWindow: moonlessWindow ?? findLongestInterval(getDarkestIntervals(night)),
    isPolarNight:
      night.sunBelow.horizon.length > 0 && night.sunsetMs === null && night.sunriseMs === null,
  }
}

/** From shortly before sunset to shortly after sunrise; all 24 hours if the Sun never sets. */
export function getNightSpan({ sunBelow, bounds }) {
  const { startMs, endMs } = findLongestInterval(sunBelow.horizon) ?? bounds
  return {
    startMs: Math.max(bounds.startMs, startMs - NIGHT_SPAN_MARGIN_MS),
    endMs: Math.min(bounds.endMs, endMs + NIGHT_SPAN_MARGIN_MS),
  }
}

/** When to start observing: the start of the darkest stage, or `nowMs` if the night has begun. */
export function getObservingStartMs(night, nowMs) {
  const darkestInterval = findLongestInterval(getDarkestIntervals(night))
  const startMs = darkestInterval?.startMs ?? getMidpointMs(night.bounds)
  return nowMs > startMs && nowMs < night.bounds.endMs ? nowMs : startMs
}
