import { addDays } from '../utils/calendar.js'
import { getZonedTimeMs } from '../utils/timeZone.js'
import { useClock, useNow } from './clock.js'
import { useLocale } from './language.js'

/** The time left until local midnight, when the next challenge arrives, as text. */
export function useTimeUntilNextChallenge() {
  const { today, timeZone } = useClock()
  const { formatDuration } = useLocale()
  return formatDuration(getZonedTimeMs(addDays(today, 1), '00:00', timeZone) - useNow())
}
