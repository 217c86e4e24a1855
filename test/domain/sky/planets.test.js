import { Equator, Horizon, Observer } from 'astronomy-engine'
import { getPlanetVisibility } from '../../../domain/sky/planets.js'
import { getLocalTime } from '../../../utils/timeZone.js'
import { ROME, SYDNEY, TROMSO } from './sites.js'

test.each([
  ['venus', 'Venus', ROME],
  ['saturn', 'Saturn', ROME],
  ['jupiter', 'Jupiter', SYDNEY],
  ['mars', 'Mars', TROMSO],
])('getPlanetVisibility locates %s within 0.5° of the ephemeris', (planetId, body, location) => {
  const { bestTimeMs, altitude, azimuth } = getPlanetVisibility(planetId, '2027-01-15', location)
  const date = new Date(bestTimeMs)
  const observer = new Observer(location.latitude, location.longitude, 0)
  const { ra, dec } = Equator(body, date, observer, true, true)
  const expected = Horizon(date, observer, ra, dec)
  expect(altitude).toBeCloseTo(expected.altitude, 0)
  expect(Math.cos(((azimuth - expected.azimuth) * Math.PI) / 180)).toBeCloseTo(1, 4)
})

test('getPlanetVisibility chooses the transit when it occurs at night', () => {
  const { bestTimeMs, azimuth } = getPlanetVisibility('jupiter', '2027-01-15', ROME)
  expect(getLocalTime(bestTimeMs, ROME.timeZone)).toBe('02:20')
  expect(azimuth).toBeCloseTo(180)
})

test('getPlanetVisibility returns null at solar conjunction', () => {
  expect(getPlanetVisibility('jupiter', '2027-08-31', ROME)).toBeNull()
})

test('getPlanetVisibility returns null on a polar day', () => {
  expect(getPlanetVisibility('mars', '2027-06-21', TROMSO)).toBeNull()
})

test('getPlanetVisibility rejects Earth', () => {
  expect(() => getPlanetVisibility('earth', '2027-01-15', ROME)).toThrow('received "earth"')
})
