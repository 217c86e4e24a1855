import { createOrbit, propagateOrbit } from '../../domain/orbit/sgp4.js'
import { readReferenceFile } from './referenceData.js'

const NEAR_EARTH_CATALOG_NUMBERS = [5, 6251, 22312, 28057, 28350, 28872, 29141, 29238, 88888]
const POSITION_TOLERANCE_KM = 1e-6
const VELOCITY_TOLERANCE_KM_PER_SECOND = 1e-8

const tleLines = readReferenceFile('reference/SGP4-VER.TLE').split(/\r?\n/)
const outputBlocks = readReferenceFile('reference/tcppver.out').split(/^(?=\d+ xx)/m)

function createReferenceOrbit(catalogNumber) {
  const prefix = `1 ${String(catalogNumber).padStart(5, '0')}`
  const index = tleLines.findIndex((line) => line.startsWith(prefix))
  // Line 2 continues with the time range of the case.
  return createOrbit(tleLines[index], tleLines[index + 1].slice(0, 69))
}

function readExpectedRows(catalogNumber) {
  const block = outputBlocks.find((text) => text.startsWith(`${catalogNumber} xx`))
  const [, ...rows] = block.trim().split('\n')
  return rows.map((row) => row.trim().split(/\s+/).map(Number))
}

test.each(NEAR_EARTH_CATALOG_NUMBERS)('case %d is within 1 mm of tcppver.out', (catalogNumber) => {
  const orbit = createReferenceOrbit(catalogNumber)
  const rows = readExpectedRows(catalogNumber)
  expect(rows.length).toBeGreaterThan(5)
  for (const [minutes, x, y, z, vx, vy, vz] of rows) {
    const { positionKm: position, velocityKmPerSecond: velocity } = propagateOrbit(orbit, minutes)
    expect(Math.hypot(position.x - x, position.y - y, position.z - z)).toBeLessThan(
      POSITION_TOLERANCE_KM
    )
    expect(Math.hypot(velocity.x - vx, velocity.y - vy, velocity.z - vz)).toBeLessThan(
      VELOCITY_TOLERANCE_KM_PER_SECOND
    )
  }
})

test.each([
  [22312, 494.2028672],
  [28350, 1560],
  [28872, 55],
  [29141, 440],
])('case %d is decayed at minute %d, where tcppver.out stops', (catalogNumber, minutes) => {
  expect(propagateOrbit(createReferenceOrbit(catalogNumber), minutes)).toBeNull()
})

test.each([4632, 8195, 11801, 24208])('deep-space case %d is rejected', (catalogNumber) => {
  expect(() => createReferenceOrbit(catalogNumber)).toThrow('deep-space')
})
