import { useTranslation } from 'react-i18next'

import { BODY_FACTS, DAYS_PER_YEAR } from '../../domain/solar-system/facts.js'
import { useLocale } from '../../state/language.js'
import { DAY_MS, MINUTE_MS, SECOND_MS } from '../../utils/time.js'

const MILLION = 1e6
const SUPERSCRIPT_DIGITS = '⁰¹²³⁴⁵⁶⁷⁸⁹'

export function useFactFormatters() {
  const { t } = useTranslation()
  const { formatNumber, formatDuration } = useLocale()

  // About three significant digits: 0.055, 0.81, 11.9, 318.
  function formatQuantity(value) {
    if (value >= 100) return formatNumber(value)
    if (value >= 10) return formatNumber(value, 1)
    return formatNumber(value, value >= 0.1 ? 2 : 3)
  }

  const formatDays = (days) => t('solarSystem:units.days', { value: formatQuantity(days) })

  return {
    formatRadius: (radiusKm) => t('solarSystem:units.km', { value: formatNumber(radiusKm) }),

    formatDistance: (distanceKm) =>
      t('solarSystem:units.millionKm', { value: formatNumber(distanceKm / MILLION) }),

    formatKilograms(massKg) {
      const exponent = Math.floor(Math.log10(massKg))
      const superscript = String(exponent).replace(/\d/g, (digit) => SUPERSCRIPT_DIGITS[digit])
      const value = `${formatQuantity(massKg / 10 ** exponent)} × 10${superscript}`
      return t('solarSystem:units.kg', { value })
    },

    formatEarthMasses(massKg) {
      const ratio = massKg / BODY_FACTS.earth.massKg
      const roundedRatio = Number(ratio.toPrecision(3))
      return t('solarSystem:units.earthMasses', { value: formatQuantity(roundedRatio) })
    },

    formatDayLength: (durationMs) =>
      durationMs > 2 * DAY_MS ? formatDays(durationMs / DAY_MS) : formatDuration(durationMs),

    formatOrbitalPeriod(days) {
      const years = days / DAYS_PER_YEAR
      if (years < 2) return formatDays(days)
      if (years < MILLION) return t('solarSystem:units.years', { value: formatQuantity(years) })
      return t('solarSystem:units.millionYears', { value: formatNumber(years / MILLION) })
    },

    formatLightTime(durationMs) {
      if (durationMs >= 30 * MINUTE_MS) return formatDuration(durationMs)
      const totalSeconds = Math.round(durationMs / SECOND_MS)
      const [minutes, seconds] = [Math.floor(totalSeconds / 60), totalSeconds % 60]
      return t('solarSystem:units.minutesSeconds', { minutes, seconds })
    },
  }
}
