import fc from 'fast-check'
import { getNightConditions, getViewingScore } from '../../../domain/sky/conditions.js'
import { getMoonPhase } from '../../../domain/sky/moonPhase.js'
import { addDays } from '../../../utils/calendar.js'
import { MINUTE_MS } from '../../../utils/time.js'
import { LONDON, ROME, SOUTH_POLE, TROMSO } from './sites.js'

// The half Moon sets at 00:58.
const halfMoonNight = getNightConditions('2027-01-15', ROME)

describe('getViewingScore', () => {
  test('is 0 before astronomical dusk', () => {
    expect(getViewingScore(halfMoonNight, halfMoonNight.duskMs - MINUTE_MS)).toBe(0)
  })

  test('subtracts 60 × illumination while the Moon is up', () => {
    const timeMs = halfMoonNight.duskMs + MINUTE_MS
    const expectedScore = 100 - 60 * getMoonPhase(timeMs).illumination
    expect(getViewingScore(halfMoonNight, timeMs)).toBe(expectedScore)
  })

  test('is 100 after moonset', () => {
    expect(getViewingScore(halfMoonNight, halfMoonNight.moonsetMs + MINUTE_MS)).toBe(100)
  })
})

describe('getNightConditions', () => {
  test('scores the mean of the instantaneous score over the darkness', () => {
    const { duskMs, dawnMs, score } = halfMoonNight
    const scores = Array.from({ length: (dawnMs - duskMs) / MINUTE_MS }, (_, minuteIndex) =>
      getViewingScore(halfMoonNight, duskMs + minuteIndex * MINUTE_MS)
    )
    expect(score).toBe(Math.round(scores.reduce((sum, value) => sum + value) / scores.length))
  })

  test('chooses the moonless darkness as bestWindow', () => {
    const { moonsetMs, dawnMs, bestWindow } = halfMoonNight
    expect(bestWindow).toEqual({ startMs: moonsetMs, endMs: dawnMs })
  })

  test('scores 40 under a full Moon', () => {
    expect(getNightConditions('2027-01-22', ROME)).toMatchObject({ score: 40, rating: 'bright' })
  })

  test('scores 0 and returns the deepest twilight when there is no darkness', () => {
    const conditions = getNightConditions('2027-06-21', LONDON)
    expect(conditions).toMatchObject({ score: 0, rating: 'noDarkness' })
    expect([conditions.bestWindow]).toEqual(conditions.sunBelow.nautical)
  })

  test('returns no bestWindow on a polar day', () => {
    expect(getNightConditions('2027-06-21', TROMSO)).toMatchObject({
      score: 0,
      rating: 'polarDay',
      bestWindow: null,
      isPolarNight: false,
    })
  })

  test('scores a darkness that has neither dusk nor dawn', () => {
    const conditions = getNightConditions('2027-06-21', SOUTH_POLE)
    expect(conditions).toMatchObject({ duskMs: null, dawnMs: null, isPolarNight: true })
    expect(conditions.score).toBeGreaterThanOrEqual(40)
  })

  test('scores 0 or 40 to 100 at any site on any date', () => {
    const property = fc.property(
      fc.integer({ min: 0, max: 3650 }),
      fc.integer({ min: -90, max: 90 }),
      fc.integer({ min: -180, max: 180 }),
      (dayCount, latitude, longitude) => {
        const location = { latitude, longitude, timeZone: 'UTC' }
        const { score } = getNightConditions(addDays('2027-01-01', dayCount), location)
        return score === 0 || (score >= 40 && score <= 100)
      }
    )
    expect(fc.check(property, { seed: 1 }).counterexample).toBeNull()
  })
})
