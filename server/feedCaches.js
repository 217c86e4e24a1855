import { FEEDS } from '../contracts/feeds.js'
import { DAY_MS, MINUTE_MS } from '../utils/time.js'
import { createResponseCache } from './responseCache.js'
import { fetchAsteroids } from './upstreams/asteroids.js'
import { fetchCrew } from './upstreams/crew.js'
import { fetchKp } from './upstreams/kp.js'
import { fetchLaunches } from './upstreams/launches.js'
import { fetchTle } from './upstreams/tle.js'

// Allows at most 4 attempts an hour. Launches and crew then send 12 of the 15 requests that Launch
// Library permits, and NeoWs stays within the limit of DEMO_KEY.
const METERED_BACKOFF_MS = 5 * MINUTE_MS

export function createFeedCaches(context) {
  const { clients, config, log } = context

  function createFeedCache(name, fetchData, options) {
    return createResponseCache(context, {
      name,
      load: (key, loadContext) => fetchData(loadContext),
      getExpiryTimeMs: (fetchTimeMs) => fetchTimeMs + FEEDS[name].refreshIntervalMs,
      ...options,
    })
  }

  return {
    // CelesTrak blocks addresses that retry after an error, and asks that a person be alerted.
    iss_tle: createFeedCache('iss_tle', ({ fetchedAt }) => fetchTle(clients.celestrak, fetchedAt), {
      minBackoffMs: FEEDS.iss_tle.refreshIntervalMs,
      maxBackoffMs: FEEDS.iss_tle.refreshIntervalMs,
      failureLogLevel: 'error',
    }),
    launches: createFeedCache('launches', () => fetchLaunches(clients.launchLibrary), {
      minBackoffMs: METERED_BACKOFF_MS,
    }),
    crew: createFeedCache('crew', ({ fetchedAt }) => fetchCrew(clients.launchLibrary, fetchedAt), {
      minBackoffMs: METERED_BACKOFF_MS,
    }),
    kp: createFeedCache('kp', (loadContext) => fetchKp(clients.swpc, { ...loadContext, log }), {
      maxBackoffMs: FEEDS.kp.refreshIntervalMs,
    }),
    neo: createFeedCache(
      'neo',
      ({ fetchedAt }) => fetchAsteroids(clients.neoWs, fetchedAt.slice(0, 10), config.NASA_API_KEY),
      {
        minBackoffMs: METERED_BACKOFF_MS,
        // The 7-day range moves at 00:00 UTC.
        getExpiryTimeMs: (fetchTimeMs) => (Math.floor(fetchTimeMs / DAY_MS) + 1) * DAY_MS,
      }
    ),
  }
}
