import fc from 'fast-check'

import { BODY_IDS, PLANET_IDS } from '../../../domain/solar-system/facts.js'
import {
  BODY_RADII,
  getSceneOrbitPoints,
  getScenePositions,
} from '../../../domain/solar-system/scale.js'
import { MAX_TIME_OFFSET_MS } from '../../../domain/solar-system/timeScale.js'
import { getLength } from '../../../domain/solar-system/vectors.js'
import { getDistance, START_TIME_MS } from './geometry.js'

const scenePositions = fc
  .integer({ min: -MAX_TIME_OFFSET_MS, max: MAX_TIME_OFFSET_MS })
  .map((offsetMs) => getScenePositions(START_TIME_MS + offsetMs))

test('each planet lies beyond the previous body, without touching it, for ±100 years', () => {
  const property = fc.property(scenePositions, (positions) => {
    PLANET_IDS.forEach((planetId, index) => {
      const innerId = BODY_IDS[index]
      const gap = getLength(positions[planetId]) - getLength(positions[innerId])
      expect(gap).toBeGreaterThan(BODY_RADII[planetId] + BODY_RADII[innerId])
    })
  })
  fc.assert(property, { seed: 7 })
})

test.each(PLANET_IDS)('the orbit line of %s passes through it for ±100 years', (planetId) => {
  const points = getSceneOrbitPoints(planetId, START_TIME_MS, 720)
  const property = fc.property(scenePositions, (positions) => {
    const distances = points.map((point) => getDistance(point, positions[planetId]))
    expect(Math.min(...distances)).toBeLessThan(BODY_RADII[planetId] / 2)
  })
  fc.assert(property, { seed: 7, numRuns: 25 })
})
