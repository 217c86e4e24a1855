import fc from 'fast-check'

import { getScrubberOffsetMs, getScrubberPosition } from '../../../domain/solar-system/timeScale.js'
import { DAY_MS } from '../../../utils/time.js'

test.each([
  [0, -36_525],
  [0.5, 0],
  [1, 36_525],
])('getScrubberOffsetMs maps position %d to %d days', (position, expectedDays) => {
  expect(getScrubberOffsetMs(position) / DAY_MS).toBe(expectedDays)
})

test('1% of scrubber travel from the centre is under 2 weeks', () => {
  expect(getScrubberOffsetMs(0.51)).toBeLessThan(14 * DAY_MS)
})

test('getScrubberPosition inverts getScrubberOffsetMs', () => {
  const property = fc.property(fc.double({ min: 0, max: 1, noNaN: true }), (position) => {
    expect(getScrubberPosition(getScrubberOffsetMs(position))).toBeCloseTo(position, 9)
  })
  fc.assert(property, { seed: 7 })
})

test('getScrubberPosition stays at 1 when playback passes 100 years', () => {
  expect(getScrubberPosition(40_000 * DAY_MS)).toBeCloseTo(1, 9)
})
