import { Body, Observer, SearchAltitude, SearchRiseSet } from 'astronomy-engine'
import { getNightDate, getNightEvents, getTonightDate } from '../../../domain/sky/night.js'
import { listMonthDates } from '../../../utils/calendar.js'
import { HOUR_MS, MINUTE_MS } from '../../../utils/time.js'
import { getLocalDate } from '../../../utils/timeZone.js'
import { KIRITIMATI, LONDON, PARIS, ROME, SYDNEY, TROMSO } from './sites.js'

const TOLERANCE_MS = MINUTE_MS
const MURMANSK = { latitude: 68.97, longitude: 33.08, timeZone: 'Europe/Moscow' }
const VARDO = { latitude: 70.37, longitude: 31.11, timeZone: 'Europe/Oslo' }
const NOME = { latitude: 64.5, longitude: -165.41, timeZone: 'America/Nome' }
const KOTZEBUE = { latitude: 66.9, longitude: -162.6, timeZone: 'America/Nome' }

function searchExpectedEvents({ bounds, location }) {
  const observer = new Observer(location.latitude, location.longitude, 0)
  const start = new Date(bounds.startMs)
  const dayCount = (bounds.endMs - bounds.startMs) / (24 * HOUR_MS)
  const toTimeMs = (time) => time?.date.getTime() ?? null
  const searchHorizon = (body, direction) =>
    toTimeMs(SearchRiseSet(body, observer, direction, start, dayCount))
  const searchTwilight = (direction) =>
    toTimeMs(SearchAltitude(Body.Sun, observer, direction, start, dayCount, -18))
  return {
    sunsetMs: searchHorizon(Body.Sun, -1),
    duskMs: searchTwilight(-1),
    dawnMs: searchTwilight(1),
    sunriseMs: searchHorizon(Body.Sun, 1),
    moonriseMs: searchHorizon(Body.Moon, 1),
    moonsetMs: searchHorizon(Body.Moon, -1),
  }
}

describe('getNightEvents', () => {
  test.each([
    ['Paris in late May', '2027-05-28', PARIS],
    ['Paris when DST starts', '2027-03-27', PARIS],
    ['Paris when DST ends', '2027-10-30', PARIS],
    ['London in June', '2027-06-21', LONDON],
    ['Tromsø in June', '2027-06-15', TROMSO],
    ['Tromsø in December', '2027-12-21', TROMSO],
    ['Sydney', '2027-01-10', SYDNEY],
    ['Kiritimati', '2027-01-10', KIRITIMATI],
  ])('agrees with astronomy-engine within a minute for %s', (_, localDate, location) => {
    const night = getNightEvents(localDate, location)
    const mismatches = Object.entries(searchExpectedEvents(night)).filter(
      ([name, expectedMs]) => Math.abs(night[name] - expectedMs) > TOLERANCE_MS
    )
    expect(mismatches).toEqual([])
  })

  test('assigns a dusk after midnight to the previous evening', () => {
    const { duskMs } = getNightEvents('2027-05-28', PARIS)
    expect(getLocalDate(duskMs, PARIS.timeZone)).toBe('2027-05-29')
  })

  test('finds a darkness shorter than the sampling step', () => {
    const { duskMs, dawnMs } = getNightEvents('2027-06-21', { ...PARIS, latitude: 48.5 })
    expect(dawnMs - duskMs).toBeGreaterThan(0)
    expect(dawnMs - duskMs).toBeLessThan(HOUR_MS)
  })

  test('returns null for dusk and dawn in London in June', () => {
    expect(getNightEvents('2027-06-21', LONDON)).toMatchObject({
      sunsetMs: expect.any(Number),
      duskMs: null,
      dawnMs: null,
    })
  })

  test.each(['2027-06-21', '2027-12-21'])('returns no sunset in Tromsø on %s', (localDate) => {
    expect(getNightEvents(localDate, TROMSO)).toMatchObject({ sunsetMs: null, sunriseMs: null })
  })

  test.each([
    ['Murmansk, where the Sun rises after noon', '2027-01-12', '2027-01-13', MURMANSK],
    ['Nome, where the Sun rises after noon', '2027-12-21', '2027-12-22', NOME],
    ['Kotzebue, where the Sun rises after noon', '2027-12-21', '2027-12-22', KOTZEBUE],
    ['Vardø, where the Sun sets before noon', '2027-11-20', '2027-11-21', VARDO],
  ])('pairs the sunset with the next sunrise in %s', (_, localDate, nextDate, location) => {
    const { sunsetMs, sunriseMs } = getNightEvents(localDate, location)
    expect(getLocalDate(sunsetMs, location.timeZone)).toBe(localDate)
    expect(getLocalDate(sunriseMs, location.timeZone)).toBe(nextDate)
  })

  test('pairs the dusk with the next dawn when the dawn is after noon', () => {
    const { duskMs, dawnMs } = getNightEvents('2027-12-21', { ...NOME, latitude: 84.3 })
    expect(getLocalDate(duskMs, NOME.timeZone)).toBe('2027-12-21')
    expect(getLocalDate(dawnMs, NOME.timeZone)).toBe('2027-12-22')
  })

  test('uses the civil date in a zone that is 24 hours ahead of its longitude', () => {
    const { sunsetMs } = getNightEvents('2027-01-10', KIRITIMATI)
    expect(getLocalDate(sunsetMs, KIRITIMATI.timeZone)).toBe('2027-01-10')
  })

  test.each([
    ['2027-03-27', 23],
    ['2027-10-30', 25],
  ])('spans the DST night of %s with %d hours', (localDate, expectedHourCount) => {
    const { bounds } = getNightEvents(localDate, PARIS)
    expect(bounds.endMs - bounds.startMs).toBe(expectedHourCount * HOUR_MS)
  })

  test('returns no moonrise on one night of the month', () => {
    const nights = listMonthDates('2027-01-01').map((date) => getNightEvents(date, ROME))
    expect(nights.filter(({ moonriseMs }) => moonriseMs === null)).toHaveLength(1)
  })
})

describe('getNightDate', () => {
  test.each([
    ['2027-01-11T01:00+01:00', '2027-01-10'],
    ['2027-01-11T11:59+01:00', '2027-01-10'],
    ['2027-01-11T12:00+01:00', '2027-01-11'],
  ])('maps %s to %s', (time, expectedDate) => {
    expect(getNightDate(Date.parse(time), ROME.timeZone)).toBe(expectedDate)
  })
})

describe('getTonightDate', () => {
  test('returns the night in progress at 01:00', () => {
    expect(getTonightDate(Date.parse('2027-01-11T01:00+01:00'), ROME)).toBe('2027-01-10')
  })

  test('returns the night in progress at 01:00 under the midnight Sun', () => {
    expect(getTonightDate(Date.parse('2027-06-21T01:00+02:00'), TROMSO)).toBe('2027-06-20')
  })

  test('returns the coming night after sunrise', () => {
    expect(getTonightDate(Date.parse('2027-01-11T09:00+01:00'), ROME)).toBe('2027-01-11')
  })

  test("follows the site's time zone when the device is in another", () => {
    expect(getTonightDate(Date.parse('2027-01-10T20:00-08:00'), SYDNEY)).toBe('2027-01-11')
  })
})
