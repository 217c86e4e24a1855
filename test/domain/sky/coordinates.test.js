import fc from 'fast-check'
import {
  hasDirection,
  parseCoordinate,
  parseCoordinatePair,
} from '../../../domain/sky/coordinates.js'

test.each([
  ['41.9', 'latitude', 41.9],
  ['41,9', 'latitude', 41.9],
  [' +41.9° ', 'latitude', 41.9],
  ['−33.87', 'latitude', -33.87],
  ['– 33.87', 'latitude', -33.87],
  ['33.87 S', 'latitude', -33.87],
  ['-33.87 s', 'latitude', -33.87],
  ['S33.87', 'latitude', -33.87],
  ['41,9º\u00a0Nord', 'latitude', 41.9],
  ['\u200e４１.９', 'latitude', 41.9],
  ['.5', 'latitude', 0.5],
  ['41.', 'latitude', 41],
  ['-90', 'latitude', -90],
  ['41°54′10″N', 'latitude', 41.902778],
  ['41° 54’ 10” N', 'latitude', 41.902778],
  ["41°54'10''", 'latitude', 41.902778],
  ['41 54 10', 'latitude', 41.902778],
  ['41:54:10', 'latitude', 41.902778],
  ["N 41° 54.6'", 'latitude', 41.91],
  ["-0°30'", 'latitude', -0.5],
  ['12.5 E', 'longitude', 12.5],
  ['3.7 W', 'longitude', -3.7],
  ['3,7 O', 'longitude', -3.7],
  ['3,7 ovest', 'longitude', -3.7],
  ['180', 'longitude', 180],
])('parseCoordinate reads "%s" as %s %d', (text, axis, expectedDegrees) => {
  expect(parseCoordinate(text, axis)).toEqual({ degrees: expect.closeTo(expectedDegrees, 5) })
})

test('parseCoordinate does not return negative zero', () => {
  expect(parseCoordinate('0 S', 'latitude')).toEqual({ degrees: 0 })
})

test.each([
  ['', 'latitude', 'empty'],
  [' \t', 'latitude', 'empty'],
  ['90.01', 'latitude', 'outOfRange'],
  ['180°0′1″W', 'longitude', 'outOfRange'],
  ['-33 N', 'latitude', 'conflictingSign'],
  ['+3 W', 'longitude', 'conflictingSign'],
  ['12 E', 'latitude', 'wrongAxis'],
  ['12 N', 'longitude', 'wrongAxis'],
  ['Rome', 'latitude', 'invalid'],
  ['12 km', 'latitude', 'invalid'],
  ['N 12 S', 'latitude', 'invalid'],
  ['1e1', 'latitude', 'invalid'],
  ['0x10', 'latitude', 'invalid'],
  ['4.1.9', 'latitude', 'invalid'],
  ['41°60′', 'latitude', 'invalid'],
  ['41.5°30′', 'latitude', 'invalid'],
  ['41.9, 12.5', 'latitude', 'invalid'],
  ['-', 'latitude', 'invalid'],
])('parseCoordinate rejects "%s" as %s with %s', (text, axis, errorCode) => {
  expect(parseCoordinate(text, axis)).toEqual({ errorCode })
})

test('parseCoordinate rejects text over 80 characters', () => {
  expect(parseCoordinate('0'.repeat(1e6), 'latitude')).toEqual({ errorCode: 'invalid' })
})

test('parseCoordinate throws on an unknown axis', () => {
  expect(() => parseCoordinate('1', 'lat')).toThrow('received lat')
})

test.each([
  ['33.87', false],
  ["33°52'", false],
  ['−33.87', true],
  ['33.87 S', true],
])('hasDirection("%s") is %s', (text, expected) => {
  expect(hasDirection(text)).toBe(expected)
})

test.each([
  ['41.9, 12.5', 41.9, 12.5],
  ['41.9,12.5', 41.9, 12.5],
  ['41,9, 12,5', 41.9, 12.5],
  ['41,9,12,5', 41.9, 12.5],
  ['41,9; 12,5', 41.9, 12.5],
  ['41,9 12,5', 41.9, 12.5],
  ['41, 12', 41, 12],
  ['(-33.87, 151.21)', -33.87, 151.21],
  ['geo:40.4,-3.7', 40.4, -3.7],
  ['40.4° N 3.7° O', 40.4, -3.7],
  ['3.7 W, 40.4 N', 40.4, -3.7],
  ['33°30′S 151°15′E', -33.5, 151.25],
  ['N 41° 30′ 00″ E 12° 15′ 00″', 41.5, 12.25],
  ['41 30 12 15', 41.5, 12.25],
])('parseCoordinatePair reads "%s"', (text, latitude, longitude) => {
  expect(parseCoordinatePair(text)).toEqual({ latitude, longitude })
})

test.each([
  '',
  '41.9',
  '41,9',
  '41 54',
  '41 54 10 N',
  '41,9 N',
  '41.9,',
  '41,9,12',
  '95.1, 12.5',
  '41 N, 12 N',
])('parseCoordinatePair returns null for "%s"', (text) => {
  expect(parseCoordinatePair(text)).toBeNull()
})

test('parseCoordinatePair reads every decimal pair with either decimal separator', () => {
  const generateDegrees = (limit) =>
    fc.integer({ min: -limit * 1e4, max: limit * 1e4 }).map((value) => value / 1e4)
  const property = fc.property(
    generateDegrees(90),
    generateDegrees(180),
    fc.constantFrom('.', ','),
    (latitude, longitude, separator) => {
      const text = `${latitude.toFixed(4)}, ${longitude.toFixed(4)}`.replaceAll('.', separator)
      expect(parseCoordinatePair(text)).toEqual({ latitude, longitude })
    }
  )
  fc.assert(property, { seed: 4 })
})
