export function clamp(value, minimum, maximum) {
  return Math.min(maximum, Math.max(minimum, value))
}

/** `start` at a `fraction` of 0, `end` at 1. */
export function interpolate(start, end, fraction) {
  return start + (end - start) * fraction
}

/** Like `interpolate`, with a constant ratio per step. `start` and `end` must be positive. */
export function interpolateGeometrically(start, end, fraction) {
  return start * (end / start) ** fraction
}
