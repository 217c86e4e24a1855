import { useClock } from '../../state/clock.js'
import { useLocale } from '../../state/language.js'
import { capitalize } from '../../utils/formatters.js'

/** "Fri 15 Jan · 21:00", or "15 Jan 2028 · 21:00" in another year. */
export function usePlanStartText({ date, startTime }) {
  const { today } = useClock()
  const { formatDate, formatLocalTime } = useLocale()
  const style = date.slice(0, 4) === today.slice(0, 4) ? 'short' : 'medium'
  return `${capitalize(formatDate(date, style))} · ${formatLocalTime(startTime)}`
}
