// The dayjs timezone plugin parses toLocaleString output, which Hermes cannot parse, so this module
// reads offsets from Intl.DateTimeFormat.
import { DAY_MS, SECOND_MS } from './time.js'

const formattersByTimeZone = new Map()

function getFormatter(timeZone) {
  if (!formattersByTimeZone.has(timeZone)) {
    const formatter = new Intl.DateTimeFormat('en-US', {
      timeZone,
      hourCycle: 'h23',
      year: 'numeric',
      month: 'numeric',
      day: 'numeric',
      hour: 'numeric',
      minute: 'numeric',
      second: 'numeric',
    })
    formattersByTimeZone.set(timeZone, formatter)
  }
  return formattersByTimeZone.get(timeZone)
}

export function isValidTimeZone(timeZone) {
  try {
    getFormatter(timeZone)
    return true
  } catch {
    return false
  }
}

/** Local time minus UTC at `timeMs`. */
export function getUtcOffsetMs(timeMs, timeZone) {
  const parts = getFormatter(timeZone).formatToParts(timeMs)
  const { year, month, day, hour, minute, second } = Object.fromEntries(
    parts.map(({ type, value }) => [type, Number(value)])
  )
  const wholeSecondMs = Math.floor(timeMs / SECOND_MS) * SECOND_MS
  return Date.UTC(year, month - 1, day, hour % 24, minute, second) - wholeSecondMs
}

function getLocalIsoString(timeMs, timeZone) {
  return new Date(timeMs + getUtcOffsetMs(timeMs, timeZone)).toISOString()
}

/** `YYYY-MM-DD` in `timeZone`. */
export function getLocalDate(timeMs, timeZone) {
  return getLocalIsoString(timeMs, timeZone).slice(0, 10)
}

/** `HH:mm` in `timeZone`. */
export function getLocalTime(timeMs, timeZone) {
  return getLocalIsoString(timeMs, timeZone).slice(11, 16)
}

/**
 * The instant at which clocks in `timeZone` show `localDate` and `localTime` (`HH:mm`).
 * A repeated time resolves to its first occurrence; a skipped time moves forward by the DST gap.
 */
export function getZonedTimeMs(localDate, localTime, timeZone) {
  const wallClockMs = Date.parse(`${localDate}T${localTime}:00Z`)
  const [earlierOffsetMs, laterOffsetMs] = [-DAY_MS, DAY_MS].map((shiftMs) =>
    getUtcOffsetMs(wallClockMs + shiftMs, timeZone)
  )
  const matchingOffsetMs = [earlierOffsetMs, laterOffsetMs].find(
    (offsetMs) => getUtcOffsetMs(wallClockMs - offsetMs, timeZone) === offsetMs
  )
  return wallClockMs - (matchingOffsetMs ?? earlierOffsetMs)
}
