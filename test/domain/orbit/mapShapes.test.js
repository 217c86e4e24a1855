import fc from 'fast-check'
import { getCirclePolygons, getNightPolygons } from '../../../domain/orbit/mapShapes.js'
import { getSunAltitude } from '../../../domain/sky/darkness.js'
import { DAY_MS } from '../../../utils/time.js'

/** The even-odd rule, with a ray towards the north. */
function containsPoint(polygons, { latitude, longitude }) {
  const crossings = polygons.flatMap((polygon) =>
    polygon.filter((start, index) => {
      const end = polygon[(index + 1) % polygon.length]
      if (start.longitude <= longitude === end.longitude <= longitude) return false
      const fraction = (longitude - start.longitude) / (end.longitude - start.longitude)
      return start.latitude + fraction * (end.latitude - start.latitude) > latitude
    })
  )
  return crossings.length % 2 === 1
}

test.each([
  [170, true],
  [-175, true],
  [-160, false],
  [0, false],
])('a circle on the antimeridian contains longitude %d: %s', (longitude, expected) => {
  const polygons = getCirclePolygons({ latitude: 0, longitude: 175 }, 20)
  expect(containsPoint(polygons, { latitude: 1, longitude })).toBe(expected)
})

test('getNightPolygons contains the points where the Sun is below sunAltitude in every season', () => {
  const times = fc
    .integer({ min: 0, max: 365 * DAY_MS })
    .map((offsetMs) => Date.UTC(2027, 0) + offsetMs)
  const points = fc.record({
    latitude: fc.integer({ min: -85, max: 85 }),
    longitude: fc.integer({ min: -179, max: 179 }),
  })
  const property = fc.property(times, points, (timeMs, point) => {
    const sunAltitude = getSunAltitude(timeMs, point)
    fc.pre(Math.abs(sunAltitude + 6) > 1)
    expect(containsPoint(getNightPolygons(timeMs, -6), point)).toBe(sunAltitude < -6)
  })
  fc.assert(property, { seed: 6, numRuns: 500 })
})
