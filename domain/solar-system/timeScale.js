import { clamp } from '../../utils/numbers.js'
import { DAY_MS } from '../../utils/time.js'
import { DAYS_PER_YEAR } from './facts.js'

/** The stops of the speed slider, in multiples of real time. */
export const TIME_SPEEDS = [0, 1, 2, 5, 10, 20, 50, 100, 200, 500, 1000, 2000, 5000, 10_000]

export const MAX_TIME_SPEED = TIME_SPEEDS.at(-1)
export const MAX_TIME_OFFSET_MS = 100 * DAYS_PER_YEAR * DAY_MS

// The scrubber is exponential: a point of travel is days near its centre and years at its ends.
const SCRUBBER_EXPONENT = 6

/** `position` runs from 0 (100 years ago) through 0.5 (now) to 1 (100 years ahead). */
export function getScrubberOffsetMs(position) {
  const deflection = 2 * position - 1
  const fraction =
    Math.expm1(SCRUBBER_EXPONENT * Math.abs(deflection)) / Math.expm1(SCRUBBER_EXPONENT)
  return Math.sign(deflection) * fraction * MAX_TIME_OFFSET_MS
}

export function getScrubberPosition(offsetMs) {
  const fraction = clamp(Math.abs(offsetMs) / MAX_TIME_OFFSET_MS, 0, 1)
  const deflection = Math.log1p(fraction * Math.expm1(SCRUBBER_EXPONENT)) / SCRUBBER_EXPONENT
  return (1 + Math.sign(offsetMs) * deflection) / 2
}
