import { listMonthEvents } from '../../../domain/sky/skyCalendar.js'
import { ROME, SYDNEY } from './sites.js'

function listEvents(type, monthDate, location) {
  return listMonthEvents(monthDate, location.timeZone, location).filter(
    (event) => event.type === type
  )
}

test('listMonthEvents dates the four principal phases', () => {
  expect(listEvents('phase', '2027-01-10', ROME)).toMatchObject([
    { name: 'new', date: '2027-01-07' },
    { name: 'firstQuarter', date: '2027-01-15' },
    { name: 'full', date: '2027-01-22' },
    { name: 'lastQuarter', date: '2027-01-29' },
  ])
})

test("listMonthEvents dates a phase in the site's time zone", () => {
  expect(listEvents('phase', '2027-01-10', SYDNEY)[0].date).toBe('2027-01-08')
})

test('listMonthEvents lists a morning shower peak under the previous evening', () => {
  expect(listEvents('shower', '2027-01-01', ROME)).toMatchObject([
    { name: 'quadrantids', date: '2027-01-03' },
  ])
})

test.each([
  [ROME, true],
  [SYDNEY, false],
])('listMonthEvents finds the solar eclipse of 2027-08-02 at %j', (location, isVisible) => {
  expect(listEvents('solarEclipse', '2027-08-01', location)).toMatchObject([
    { name: 'total', date: '2027-08-02', isVisible },
  ])
})

test.each([
  [ROME, false],
  [SYDNEY, true],
])('listMonthEvents finds the lunar eclipse of 2026-03-03 at %j', (location, isVisible) => {
  expect(listEvents('lunarEclipse', '2026-03-01', location)).toMatchObject([
    { name: 'total', isVisible },
  ])
})

test('listMonthEvents leaves eclipse visibility unknown without a location', () => {
  expect(listMonthEvents('2027-08-01', 'UTC', null)).toContainEqual(
    expect.objectContaining({ type: 'solarEclipse', isVisible: null })
  )
})
