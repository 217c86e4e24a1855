export const MAX_DAILY_IMAGE_COUNT = 40

/** Null for a video without a still. */
export function getImageUrl({ mediaType, url, thumbnailUrl }) {
  return mediaType === 'image' ? url : thumbnailUrl
}

/** The entry with the latest date up to `maxDate`, or null. */
export function findLatestEntry(entries, maxDate = '9999-12-31') {
  return entries
    .filter(({ date }) => date <= maxDate)
    .reduce((latest, entry) => (latest?.date > entry.date ? latest : entry), null)
}

/** When full, evicts the entry that was loaded first, unless it has the latest date. */
export function addEntry(entries, apod) {
  if (entries.some(({ date }) => date === apod.date)) return entries
  const nextEntries = [...entries, { ...apod, translated: {} }]
  if (nextEntries.length <= MAX_DAILY_IMAGE_COUNT) return nextEntries
  const evictedIndex = nextEntries[0] === findLatestEntry(nextEntries) ? 1 : 0
  return nextEntries.filter((_, index) => index !== evictedIndex)
}

export function addTranslation(entries, date, language, text) {
  return entries.map((entry) =>
    entry.date === date
      ? { ...entry, translated: { ...entry.translated, [language]: text } }
      : entry
  )
}
