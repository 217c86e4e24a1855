// An interval is { startMs, endMs }. Lists of intervals are sorted and do not overlap.
import { HOUR_MS, SECOND_MS } from '../../utils/time.js'

const SAMPLE_STEP_MS = HOUR_MS
const CROSSING_TOLERANCE_MS = SECOND_MS

export function getDurationMs({ startMs, endMs }) {
  return endMs - startMs
}

export function getMidpointMs({ startMs, endMs }) {
  return (startMs + endMs) / 2
}

export function clampToInterval(timeMs, { startMs, endMs }) {
  return Math.min(Math.max(timeMs, startMs), endMs)
}

export function containsTime(intervals, timeMs) {
  return intervals.some(({ startMs, endMs }) => startMs <= timeMs && timeMs < endMs)
}

/** `null` when `intervals` is empty. */
export function findLongestInterval(intervals) {
  return intervals.reduce(
    (longest, interval) =>
      longest && getDurationMs(longest) >= getDurationMs(interval) ? longest : interval,
    null
  )
}

export function intersectIntervals(firstIntervals, secondIntervals) {
  return firstIntervals
    .flatMap((first) =>
      secondIntervals.map((second) => ({
        startMs: Math.max(first.startMs, second.startMs),
        endMs: Math.min(first.endMs, second.endMs),
      }))
    )
    .filter((interval) => getDurationMs(interval) > 0)
}

/** The parts of `bounds` that `intervals` do not cover. */
export function invertIntervals(intervals, bounds) {
  const startTimesMs = [bounds.startMs, ...intervals.map(({ endMs }) => endMs)]
  return startTimesMs
    .map((startMs, index) => ({ startMs, endMs: intervals[index]?.startMs ?? bounds.endMs }))
    .filter((interval) => getDurationMs(interval) > 0)
}

/**
 * Samples the smooth function `getValue(timeMs)` hourly and at its estimated extrema, so that the
 * curve is monotonic between samples and a crossing pair less than an hour apart is detected.
 */
export function sampleCurve(getValue, bounds) {
  const createSample = (timeMs) => ({ timeMs, value: getValue(timeMs) })
  const stepCount = Math.ceil(getDurationMs(bounds) / SAMPLE_STEP_MS)
  const stepMs = getDurationMs(bounds) / stepCount
  // One extra sample beyond each bound exposes an extremum in the first or last step.
  const samples = Array.from({ length: stepCount + 3 }, (_, index) =>
    createSample(Math.round(bounds.startMs + (index - 1) * stepMs))
  )

  const extrema = samples.slice(1, -1).flatMap(({ timeMs, value }, index) => {
    const slopeBefore = value - samples[index].value
    const slopeAfter = samples[index + 2].value - value
    if (slopeBefore * slopeAfter >= 0) return []
    const vertexOffset = (slopeBefore + slopeAfter) / (2 * (slopeBefore - slopeAfter))
    return [createSample(Math.round(timeMs + vertexOffset * stepMs))]
  })

  return {
    getValue,
    bounds,
    samples: [...samples, ...extrema]
      .filter(({ timeMs }) => bounds.startMs <= timeMs && timeMs <= bounds.endMs)
      .sort((first, second) => first.timeMs - second.timeMs),
  }
}

function findCrossingMs(getValue, threshold, earlierSample, laterSample) {
  const startsBelow = earlierSample.value < threshold
  let startMs = earlierSample.timeMs
  let endMs = laterSample.timeMs
  while (endMs - startMs > CROSSING_TOLERANCE_MS) {
    const middleMs = Math.round((startMs + endMs) / 2)
    if (getValue(middleMs) < threshold === startsBelow) startMs = middleMs
    else endMs = middleMs
  }
  return endMs
}

/** The intervals in which a curve from `sampleCurve` lies below `threshold`. */
export function findIntervalsBelow({ getValue, bounds, samples }, threshold) {
  const intervals = []
  let startMs = samples[0].value < threshold ? bounds.startMs : null
  for (let index = 1; index < samples.length; index++) {
    const isBelow = samples[index].value < threshold
    if (isBelow === (startMs !== null)) continue
    const crossingMs = findCrossingMs(getValue, threshold, samples[index - 1], samples[index])
    if (!isBelow) intervals.push({ startMs, endMs: crossingMs })
    startMs = isBelow ? crossingMs : null
  }
  if (startMs !== null) intervals.push({ startMs, endMs: bounds.endMs })
  return intervals
}
