import { countDaysBetween } from '../utils/calendar.js'

export const FREE_ARCHIVE_DAY_COUNT = 30

const PRO_RULES = {
  article: (article) => article.isPro,
  level: (level) => level !== 'beginner',
  mission: (mission) => mission.isPro,
  archiveDate: ({ date, today }) => countDaysBetween(date, today) > FREE_ARCHIVE_DAY_COUNT,
}

/** The only rule that separates free from Pro. `kind` is a key of `PRO_RULES`. */
export function hasAccess(isPro, kind, item) {
  return isPro || !PRO_RULES[kind](item)
}
