import { getNightDate, getNightEvents } from '../../domain/sky/night.js'
import { MINUTE_MS } from '../../utils/time.js'
import { readReferenceFile } from './referenceData.js'

const TOLERANCE_MINUTES = 2
const EVENT_NAMES = { Sunr: 'sunriseMs', Suns: 'sunsetMs', Moonr: 'moonriseMs', Moons: 'moonsetMs' }

function getNauticalTimeZone(longitude) {
  // The sign of an Etc/GMT zone is the opposite of its UTC offset.
  const hourCount = -Math.round(longitude / 15)
  return `Etc/GMT${hourCount < 0 ? '-' : '+'}${Math.abs(hourCount)}`
}

function readYearTables() {
  return readReferenceFile('reference/usno_rise_set.txt')
    .trim()
    .split(/\r?\n/)
    .map((line) => {
      const [body, longitude, latitude, time, direction] = line.trim().split(/\s+/)
      const name = EVENT_NAMES[body + direction]
      return { name, time, latitude: Number(latitude), longitude: Number(longitude) }
    })
}

function readDayTables() {
  const { locations, times } = JSON.parse(
    readReferenceFile('reference/usno_horizons_sun_moon.json')
  )
  return locations.flatMap(({ name: siteName, lat: latitude, lng: longitude }) =>
    Object.entries(times[siteName]).flatMap(([date, { sundata, moondata }]) =>
      Object.entries({ Sun: sundata, Moon: moondata }).flatMap(([body, phenomena]) =>
        phenomena
          .filter(({ phen }) => phen === 'Rise' || phen === 'Set')
          .map(({ phen, time }) => {
            const name = EVENT_NAMES[body + phen[0].toLowerCase()]
            return { name, time: `${date}T${time}Z`, latitude, longitude }
          })
      )
    )
  )
}

function getErrorMinutes({ name, time, latitude, longitude }) {
  const expectedMs = Date.parse(time)
  const location = { latitude, longitude, timeZone: getNauticalTimeZone(longitude) }
  // An event tabulated within the tolerance of noon may belong to either adjacent night.
  const nightDates = new Set(
    [-1, 1].map((sign) =>
      getNightDate(expectedMs + sign * TOLERANCE_MINUTES * MINUTE_MS, location.timeZone)
    )
  )
  const errorsMs = [...nightDates].map((date) =>
    Math.abs((getNightEvents(date, location)[name] ?? Infinity) - expectedMs)
  )
  return Math.min(...errorsMs) / MINUTE_MS
}

test.each([
  ['whole-year', readYearTables],
  ['one-day', readDayTables],
])('getNightEvents is within 2 minutes of the USNO %s tables below 60°', (_, readEvents) => {
  const results = readEvents()
    .filter(({ latitude, time }) => Math.abs(latitude) < 60 && time >= '1900')
    .map((event) => ({ ...event, errorMinutes: getErrorMinutes(event) }))
  expect(results.length).toBeGreaterThan(400)
  expect(results.filter(({ errorMinutes }) => errorMinutes > TOLERANCE_MINUTES)).toEqual([])
})
