import { randomUUID } from 'expo-crypto'
import { getCalendars, getLocales } from 'expo-localization'

export const clock = {
  getTimeMs: () => Date.now(),
  getTimeZone: () => getCalendars()[0].timeZone ?? 'UTC',
}

export const device = {
  createId: () => randomUUID(),
  getLanguageTags: () => getLocales().map(({ languageTag }) => languageTag),
  getUses24HourClock: () => getCalendars()[0].uses24hourClock ?? true,
}
