import fc from 'fast-check'
import { apodSchema, translationSchema } from '../../contracts/apod.js'
import { FEEDS } from '../../contracts/feeds.js'
import { createFakeServer } from '../../dev/server/createFakeServer.js'
import { buildFeedResponse } from '../../dev/server/fixtures/index.js'
import { parseTle } from '../../domain/orbit/tle.js'
import { HOUR_MS } from '../../utils/time.js'

const TIME_MS = Date.parse('2027-01-10T12:00:00Z')
const timeArbitrary = fc.integer({ min: Date.UTC(2020, 0, 1), max: Date.UTC(2040, 0, 1) })
const PROPERTY_OPTIONS = { seed: 3, numRuns: 50 }

describe('buildFeedResponse', () => {
  test.each(Object.values(FEEDS))('$path satisfies its schema at any time', ({ path, schema }) => {
    const modeArbitrary = fc.constantFrom('ok', 'empty', 'storm')
    const property = fc.property(timeArbitrary, modeArbitrary, (timeMs, mode) => {
      const { body } = buildFeedResponse(path, {}, { timeMs, mode })
      expect(schema.parse(body)).toEqual(body)
    })
    fc.assert(property, PROPERTY_OPTIONS)
  })

  test('/iss/tle has valid lines with an epoch in the 6 hours before timeMs', () => {
    const property = fc.property(timeArbitrary, (timeMs) => {
      const { line1, line2 } = buildFeedResponse('/iss/tle', {}, { timeMs }).body
      const ageMs = timeMs - parseTle(line1, line2).epochMs
      expect(ageMs).toBeGreaterThanOrEqual(0)
      expect(ageMs).toBeLessThan(6 * HOUR_MS)
    })
    fc.assert(property, PROPERTY_OPTIONS)
  })

  test.each(['ok', 'video'])('/apod satisfies its schema in mode %s', (mode) => {
    const { body } = buildFeedResponse('/apod', { date: '1999-05-02' }, { timeMs: TIME_MS, mode })
    expect(apodSchema.parse(body)).toEqual(body)
  })

  test.each(['fr', 'es', 'it'])('/apod/translate satisfies its schema for lang %s', (lang) => {
    const query = { date: '2027-01-09', lang }
    const { body } = buildFeedResponse('/apod/translate', query, { timeMs: TIME_MS })
    expect(translationSchema.parse(body)).toEqual(body)
  })

  test.each([
    ['2027-01-11T05:04:00Z', 404],
    ['2027-01-11T05:05:00Z', 200],
  ])('/apod for 2027-01-11 at %s has status %d', (time, status) => {
    const options = { timeMs: Date.parse(time) }
    expect(buildFeedResponse('/apod', { date: '2027-01-11' }, options).status).toBe(status)
  })
})

describe('createFakeServer', () => {
  const server = createFakeServer()
  let origin
  beforeAll(async () => {
    origin = await server.listen({ host: '127.0.0.1', port: 0 })
  })
  afterAll(() => server.close())

  test('dates the response at the time in the base URL', async () => {
    const response = await fetch(`${origin}/ok@${TIME_MS}/iss/tle`)
    expect(response.headers.get('x-fetched-at')).toBe('2027-01-10T12:00:00.000Z')
  })

  test('addresses images at the host of the request', async () => {
    const response = await fetch(`${origin}/ok@${TIME_MS}/apod?date=2027-01-10`)
    expect((await response.json()).url).toBe(`${origin}/images/astronomy.jpg`)
  })

  test.each([
    ['error', 500],
    ['unknown', 400],
  ])('mode %s has status %d', async (mode, status) => {
    expect((await fetch(`${origin}/${mode}/kp`)).status).toBe(status)
  })

  test('mode offline closes the connection', async () => {
    await expect(fetch(`${origin}/offline/kp`)).rejects.toThrow('fetch failed')
  })

  test('mode hang sends no response', async () => {
    const request = fetch(`${origin}/hang/kp`, { signal: AbortSignal.timeout(100) })
    await expect(request).rejects.toMatchObject({ name: 'TimeoutError' })
  })
})
