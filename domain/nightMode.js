import { DAY_MS, MINUTE_MS } from '../utils/time.js'
import { getLocalTime } from '../utils/timeZone.js'
import { isSunUp } from './sky/darkness.js'

const DEFAULT_SUNSET_TIME = '19:00'
const DEFAULT_SUNRISE_TIME = '07:00'

function isAutomaticNight({ lat, lon }, timeMs, timeZone) {
  if (lat !== null) return !isSunUp(timeMs, { latitude: lat, longitude: lon })
  const localTime = getLocalTime(timeMs, timeZone)
  return localTime >= DEFAULT_SUNSET_TIME || localTime < DEFAULT_SUNRISE_TIME
}

// Searches one day ahead, so an override during polar day or night lasts a day.
function findNextTransitionMs(settings, timeMs, timeZone) {
  const isNight = isAutomaticNight(settings, timeMs, timeZone)
  let candidateMs = timeMs - (timeMs % MINUTE_MS)
  for (const stepMs of [15 * MINUTE_MS, MINUTE_MS]) {
    while (
      candidateMs < timeMs + DAY_MS &&
      isAutomaticNight(settings, candidateMs + stepMs, timeZone) === isNight
    ) {
      candidateMs += stepMs
    }
  }
  return candidateMs + MINUTE_MS
}

export function isNightModeActive(settings, timeMs, timeZone) {
  const { nightMode, nightModeOverride } = settings
  if (nightMode !== 'auto') return nightMode === 'on'
  if (nightModeOverride && timeMs < nightModeOverride.expiresAtMs) return nightModeOverride.isNight
  return isAutomaticNight(settings, timeMs, timeZone)
}

/** The settings changes of the one-tap toggle. Under `auto` it lasts until sunrise or sunset. */
export function getNightModeToggleChanges(settings, timeMs, timeZone) {
  const isNight = !isNightModeActive(settings, timeMs, timeZone)
  if (settings.nightMode !== 'auto') return { nightMode: isNight ? 'on' : 'off' }
  const expiresAtMs = findNextTransitionMs(settings, timeMs, timeZone)
  return { nightModeOverride: { isNight, expiresAtMs } }
}
