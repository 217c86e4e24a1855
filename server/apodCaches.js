import { APOD_LANGUAGE, getNasaDate, TRANSLATION_LANGUAGES } from '../contracts/apod.js'
import { addDays } from '../utils/calendar.js'
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../utils/time.js'
import { FeedError } from './errors.js'
import { createResponseCache } from './responseCache.js'
import { createUnpublishedError, fetchApod } from './upstreams/apod.js'
import { fetchTranslation } from './upstreams/translation.js'

export const MAX_ARCHIVE_LOADS_PER_MINUTE = 30
const MAX_ENTRY_COUNT = 2000
const MAX_BACKOFF_MS = 5 * MINUTE_MS

// NASA corrects an entry on the day of publication, and rarely afterwards.
const RECENT_LIFETIME_MS = 6 * HOUR_MS
const ARCHIVE_LIFETIME_MS = 30 * DAY_MS

export function getTranslationKey(date, lang) {
  return `${date}/${lang}`
}

function isArchiveDate(date, timeMs) {
  return date < addDays(getNasaDate(timeMs), -1)
}

/** Today and yesterday are exempt, so that archive traffic cannot delay the daily image. */
function createArchiveLimiter(getTimeMs) {
  let loadTimesMs = []
  return function reserveLoad(date) {
    const timeMs = getTimeMs()
    if (!isArchiveDate(date, timeMs)) return
    loadTimesMs = loadTimesMs.filter((loadTimeMs) => timeMs - loadTimeMs < MINUTE_MS)
    if (loadTimesMs.length >= MAX_ARCHIVE_LOADS_PER_MINUTE) {
      throw new FeedError(
        `Archive limit of ${MAX_ARCHIVE_LOADS_PER_MINUTE} loads a minute reached`,
        {
          retryTimeMs: loadTimesMs[0] + MINUTE_MS,
        }
      )
    }
    loadTimesMs.push(timeMs)
  }
}

export function createApodCaches(context) {
  const { clients, config, getTimeMs } = context
  const reserveApodLoad = createArchiveLimiter(getTimeMs)
  const reserveTranslationLoad = createArchiveLimiter(getTimeMs)

  function rejectFutureDate(date) {
    if (date > getNasaDate(getTimeMs())) throw createUnpublishedError(date, getTimeMs() + MINUTE_MS)
  }

  async function prepareTranslations(date) {
    // In sequence, because a self-hosted translator has few workers.
    for (const lang of TRANSLATION_LANGUAGES) {
      await translationCache.getEntry(getTranslationKey(date, lang))
    }
  }

  async function loadApod(date, { fetchedAt }) {
    const apod = await fetchApod(clients.apod, date, fetchedAt)
    if (clients.libreTranslate && date === getNasaDate(getTimeMs())) prepareTranslations(date)
    return apod
  }

  async function loadTranslation(key, { fetchedAt }) {
    const [date, lang] = key.split('/')
    const { response, error } = await apodCache.getEntry(date)
    if (!response) throw error
    const { explanation } = response.data
    if (lang === APOD_LANGUAGE || explanation === '') {
      return { date, lang, text: explanation, fetchedAt }
    }
    const apiKey = config.LIBRETRANSLATE_API_KEY
    const text = await fetchTranslation(clients.libreTranslate, explanation, lang, apiKey)
    return { date, lang, text, fetchedAt }
  }

  const apodCache = createResponseCache(context, {
    name: 'apod',
    load: loadApod,
    reserveLoad: (date) => {
      rejectFutureDate(date)
      reserveApodLoad(date)
    },
    getExpiryTimeMs: (fetchTimeMs, date) =>
      fetchTimeMs + (isArchiveDate(date, fetchTimeMs) ? ARCHIVE_LIFETIME_MS : RECENT_LIFETIME_MS),
    maxEntryCount: MAX_ENTRY_COUNT,
    maxBackoffMs: MAX_BACKOFF_MS,
  })

  const translationCache = createResponseCache(context, {
    name: 'translation',
    load: loadTranslation,
    reserveLoad: (key) => {
      const [date] = key.split('/')
      rejectFutureDate(date)
      reserveTranslationLoad(date)
    },
    getExpiryTimeMs: (fetchTimeMs) => fetchTimeMs + ARCHIVE_LIFETIME_MS,
    maxEntryCount: MAX_ENTRY_COUNT,
    maxBackoffMs: MAX_BACKOFF_MS,
  })

  return { apodCache, translationCache }
}
