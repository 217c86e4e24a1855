import { useTranslation } from 'react-i18next'

import { getPublicationTimeMs } from '../contracts/apod.js'
import { useClock, useNow } from '../state/clock.js'
import { useDailyImage } from '../state/dailyImage.js'
import { useLocale } from '../state/language.js'

/** `{ icon, message }` that says why today's image is not the one shown, or null when it is. */
export function useDailyImageStatus() {
  const { t } = useTranslation()
  const { formatDate, formatTime } = useLocale()
  const { today } = useClock()
  const timeMs = useNow()
  const { entry, isUnpublished, hasFailed, isOffline } = useDailyImage()
  if (entry?.date === today) return null
  const date = formatDate(today, 'dayMonth')
  if (isUnpublished) {
    const publicationTimeMs = getPublicationTimeMs(today)
    const message =
      timeMs < publicationTimeMs
        ? t('dailyImage:arrivesAt', { date, time: formatTime(publicationTimeMs) })
        : t('dailyImage:isLate', { date })
    return { icon: 'time', message }
  }
  if (!hasFailed) return null
  return isOffline
    ? { icon: 'cloud-offline', message: t('dailyImage:offline', { date }) }
    : { icon: 'alert-circle', message: t('dailyImage:failed', { date }) }
}
