export const LABEL_HEIGHT = 15
// An estimate for 11 pt text, which avoids measuring each label.
const CHARACTER_WIDTH = 6.2
const MARKER_WIDTH = 16

function isOverlapping(first, second) {
  return (
    Math.abs(first.y - second.y) < LABEL_HEIGHT &&
    Math.abs(first.x - second.x) < (first.width + second.width) / 2
  )
}

/**
 * Positions the labels that fit in a view of `width` by `height`, in order of priority. A candidate
 * is `{ text, x, y, offsets }`; its label is centred at the first vertical offset that is clear of
 * earlier labels and of `markerPoints`.
 */
export function layOutLabels(candidates, markerPoints, { width, height }) {
  const boxes = markerPoints.map(({ x, y }) => ({ x, y, width: MARKER_WIDTH }))
  for (const { offsets, ...candidate } of candidates) {
    if (candidate.x < 0 || candidate.x > width) continue
    const labelWidth = candidate.text.length * CHARACTER_WIDTH
    const x = Math.min(width - labelWidth / 2, Math.max(labelWidth / 2, candidate.x))
    const position = offsets
      .map((offset) => ({ x, y: candidate.y + offset, width: labelWidth }))
      .filter(({ y }) => y > LABEL_HEIGHT / 2 && y < height - LABEL_HEIGHT / 2)
      .find((box) => !boxes.some((otherBox) => isOverlapping(box, otherBox)))
    if (position) boxes.push({ ...candidate, ...position })
  }
  return boxes.slice(markerPoints.length)
}
