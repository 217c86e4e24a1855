/**
 * satellite.js has no CommonJS export.
 * @jest-environment-options {"customExportConditions": ["node", "module-sync"]}
 */
import { twoline2satrec } from 'satellite.js'
import {
  getFootprintRadius,
  getGroundPosition,
  getGroundTrack,
  splitAtAntimeridian,
} from '../../../domain/orbit/groundTrack.js'
import { createOrbit } from '../../../domain/orbit/sgp4.js'
import { DAY_MS, MINUTE_MS } from '../../../utils/time.js'
import { buildTle } from './buildTle.js'
import { getOracleGroundPosition } from './satelliteJsOracle.js'

function buildOrbit(elements) {
  const { line1, line2 } = buildTle(elements)
  return createOrbit(line1, line2)
}

test.each([0, 51.64, 90])(
  'getGroundPosition matches satellite.js at inclination %d',
  (inclination) => {
    const { line1, line2 } = buildTle({ inclination })
    const orbit = createOrbit(line1, line2)
    for (
      let timeMs = orbit.epochMs;
      timeMs < orbit.epochMs + 3 * DAY_MS;
      timeMs += 37 * MINUTE_MS
    ) {
      const expected = getOracleGroundPosition(twoline2satrec(line1, line2), timeMs)
      expect(getGroundPosition(orbit, timeMs)).toEqual({
        latitude: expect.closeTo(expected.latitude, 5),
        longitude: expect.closeTo(expected.longitude, 5),
        altitudeKm: expect.closeTo(expected.altitudeKm, 3),
        speedKmPerSecond: expect.closeTo(expected.speedKmPerSecond, 6),
      })
    }
  }
)

test('getGroundPosition returns null after decay', () => {
  const orbit = buildOrbit({ revolutionsPerDay: 16.3, dragTerm: 0.0009 })
  expect(getGroundPosition(orbit, orbit.epochMs + 30 * DAY_MS)).toBeNull()
})

test.each([1, -1])('splitAtAntimeridian interpolates a crossing in direction %d', (sign) => {
  const before = { latitude: 10, longitude: sign * 178 }
  const after = { latitude: 18, longitude: sign * -174 }
  expect(splitAtAntimeridian([before, after])).toEqual([
    [before, { latitude: 12, longitude: sign * 180 }],
    [{ latitude: 12, longitude: sign * -180 }, after],
  ])
})

test.each([45, -45])('getGroundTrack spans exactly %d minutes', (minutes) => {
  const orbit = buildOrbit()
  const toTimeMs = orbit.epochMs + minutes * MINUTE_MS
  const points = getGroundTrack(orbit, orbit.epochMs, toTimeMs).flat()
  expect(points[0]).toEqual(getGroundPosition(orbit, orbit.epochMs))
  expect(points.at(-1)).toEqual(getGroundPosition(orbit, toTimeMs))
})

test('getGroundTrack has no step across the map in a day', () => {
  const orbit = buildOrbit()
  const steps = getGroundTrack(orbit, orbit.epochMs, orbit.epochMs + DAY_MS).flatMap((segment) =>
    segment.slice(1).map((point, index) => Math.abs(point.longitude - segment[index].longitude))
  )
  expect(Math.max(...steps)).toBeLessThan(10)
})

test('getFootprintRadius is 60 degrees at an altitude of one Earth radius', () => {
  expect(getFootprintRadius(6378.137)).toBeCloseTo(60)
})
