import { getOrbitExpiryMs } from '../../../domain/orbit/expiry.js'
import { DAY_MS } from '../../../utils/time.js'

test('a recent element set expires 3 days after it was fetched', () => {
  expect(getOrbitExpiryMs({ epochMs: 0 }, DAY_MS)).toBe(4 * DAY_MS)
})

test('an old element set expires 7 days after its epoch', () => {
  expect(getOrbitExpiryMs({ epochMs: 0 }, 6 * DAY_MS)).toBe(7 * DAY_MS)
})
