import { FEEDS } from '../../contracts/feeds.js'
import { HOUR_MS, MINUTE_MS } from '../../utils/time.js'
import { startTestServer } from './support/startTestServer.js'
import { respondWithStatus } from './support/startUpstream.js'
import { NASA_API_KEY, UPSTREAM_PATHS } from './support/upstreamBodies.js'

const START_TIME = '2027-01-10T12:00:00.000Z'

test.each(Object.values(FEEDS))('$path satisfies its schema', async ({ path, schema }) => {
  const { fetchRoute } = await startTestServer()
  const { body, headers } = await fetchRoute(path)
  expect(schema.parse(body)).toEqual(body)
  expect(headers['x-fetched-at']).toBe(START_TIME)
})

test.each([
  ['/iss/tle', 6 * HOUR_MS],
  ['/kp', 15 * MINUTE_MS],
  ['/launches', HOUR_MS],
  ['/crew', HOUR_MS],
  ['/neo', 12 * HOUR_MS],
])('%s, fetched at 12:00 UTC, is cached for %d ms', async (path, lifetimeMs) => {
  const { fetchRoute, advanceClock } = await startTestServer()
  await fetchRoute(path)
  advanceClock(lifetimeMs - 1)
  expect((await fetchRoute(path)).headers['x-fetched-at']).toBe(START_TIME)
  advanceClock(1)
  expect((await fetchRoute(path)).headers['x-fetched-at']).not.toBe(START_TIME)
})

test('1,000 concurrent cold requests cause one fetch per upstream URL', async () => {
  const { fetchRoute, upstream } = await startTestServer({
    environment: { RATE_LIMIT_PER_MINUTE: '1000' },
  })
  const responses = await Promise.all(Array.from({ length: 1000 }, () => fetchRoute('/kp')))
  expect(responses.filter(({ status }) => status === 200)).toHaveLength(1000)
  expect(upstream.getRequests()).toHaveLength(3)
})

test('a query string does not bypass the cache', async () => {
  const { fetchRoute, upstream } = await startTestServer()
  await fetchRoute('/launches?cacheBuster=1')
  await fetchRoute('/launches?cacheBuster=2')
  expect(upstream.getRequests()).toHaveLength(1)
})

test('/neo requests 7 dates with the API key', async () => {
  const { fetchRoute, upstream } = await startTestServer()
  await fetchRoute('/neo')
  expect(upstream.getRequests()[0].query).toEqual({
    start_date: '2027-01-10',
    end_date: '2027-01-16',
    api_key: NASA_API_KEY,
  })
})

test('LAUNCH_LIBRARY_API_KEY is sent to Launch Library only', async () => {
  const { fetchRoute, upstream } = await startTestServer({
    environment: { LAUNCH_LIBRARY_API_KEY: 'k' },
  })
  await fetchRoute('/launches')
  await fetchRoute('/iss/tle')
  const authorizations = upstream.getRequests().map(({ headers }) => headers.authorization)
  expect(authorizations).toEqual(['Token k', undefined])
})

test('/kp has 12 observed and 12 forecast intervals, and a current value of 0', async () => {
  const { fetchRoute } = await startTestServer()
  const { current, series } = (await fetchRoute('/kp')).body
  expect(current).toEqual({ kp: 0, time: '2027-01-10T09:00:00Z' })
  expect(series.map(({ isForecast }) => isForecast)).toEqual([
    ...Array(12).fill(false),
    ...Array(12).fill(true),
  ])
})

test('/kp has a null flaresFetchedAt when the flare file has never loaded', async () => {
  const { fetchRoute, upstream } = await startTestServer()
  upstream.setResponder(respondWithStatus(500), UPSTREAM_PATHS.flares)
  expect((await fetchRoute('/kp')).body).toMatchObject({ flares: [], flaresFetchedAt: null })
})

test.each(['forecastKp', 'flares'])('/kp responds while the %s request hangs', async (fileName) => {
  const { fetchRoute, upstream } = await startTestServer()
  upstream.setResponder(() => {}, UPSTREAM_PATHS[fileName])
  expect(await fetchRoute('/kp')).toMatchObject({ status: 200, body: { current: { kp: 0 } } })
})

test('/crew keeps the previous crew when the astronaut list is empty', async () => {
  const { fetchRoute, upstream, advanceClock } = await startTestServer()
  await fetchRoute('/crew')
  upstream.setResponder((response) => response.end('{"results":[]}'), UPSTREAM_PATHS.astronauts)
  advanceClock(HOUR_MS)
  expect((await fetchRoute('/crew')).body).toMatchObject({ count: 1, fetchedAt: START_TIME })
})

test('/kp keeps the previous flares when the flare file fails', async () => {
  const { fetchRoute, upstream, advanceClock } = await startTestServer()
  await fetchRoute('/kp')
  upstream.setResponder(respondWithStatus(500), UPSTREAM_PATHS.flares)
  advanceClock(HOUR_MS)
  expect((await fetchRoute('/kp')).body).toMatchObject({
    flares: [{ peakClass: 'M1.8' }],
    flaresFetchedAt: START_TIME,
    fetchedAt: '2027-01-10T13:00:00.000Z',
  })
})

describe('HTTP caching', () => {
  test('max-age is the remaining lifetime', async () => {
    const { fetchRoute, advanceClock } = await startTestServer()
    await fetchRoute('/kp')
    advanceClock(5 * MINUTE_MS)
    expect((await fetchRoute('/kp')).headers['cache-control']).toMatch(/^public, max-age=600,/)
  })

  test('a matching If-None-Match, weak or not, gets 304', async () => {
    const { fetchRoute } = await startTestServer()
    const { etag } = (await fetchRoute('/crew')).headers
    expect((await fetchRoute('/crew', { 'if-none-match': `"other", W/${etag}` })).status).toBe(304)
  })

  test('a refetched list has a new ETag, so that clients learn its new age', async () => {
    const { fetchRoute, advanceClock } = await startTestServer()
    const { etag } = (await fetchRoute('/launches')).headers
    advanceClock(HOUR_MS)
    expect((await fetchRoute('/launches', { 'if-none-match': etag })).status).toBe(200)
  })
})

describe('rate limit', () => {
  const environment = { RATE_LIMIT_PER_MINUTE: '1' }

  test('a request over the limit gets an uncacheable 429, and /health is exempt', async () => {
    const { fetchRoute } = await startTestServer({ environment })
    await fetchRoute('/kp')
    expect(await fetchRoute('/kp')).toMatchObject({
      status: 429,
      headers: { 'cache-control': 'no-store' },
    })
    expect((await fetchRoute('/health')).status).toBe(200)
  })

  test.each([
    ['', 429],
    ['127.0.0.1', 200],
  ])('with TRUSTED_PROXIES "%s" a second forwarded address gets %d', async (proxies, status) => {
    const { fetchRoute } = await startTestServer({
      environment: { ...environment, TRUSTED_PROXIES: proxies },
    })
    await fetchRoute('/kp', { 'x-forwarded-for': '192.0.2.1' })
    expect((await fetchRoute('/kp', { 'x-forwarded-for': '192.0.2.2' })).status).toBe(status)
  })
})
