import { getLocalDate, getZonedTimeMs, isValidTimeZone } from '../../utils/timeZone.js'

test.each([
  ['Pacific/Kiritimati', '2027-01-11'],
  ['Europe/Rome', '2027-01-10'],
  ['Pacific/Pago_Pago', '2027-01-09'],
])('getLocalDate returns the date in %s', (timeZone, expectedDate) => {
  expect(getLocalDate(Date.parse('2027-01-10T10:30:00Z'), timeZone)).toBe(expectedDate)
})

test.each([
  ['an ordinary time', '2027-01-10', '21:00', 'Asia/Kathmandu', '2027-01-10T15:15:00Z'],
  ['noon after a DST change', '2027-03-28', '12:00', 'Europe/Paris', '2027-03-28T10:00:00Z'],
  ['a skipped time', '2027-03-28', '02:30', 'Europe/Paris', '2027-03-28T01:30:00Z'],
  ['a repeated time', '2027-10-31', '02:30', 'Europe/Paris', '2027-10-31T00:30:00Z'],
  ['a skipped midnight', '2027-09-05', '00:00', 'America/Santiago', '2027-09-05T04:00:00Z'],
])('getZonedTimeMs resolves %s', (_, localDate, localTime, timeZone, expectedTime) => {
  expect(getZonedTimeMs(localDate, localTime, timeZone)).toBe(Date.parse(expectedTime))
})

test('isValidTimeZone rejects an unknown identifier', () => {
  expect(isValidTimeZone('Mars/Olympus')).toBe(false)
})
