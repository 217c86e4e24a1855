import { FEEDS } from '../../contracts/feeds.js'
import { MINUTE_MS } from '../../utils/time.js'

// Covers a CDN's cache and the difference between the clocks of the device and the server.
const TOLERANCE_MS = 10 * MINUTE_MS

/** A `fetchedAtMs` in the future means that the clock was wrong, so the true age is unknown. */
export function isFeedDue(feedKey, fetchedAtMs, timeMs) {
  if (fetchedAtMs === null) return true
  const ageMs = timeMs - fetchedAtMs
  return ageMs >= FEEDS[feedKey].refreshIntervalMs || ageMs < -TOLERANCE_MS
}

/** Whether a working server would have sent newer data. */
export function isFeedOutdated(feedKey, fetchedAtMs, timeMs) {
  return timeMs - fetchedAtMs > FEEDS[feedKey].refreshIntervalMs + TOLERANCE_MS
}
