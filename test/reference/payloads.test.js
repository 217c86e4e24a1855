import { readdirSync } from 'node:fs'
import path from 'node:path'
import { mapApod } from '../../server/upstreams/apod.js'
import { mapAsteroids } from '../../server/upstreams/asteroids.js'
import { mapCrew } from '../../server/upstreams/crew.js'
import { combineKp, mapFlares, mapForecastKp, mapObservedKp } from '../../server/upstreams/kp.js'
import { mapLaunches } from '../../server/upstreams/launches.js'
import { mapTle } from '../../server/upstreams/tle.js'
import { mapTranslation } from '../../server/upstreams/translation.js'
import { readReferenceFile, REFERENCE_DATA_DIRECTORY } from './referenceData.js'

function readPayload(fileName) {
  const text = readReferenceFile(`payloads/${fileName}`)
  return fileName.endsWith('.json') ? JSON.parse(text) : text
}

function mapEntry(entry) {
  return mapApod(entry, entry.date, '2027-01-10T12:00:00Z')
}

function expectCleanEntries(entries) {
  for (const { title, explanation, credit, url } of entries.map(mapEntry)) {
    expect([title, explanation, credit].join(' ')).not.toMatch(
      /<\/?\w+[ >]|&#?\w+;|Explanation|Tomorrow|APOD:|^Credit| Credit:/
    )
    expect(url).toMatch(/^https:\/\/(assets\.)?science\.nasa\.gov\//)
    expect(url).not.toContain('news-thumbnail')
  }
}

function expectVideo(entry) {
  expectCleanEntries([entry])
  expect(mapEntry(entry)).toMatchObject({
    mediaType: 'video',
    url: entry.permalink,
    thumbnailUrl: expect.stringMatching(/\.jpg\?w=1280$/),
  })
}

function expectRejectionBy(mapBody) {
  return (body) => expect(() => mapBody(body)).toThrow('is invalid')
}

function expectTle(text) {
  const [, line1, line2] = text.split('\r\n')
  expect(mapTle(text)).toEqual({ line1, line2 })
}

function expectAllFlares(body) {
  expect(mapFlares(body).map(({ peakClass }) => peakClass)).toEqual(
    body.map((flare) => flare.max_class)
  )
}

function expectTranslation(body) {
  expect(mapTranslation(body)).toBe(body.translatedText)
}

const OBSERVED_KP_FILE = 'swpc-kp/observed-objects-storm-2026-10-15.json'
const ASTRONAUTS_FILE = 'crew-ll2/astronauts-in-space-with-starman-2026-10-19.json'

const CHECKS_BY_FILE = {
  'apod-basic/archive-edge-cases-by-week.json': (weeks) =>
    expectCleanEntries(Object.values(weeks).flat()),
  'apod-basic/error-404-not-found.json': expectRejectionBy(mapEntry),
  'apod-basic/image-all-fields-2026-10-11.json': (entry) =>
    expect(mapEntry(entry)).toMatchObject({
      explanation: expect.stringMatching(/^Scientists are .* Nobel Prize in Physics\.$/),
      url: expect.stringMatching(/deephole_icecube_4000\.jpg\?w=1280$/),
      credit: 'NSF, B. Gudbjartsson, IceCube Collaboration',
    }),
  'apod-basic/list-25-days-2026-11-13.json': expectCleanEntries,
  'apod-basic/video-mp4-2026-10-16.json': expectVideo,
  'apod-basic/video-youtube-2026-10-18.json': expectVideo,
  [ASTRONAUTS_FILE]: (body) => expect(mapCrew(body, { results: [] }).count).toBe(10),
  'crew-ll2/expeditions-active-detailed-2026-10-10.json': (body) =>
    expect(mapCrew(readPayload(ASTRONAUTS_FILE), body).byCraft).toMatchObject([
      { craft: 'International Space Station', crewCount: 7 },
      { craft: 'Tiangong space station', crewCount: 3 },
    ]),
  'iss-tle/celestrak-crlf-2027-01-01.txt': expectTle,
  'iss-tle/celestrak-crlf-2027-01-02.txt': expectTle,
  'iss-tle/celestrak-no-gp-data-found.txt': expectRejectionBy(mapTle),
  'libretranslate/error-400-key-required.json': expectRejectionBy(mapTranslation),
  'libretranslate/error-400-target-not-loaded.json': expectRejectionBy(mapTranslation),
  'libretranslate/error-403-invalid-key.json': expectRejectionBy(mapTranslation),
  'libretranslate/languages.json': expectRejectionBy(mapTranslation),
  'libretranslate/translate-auto-detect.json': expectTranslation,
  'libretranslate/translate-de-fr.json': expectTranslation,
  'll2-launches/upcoming-first-20-2026-11-06.json': (body) => {
    const launches = mapLaunches(body)
    expect(launches).toHaveLength(19)
    expect(launches[0]).toMatchObject({
      vehicle: 'Ceres-2',
      windowStart: '2026-11-06T23:28:00Z',
      liftoffTime: '2026-11-06T23:35:00Z',
      liftoffPrecision: 'hour',
      status: 'go',
    })
  },
  'll2-launches/upcoming-null-mission-and-precision-2026-11-06.json': (body) =>
    expect(mapLaunches(body)).toMatchObject([
      { mission: 'Artemis VI', liftoffPrecision: 'year' },
      { mission: 'Artemis VII' },
      { mission: 'Metop-SG A3' },
      { mission: 'Metop-SG B3' },
    ]),
  'neows/error-403-api-key-invalid.json': expectRejectionBy(mapAsteroids),
  'neows/error-403-api-key-missing.json': expectRejectionBy(mapAsteroids),
  'neows/error-429-over-rate-limit.json': expectRejectionBy(mapAsteroids),
  'neows/feed-8-days-2026-11-05.json': (body) => {
    const asteroids = mapAsteroids(body)
    const dates = asteroids.map(({ date }) => date)
    expect(dates).toHaveLength(51)
    expect(dates).toEqual([...dates].sort())
    expect(asteroids.filter(({ hazardous }) => hazardous)).toHaveLength(8)
    expect(JSON.stringify(asteroids)).not.toContain('DEMO_KEY')
  },
  'swpc-flares/7-day-during-flare-2026-10-30.json': expectAllFlares,
  'swpc-flares/7-day-null-ratios-2026-10-29.json': expectAllFlares,
  'swpc-flares/latest-in-progress-2026-10-30.json': expectAllFlares,
  'swpc-kp/forecast-objects-2026-10-15.json': (body) => {
    const observed = mapObservedKp(readPayload(OBSERVED_KP_FILE))
    const { series } = combineKp(observed, mapForecastKp(body), [])
    expect(series).toHaveLength(24)
    expect(series.find(({ isForecast }) => isForecast).time).toBe('2026-10-15T15:00:00Z')
  },
  'swpc-kp/observed-arrays-2026-02-09.json': expectRejectionBy(mapObservedKp),
  [OBSERVED_KP_FILE]: (body) =>
    expect(mapObservedKp(body).at(-1)).toEqual({ kp: 2.67, time: '2026-10-15T12:00:00Z' }),
}

const fileNames = readdirSync(path.join(REFERENCE_DATA_DIRECTORY, 'payloads'), {
  recursive: true,
}).filter((fileName) => /\.(json|txt)$/.test(fileName))

test('every recorded payload has a check', () => {
  expect(Object.keys(CHECKS_BY_FILE).sort()).toEqual(fileNames.sort())
})

test.each(Object.keys(CHECKS_BY_FILE))('%s', (fileName) => {
  CHECKS_BY_FILE[fileName](readPayload(fileName))
})
