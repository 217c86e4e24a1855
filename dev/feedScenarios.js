// Cached live data, as entries for `createStorageEntries`.
import { FEEDS } from '../contracts/feeds.js'
import { feedsRecord } from '../state/records/feedsRecord.js'
import { buildFeedResponse } from './server/fixtures/index.js'

/** Every feed as it was fetched at `timeMs`. `payloads` replaces the payloads of some keys. */
export function buildFeedsRecord(timeMs, payloads = {}) {
  const entries = Object.entries(FEEDS).map(([key, { path }]) => [
    key,
    {
      payload: payloads[key] ?? buildFeedResponse(path, {}, { timeMs }).body,
      fetchedAt: new Date(timeMs).toISOString(),
    },
  ])
  return { record: feedsRecord, data: Object.fromEntries(entries) }
}
