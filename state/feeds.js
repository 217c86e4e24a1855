import { useCallback, useMemo } from 'react'

import { isFeedDue, isFeedOutdated } from '../domain/live/freshness.js'
import { useClock } from './clock.js'
import { createStateContext } from './createStateContext.js'
import { useIsConnected } from './network.js'
import { usePolling } from './polling.js'
import { feedsRecord } from './records/feedsRecord.js'
import { useServices } from './services.js'
import { useRecord } from './storage.js'

function useFeedState(feedKey) {
  const { api } = useServices()
  const { getTimeMs } = useClock()
  const isConnected = useIsConnected()
  const [entries, updateEntries] = useRecord(feedsRecord)
  const entry = entries[feedKey]
  const fetchedAtMs = entry && Date.parse(entry.fetchedAt)

  const load = useCallback(async () => {
    const nextEntry = await api.fetchFeed(feedKey)
    updateEntries((saved) => ({ ...saved, [feedKey]: nextEntry }))
    // The server answers from its cache while an upstream fails, which is a failed refresh too.
    if (isFeedOutdated(feedKey, Date.parse(nextEntry.fetchedAt), getTimeMs())) {
      throw new Error(`Feed "${feedKey}" is outdated: fetchedAt is ${nextEntry.fetchedAt}`)
    }
  }, [api, feedKey, getTimeMs, updateEntries])

  const { error, isRefreshing, refresh } = usePolling(
    load,
    (timeMs, lastError) => lastError !== null || isFeedDue(feedKey, fetchedAtMs, timeMs)
  )
  const hasFailed = error !== null

  return useMemo(
    () => ({
      data: entry?.payload ?? null,
      fetchedAtMs,
      isLoading: !entry && (!hasFailed || isRefreshing),
      isRefreshing,
      hasFailed,
      isOffline: !isConnected,
      isStale: entry !== null && (hasFailed || !isConnected),
      refresh,
    }),
    [entry, fetchedAtMs, hasFailed, isConnected, isRefreshing, refresh]
  )
}

export const [FeedsProvider, useFeeds] = createStateContext('Feeds', function useValue() {
  const tle = useFeedState('iss_tle')
  const launches = useFeedState('launches')
  const kp = useFeedState('kp')
  const neo = useFeedState('neo')
  const crew = useFeedState('crew')
  return useMemo(() => ({ iss_tle: tle, launches, kp, neo, crew }), [tle, launches, kp, neo, crew])
})

/**
 * The cached state of one key of `FEEDS`: `{ data, fetchedAtMs, isLoading, isRefreshing, hasFailed,
 * isOffline, isStale, refresh }`. `data` and `fetchedAtMs` are null before the first success.
 */
export function useFeed(feedKey) {
  return useFeeds()[feedKey]
}
