import { buildFeedResponse, SLOW_RESPONSE_DELAY_MS } from '../../dev/server/fixtures/index.js'
import { createApiClient } from '../../services/apiClient.js'

const BASE_URL = 'https://feeds.test'

function waitForResponse(mode, signal) {
  return new Promise((resolve, reject) => {
    signal.addEventListener('abort', () => reject(new Error('The request was aborted')))
    if (mode === 'offline') reject(new TypeError('Network request failed'))
    else if (mode === 'slow') setTimeout(resolve, SLOW_RESPONSE_DELAY_MS)
    else if (mode !== 'hang') resolve()
  })
}

/** The real API client over the fake server's data. `requestedPaths` lists every request. */
export function createFakeApi(options) {
  const requestedPaths = []

  async function sendRequest(url, { signal }) {
    requestedPaths.push(url.slice(BASE_URL.length))
    const { isOnline, serverMode } = options.get()
    const mode = isOnline ? serverMode : 'offline'
    await waitForResponse(mode, signal)
    const { pathname, searchParams } = new URL(url)
    const { status, headers, body } = buildFeedResponse(
      pathname,
      Object.fromEntries(searchParams),
      {
        timeMs: Date.now(),
        mode,
        origin: BASE_URL,
      }
    )
    return { ok: status === 200, status, headers: new Headers(headers), json: async () => body }
  }

  return { ...createApiClient({ getBaseUrl: () => BASE_URL, sendRequest }), requestedPaths }
}
