import { getAltitudeBand, getCompassPoint } from '../../../domain/sky/direction.js'

test.each([
  [0, 'n'],
  [22, 'n'],
  [23, 'ne'],
  [180, 's'],
  [300, 'nw'],
  [350, 'n'],
  [-90, 'w'],
  [450, 'e'],
])('getCompassPoint maps azimuth %d to %s', (azimuth, expectedPoint) => {
  expect(getCompassPoint(azimuth)).toBe(expectedPoint)
})

test.each([
  [10, 'low'],
  [40, 'middle'],
  [62, 'high'],
  [85, 'overhead'],
])('getAltitudeBand maps altitude %d to %s', (altitude, expectedBand) => {
  expect(getAltitudeBand(altitude)).toBe(expectedBand)
})
