import { LRUCache } from 'lru-cache'
import { createHash } from 'node:crypto'
import { HOUR_MS, MINUTE_MS } from '../utils/time.js'
import { FeedError } from './errors.js'

// Serializing once per load leaves a cache hit nothing to compute.
function serializeResponse(data, fetchedAt) {
  const body = Buffer.from(JSON.stringify(data))
  const hash = createHash('sha256').update(fetchedAt).update(body).digest('base64url')
  return { data, body, fetchedAt, etag: `"${hash.slice(0, 22)}"` }
}

/**
 * A bounded cache that coalesces concurrent loads, keeps the last valid response through failures
 * and delays each retry by an exponential backoff.
 *
 * `load(key, { fetchedAt, previousData })` resolves to the response data.
 * `getExpiryTimeMs(fetchTimeMs, key)` is the time from which that data is loaded again.
 * `reserveLoad(key)` may throw a FeedError to refuse a load, which leaves the cache unchanged.
 */
export function createResponseCache(
  { getTimeMs, log },
  {
    name,
    load,
    getExpiryTimeMs,
    reserveLoad,
    maxEntryCount = 1,
    minBackoffMs = MINUTE_MS,
    maxBackoffMs = HOUR_MS,
    failureLogLevel = 'warn',
  }
) {
  // An entry is { response, error, failureCount, reloadTimeMs }.
  const entries = new LRUCache({ max: maxEntryCount })
  const pendingLoads = new Map()

  function createFailedEntry(key, previousEntry, error) {
    const failureCount = (previousEntry?.failureCount ?? 0) + 1
    const backoffMs = Math.min(minBackoffMs * 2 ** (failureCount - 1), maxBackoffMs)
    const reloadTimeMs = Math.max(getTimeMs() + backoffMs, error.retryTimeMs ?? 0)
    const logLevel = error.statusCode === 404 ? 'info' : failureLogLevel
    log[logLevel]({ cache: name, key, failureCount, reloadTimeMs }, error.message)
    return { response: previousEntry?.response, error, failureCount, reloadTimeMs }
  }

  async function loadEntry(key, previousEntry) {
    const fetchTimeMs = getTimeMs()
    const fetchedAt = new Date(fetchTimeMs).toISOString()
    try {
      const data = await load(key, { fetchedAt, previousData: previousEntry?.response?.data })
      const response = serializeResponse(data, fetchedAt)
      return { response, reloadTimeMs: getExpiryTimeMs(fetchTimeMs, key) }
    } catch (error) {
      return createFailedEntry(key, previousEntry, error)
    }
  }

  async function reloadEntry(key) {
    const entry = await loadEntry(key, entries.get(key))
    entries.set(key, entry)
    pendingLoads.delete(key)
    return entry
  }

  /** The entry, unless a load is due. */
  function getCurrentEntry(key) {
    const entry = entries.get(key)
    return entry && getTimeMs() < entry.reloadTimeMs ? entry : undefined
  }

  /** The last valid response, if there is one, with the `error` that prevents a newer one. */
  function getFallbackEntry(key, error) {
    const reloadTimeMs = error.retryTimeMs ?? getTimeMs()
    return { response: entries.get(key)?.response, error, reloadTimeMs }
  }

  /** Resolves to an entry with a `response`, an `error` or both. */
  async function getEntry(key) {
    const entry = getCurrentEntry(key) ?? pendingLoads.get(key)
    if (entry) return entry
    try {
      reserveLoad?.(key)
    } catch (error) {
      if (!(error instanceof FeedError)) throw error
      return getFallbackEntry(key, error)
    }
    pendingLoads.set(key, reloadEntry(key))
    return pendingLoads.get(key)
  }

  return { getCurrentEntry, getFallbackEntry, getEntry }
}
