import { useMemo } from 'react'

import { getOrbitExpiryMs } from '../domain/orbit/expiry.js'
import { findForecastPasses, selectUpcomingPasses } from '../domain/orbit/forecast.js'
import { createOrbit } from '../domain/orbit/sgp4.js'
import { SECOND_MS } from '../utils/time.js'
import { useClockValue, useNow } from './clock.js'
import { useFeed } from './feeds.js'
import { useLocation } from './location.js'

const PASS_UPDATE_INTERVAL_MS = 10 * SECOND_MS

/** `null` for an element set that the propagator rejects, which the screens show as unavailable. */
function createUsableOrbit({ line1, line2 }) {
  try {
    return createOrbit(line1, line2)
  } catch {
    return null
  }
}

// The hub tile's search then serves the ISS screen, which would repeat it while it opens.
let lastForecast = null

function getCachedPasses(orbit, location, expiryMs) {
  const key = JSON.stringify([orbit, location, expiryMs])
  if (lastForecast?.key !== key) {
    lastForecast = { key, passes: findForecastPasses(orbit, location, expiryMs) }
  }
  return lastForecast.passes
}

/** `{ feed, orbit, expiryMs }`. `orbit` is `null` until it is downloaded and once it has expired. */
export function useIssOrbit() {
  const feed = useFeed('iss_tle')
  const orbit = useMemo(() => feed.data && createUsableOrbit(feed.data), [feed.data])
  const expiryMs = orbit ? getOrbitExpiryMs(orbit, feed.fetchedAtMs) : -Infinity
  const isCurrent = useClockValue((timeMs) => timeMs <= expiryMs)
  return { feed, orbit: isCurrent ? orbit : null, expiryMs }
}

/** The visible passes of the next 7 days at the user's location; none without an orbit or location. */
export function useIssPasses() {
  const { orbit, expiryMs } = useIssOrbit()
  const { location } = useLocation()
  const nowMs = useNow(PASS_UPDATE_INTERVAL_MS)
  const passes = useMemo(
    () => (orbit && location ? getCachedPasses(orbit, location, expiryMs) : []),
    [orbit, location, expiryMs]
  )
  return useMemo(() => selectUpcomingPasses(passes, nowMs), [passes, nowMs])
}
