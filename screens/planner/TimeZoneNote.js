import { useTranslation } from 'react-i18next'

import Notice from '../../components/Notice.js'
import { useClock } from '../../state/clock.js'
import { getUtcOffsetMs } from '../../utils/timeZone.js'

/** "+1", "−3:30" */
function formatUtcOffset(offsetMs) {
  const hoursAndMinutes = new Date(Math.abs(offsetMs)).toISOString().slice(11, 16)
  return (offsetMs < 0 ? '−' : '+') + hoursAndMinutes.replace(/^0|:00$/g, '')
}

/** Names `timeZone` if its clocks differ from the device's at `timeMs`. */
export default function TimeZoneNote({ timeZone, timeMs }) {
  const { t } = useTranslation()
  const clock = useClock()
  const offsetMs = getUtcOffsetMs(timeMs, timeZone)
  if (offsetMs === getUtcOffsetMs(timeMs, clock.timeZone)) return null
  const message = t('planner:timeZoneNote', { offset: formatUtcOffset(offsetMs) })
  return <Notice icon="globe-outline" tone="secondary" message={message} />
}
