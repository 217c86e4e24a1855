import { GeoMoon } from 'astronomy-engine'
import fc from 'fast-check'

import {
  createRotationModel,
  getMoonDirection,
  getOrbitPointsAu,
  getPositionsAu,
  getSeparation,
} from '../../../domain/solar-system/ephemeris.js'
import { BODY_FACTS, PLANET_IDS } from '../../../domain/solar-system/facts.js'
import { MAX_TIME_OFFSET_MS } from '../../../domain/solar-system/timeScale.js'
import {
  convertEquatorialToEcliptic,
  getCrossProduct,
  getLength,
  projectOntoPlane,
  scaleVector,
} from '../../../domain/solar-system/vectors.js'
import { DAY_MS, MINUTE_MS } from '../../../utils/time.js'
import { getAngleBetween, START_TIME_MS } from './geometry.js'

test('getOrbitPointsAu gives Mercury its perihelion and aphelion distances', () => {
  const distances = getOrbitPointsAu('mercury', START_TIME_MS, 360).map(getLength)
  expect(Math.min(...distances)).toBeCloseTo(0.3075, 3)
  expect(Math.max(...distances)).toBeCloseTo(0.4667, 3)
})

test('getOrbitPointsAu inclines the orbit of Mercury by 7°', () => {
  const [first, second] = getOrbitPointsAu('mercury', START_TIME_MS, 4)
  expect(getAngleBetween(getCrossProduct(first, second), { x: 0, y: 0, z: 1 })).toBeCloseTo(7, 1)
})

test.each([
  ['venus', 177.4],
  ['earth', 23.4],
  ['mars', 25.2],
  ['jupiter', 3.1],
  ['saturn', 26.7],
  ['uranus', 97.8],
])('createRotationModel gives %s an obliquity of %d°', (planetId, expectedObliquity) => {
  const { getPrimeMeridian } = createRotationModel(planetId)
  const spinAxis = getCrossProduct(getPrimeMeridian(0), getPrimeMeridian(MINUTE_MS))
  const [first, second] = getOrbitPointsAu(planetId, START_TIME_MS, 4)
  expect(getAngleBetween(spinAxis, getCrossProduct(first, second))).toBeCloseTo(
    expectedObliquity,
    0
  )
})

test.each(PLANET_IDS)('dayLengthMs of %s agrees with its rotation and its orbit', (planetId) => {
  const { pole, getPrimeMeridian } = createRotationModel(planetId)
  const { dayLengthMs, orbitalPeriodDays } = BODY_FACTS[planetId]
  const spinAxis = getCrossProduct(getPrimeMeridian(0), getPrimeMeridian(MINUTE_MS))
  const spinSign = getAngleBetween(spinAxis, pole) < 90 ? 1 : -1
  const turnsPerMs =
    getAngleBetween(getPrimeMeridian(0), getPrimeMeridian(MINUTE_MS)) / 360 / MINUTE_MS
  const solarDayMs = 1 / Math.abs(spinSign * turnsPerMs - 1 / (orbitalPeriodDays * DAY_MS))
  // Neptune's day follows its magnetic field; the rotation model follows its clouds, 1% faster.
  expect(Math.abs(dayLengthMs / solarDayMs - 1)).toBeLessThan(planetId === 'neptune' ? 0.01 : 0.001)
})

test('the prime meridian of Earth faces the Sun at 12:00 UTC when the equation of time is 0', () => {
  const timeMs = Date.parse('2027-04-15T12:00:00Z')
  const { pole, getPrimeMeridian } = createRotationModel('earth')
  const sunDirection = projectOntoPlane(scaleVector(getPositionsAu(['earth'], timeMs)[0], -1), pole)
  expect(getAngleBetween(getPrimeMeridian(timeMs), sunDirection)).toBeLessThan(0.5)
})

test('getMoonDirection is within 1° of the full lunar theory for ±100 years', () => {
  const offsets = fc.integer({ min: -MAX_TIME_OFFSET_MS, max: MAX_TIME_OFFSET_MS })
  const property = fc.property(offsets, (offsetMs) => {
    const timeMs = START_TIME_MS + offsetMs
    const expected = convertEquatorialToEcliptic(GeoMoon(new Date(timeMs)))
    expect(getAngleBetween(getMoonDirection(timeMs), expected)).toBeLessThan(1)
  })
  fc.assert(property, { seed: 7 })
})

test('getSeparation gives 55.76 million km for the closest approach of Mars in 2003', () => {
  const { distanceKm, lightTimeMs } = getSeparation(
    'mars',
    'earth',
    Date.parse('2003-08-27T09:51Z')
  )
  expect(distanceKm / 1e6).toBeCloseTo(55.76, 1)
  expect(lightTimeMs / 1000).toBeCloseTo(186, 0)
})
