import {
  findForecastPasses,
  getBrightnessBand,
  selectUpcomingPasses,
} from '../../../domain/orbit/forecast.js'
import { createOrbit } from '../../../domain/orbit/sgp4.js'
import { DAY_MS } from '../../../utils/time.js'
import { buildTle } from './buildTle.js'

const ROME = { latitude: 41.9, longitude: 12.5 }
const { line1, line2 } = buildTle()
const orbit = createOrbit(line1, line2)

test('findForecastPasses covers the week after expiryMs', () => {
  const passes = findForecastPasses(orbit, ROME, orbit.epochMs + 3 * DAY_MS)
  expect(passes.at(-1).startTimeMs).toBeGreaterThan(orbit.epochMs + 9 * DAY_MS)
})

test('findForecastPasses returns no pass when expiryMs is long before the epoch', () => {
  expect(findForecastPasses(orbit, ROME, orbit.epochMs - 30 * DAY_MS)).toEqual([])
})

test('selectUpcomingPasses keeps the pass in progress and those of the next 7 days', () => {
  const passes = [-200, -50, 6 * DAY_MS, 8 * DAY_MS].map((startTimeMs) => ({
    startTimeMs,
    endTimeMs: startTimeMs + 100,
  }))
  expect(selectUpcomingPasses(passes, 0)).toEqual([passes[1], passes[2]])
})

test.each([
  [-3.6, 'veryBright'],
  [-2, 'bright'],
  [0.5, 'faint'],
])('getBrightnessBand classifies magnitude %d as %s', (peakMagnitude, expected) => {
  expect(getBrightnessBand({ peakMagnitude })).toBe(expected)
})
