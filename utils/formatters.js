const DATE_STYLES = {
  full: { weekday: 'long', day: 'numeric', month: 'long' }, // Sunday 10 January
  long: { day: 'numeric', month: 'long', year: 'numeric' }, // 10 January 2027
  medium: { day: 'numeric', month: 'short', year: 'numeric' }, // 10 Jan 2027
  short: { weekday: 'short', day: 'numeric', month: 'short' }, // Sun 10 Jan
  dayMonth: { day: 'numeric', month: 'short' }, // 10 Jan
  month: { month: 'long', year: 'numeric' }, // January 2027
  weekday: { weekday: 'long' }, // Sunday
  weekdayShort: { weekday: 'short' }, // Sun
  weekdayNarrow: { weekday: 'narrow' }, // S
}

export function capitalize(text) {
  return text.charAt(0).toUpperCase() + text.slice(1)
}

export function createFormatters({ locale, timeZone: deviceTimeZone, uses24HourClock }) {
  // Constructing an Intl formatter costs about a millisecond on a phone.
  const formattersByOptions = new Map()

  function getFormatter(Formatter, options) {
    const key = JSON.stringify(options)
    if (!formattersByOptions.has(key)) formattersByOptions.set(key, new Formatter(locale, options))
    return formattersByOptions.get(key)
  }

  function formatNumber(value, fractionDigitCount = 0) {
    return getFormatter(Intl.NumberFormat, {
      minimumFractionDigits: fractionDigitCount,
      maximumFractionDigits: fractionDigitCount,
    }).format(value)
  }

  function formatTime(timeMs, timeZone = deviceTimeZone) {
    const hourOptions = uses24HourClock
      ? { hour: '2-digit', hourCycle: 'h23' }
      : { hour: 'numeric', hourCycle: 'h12' }
    const options = { ...hourOptions, minute: '2-digit', timeZone }
    return getFormatter(Intl.DateTimeFormat, options).format(timeMs)
  }

  function formatDay(timeMs, style, timeZone = deviceTimeZone) {
    return getFormatter(Intl.DateTimeFormat, { ...DATE_STYLES[style], timeZone }).format(timeMs)
  }

  return {
    formatNumber,
    /** `fraction` is 0 to 1. */
    formatPercent: (fraction) =>
      getFormatter(Intl.NumberFormat, { style: 'percent' }).format(fraction),
    /** The time of an instant, in the device's zone unless `timeZone` is given. */
    formatTime,
    /** The date of an instant. `style` is a key of `DATE_STYLES`. */
    formatDay,
    /** A calendar date, `YYYY-MM-DD`. */
    formatDate: (localDate, style) => formatDay(Date.parse(localDate), style, 'UTC'),
    /** A wall-clock time, `HH:mm`. */
    formatLocalTime: (localTime) => formatTime(Date.parse(`2000-01-01T${localTime}:00Z`), 'UTC'),
  }
}
