// A disc is a body on screen, { id, x, y, radius, depth }. A label is { x, y, width, height,
// anchorIndex } with its origin at the top left. All lengths are in points.
import { clamp } from '../../utils/numbers.js'

export const MIN_TARGET_SIZE = 44

// Gaps and directions from a body to its label, in order of preference.
const LABEL_GAPS = [3, 10]
const LABEL_DIRECTIONS = [
  [0, 1],
  [0, -1],
  [1, 0],
  [-1, 0],
  [1, 1],
  [-1, 1],
  [1, -1],
  [-1, -1],
]
const ANCHORS = LABEL_GAPS.flatMap((gap) =>
  LABEL_DIRECTIONS.map((direction) => [gap, ...direction])
)
const ANCHOR_INDEXES = ANCHORS.map((_, index) => index)

function getDistanceToDisc(x, y, disc) {
  return Math.hypot(x - disc.x, y - disc.y) - disc.radius
}

function getDistanceToLabel(x, y, label) {
  const nearestX = clamp(x, label.x, label.x + label.width)
  const nearestY = clamp(y, label.y, label.y + label.height)
  return Math.hypot(x - nearestX, y - nearestY)
}

function createLabel(disc, { width, height }, anchorIndex) {
  const [gap, directionX, directionY] = ANCHORS[anchorIndex]
  const clearance = (disc.radius + gap) / Math.hypot(directionX, directionY)
  return {
    x: disc.x + directionX * (clearance + width / 2) - width / 2,
    y: disc.y + directionY * (clearance + height / 2) - height / 2,
    width,
    height,
    anchorIndex,
  }
}

export function doLabelsOverlap(first, second) {
  return (
    first.x < second.x + second.width &&
    second.x < first.x + first.width &&
    first.y < second.y + second.height &&
    second.y < first.y + first.height
  )
}

// The disc's bounding square is tested first, because this runs hundreds of times a frame.
function doesLabelCoverDisc(label, { x, y, radius }) {
  return (
    label.x < x + radius &&
    x - radius < label.x + label.width &&
    label.y < y + radius &&
    y - radius < label.y + label.height &&
    getDistanceToLabel(x, y, label) < radius
  )
}

function isInsideViewport({ x, y, width, height }, viewport) {
  return (
    x >= 0 &&
    x + width <= viewport.width &&
    y >= viewport.topInset &&
    y + height <= viewport.height - viewport.bottomInset
  )
}

/** Removes the discs that a nearer body covers completely. */
export function removeOccludedDiscs(discs) {
  return discs.filter(
    (disc) =>
      !discs.some(
        (other) =>
          other.depth < disc.depth &&
          other.radius > disc.radius &&
          getDistanceToDisc(disc.x, disc.y, other) < -disc.radius
      )
  )
}

function assignAnchors(labelledDiscs, { discs, sizesById, viewport, previousLabels = {} }) {
  const labelsById = {}
  const labels = []
  const isFree = (label) =>
    isInsideViewport(label, viewport) &&
    !labels.some((other) => doLabelsOverlap(label, other)) &&
    !discs.some((disc) => doesLabelCoverDisc(label, disc))

  for (const disc of labelledDiscs) {
    // The previous direction comes first, at the smallest gap.
    const preferredIndex = (previousLabels[disc.id]?.anchorIndex ?? 0) % LABEL_DIRECTIONS.length
    for (const anchorIndex of [preferredIndex, ...ANCHOR_INDEXES]) {
      const label = createLabel(disc, sizesById[disc.id], anchorIndex)
      if (!isFree(label)) continue
      labelsById[disc.id] = label
      labels.push(label)
      break
    }
  }
  return labelsById
}

/**
 * Labels by body id for the discs in `sizesById`, clear of every disc and of each other. A label
 * keeps its direction in `previousLabels` while that is free, and is omitted when no anchor is.
 */
export function layOutLabels(input) {
  const { discs, sizesById, viewport } = input
  const labelledDiscs = discs.filter(
    ({ id, x, y }) => sizesById[id] && isInsideViewport({ x, y, width: 0, height: 0 }, viewport)
  )
  const labels = assignAnchors(labelledDiscs, input)
  const omittedDiscs = labelledDiscs.filter(({ id }) => !labels[id])
  if (omittedDiscs.length === 0) return labels

  // A neighbour's label may have taken the only free anchor, so the omitted ones choose first.
  const otherDiscs = labelledDiscs.filter(({ id }) => labels[id])
  const retriedLabels = assignAnchors([...omittedDiscs, ...otherDiscs], input)
  return Object.keys(retriedLabels).length > otherDiscs.length ? retriedLabels : labels
}

/** The id of the body whose disc or label is nearest to a tap within its target, or `null`. */
export function pickBody({ discs, labels }, x, y) {
  const candidates = discs.flatMap((disc) => {
    const discDistance = getDistanceToDisc(x, y, disc)
    const label = labels[disc.id]
    const labelDistance = label ? getDistanceToLabel(x, y, label) : Infinity
    const isHit =
      discDistance <= Math.max(0, MIN_TARGET_SIZE / 2 - disc.radius) ||
      (label && labelDistance <= Math.max(0, MIN_TARGET_SIZE - label.height) / 2)
    const distance = Math.max(0, Math.min(discDistance, labelDistance))
    return isHit ? [{ ...disc, distance }] : []
  })
  candidates.sort((first, second) => first.distance - second.distance || first.depth - second.depth)
  return candidates[0]?.id ?? null
}
