import { twoline2satrec } from 'satellite.js'
import { findVisiblePasses } from '../../../domain/orbit/passes.js'
import { createOrbit } from '../../../domain/orbit/sgp4.js'
import { DAY_MS, SECOND_MS } from '../../../utils/time.js'
import { scanVisiblePasses } from './satelliteJsOracle.js'

const BOUNDARY_TOLERANCE_MS = 10 * SECOND_MS
const MINIMUM_DURATION_MS = 30 * SECOND_MS

function listUnmatchedPasses(passes, candidates) {
  const isMatch = (pass, candidate) =>
    Math.abs(pass.startTimeMs - candidate.startTimeMs) <= BOUNDARY_TOLERANCE_MS &&
    Math.abs(pass.endTimeMs - candidate.endTimeMs) <= BOUNDARY_TOLERANCE_MS
  return passes
    .filter((pass) => pass.endTimeMs - pass.startTimeMs >= MINIMUM_DURATION_MS)
    .filter((pass) => !candidates.some((candidate) => isMatch(pass, candidate)))
}

/** Asserts that the search and a 1 s satellite.js scan agree, and returns the pass count. */
export function expectMatchingPasses({ line1, line2 }, location, dayCount) {
  const orbit = createOrbit(line1, line2)
  const range = [Math.round(orbit.epochMs), Math.round(orbit.epochMs) + dayCount * DAY_MS]
  const passes = findVisiblePasses(orbit, location, ...range)
  const expectedPasses = scanVisiblePasses(
    twoline2satrec(line1, line2),
    location,
    ...range,
    SECOND_MS
  )
  expect(listUnmatchedPasses(expectedPasses, passes)).toEqual([])
  expect(listUnmatchedPasses(passes, expectedPasses)).toEqual([])
  return passes.length
}
