import fc from 'fast-check'

import {
  doLabelsOverlap,
  layOutLabels,
  pickBody,
  removeOccludedDiscs,
} from '../../../domain/solar-system/labels.js'
import { VIEWPORT } from './geometry.js'

const LABEL_SIZE = { width: 60, height: 15 }

function buildDisc(id, fields) {
  return { id, x: 200, y: 300, radius: 3, depth: 100, ...fields }
}

function layOut(discs, previousLabels) {
  const sizesById = Object.fromEntries(discs.map(({ id }) => [id, LABEL_SIZE]))
  return layOutLabels({ discs, sizesById, viewport: VIEWPORT, previousLabels })
}

test('layOutLabels never overlaps two labels', () => {
  const points = fc.record({
    x: fc.integer({ min: 150, max: 250 }),
    y: fc.integer({ min: 250, max: 350 }),
  })
  const property = fc.property(fc.array(points, { minLength: 2, maxLength: 9 }), (centers) => {
    const labels = Object.values(layOut(centers.map((center, index) => buildDisc(index, center))))
    const overlapping = labels.filter((label, index) =>
      labels.slice(0, index).some((other) => doLabelsOverlap(label, other))
    )
    expect(overlapping).toEqual([])
  })
  fc.assert(property, { seed: 7 })
})

test('layOutLabels puts a label above its body when another body is below', () => {
  const { mars } = layOut([buildDisc('mars'), buildDisc('earth', { y: 315 })])
  expect(mars.y + mars.height).toBeLessThan(300)
})

test('layOutLabels keeps the previous anchor while it is free', () => {
  const previousLabels = layOut([buildDisc('mars'), buildDisc('earth', { y: 315 })])
  expect(layOut([buildDisc('mars')], previousLabels).mars).toEqual(previousLabels.mars)
})

test('layOutLabels omits the label of a body under the controls', () => {
  expect(layOut([buildDisc('mars', { y: 800 })])).toEqual({})
})

test('removeOccludedDiscs removes a body behind a nearer one and keeps one in front', () => {
  const discs = [
    buildDisc('jupiter', { radius: 120 }),
    buildDisc('mars', { depth: 150 }),
    buildDisc('earth', { x: 220, depth: 50 }),
  ]
  expect(removeOccludedDiscs(discs).map(({ id }) => id)).toEqual(['jupiter', 'earth'])
})

test.each([
  [21, 'mars'],
  [23, null],
])('pickBody %d pt from the centre of a 1 pt disc returns %s', (offset, expectedId) => {
  const discs = [buildDisc('mars', { radius: 1 })]
  expect(pickBody({ discs, labels: {} }, 200 + offset, 300)).toBe(expectedId)
})

test('pickBody prefers the nearer of two overlapping targets', () => {
  const discs = [buildDisc('mars'), buildDisc('earth', { x: 220 })]
  expect(pickBody({ discs, labels: {} }, 212, 300)).toBe('earth')
})

test('pickBody accepts a tap on the far end of a label', () => {
  const discs = [buildDisc('mars')]
  expect(pickBody({ discs, labels: layOut(discs) }, 229, 318)).toBe('mars')
})
