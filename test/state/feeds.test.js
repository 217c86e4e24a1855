import { act, screen } from '@testing-library/react-native'
import { RefreshControl } from 'react-native'

import { buildFeedsRecord } from '../../dev/feedScenarios.js'
import { feedsRecord } from '../../state/records/feedsRecord.js'
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../../utils/time.js'
import { createFakeApi } from '../support/createFakeApi.js'
import {
  advanceClock,
  DEFAULT_TIME,
  pressControl,
  renderApp,
  resumeAppAt,
  setAppState,
} from '../support/renderApp.js'

const TIME_MS = Date.parse(DEFAULT_TIME)
const FRESH_CACHE = buildFeedsRecord(TIME_MS - 5 * MINUTE_MS)
const OLD_CACHE = buildFeedsRecord(TIME_MS - 3 * HOUR_MS)
const FAILURE_BANNER = 'We couldn’t refresh. Last updated 3 h ago.'

function countRequests({ services }, path) {
  return services.api.requestedPaths.filter((requestedPath) => requestedPath === path).length
}

test('a fresh cache is shown without a request', async () => {
  const app = await renderApp({ path: 'aurora', records: [FRESH_CACHE] })
  expect(screen.getByText('Updated 5 min ago')).toBeOnTheScreen()
  expect(countRequests(app, '/kp')).toBe(0)
})

test('each feed refreshes at its own interval', async () => {
  const app = await renderApp({ path: 'crew' })
  for (let minute = 0; minute < 62; minute++) await advanceClock(MINUTE_MS)
  const paths = ['/kp', '/launches', '/crew', '/iss/tle', '/neo']
  expect(paths.map((path) => countRequests(app, path))).toEqual([5, 2, 2, 1, 1])
})

test('nothing is requested in the background', async () => {
  const app = await renderApp({ path: 'crew' })
  await setAppState('background')
  await advanceClock(2 * HOUR_MS)
  expect(countRequests(app, '/kp')).toBe(1)
})

test('returning to the app refreshes the feeds that are due', async () => {
  const app = await renderApp({ path: 'crew' })
  await resumeAppAt(TIME_MS + 2 * HOUR_MS)
  expect([countRequests(app, '/crew'), countRequests(app, '/neo')]).toEqual([2, 1])
})

test.each(['error', 'malformed', 'hang'])(
  'server mode %s shows the cache with its age',
  async (serverMode) => {
    await renderApp({ path: 'aurora', records: [OLD_CACHE], serverMode })
    expect(screen.getByText('Kp 3.3')).toBeOnTheScreen()
    await advanceClock(10 * SECOND_MS)
    expect(screen.getByText(FAILURE_BANNER)).toBeOnTheScreen()
  }
)

test('old data from a working server is shown with its true age', async () => {
  const api = {
    ...createFakeApi({ get: () => ({ isOnline: false }) }),
    fetchFeed: async (feedKey) => OLD_CACHE.data[feedKey],
  }
  await renderApp({ path: 'aurora', services: { api } })
  expect(screen.getByText(FAILURE_BANNER)).toBeOnTheScreen()
})

test('a failed feed is retried within a minute', async () => {
  const app = await renderApp({ path: 'aurora', records: [OLD_CACHE], serverMode: 'error' })
  await app.setOptions({ serverMode: 'ok' })
  await advanceClock(MINUTE_MS)
  await advanceClock()
  expect(screen.getByText('Updated just now')).toBeOnTheScreen()
})

test('going offline shows the age of fresh data, and reconnecting refreshes it', async () => {
  const app = await renderApp({ path: 'aurora', records: [FRESH_CACHE] })
  await app.setOptions({ isOnline: false })
  expect(screen.getByText('You’re offline. Last updated 5 min ago.')).toBeOnTheScreen()
  await app.setOptions({ isOnline: true })
  expect(screen.queryByText(/You’re offline/)).toBeNull()
  expect(screen.getByText('Updated just now')).toBeOnTheScreen()
})

test('pulling refreshes a feed that is not due', async () => {
  await renderApp({ path: 'aurora', records: [FRESH_CACHE] })
  await act(() => screen.UNSAFE_getAllByType(RefreshControl).at(-1).props.onRefresh())
  expect(screen.getByText('Updated just now')).toBeOnTheScreen()
})

test('fetched data survives an offline restart', async () => {
  const app = await renderApp({ path: 'crew' })
  await app.setOptions({ isOnline: false })
  await app.restartApp('crew')
  expect(screen.getByText('Thomas Pesquet')).toBeOnTheScreen()
})

test('a first run with a failing server offers a retry', async () => {
  const app = await renderApp({ path: 'crew', serverMode: 'error' })
  await app.setOptions({ serverMode: 'ok' })
  await pressControl('Try again')
  expect(screen.getByText('Thomas Pesquet')).toBeOnTheScreen()
})

test('an invalid cache entry does not discard the other feeds', async () => {
  const data = { ...FRESH_CACHE.data, kp: { payload: 'damaged' } }
  await renderApp({ path: 'crew', isOnline: false, records: [{ record: feedsRecord, data }] })
  expect(screen.getByText('Thomas Pesquet')).toBeOnTheScreen()
})
