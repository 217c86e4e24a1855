import { createUpstreamClient } from './upstreamClient.js'

/** `libreTranslate` is undefined when LIBRETRANSLATE_URL is not set. */
export function createUpstreamClients(config, { timeouts, getTimeMs, closeSignal }) {
  function createClient(name, origin, { headers, timeoutMs = timeouts.upstreamMs } = {}) {
    return createUpstreamClient({ name, origin, headers, timeoutMs, getTimeMs, closeSignal })
  }

  const launchLibraryKey = config.LAUNCH_LIBRARY_API_KEY
  return {
    apod: createClient('APOD', config.APOD_URL),
    neoWs: createClient('NeoWs', config.NEOWS_URL),
    swpc: createClient('SWPC', config.SWPC_URL),
    celestrak: createClient('CelesTrak', config.CELESTRAK_URL),
    launchLibrary: createClient('Launch Library', config.LAUNCH_LIBRARY_URL, {
      headers: launchLibraryKey && { authorization: `Token ${launchLibraryKey}` },
    }),
    libreTranslate:
      config.LIBRETRANSLATE_URL &&
      createClient('LibreTranslate', config.LIBRETRANSLATE_URL, {
        headers: { 'content-type': 'application/json' },
        timeoutMs: timeouts.translationMs,
      }),
  }
}
