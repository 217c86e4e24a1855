/**
 * satellite.js has no CommonJS export.
 * @jest-environment-options {"customExportConditions": ["node", "module-sync"]}
 */
import fc from 'fast-check'
import { sgp4, twoline2satrec } from 'satellite.js'
import { createOrbit, propagateOrbit } from '../../../domain/orbit/sgp4.js'
import { buildTle } from './buildTle.js'

const POSITION_TOLERANCE_KM = 1e-3
const VELOCITY_TOLERANCE_KM_PER_SECOND = 1e-6

function generateNumber(minimum, maximum) {
  return fc
    .integer({ min: 0, max: 1e6 })
    .map((step) => minimum + ((maximum - minimum) * step) / 1e6)
}

const lowOrbitElements = fc.record({
  inclination: generateNumber(0, 180),
  ascendingNode: generateNumber(0, 360),
  argumentOfPerigee: generateNumber(0, 360),
  meanAnomaly: generateNumber(0, 360),
  eccentricity: fc.oneof(generateNumber(0, 0.0003), generateNumber(0, 0.03)),
  revolutionsPerDay: generateNumber(11, 15.7),
  dragTerm: generateNumber(-0.0001, 0.0005),
})

function getDistance(first, second) {
  return Math.hypot(first.x - second.x, first.y - second.y, first.z - second.z)
}

function expectOracleState(elements, minutes) {
  const { line1, line2 } = buildTle(elements)
  const { positionKm, velocityKmPerSecond } = propagateOrbit(createOrbit(line1, line2), minutes)
  const { position, velocity } = sgp4(twoline2satrec(line1, line2), minutes)
  expect(getDistance(positionKm, position)).toBeLessThan(POSITION_TOLERANCE_KM)
  expect(getDistance(velocityKmPerSecond, velocity)).toBeLessThan(VELOCITY_TOLERANCE_KM_PER_SECOND)
}

test('propagateOrbit is within 1 m of satellite.js on generated low orbits', () => {
  fc.assert(fc.property(lowOrbitElements, generateNumber(-1440, 10080), expectOracleState), {
    seed: 25544,
    numRuns: 1000,
  })
})

test.each([
  ['a perigee under 220 km', { revolutionsPerDay: 16.3 }],
  ['a perigee under 156 km', { revolutionsPerDay: 16, eccentricity: 0.02 }],
  ['a perigee under 98 km', { revolutionsPerDay: 15, eccentricity: 0.07 }],
  ['an eccentricity of 0.4', { revolutionsPerDay: 6.5, eccentricity: 0.4 }],
  ['an eccentricity of 0', { eccentricity: 0 }],
])('propagateOrbit is within 1 m of satellite.js with %s', (_, elements) => {
  expectOracleState(elements, 200)
})

test.each([30, 365, 36500])('propagateOrbit returns null %d days into a decayed orbit', (days) => {
  const { line1, line2 } = buildTle({ revolutionsPerDay: 16.3, dragTerm: 0.0009 })
  expect(propagateOrbit(createOrbit(line1, line2), days * 1440)).toBeNull()
})

test('propagateOrbit throws when minutesSinceEpoch is NaN', () => {
  const { line1, line2 } = buildTle()
  expect(() => propagateOrbit(createOrbit(line1, line2), NaN)).toThrow('minutesSinceEpoch')
})

test('createOrbit throws on a period of 12 hours', () => {
  const { line1, line2 } = buildTle({ revolutionsPerDay: 2 })
  expect(() => createOrbit(line1, line2)).toThrow('deep-space')
})
