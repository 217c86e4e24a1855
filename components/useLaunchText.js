import { useTranslation } from 'react-i18next'

import { hasCountdown, hasPreciseTime, splitCountdown } from '../domain/live/launches.js'
import { useClockValue } from '../state/clock.js'
import { useLocale } from '../state/language.js'
import { capitalize } from '../utils/formatters.js'
import { SECOND_MS } from '../utils/time.js'

/** Returns `formatLaunchDate(launch, dayStyle)`, which is no more exact than `liftoffPrecision`. */
export function useLaunchDateFormatter() {
  const { t } = useTranslation()
  const { formatDay, formatDate } = useLocale()
  return function formatLaunchDate(launch, dayStyle = 'short') {
    const { liftoffTime, liftoffPrecision } = launch
    if (hasPreciseTime(launch)) return capitalize(formatDay(Date.parse(liftoffTime), dayStyle))
    // A placeholder names a period in UTC; converting it would shift the day in the Americas.
    const utcDate = liftoffTime.slice(0, 10)
    const [year, month] = utcDate.split('-')
    switch (liftoffPrecision) {
      case 'day':
        return capitalize(formatDate(utcDate, dayStyle))
      case 'month':
        return capitalize(formatDate(utcDate, 'month'))
      case 'quarter':
        return t('live:launches.quarter', { quarter: Math.ceil(Number(month) / 3), year })
      case 'halfYear':
        return t(Number(month) <= 6 ? 'live:launches.firstHalf' : 'live:launches.secondHalf', {
          year,
        })
      default:
        return year
    }
  }
}

/** "04:12:36" or "2 d 4 h" until `launch`; its date when it has no countdown; null for no launch. */
export function useLaunchHeadline(launch) {
  const { t } = useTranslation()
  const formatLaunchDate = useLaunchDateFormatter()
  return useClockValue((timeMs) => {
    if (!launch) return null
    if (!hasCountdown(launch, timeMs)) return formatLaunchDate(launch, 'dayMonth')
    const { days, hours, minutes, seconds } = splitCountdown(
      Date.parse(launch.liftoffTime) - timeMs
    )
    if (days > 0) return t('live:launches.daysHours', { days, hours })
    return [hours, minutes, seconds].map((count) => String(count).padStart(2, '0')).join(':')
  }, SECOND_MS)
}
