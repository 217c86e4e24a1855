import { Body, Equator, Horizon, Observer } from 'astronomy-engine'
import { getSunAltitude, isSunUp } from '../../../domain/sky/darkness.js'
import { HOUR_MS } from '../../../utils/time.js'
import { ROME, TROMSO } from './sites.js'

test('getSunAltitude is within 0.02° of the unrefracted astronomy-engine altitude', () => {
  const observer = new Observer(ROME.latitude, ROME.longitude, 0)
  for (let hourIndex = 0; hourIndex < 24; hourIndex++) {
    const date = new Date(Date.parse('2027-01-10T00:00Z') + hourIndex * HOUR_MS)
    const { ra, dec } = Equator(Body.Sun, date, observer, true, true)
    const expectedAltitude = Horizon(date, observer, ra, dec).altitude
    expect(Math.abs(getSunAltitude(date.getTime(), ROME) - expectedAltitude)).toBeLessThan(0.02)
  }
})

test('isSunUp changes at the 16:58 sunset in Rome', () => {
  expect(isSunUp(Date.parse('2027-01-10T16:56+01:00'), ROME)).toBe(true)
  expect(isSunUp(Date.parse('2027-01-10T17:00+01:00'), ROME)).toBe(false)
})

test('isSunUp is true at midnight during polar day', () => {
  expect(isSunUp(Date.parse('2027-06-21T00:45+02:00'), TROMSO)).toBe(true)
})
