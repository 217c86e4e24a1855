import { getNightModeToggleChanges, isNightModeActive } from '../domain/nightMode.js'
import { useClock, useClockValue } from './clock.js'
import { useSettings } from './settings.js'

export function useNightMode() {
  const { settings, updateSettings } = useSettings()
  const { timeZone, getTimeMs } = useClock()
  const isNight = useClockValue((timeMs) => isNightModeActive(settings, timeMs, timeZone))
  const toggleNightMode = () =>
    updateSettings(getNightModeToggleChanges(settings, getTimeMs(), timeZone))
  return { isNight, toggleNightMode }
}
