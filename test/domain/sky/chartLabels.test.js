import { layOutLabels } from '../../../domain/sky/chartLabels.js'

const VIEW_SIZE = { width: 300, height: 300 }

function buildCandidate(text, overrides) {
  return { text, x: 150, y: 150, offsets: [16, -16], ...overrides }
}

test('layOutLabels uses the next offset on a collision, then drops the label', () => {
  const candidates = ['Mars', 'Venus', 'Leo'].map((text) => buildCandidate(text))
  expect(layOutLabels(candidates, [], VIEW_SIZE)).toMatchObject([
    { text: 'Mars', y: 166 },
    { text: 'Venus', y: 134 },
  ])
})

test('layOutLabels keeps a label clear of a marker', () => {
  const [label] = layOutLabels([buildCandidate('Mars')], [{ x: 150, y: 166 }], VIEW_SIZE)
  expect(label.y).toBe(134)
})

test('layOutLabels moves a label at the edge into the view', () => {
  const [label] = layOutLabels([buildCandidate('Jupiter', { x: 2 })], [], VIEW_SIZE)
  expect(label.x).toBe(label.width / 2)
})

test('layOutLabels drops the label of an object outside the view', () => {
  expect(layOutLabels([buildCandidate('Mars', { x: -5 })], [], VIEW_SIZE)).toEqual([])
})
