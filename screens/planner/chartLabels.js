export const LABEL_HEIGHT = 15
// An estimate for 11 pt text, which avoids measuring each label.
const CHARACTER_WIDTH = 6.2

function overlaps(first, second) {
  return (
    Math.abs(first.x - second.x) < (first.width + second.width) / 2 &&
    Math.abs(first.y - second.y) < LABEL_HEIGHT
  )
}

/**
 * Positions the labels that fit in a view of `width` by `height`, in order of priority. A candidate
 * is `{ text, x, y, offsets }`; its label is centred at the first free vertical offset.
 */
export function layOutLabels(candidates, { width, height }) {
  const labels = []
  for (const { offsets, ...candidate } of candidates) {
    if (candidate.x < 0 || candidate.x > width) continue
    const labelWidth = candidate.text.length * CHARACTER_WIDTH
    const x = Math.min(width - labelWidth / 2, Math.max(labelWidth / 2, candidate.x))
    const label = offsets
      .map((offset) => ({ ...candidate, x, y: candidate.y + offset, width: labelWidth }))
      .filter(({ y }) => y > LABEL_HEIGHT / 2 && y < height - LABEL_HEIGHT / 2)
      .find((position) => !labels.some((other) => overlaps(position, other)))
    if (label) labels.push(label)
  }
  return labels
}
