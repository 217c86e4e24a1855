import { useTranslation } from 'react-i18next'

import { getAltitudeBand, getCompassPoint } from '../../domain/sky/direction.js'
import { useNow } from '../../state/clock.js'
import { useLocale } from '../../state/language.js'
import { countDaysBetween } from '../../utils/calendar.js'
import { capitalize } from '../../utils/formatters.js'
import { getLocalDate } from '../../utils/timeZone.js'

const RELATIVE_DAY_KEYS = ['iss:today', 'iss:tomorrow']

/** Functions that put a pass into words, with times in `timeZone`. */
export function useIssPassText(timeZone) {
  const { t } = useTranslation()
  const { formatDay, formatTime, formatDuration, formatNumber } = useLocale()
  const today = getLocalDate(useNow(), timeZone)

  const getDirection = (azimuth) => t(`common:inDirection.${getCompassPoint(azimuth)}`)
  const getLetters = (azimuth) => t(`common:compassLetters.${getCompassPoint(azimuth)}`)

  return {
    formatPassDay({ startTimeMs }) {
      const relativeKey =
        RELATIVE_DAY_KEYS[countDaysBetween(today, getLocalDate(startTimeMs, timeZone))]
      return relativeKey ? t(relativeKey) : capitalize(formatDay(startTimeMs, 'short', timeZone))
    },
    formatPassTime: ({ startTimeMs }) => formatTime(startTimeMs, timeZone),
    formatPassFigures: (pass) =>
      t('iss:figures', {
        altitude: formatNumber(pass.peakAltitude),
        duration: formatDuration(pass.endTimeMs - pass.startTimeMs),
      }),
    formatPassRoute: (pass) =>
      [...new Set([pass.startAzimuth, pass.endAzimuth].map(getLetters))].join(' → '),
    describePass: (pass) =>
      t('iss:description', {
        start: getDirection(pass.startAzimuth),
        height: t(`iss:heights.${getAltitudeBand(pass.peakAltitude)}`),
        end: getDirection(pass.endAzimuth),
      }),
  }
}
