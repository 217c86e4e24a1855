import { useCallback, useMemo, useReducer } from 'react'

import { APOD_LANGUAGE, getPublicationTimeMs } from '../contracts/apod.js'
import {
  addEntry,
  addTranslation,
  findLatestEntry,
  getImageUrl,
} from '../domain/live/dailyImages.js'
import { addDays } from '../utils/calendar.js'
import { useClock } from './clock.js'
import { createStateContext } from './createStateContext.js'
import { useIsConnected } from './network.js'
import { usePolling } from './polling.js'
import { dailyImagesRecord } from './records/dailyImagesRecord.js'
import { useServices } from './services.js'
import { useRecord } from './storage.js'

function isUnpublishedError(error) {
  return error?.status === 404
}

function useEntries() {
  const { api } = useServices()
  const [entries, updateEntries] = useRecord(dailyImagesRecord)
  const loadEntry = useCallback(
    async (date) => {
      const entry = await api.fetchDailyImage(date)
      updateEntries((saved) => addEntry(saved, entry))
    },
    [api, updateEntries]
  )
  const findEntry = (date) => entries.find((entry) => entry.date === date) ?? null
  return { entries, findEntry, loadEntry }
}

/** Adds the fields that `FeedPlaceholder` reads, and `isUnpublished`. */
function useEntryState(entry, imageUri, { error, isRefreshing, refresh }) {
  const isOffline = !useIsConnected()
  return useMemo(
    () => ({
      entry,
      imageUri,
      isLoading: !entry && (!error || isRefreshing),
      isUnpublished: isUnpublishedError(error),
      hasFailed: error !== null && !isUnpublishedError(error),
      isOffline,
      isRefreshing,
      refresh,
    }),
    [entry, imageUri, error, isOffline, isRefreshing, refresh]
  )
}

/** Saves the image of `entry` on the device. Returns the file's URI, or until then the URL. */
function useSavedImageUri(entry) {
  const { imageStore } = useServices()
  const [, notifySaved] = useReducer((saveCount) => saveCount + 1, 0)
  const date = entry?.date
  const url = entry && getImageUrl(entry)
  const savedUri = url && imageStore.getImageUri(date)
  const saveImage = useCallback(
    () => imageStore.saveImage(date, url).then(notifySaved),
    [imageStore, date, url]
  )
  usePolling(url && !savedUri ? saveImage : null)
  return savedUri ?? url
}

/** `entry` is today's or, while that is unpublished or unreachable, the latest earlier one. */
export const [DailyImageProvider, useDailyImage] = createStateContext(
  'DailyImage',
  function useValue() {
    const { today } = useClock()
    const { entries, findEntry, loadEntry } = useEntries()
    const yesterday = addDays(today, -1)
    const hasYesterday = findEntry(yesterday) !== null

    const loadToday = useCallback(async () => {
      try {
        await loadEntry(today)
      } catch (error) {
        if (isUnpublishedError(error)) await loadEntry(yesterday)
        throw error
      }
    }, [loadEntry, today, yesterday])

    const polling = usePolling(
      findEntry(today) ? null : loadToday,
      (timeMs, error) =>
        !isUnpublishedError(error) || !hasYesterday || timeMs >= getPublicationTimeMs(today)
    )
    const entry = findLatestEntry(entries, today)
    return useEntryState(entry, useSavedImageUri(entry), polling)
  }
)

/** The state of one earlier date, with the fields of `useDailyImage`. */
export function useArchiveImage(date) {
  const latest = useDailyImage()
  const { findEntry, loadEntry } = useEntries()
  const entry = findEntry(date)
  const load = useCallback(() => loadEntry(date), [loadEntry, date])
  const polling = usePolling(entry ? null : load, (_, error) => !isUnpublishedError(error))
  const imageUri = entry === latest.entry ? latest.imageUri : entry && getImageUrl(entry)
  return useEntryState(entry, imageUri, polling)
}

/** `{ text, hasFailed, refresh }`; `text` is null until the explanation exists in `language`. */
export function useExplanation(entry, language) {
  const { api } = useServices()
  const [, updateEntries] = useRecord(dailyImagesRecord)
  const { date, explanation, translated } = entry
  const text = language === APOD_LANGUAGE ? explanation : (translated[language] ?? null)
  const load = useCallback(async () => {
    const translation = await api.fetchTranslation(date, language)
    updateEntries((saved) => addTranslation(saved, date, language, translation))
  }, [api, date, language, updateEntries])
  const { error, isRefreshing, refresh } = usePolling(text === null ? load : null)
  return { text, hasFailed: error !== null && !isRefreshing, refresh }
}
