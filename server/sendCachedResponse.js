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

// Writing to the Node response skips Fastify's per-header normalization and send pipeline, which
// are most of the cost of a cache hit.
function writeResponse(request, reply, { body, etag, fetchedAt }, maxAge) {
  const headers = {
    'access-control-allow-origin': '*',
    'access-control-expose-headers': FETCHED_AT_HEADER,
    'cache-control': `public, max-age=${maxAge}, stale-if-error=${STALE_IF_ERROR_SECONDS}`,
    etag,
    [FETCHED_AT_HEADER]: fetchedAt,
  }
  reply.hijack()
  // The header can be a list, and a CDN that compresses the body adds the weak prefix.
  if (request.headers['if-none-match']?.includes(etag)) {
    reply.raw.writeHead(304, headers).end()
    return
  }
  headers['content-type'] = 'application/json; charset=utf-8'
  headers['content-length'] = body.length
  reply.raw.writeHead(200, headers).end(body)
}

function sendEntry(request, reply, { response, error, reloadTimeMs }, timeMs) {
  const reloadSeconds = Math.max(1, Math.ceil((reloadTimeMs - timeMs) / SECOND_MS))
  const maxAge = error ? Math.min(reloadSeconds, DEGRADED_MAX_AGE_SECONDS) : reloadSeconds
  if (response) return writeResponse(request, reply, response, maxAge)
  if (error.statusCode === 404) reply.header('cache-control', `public, max-age=${maxAge}`)
  else reply.header('retry-after', reloadSeconds)
  throw error
}

/** Returns a promise only on a cache miss. */
export function sendCachedResponse(request, reply, { cache, key, timeoutMs, getTimeMs }) {
  const sendResponse = (entry) => sendEntry(request, reply, entry, getTimeMs())
  const currentEntry = cache.getCurrentEntry(key)
  return currentEntry
    ? sendResponse(currentEntry)
    : waitForEntry(cache, key, timeoutMs).then(sendResponse)
}
