import { DAY_MS } from '../../utils/time.js'

const MAXIMUM_FETCH_AGE_MS = 3 * DAY_MS
// The server can keep serving an old element set, and reboosts make it drift by tens of kilometres.
const MAXIMUM_EPOCH_AGE_MS = 7 * DAY_MS

/** The last time at which `orbit`, which the server fetched at `fetchedAtMs`, may be shown. */
export function getOrbitExpiryMs(orbit, fetchedAtMs) {
  return Math.min(fetchedAtMs + MAXIMUM_FETCH_AGE_MS, orbit.epochMs + MAXIMUM_EPOCH_AGE_MS)
}
