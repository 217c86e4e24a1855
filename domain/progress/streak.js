import { countDaysBetween } from '../../utils/calendar.js'

/** The streak after an activity on `localDate`. Dates are calendar dates, so DST is irrelevant. */
export function advanceStreak({ streak, bestStreak, lastActiveDate }, localDate) {
  const elapsedDays = lastActiveDate ? countDaysBetween(lastActiveDate, localDate) : Infinity
  // A negative count follows westward travel or a clock change.
  if (elapsedDays <= 0) return { streak, bestStreak, lastActiveDate }
  const nextStreak = elapsedDays === 1 ? streak + 1 : 1
  return {
    streak: nextStreak,
    bestStreak: Math.max(bestStreak, nextStreak),
    lastActiveDate: localDate,
  }
}

/** The streak to display on `localDate`: 0 once a whole day has been missed. */
export function getCurrentStreak({ streak, lastActiveDate }, localDate) {
  return lastActiveDate && countDaysBetween(lastActiveDate, localDate) <= 1 ? streak : 0
}
