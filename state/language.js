import { useMemo } from 'react'
import { I18nextProvider } from 'react-i18next'

import { createI18n } from '../localization/i18n.js'
import { chooseLanguage, chooseLocale } from '../localization/locale.js'
import { createFormatters } from '../utils/formatters.js'
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../utils/time.js'
import { useIsForeground } from './appState.js'
import { useClock } from './clock.js'
import { createStateContext } from './createStateContext.js'
import { useServices } from './services.js'

function createDurationFormatters(t) {
  return {
    /** "45 min", "2 h 5 min" */
    formatDuration(durationMs) {
      const totalMinutes = Math.max(1, Math.round(durationMs / MINUTE_MS))
      const [hours, minutes] = [Math.floor(totalMinutes / 60), totalMinutes % 60]
      if (hours === 0) return t('common:duration.minutes', { minutes })
      if (minutes === 0) return t('common:duration.hours', { hours })
      return t('common:duration.hoursMinutes', { hours, minutes })
    },

    /** "just now", "8 min ago", "3 days ago" */
    formatAge(ageMs) {
      if (ageMs < MINUTE_MS) return t('common:age.now')
      if (ageMs < HOUR_MS)
        return t('common:age.minutes', { minutes: Math.floor(ageMs / MINUTE_MS) })
      if (ageMs < DAY_MS) return t('common:age.hours', { hours: Math.floor(ageMs / HOUR_MS) })
      return t('common:age.days', { count: Math.floor(ageMs / DAY_MS) })
    },
  }
}

/** `{ language, locale, uses24HourClock }` and the functions of `createFormatters`. */
const [LocaleProvider, useLocale] = createStateContext('Locale', ({ value }) => value)
export { useLocale }

/** `chosenLanguage` is `null` to follow the device. */
export function LanguageProvider({ chosenLanguage = null, children }) {
  const { device } = useServices()
  const { timeZone } = useClock()
  // The device's settings can change while the app is in the background.
  useIsForeground()
  const languageTags = device.getLanguageTags()
  const uses24HourClock = device.getUses24HourClock()
  const language = chosenLanguage ?? chooseLanguage(languageTags)
  const locale = chooseLocale(language, languageTags)

  const i18n = useMemo(() => createI18n(language, locale), [language, locale])
  const value = useMemo(
    () => ({
      language,
      locale,
      uses24HourClock,
      ...createFormatters({ locale, timeZone, uses24HourClock }),
      ...createDurationFormatters(i18n.t),
    }),
    [i18n, language, locale, timeZone, uses24HourClock]
  )

  return (
    <I18nextProvider i18n={i18n}>
      <LocaleProvider value={value}>{children}</LocaleProvider>
    </I18nextProvider>
  )
}
