import { getAuroraOutlook } from '../../../domain/sky/aurora.js'
import { HOUR_MS } from '../../../utils/time.js'

const JANUARY_MIDNIGHT_MS = Date.UTC(2027, 0, 10)
const EDINBURGH = { latitude: 55.95, longitude: -3.2 }

test.each([
  [5, 50, true],
  [4.67, 70, false],
  [5, 49.9, false],
  [6.67, 45, false],
  [7, 40, true],
  [7, -40, true],
  [9, 39.9, false],
])('Kp %d at latitude %d has an outlook: %s', (kp, latitude, expected) => {
  expect(getAuroraOutlook(kp, { latitude, longitude: 0 }, JANUARY_MIDNIGHT_MS) !== null).toBe(
    expected
  )
})

test('the horizon is south in the southern hemisphere', () => {
  const hobart = { latitude: -42.9, longitude: 147.3 }
  expect(getAuroraOutlook(7, hobart, JANUARY_MIDNIGHT_MS).horizon).toBe('s')
})

test('darkFromMs is timeMs at night', () => {
  expect(getAuroraOutlook(5, EDINBURGH, JANUARY_MIDNIGHT_MS)).toEqual({
    horizon: 'n',
    darkFromMs: JANUARY_MIDNIGHT_MS,
  })
})

test('darkFromMs is the end of nautical twilight during the day', () => {
  const { darkFromMs } = getAuroraOutlook(5, EDINBURGH, JANUARY_MIDNIGHT_MS + 12 * HOUR_MS)
  expect((darkFromMs - JANUARY_MIDNIGHT_MS) / HOUR_MS).toBeCloseTo(17.6, 0)
})

test('darkFromMs is null when twilight lasts all night', () => {
  expect(getAuroraOutlook(5, EDINBURGH, Date.UTC(2027, 5, 21)).darkFromMs).toBeNull()
})
