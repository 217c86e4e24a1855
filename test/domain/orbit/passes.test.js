/**
 * satellite.js has no CommonJS export.
 * @jest-environment-options {"customExportConditions": ["node", "module-sync"]}
 */
import { twoline2satrec } from 'satellite.js'
import { findVisiblePasses } from '../../../domain/orbit/passes.js'
import { createOrbit } from '../../../domain/orbit/sgp4.js'
import { DAY_MS, SECOND_MS } from '../../../utils/time.js'
import { buildTle } from './buildTle.js'
import { expectMatchingPasses } from './expectMatchingPasses.js'
import { getOracleLookAngles } from './satelliteJsOracle.js'

const ROME = { latitude: 41.9, longitude: 12.5 }

const { line1, line2 } = buildTle()
const orbit = createOrbit(line1, line2)
const week = [orbit.epochMs, orbit.epochMs + 7 * DAY_MS]
const passes = findVisiblePasses(orbit, ROME, ...week)

test.each([
  ['Rome', ROME, {}],
  ['the equator at the antimeridian', { latitude: 0, longitude: 180 }, { ascendingNode: 30 }],
  ['Ushuaia in summer', { latitude: -54.8, longitude: -68.3 }, { ascendingNode: 190 }],
  ['the north pole under a polar orbit', { latitude: 90, longitude: 0 }, { inclination: 97 }],
  ['Rome under an eccentric orbit', ROME, { eccentricity: 0.2, revolutionsPerDay: 10 }],
])('findVisiblePasses matches a 1 s scan from %s', (_, location, elements) => {
  expect(expectMatchingPasses(buildTle(elements), location, 1)).toBeGreaterThan(0)
})

test('findVisiblePasses returns no pass beyond the latitudes that the orbit reaches', () => {
  expect(findVisiblePasses(orbit, { latitude: 78.2, longitude: 15.6 }, ...week)).toEqual([])
})

test('the azimuths and peakAltitude of each pass match satellite.js', () => {
  const getExpected = (timeMs) => getOracleLookAngles(twoline2satrec(line1, line2), ROME, timeMs)
  expect(passes.length).toBeGreaterThan(3)
  for (const pass of passes) {
    expect(pass.startAzimuth).toBeCloseTo(getExpected(pass.startTimeMs).azimuth)
    expect(pass.peakAzimuth).toBeCloseTo(getExpected(pass.peakTimeMs).azimuth)
    expect(pass.peakAltitude).toBeCloseTo(getExpected(pass.peakTimeMs).altitude)
    expect(pass.endAzimuth).toBeCloseTo(getExpected(pass.endTimeMs).azimuth)
  }
})

test('no point of skyPath is above peakAltitude', () => {
  for (const { skyPath, peakAltitude } of passes) {
    expect(Math.max(...skyPath.map(({ altitude }) => altitude))).toBeLessThan(peakAltitude + 0.1)
  }
})

test('the highest pass has a lower peakMagnitude than the lowest pass', () => {
  const sorted = passes.toSorted((first, second) => first.peakAltitude - second.peakAltitude)
  expect(sorted.at(-1).peakMagnitude).toBeLessThan(sorted[0].peakMagnitude - 1)
})

test('findVisiblePasses clips a pass to the searched range', () => {
  const startTimeMs = passes[0].startTimeMs + 5 * SECOND_MS
  const endTimeMs = passes[0].endTimeMs - 5 * SECOND_MS
  expect(findVisiblePasses(orbit, ROME, startTimeMs, endTimeMs)).toMatchObject([
    { startTimeMs, endTimeMs },
  ])
})

test('findVisiblePasses returns no pass after decay', () => {
  const tle = buildTle({ revolutionsPerDay: 16.3, dragTerm: 0.0009 })
  const range = week.map((timeMs) => timeMs + 30 * DAY_MS)
  expect(findVisiblePasses(createOrbit(tle.line1, tle.line2), ROME, ...range)).toEqual([])
})

test.each([
  ['latitude must be from -90 to 90', { latitude: 91, longitude: 0 }, week],
  ['longitude must be from -180 to 180', { latitude: 0, longitude: null }, week],
  ['endTimeMs must be from 0 to 366, received -7', ROME, week.toReversed()],
  ['endTimeMs must be from 0 to 366, received Infinity', ROME, [0, Infinity]],
])('findVisiblePasses throws "%s"', (expectedMessage, location, range) => {
  expect(() => findVisiblePasses(orbit, location, ...range)).toThrow(expectedMessage)
})
