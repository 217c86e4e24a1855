import { normalizeDegrees, normalizeLongitude, toDegrees, toRadians } from '../../utils/angles.js'

test('toRadians and toDegrees map 180 degrees to pi and back', () => {
  expect(toRadians(180)).toBe(Math.PI)
  expect(toDegrees(Math.PI)).toBe(180)
})

test.each([
  [-90, 270],
  [360, 0],
  [725, 5],
  [-1e-20, 0],
])('normalizeDegrees(%d) returns %d', (degrees, expected) => {
  expect(normalizeDegrees(degrees)).toBe(expected)
})

test.each([
  [190, -170],
  [-190, 170],
  [180, -180],
  [12, 12],
])('normalizeLongitude(%d) returns %d', (degrees, expected) => {
  expect(normalizeLongitude(degrees)).toBe(expected)
})
