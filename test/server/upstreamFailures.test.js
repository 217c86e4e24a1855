import { FEEDS } from '../../contracts/feeds.js'
import { MAX_BODY_BYTES } from '../../server/upstreamClient.js'
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../utils/time.js'
import { startTestServer } from './support/startTestServer.js'
import { respondNormally, respondWithStatus } from './support/startUpstream.js'
import { NASA_API_KEY } from './support/upstreamBodies.js'

const PATHS = [...Object.values(FEEDS).map(({ path }) => path), '/apod?date=2027-01-10']

const FAILURES = {
  HTML: (response) => response.end('<html>Service unavailable</html>'),
  'HTTP 429': respondWithStatus(429),
  'HTTP 500': respondWithStatus(500),
  'a redirect': respondWithStatus(301, { location: '/moved' }),
  'truncated JSON': (response) => response.end(`{"links":"?api_key=${NASA_API_KEY}`),
  'JSON of another shape': (response) => response.end('{"results":[{"id":null}]}'),
  'an empty body': (response) => response.end(),
  'a closed connection': (response) => response.destroy(),
}

describe.each(Object.entries(FAILURES))('an upstream that returns %s', (_, respond) => {
  test('causes 503 on every route when nothing is cached', async () => {
    const { fetchRoute, upstream } = await startTestServer()
    upstream.setResponder(respond)
    for (const path of PATHS) {
      expect(await fetchRoute(path)).toMatchObject({
        status: 503,
        headers: { 'cache-control': 'no-store', 'retry-after': expect.stringMatching(/^\d+$/) },
      })
    }
  })

  test('leaves the cached body and its fetch time on every route', async () => {
    const { fetchRoute, upstream, advanceClock } = await startTestServer()
    const responses = await Promise.all(PATHS.map((path) => fetchRoute(path)))
    upstream.setResponder(respond)
    advanceClock(DAY_MS)
    for (const [index, { body, headers }] of responses.entries()) {
      expect(await fetchRoute(PATHS[index])).toMatchObject({
        status: 200,
        body,
        headers: { 'x-fetched-at': headers['x-fetched-at'] },
      })
    }
  })

  test('puts neither the API key nor an address in a response or the log', async () => {
    const { fetchRoute, upstream, logLines } = await startTestServer()
    upstream.setResponder(respond)
    const output = JSON.stringify([
      await fetchRoute('/neo'),
      await fetchRoute('/unknown'),
      logLines,
    ])
    expect(logLines).toHaveLength(1)
    expect(output).not.toContain(NASA_API_KEY)
    expect(output).not.toContain('127.0.0.1')
  })
})

test('a hanging upstream causes 503 after the upstream timeout', async () => {
  const { fetchRoute, upstream } = await startTestServer({ timeouts: { upstreamMs: 50 } })
  upstream.setResponder(() => {})
  expect((await fetchRoute('/launches')).body.message).toBe('Launch Library timed out after 50 ms')
})

test('the upstream timeout covers a body that stalls', async () => {
  const { fetchRoute, upstream } = await startTestServer({ timeouts: { upstreamMs: 50 } })
  upstream.setResponder((response) => response.write('{"results":'))
  expect((await fetchRoute('/launches')).body.message).toBe('Launch Library timed out after 50 ms')
})

test('a hanging upstream yields the stale response after the response timeout', async () => {
  const { fetchRoute, upstream, advanceClock } = await startTestServer({
    timeouts: { responseMs: 1000 },
  })
  const { body } = await fetchRoute('/iss/tle')
  upstream.setResponder(() => {})
  advanceClock(DAY_MS)
  expect(await fetchRoute('/iss/tle')).toMatchObject({ status: 200, body })
})

test('a body over the size limit is refused', async () => {
  const { fetchRoute, upstream } = await startTestServer()
  upstream.setResponder((response) => response.end(' '.repeat(MAX_BODY_BYTES + 1)))
  expect((await fetchRoute('/neo')).body.message).toBe(
    `NeoWs response exceeds ${MAX_BODY_BYTES} bytes`
  )
})

test('a CelesTrak error is logged as an error and suspends requests for 6 hours', async () => {
  const { fetchRoute, upstream, advanceClock, logLines } = await startTestServer()
  upstream.setResponder(respondWithStatus(403))
  await fetchRoute('/iss/tle')
  expect(JSON.parse(logLines[0]).level).toBe(50)
  upstream.setResponder(respondNormally)
  advanceClock(6 * HOUR_MS - 1)
  expect((await fetchRoute('/iss/tle')).status).toBe(503)
  advanceClock(1)
  expect((await fetchRoute('/iss/tle')).status).toBe(200)
})

test('a failing Launch Library receives at most 15 requests in an hour', async () => {
  const { fetchRoute, upstream, advanceClock } = await startTestServer()
  upstream.setResponder((response) => response.end('{}'))
  for (let minute = 0; minute < 60; minute++) {
    await Promise.all([fetchRoute('/launches'), fetchRoute('/crew')])
    advanceClock(MINUTE_MS)
  }
  expect(upstream.getRequests().length).toBeLessThanOrEqual(15)
})

test.each(['7200', 'Sun, 10 Jan 2027 14:00:00 GMT'])(
  'Retry-After "%s" suspends every route of that provider',
  async (retryAfter) => {
    const { fetchRoute, upstream, advanceClock } = await startTestServer()
    upstream.setResponder(respondWithStatus(429, { 'retry-after': retryAfter }))
    await fetchRoute('/launches')
    upstream.setResponder(respondNormally)
    advanceClock(HOUR_MS)
    await Promise.all([fetchRoute('/launches'), fetchRoute('/crew')])
    expect(upstream.getRequests()).toHaveLength(1)
    advanceClock(HOUR_MS)
    expect((await fetchRoute('/crew')).status).toBe(200)
  }
)
