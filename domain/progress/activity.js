// Active days are stored as one bit mask per month (`YYYY-MM`), so ten years take 2 KB.

const getMonth = (localDate) => localDate.slice(0, 7)
const getDayBit = (localDate) => 1 << (Number(localDate.slice(8)) - 1)

export function addActiveDate(activeDays, localDate) {
  const month = getMonth(localDate)
  return { ...activeDays, [month]: (activeDays[month] ?? 0) | getDayBit(localDate) }
}

export function isActiveDate(activeDays, localDate) {
  return ((activeDays[getMonth(localDate)] ?? 0) & getDayBit(localDate)) !== 0
}

export function hasActivityBeforeMonth(activeDays, localDate) {
  return Object.keys(activeDays).some((month) => month < getMonth(localDate))
}
