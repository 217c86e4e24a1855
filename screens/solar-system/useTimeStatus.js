import { useMemo } from 'react'
import { useTranslation } from 'react-i18next'

import { useClock } from '../../state/clock.js'
import { useLocale } from '../../state/language.js'
import { DAY_MS } from '../../utils/time.js'
import { getUtcOffsetMs } from '../../utils/timeZone.js'
import { useSimulationValue } from './useSimulation.js'

/** The simulated date and speed for display. It causes one render per simulated day. */
export function useTimeStatus(simulation) {
  const { t } = useTranslation()
  const { formatDay, formatNumber } = useLocale()
  const { timeZone, getTimeMs } = useClock()
  // A time zone lookup is too slow for every frame, so today's offset serves every date.
  const utcOffsetMs = useMemo(() => getUtcOffsetMs(getTimeMs(), timeZone), [getTimeMs, timeZone])
  const getDayNumber = (timeMs) => Math.floor((timeMs + utcOffsetMs) / DAY_MS)
  const dayNumber = useSimulationValue(simulation, () => getDayNumber(simulation.getTimeMs()))
  const speed = useSimulationValue(simulation, simulation.getSpeed)
  const isPaused = speed === 0
  return {
    speed,
    offsetMs: (dayNumber - getDayNumber(getTimeMs())) * DAY_MS,
    dateText: formatDay(dayNumber * DAY_MS, 'medium', 'UTC'),
    speedText: isPaused ? t('solarSystem:time.paused') : `${formatNumber(speed)}×`,
    toggleIcon: isPaused ? 'play' : 'pause',
    toggleLabel: isPaused ? t('solarSystem:time.play') : t('solarSystem:time.pause'),
  }
}
