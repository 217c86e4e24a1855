import { APOD_PATH, apodSchema, TRANSLATION_PATH, translationSchema } from '../contracts/apod.js'
import { FETCHED_AT_HEADER, timestampSchema } from '../contracts/common.js'
import { FEEDS } from '../contracts/feeds.js'
import { SECOND_MS } from '../utils/time.js'

export const REQUEST_TIMEOUT_MS = 10 * SECOND_MS

/** Every method rejects on a timeout, a network error, a non-2xx `status` or an invalid body. */
export function createApiClient({ getBaseUrl, sendRequest = fetch }) {
  async function fetchJson(path, schema) {
    const baseUrl = getBaseUrl()
    if (!baseUrl) throw new Error('EXPO_PUBLIC_API_URL is not set')
    const controller = new AbortController()
    const timer = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS)
    try {
      const response = await sendRequest(baseUrl.replace(/\/$/, '') + path, {
        signal: controller.signal,
        // A cookie set by a CDN would identify the install.
        credentials: 'omit',
      })
      const { ok, status, headers } = response
      if (!ok) throw Object.assign(new Error(`GET ${path} returned HTTP ${status}`), { status })
      return { payload: schema.parse(await response.json()), headers }
    } finally {
      clearTimeout(timer)
    }
  }

  return {
    /** Resolves to `{ payload, fetchedAt }`. `feedKey` is a key of `FEEDS`. */
    async fetchFeed(feedKey) {
      const { payload, headers } = await fetchJson(FEEDS[feedKey].path, FEEDS[feedKey].schema)
      return { payload, fetchedAt: timestampSchema.parse(headers.get(FETCHED_AT_HEADER)) }
    },

    async fetchDailyImage(date) {
      return (await fetchJson(`${APOD_PATH}?date=${date}`, apodSchema)).payload
    },

    async fetchTranslation(date, language) {
      const path = `${TRANSLATION_PATH}?date=${date}&lang=${language}`
      return (await fetchJson(path, translationSchema)).payload.text
    },
  }
}
