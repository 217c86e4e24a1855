/**
 * satellite.js has no CommonJS export.
 * @jest-environment-options {"customExportConditions": ["node", "module-sync"]}
 */
import { expectMatchingPasses } from '../domain/orbit/expectMatchingPasses.js'
import { readReferenceFile } from './referenceData.js'

const lines = readReferenceFile('reference/iss_2026-12.tle').split(/\r?\n/)

test.each([
  { setIndex: 0, latitude: 51.5, longitude: -0.1 },
  { setIndex: 10, latitude: -54.8, longitude: -68.3 },
  { setIndex: 20, latitude: 60.2, longitude: 24.9 },
  { setIndex: 44, latitude: -0.2, longitude: -78.5 },
  { setIndex: 44, latitude: 41.9, longitude: 12.5 },
])('ISS passes at $latitude, $longitude match a 1 s scan', ({ setIndex, ...location }) => {
  const tle = { line1: lines[3 * setIndex + 1], line2: lines[3 * setIndex + 2] }
  expect(expectMatchingPasses(tle, location, 7)).toBeGreaterThan(0)
})
