import { advanceStreak, getCurrentStreak } from '../../../domain/progress/streak.js'
import { getLocalDate } from '../../../utils/timeZone.js'

const STATE = { streak: 3, bestStreak: 5, lastActiveDate: '2027-01-09' }

function advanceAt(state, isoTime, timeZone) {
  return advanceStreak(state, getLocalDate(Date.parse(isoTime), timeZone))
}

test('advanceStreak starts at 1 with no earlier activity', () => {
  expect(advanceStreak({ streak: 0, bestStreak: 0, lastActiveDate: null }, '2027-01-10')).toEqual({
    streak: 1,
    bestStreak: 1,
    lastActiveDate: '2027-01-10',
  })
})

test('advanceStreak adds 1 on the day after lastActiveDate', () => {
  expect(advanceStreak(STATE, '2027-01-10')).toEqual({
    streak: 4,
    bestStreak: 5,
    lastActiveDate: '2027-01-10',
  })
})

test('advanceStreak changes nothing on lastActiveDate', () => {
  expect(advanceStreak(STATE, '2027-01-09')).toEqual(STATE)
})

test('advanceStreak resets streak to 1 when lastActiveDate is 2 days old', () => {
  expect(advanceStreak(STATE, '2027-01-11')).toMatchObject({ streak: 1, bestStreak: 5 })
})

test('advanceStreak raises bestStreak once streak passes it', () => {
  expect(advanceStreak({ ...STATE, streak: 5 }, '2027-01-10').bestStreak).toBe(6)
})

test.each([
  ['2026-12-31', '2027-01-01'],
  ['2028-02-28', '2028-02-29'],
  ['2027-02-28', '2027-03-01'],
])('advanceStreak continues from %s to %s', (lastActiveDate, localDate) => {
  expect(advanceStreak({ ...STATE, lastActiveDate }, localDate).streak).toBe(4)
})

test.each([
  ['the first minute after a 23-hour day', '2027-03-28', '2027-03-29T00:00:00+02:00'],
  ['the last minute of a 25-hour day', '2027-10-30', '2027-10-31T23:59:00+01:00'],
])('advanceStreak continues at %s', (_, lastActiveDate, isoTime) => {
  expect(advanceAt({ ...STATE, lastActiveDate }, isoTime, 'Europe/Paris').streak).toBe(4)
})

test('advanceStreak changes nothing after westward travel to an earlier date', () => {
  const inAuckland = advanceAt(STATE, '2027-01-09T20:00:00Z', 'Pacific/Auckland')

  expect(advanceAt(inAuckland, '2027-01-10T05:00:00Z', 'Pacific/Honolulu')).toEqual(inAuckland)
})

test.each([
  ['2027-01-08', 3],
  ['2027-01-09', 3],
  ['2027-01-10', 3],
  ['2027-01-11', 0],
])('getCurrentStreak on %s is %i', (localDate, expectedStreak) => {
  expect(getCurrentStreak(STATE, localDate)).toBe(expectedStreak)
})
