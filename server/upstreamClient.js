import { SECOND_MS } from '../utils/time.js'
import { UpstreamError } from './errors.js'

export const MAX_BODY_BYTES = 4 * 1024 * 1024
const USER_AGENT = 'SpaceGuideQuiz-FeedServer/1.0'

/** `Retry-After` holds seconds or an HTTP date. Returns 0 when it is absent or malformed. */
function parseRetryTimeMs(header, timeMs) {
  if (/^\d+$/.test(header)) return timeMs + Number(header) * SECOND_MS
  return Date.parse(header) || 0
}

async function readBody(response, upstreamName) {
  const chunks = []
  let byteCount = 0
  for await (const chunk of response.body) {
    byteCount += chunk.length
    if (byteCount > MAX_BODY_BYTES) {
      throw new UpstreamError(`${upstreamName} response exceeds ${MAX_BODY_BYTES} bytes`)
    }
    chunks.push(chunk)
  }
  return new TextDecoder().decode(Buffer.concat(chunks))
}

/** One client per provider, so that its `Retry-After` suspends all requests to that provider. */
export function createUpstreamClient({ name, origin, headers, timeoutMs, getTimeMs, closeSignal }) {
  let retryTimeMs = 0

  async function sendRequest(path, init, signal) {
    const response = await fetch(new URL(path, origin), {
      ...init,
      headers: { 'user-agent': USER_AGENT, ...headers },
      // A redirect could forward an API key to another host.
      redirect: 'manual',
      signal,
    })
    if (response.status === 200) return readBody(response, name)
    await response.body?.cancel()
    const requestedTimeMs = parseRetryTimeMs(response.headers.get('retry-after'), getTimeMs())
    retryTimeMs = Math.max(retryTimeMs, requestedTimeMs)
    throw new UpstreamError(`${name} responded with HTTP ${response.status}`, {
      upstreamStatus: response.status,
      retryTimeMs,
    })
  }

  async function fetchText(path, init) {
    if (getTimeMs() < retryTimeMs) {
      throw new UpstreamError(`${name} is suspended by its Retry-After header`, { retryTimeMs })
    }
    const timeoutSignal = AbortSignal.timeout(timeoutMs)
    try {
      return await sendRequest(path, init, AbortSignal.any([timeoutSignal, closeSignal]))
    } catch (error) {
      if (error instanceof UpstreamError) throw error
      if (timeoutSignal.aborted) throw new UpstreamError(`${name} timed out after ${timeoutMs} ms`)
      throw new UpstreamError(`${name} request failed: ${error.cause?.code ?? error.name}`)
    }
  }

  async function fetchJson(path, init) {
    const text = await fetchText(path, init)
    try {
      return JSON.parse(text)
    } catch {
      // The SyntaxError quotes the body, in which NeoWs echoes the API key.
      throw new UpstreamError(`${name} response is not valid JSON`)
    }
  }

  return { fetchText, fetchJson }
}
