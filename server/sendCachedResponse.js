import { FETCHED_AT_HEADER } from '../contracts/common.js'
import { DAY_MS, SECOND_MS } from '../utils/time.js'
import { FeedError } from './errors.js'

const DEGRADED_MAX_AGE_SECONDS = 60
const STALE_IF_ERROR_SECONDS = DAY_MS / SECOND_MS

/** The load continues after the timeout and fills the cache for a later request. */
async function waitForEntry(cache, key, timeoutMs) {
  let timer
  const timeout = new Promise((resolve) => {
    timer = setTimeout(() => {
      resolve(cache.getFallbackEntry(key, new FeedError('The upstream request is in progress')))
    }, timeoutMs)
  })
  try {
    return await Promise.race([cache.getEntry(key), timeout])
  } finally {
    clearTimeout(timer)
  }
}

function sendEntry(request, reply, { response, error, reloadTimeMs }, timeMs) {
  const reloadSeconds = Math.max(1, Math.ceil((reloadTimeMs - timeMs) / SECOND_MS))
  const maxAge = error ? Math.min(reloadSeconds, DEGRADED_MAX_AGE_SECONDS) : reloadSeconds
  if (!response) {
    if (error.statusCode === 404) reply.header('cache-control', `public, max-age=${maxAge}`)
    else reply.header('retry-after', reloadSeconds)
    return reply.send(error)
  }
  reply
    .header('cache-control', `public, max-age=${maxAge}, stale-if-error=${STALE_IF_ERROR_SECONDS}`)
    .header('etag', response.etag)
    .header(FETCHED_AT_HEADER, response.fetchedAt)
  // The header can be a list, and a CDN that compresses the body adds the weak prefix.
  if (request.headers['if-none-match']?.includes(response.etag)) return reply.code(304).send()
  return reply.type('application/json; charset=utf-8').send(response.body)
}

/** A cache hit is sent synchronously, because awaiting a reply adds stream listeners to it. */
export function sendCachedResponse(request, reply, { cache, key, timeoutMs, getTimeMs }) {
  const send = (entry) => sendEntry(request, reply, entry, getTimeMs())
  const currentEntry = cache.getCurrentEntry(key)
  if (!currentEntry) return waitForEntry(cache, key, timeoutMs).then(send)
  send(currentEntry)
}
