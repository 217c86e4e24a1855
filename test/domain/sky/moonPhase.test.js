import { getMoonPhase } from '../../../domain/sky/moonPhase.js'
import { DAY_MS } from '../../../utils/time.js'

const NEW_MOON_MS = Date.parse('2000-01-06T18:14Z')

test.each([
  [0, 'new', 0],
  [4, 'waxingCrescent', 0.17],
  [7.38, 'firstQuarter', 0.5],
  [11, 'waxingGibbous', 0.85],
  [14.77, 'full', 1],
  [19, 'waningGibbous', 0.81],
  [22.15, 'lastQuarter', 0.5],
  [26, 'waningCrescent', 0.13],
  [29, 'new', 0],
])('getMoonPhase at an age of %d days is %s, lit %d', (ageDays, name, illumination) => {
  expect(getMoonPhase(NEW_MOON_MS + ageDays * DAY_MS)).toMatchObject({
    name,
    illumination: expect.closeTo(illumination, 2),
  })
})

test.each([-100, 334])('getMoonPhase repeats after %d synodic months', (monthCount) => {
  const timeMs = NEW_MOON_MS + (monthCount * 29.530588 + 10) * DAY_MS
  expect(getMoonPhase(timeMs).ageDays).toBeCloseTo(10, 5)
})
