import { getPositionsAu } from '../../domain/solar-system/ephemeris.js'
import { BODY_FACTS, PLANET_IDS } from '../../domain/solar-system/facts.js'
import { getScenePositions } from '../../domain/solar-system/scale.js'
import { convertEquatorialToEcliptic, getLength } from '../../domain/solar-system/vectors.js'
import { DAY_MS } from '../../utils/time.js'
import { getAngleBetween } from '../domain/solar-system/geometry.js'
import { readReferenceFile } from './referenceData.js'

const DIRECTION_TOLERANCE_DEGREES = 0.1
const RELATIVE_TOLERANCE = 0.001
const UNIX_EPOCH_JULIAN_DATE = 2_440_587.5
const TDB_MINUS_UTC_MS = 69_184
const RECORD_PATTERN = /^([\d.]+) = A\.D\..*\s+X =\s*(\S+) Y =\s*(\S+) Z =\s*(\S+)/gm

function readRecords(text) {
  return [...text.matchAll(RECORD_PATTERN)].map((match) => {
    const [julianDate, x, y, z] = match.slice(1).map(Number)
    return {
      timeMs: (julianDate - UNIX_EPOCH_JULIAN_DATE) * DAY_MS - TDB_MINUS_UTC_MS,
      position: convertEquatorialToEcliptic({ x, y, z }),
    }
  })
}

const getRelativeError = (value, expected) => Math.abs(value / expected - 1)

describe.each(PLANET_IDS)('%s', (planetId) => {
  const text = readReferenceFile(`reference/horizons_${planetId}.txt`)
  const records = readRecords(text)

  test('the direction in the scene is within 0.1° of every Horizons vector', () => {
    const errors = records.map(({ timeMs, position }) =>
      getAngleBetween(getScenePositions(timeMs)[planetId], position)
    )
    expect(errors.length).toBeGreaterThan(70)
    expect(Math.max(...errors)).toBeLessThan(DIRECTION_TOLERANCE_DEGREES)
  })

  test('the distance from the Sun is within 0.1% of every Horizons vector', () => {
    const errors = records.map(({ timeMs, position }) =>
      getRelativeError(getLength(getPositionsAu([planetId], timeMs)[0]), getLength(position))
    )
    expect(Math.max(...errors)).toBeLessThan(RELATIVE_TOLERANCE)
  })

  test.each([
    ['radiusKm', /mean radius \(km\)\s*=\s*([\d.]+)/i],
    ['orbitalPeriodDays', /sidereal orb[^=]*=\s*([\d.]+)\s+d|orb\. per\., d =\s*([\d.]+)/i],
  ])('%s is within 0.1%% of the Horizons physical data', (factName, pattern) => {
    const expected = Number(text.match(pattern).slice(1).find(Boolean))
    expect(getRelativeError(BODY_FACTS[planetId][factName], expected)).toBeLessThan(
      RELATIVE_TOLERANCE
    )
  })

  test('massKg is within 0.1% of the Horizons gravitational parameter', () => {
    const gmKm3PerSecond2 = Number(text.match(/GM,? \(?km\^3\/s\^2\)?\s*=\s*([\d.]+)/)[1])
    const expectedMassKg = gmKm3PerSecond2 / 6.6743e-20
    expect(getRelativeError(BODY_FACTS[planetId].massKg, expectedMassKg)).toBeLessThan(
      RELATIVE_TOLERANCE
    )
  })
})
