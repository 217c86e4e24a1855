// Synthetic upstream bodies, reduced to the fields that the server reads.
import { buildTle } from '../../../dev/server/fixtures/tle.js'
import { KP_INTERVAL_MS } from '../../../contracts/feeds.js'

export const START_TIME_MS = Date.parse('2027-01-10T12:00:00Z')
export const NASA_API_KEY = 'secret-nasa-key'
export const ASSET_ORIGIN = 'https://assets.science.nasa.gov'

export function buildApodEntry(fields) {
  return {
    date: '2027-01-10',
    title: 'Stars &amp; Dust',
    permalink: 'https://science.nasa.gov/image-article/stars-and-dust/',
    media_type: 'image',
    explanation:
      '<strong>Explanation:</strong> A <a href="/x">dark cloud</a>.<br><br><strong>Tomorrow\'s picture:</strong> more',
    credit: '<a href="https://www.nasa.gov/">NASA</a>',
    hdurl: `${ASSET_ORIGIN}/dynamicimage/assets/dust.jpg?w=0&h=0`,
    basic_html: '',
    ...fields,
  }
}

export function buildUpstreamLaunch(fields) {
  return {
    id: 'launch-1',
    name: 'Ariane 62 | Galileo',
    net: '2027-01-12T10:05:00Z',
    net_precision: { id: 1 },
    window_start: '2027-01-12T10:00:00Z',
    window_end: '2027-01-12T11:00:00Z',
    status: { id: 1 },
    launch_service_provider: { name: 'Arianespace' },
    rocket: { configuration: { name: 'Ariane 6', full_name: 'Ariane 62' } },
    mission: { name: 'Galileo L16', description: 'Two navigation satellites.' },
    pad: { location: { name: 'Guiana Space Centre, French Guiana' } },
    ...fields,
  }
}

export function buildUpstreamAsteroid({ time = '2027-01-11T03:00:00Z', ...fields } = {}) {
  return {
    id: '1',
    name: '(2019 AE3)',
    links: { self: `http://api.nasa.gov/neo/rest/v1/neo/1?api_key=${NASA_API_KEY}` },
    estimated_diameter: { meters: { estimated_diameter_min: 9, estimated_diameter_max: 20 } },
    is_potentially_hazardous_asteroid: false,
    close_approach_data: [
      {
        epoch_date_close_approach: Date.parse(time),
        miss_distance: { kilometers: '318700.5' },
        relative_velocity: { kilometers_per_second: '6.15' },
      },
    ],
    ...fields,
  }
}

/** Rows for the intervals `firstIndex` to `lastIndex`, where 0 starts at START_TIME_MS. */
function buildKpRows(firstIndex, lastIndex, fields) {
  return Array.from({ length: lastIndex - firstIndex + 1 }, (_, index) => ({
    time_tag: new Date(START_TIME_MS + (firstIndex + index) * KP_INTERVAL_MS)
      .toISOString()
      .slice(0, 19),
    ...fields,
  }))
}

export function buildExpedition(craft, astronautIds) {
  return { spacestation: { name: craft }, crew: astronautIds.map((id) => ({ astronaut: { id } })) }
}

export const UPSTREAM_PATHS = {
  tle: '/NORAD/elements/gp.php',
  launches: '/2.3.0/launches/upcoming/',
  astronauts: '/2.3.0/astronauts/',
  expeditions: '/2.3.0/expeditions/',
  observedKp: '/products/noaa-planetary-k-index.json',
  forecastKp: '/products/noaa-planetary-k-index-forecast.json',
  flares: '/json/goes/primary/xray-flares-7-day.json',
  neo: '/neo/rest/v1/feed',
  apod: '/wp-json/wp/v2/apod-basic/',
  translate: '/translate',
}

const { line1, line2 } = buildTle(START_TIME_MS)

const BODIES_BY_PATH = {
  [UPSTREAM_PATHS.tle]: `ISS (ZARYA)             \r\n${line1}\r\n${line2}\r\n`,
  [UPSTREAM_PATHS.launches]: {
    results: Array.from({ length: 20 }, (_, index) => buildUpstreamLaunch({ id: `id-${index}` })),
  },
  [UPSTREAM_PATHS.astronauts]: { results: [{ id: 1, name: 'Thomas Pesquet' }] },
  [UPSTREAM_PATHS.expeditions]: { results: [buildExpedition('ISS', [1])] },
  [UPSTREAM_PATHS.observedKp]: buildKpRows(-40, -1, { Kp: 0 }),
  [UPSTREAM_PATHS.forecastKp]: buildKpRows(-40, 23, { kp: 4.33 }),
  [UPSTREAM_PATHS.flares]: [
    {
      begin_time: '2027-01-10T01:00:00Z',
      max_time: '2027-01-10T01:10:00Z',
      end_time: '2027-01-10T01:20:00Z',
      max_class: 'M1.8',
    },
  ],
  [UPSTREAM_PATHS.neo]: { near_earth_objects: { '2027-01-11': [buildUpstreamAsteroid()] } },
}

export function buildUpstreamBody({ path, body }) {
  if (path === UPSTREAM_PATHS.translate) return { translatedText: `[${body.target}] ${body.q}` }
  if (path.startsWith(UPSTREAM_PATHS.apod)) {
    return buildApodEntry({ date: path.slice(-6).replace(/(..)(..)(..)/, '20$1-$2-$3') })
  }
  return BODIES_BY_PATH[path]
}
