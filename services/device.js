import { randomUUID } from 'expo-crypto'
import { getCalendars, getLocales } from 'expo-localization'

import { isValidTimeZone } from '../utils/timeZone.js'

// Android may report an identifier such as "GMT+08:00", which Intl rejects.
function getTimeZone() {
  const [{ timeZone }] = getCalendars()
  if (timeZone && isValidTimeZone(timeZone)) return timeZone
  // The sign of an Etc/GMT zone is that of getTimezoneOffset: positive west of Greenwich.
  const offsetHours = Math.round(new Date().getTimezoneOffset() / 60)
  return `Etc/GMT${offsetHours < 0 ? '' : '+'}${offsetHours}`
}

export const clock = {
  getTimeMs: () => Date.now(),
  getTimeZone,
}

export const device = {
  createId: () => randomUUID(),
  getLanguageTags: () => getLocales().map(({ languageTag }) => languageTag),
  getUses24HourClock: () => getCalendars()[0].uses24hourClock ?? true,
}
