// Arithmetic on calendar dates (`YYYY-MM-DD`). UTC has no DST, so every day has the same length.
import dayjs from 'dayjs'
import utc from 'dayjs/plugin/utc.js'

dayjs.extend(utc)

const DATE_FORMAT = 'YYYY-MM-DD'

export function addDays(date, dayCount) {
  return dayjs.utc(date).add(dayCount, 'day').format(DATE_FORMAT)
}

export function addMonths(date, monthCount) {
  return dayjs.utc(date).add(monthCount, 'month').format(DATE_FORMAT)
}

/** Negative when `endDate` precedes `startDate`. */
export function countDaysBetween(startDate, endDate) {
  return dayjs.utc(endDate).diff(dayjs.utc(startDate), 'day')
}

/** 0 is Monday and 6 is Sunday. */
export function getWeekdayIndex(date) {
  return (dayjs.utc(date).day() + 6) % 7
}

/** Every date of the month that contains `date`. */
export function listMonthDates(date) {
  const firstDay = dayjs.utc(date).startOf('month')
  return Array.from({ length: firstDay.daysInMonth() }, (_, index) =>
    firstDay.add(index, 'day').format(DATE_FORMAT)
  )
}
