import { getRank } from '../../../domain/progress/rank.js'
import { calculateQuizXp } from '../../../domain/progress/xp.js'

test.each([
  ['beginner', 0, 0],
  ['beginner', 9, 45],
  ['beginner', 10, 70],
  ['intermediate', 9, 90],
  ['advanced', 9, 135],
  ['expert', 9, 180],
  ['expert', 10, 220],
])('calculateQuizXp at %s level with %i correct is %i', (level, correctCount, expectedXp) => {
  expect(calculateQuizXp({ category: 'galaxies', level, correctCount, total: 10 })).toBe(expectedXp)
})

test('calculateQuizXp gives a perfect challenge 10 XP an answer and no bonus', () => {
  expect(calculateQuizXp({ category: 'daily', level: 'beginner', correctCount: 5, total: 5 })).toBe(
    50
  )
})

test.each([
  [0, 'beginner'],
  [499, 'beginner'],
  [500, 'explorer'],
  [1999, 'explorer'],
  [2000, 'navigator'],
  [5999, 'navigator'],
  [6000, 'astronomer'],
  [14999, 'astronomer'],
  [15000, 'expert'],
])('getRank at %i XP is %s', (xp, expectedId) => {
  expect(getRank(xp).id).toBe(expectedId)
})

test('getRank measures the distance to the next rank', () => {
  expect(getRank(1250)).toMatchObject({ nextId: 'navigator', remainingXp: 750, fraction: 0.5 })
})

test('getRank has no next rank at the top', () => {
  expect(getRank(99999)).toMatchObject({ nextId: null, fraction: 1 })
})
