import { MAX_ARCHIVE_LOADS_PER_MINUTE } from '../../server/apodCaches.js'
import { addDays } from '../../utils/calendar.js'
import { MINUTE_MS } from '../../utils/time.js'
import { startTestServer, waitUntil } from './support/startTestServer.js'
import { respondNormally, respondWithStatus } from './support/startUpstream.js'
import { ASSET_ORIGIN, UPSTREAM_PATHS } from './support/upstreamBodies.js'

const TRANSLATION_PATH = '/apod/translate?date=2027-01-05&lang=it'

test('/apod returns plain text and phone-sized images', async () => {
  const { fetchRoute } = await startTestServer()
  expect((await fetchRoute('/apod?date=2027-01-05')).body).toEqual({
    date: '2027-01-05',
    title: 'Stars & Dust',
    explanation: 'A dark cloud.',
    mediaType: 'image',
    url: `${ASSET_ORIGIN}/dynamicimage/assets/dust.jpg?w=1280`,
    hdUrl: `${ASSET_ORIGIN}/dynamicimage/assets/dust.jpg?w=2560`,
    thumbnailUrl: null,
    credit: 'NASA',
    fetchedAt: '2027-01-10T12:00:00.000Z',
  })
})

test.each([
  ['/apod', 'date'],
  ['/apod?date=2027-1-5', 'date'],
  ['/apod?date=2026-02-30', 'date'],
  ['/apod?date=1995-06-15', 'date'],
  ['/apod?date=2027-01-12', 'date'],
  ['/apod?date=2027-01-05&date=2027-01-06', 'date'],
  ['/apod/translate?date=tomorrow&lang=fr', 'date'],
  ['/apod/translate?date=2027-01-05', 'lang'],
  ['/apod/translate?date=2027-01-05&lang=de', 'lang'],
])('%s gets a 400 that names %s, with no upstream call', async (path, parameter) => {
  const { fetchRoute, upstream } = await startTestServer()
  const { status, body } = await fetchRoute(path)
  expect(status).toBe(400)
  expect(body.message).toContain(`Parameter ${parameter}`)
  expect(upstream.getRequests()).toEqual([])
})

test('a date that has not begun in New York gets 404 with no upstream call', async () => {
  const { fetchRoute, upstream } = await startTestServer()
  expect((await fetchRoute('/apod?date=2027-01-11')).status).toBe(404)
  expect((await fetchRoute('/apod/translate?date=2027-01-11&lang=fr')).status).toBe(404)
  expect(upstream.getRequests()).toEqual([])
})

test('an upstream 404 is cached for a minute', async () => {
  const { fetchRoute, upstream, advanceClock } = await startTestServer()
  upstream.setResponder(respondWithStatus(404))
  await fetchRoute('/apod?date=2027-01-10')
  upstream.setResponder(respondNormally)
  expect((await fetchRoute('/apod?date=2027-01-10')).status).toBe(404)
  advanceClock(MINUTE_MS)
  expect((await fetchRoute('/apod?date=2027-01-10')).status).toBe(200)
})

describe('when archive misses reach their limit', () => {
  async function exhaustArchiveLimit() {
    const testServer = await startTestServer()
    for (let index = 0; index < MAX_ARCHIVE_LOADS_PER_MINUTE; index++) {
      await testServer.fetchRoute(`/apod?date=${addDays('2020-01-01', index)}`)
    }
    return testServer
  }

  test('another archive date gets 503 until a minute has passed', async () => {
    const { fetchRoute, advanceClock } = await exhaustArchiveLimit()
    const response = await fetchRoute('/apod?date=2010-01-01')
    expect(response).toMatchObject({ status: 503, headers: { 'retry-after': '60' } })
    advanceClock(MINUTE_MS)
    expect((await fetchRoute('/apod?date=2010-01-01')).status).toBe(200)
  })

  test.each(['2027-01-10', '2027-01-09', '2020-01-01'])('%s is still served', async (date) => {
    const { fetchRoute } = await exhaustArchiveLimit()
    expect((await fetchRoute(`/apod?date=${date}`)).status).toBe(200)
  })
})

describe('/apod/translate', () => {
  test('translates the explanation once per date and language, and no client text', async () => {
    const { fetchRoute, upstream } = await startTestServer()
    await fetchRoute(`${TRANSLATION_PATH}&q=client`)
    const { body } = await fetchRoute(TRANSLATION_PATH)
    expect(body).toMatchObject({ date: '2027-01-05', lang: 'it', text: '[it] A dark cloud.' })
    expect(upstream.getRequests(UPSTREAM_PATHS.translate).map((request) => request.body)).toEqual([
      { q: 'A dark cloud.', source: 'en', target: 'it', format: 'text' },
    ])
  })

  test("prepares today's three translations when the image is first fetched", async () => {
    const { fetchRoute, upstream } = await startTestServer()
    const getTargets = () =>
      upstream.getRequests(UPSTREAM_PATHS.translate).map(({ body }) => body.target)
    await fetchRoute('/apod?date=2027-01-10')
    await waitUntil(() => getTargets().length === 3)
    expect(getTargets()).toEqual(['fr', 'es', 'it'])
  })

  test('finishes a slow translation in the background', async () => {
    const { fetchRoute, upstream } = await startTestServer({ timeouts: { responseMs: 50 } })
    let finishTranslation
    upstream.setResponder((response, request) => {
      finishTranslation = () => respondNormally(response, request)
    }, UPSTREAM_PATHS.translate)
    expect((await fetchRoute(TRANSLATION_PATH)).status).toBe(503)
    await waitUntil(() => finishTranslation)
    finishTranslation()
    await waitUntil(async () => (await fetchRoute(TRANSLATION_PATH)).status === 200)
    expect(upstream.getRequests(UPSTREAM_PATHS.translate)).toHaveLength(1)
  })

  test('is the only unavailable route without LIBRETRANSLATE_URL', async () => {
    const { fetchRoute } = await startTestServer({ environment: { LIBRETRANSLATE_URL: '' } })
    expect((await fetchRoute(TRANSLATION_PATH)).status).toBe(503)
    expect((await fetchRoute('/apod?date=2027-01-10')).status).toBe(200)
  })

  test('returns the original for lang en', async () => {
    const { fetchRoute } = await startTestServer({ environment: { LIBRETRANSLATE_URL: '' } })
    expect((await fetchRoute('/apod/translate?date=2027-01-05&lang=en')).body.text).toBe(
      'A dark cloud.'
    )
  })
})
