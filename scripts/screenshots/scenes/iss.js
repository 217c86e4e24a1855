import { buildFeedsRecord } from '../../../dev/feedScenarios.js'
import { DAY_MS, HOUR_MS } from '../../../utils/time.js'

const SYDNEY = { lat: -33.87, lon: 151.21, timeZone: 'Australia/Sydney' }
const USHUAIA = { lat: -54.81, lon: -68.32, timeZone: 'America/Argentina/Ushuaia' }
const TROMSO = { lat: 69.65, lon: 18.96, timeZone: 'Europe/Oslo' }

const buildOfflineScene = (cacheAgeMs) => ({
  options: { isOnline: false },
  getRecords: ({ timeMs }) => [buildFeedsRecord(timeMs - cacheAgeMs)],
})

const scrollToPasses = ({ scrollToText, t }) => scrollToText(t('iss:passes'))
const locateDevice = ({ pressControl, t }) => pressControl(t('location:useDevice'))
const searchFor =
  (query) =>
  ({ fillField, t }) =>
    fillField(t('location:searchCity'), query)

const ISS_SCENES = [
  { name: 'iss' },
  { name: 'iss-pass-in-progress', time: '2027-01-14T17:46:30+01:00' },
  {
    name: 'iss-selected-pass',
    async run(driver) {
      await driver.pressControl(new RegExp(`^${driver.t('iss:tomorrow')}`))
      await scrollToPasses(driver)
    },
  },
  { name: 'iss-other-time-zone', settings: SYDNEY, time: '2027-01-13T09:00:00+01:00' },
  { name: 'iss-no-pass', settings: USHUAIA },
  { name: 'iss-polar', settings: TROMSO, time: '2027-03-20T12:00:00+01:00' },
  { name: 'iss-no-location', scenario: 'fresh' },
  {
    name: 'iss-location-denied',
    scenario: 'fresh',
    options: { locationMode: 'denied' },
    run: scrollToPasses,
  },
  { name: 'iss-stale', ...buildOfflineScene(26 * HOUR_MS) },
  { name: 'iss-expired', ...buildOfflineScene(4 * DAY_MS) },
  { name: 'iss-loading', options: { serverMode: 'hang' } },
  { name: 'iss-error', options: { serverMode: 'error' } },
  { name: 'iss-first-run-offline', options: { isOnline: false } },
  { name: 'iss-tile', path: 'explore' },
  { name: 'iss-tile-no-location', path: 'explore', scenario: 'fresh' },
  { name: 'iss-tile-expired', path: 'explore', ...buildOfflineScene(4 * DAY_MS) },
]

const LOCATION_SCENES = [
  { name: 'location' },
  { name: 'location-search', scenario: 'fresh', run: searchFor('san') },
  { name: 'location-no-city', scenario: 'fresh', run: searchFor('zzzz') },
  { name: 'location-denied', scenario: 'fresh', options: { locationMode: 'denied' } },
  { name: 'location-unavailable', options: { locationMode: 'unavailable' }, run: locateDevice },
  { name: 'location-timeout', options: { locationMode: 'timeout' }, run: locateDevice },
  {
    name: 'location-invalid',
    async run({ pressControl, fillField, t }) {
      await pressControl(t('location:methods.coordinates'))
      await fillField(t('location:latitude.label'), '-33 N')
      await fillField(t('location:longitude.label'), '200')
      await pressControl(t('location:useCoordinates'))
    },
  },
]

const STORM = { settings: TROMSO, options: { serverMode: 'storm' } }

const AURORA_SCENES = [
  { name: 'aurora-note-dark', ...STORM, time: '2027-01-10T22:00:00+01:00' },
  { name: 'aurora-note-daylight', ...STORM, time: '2027-01-10T12:00:00+01:00' },
  { name: 'aurora-note-never-dark', ...STORM, time: '2027-06-21T22:00:00+02:00' },
  { name: 'aurora-note-no-location', scenario: 'fresh' },
]

export default [
  ...ISS_SCENES.map((scene) => ({ path: 'iss', ...scene })),
  ...LOCATION_SCENES.map((scene) => ({ path: 'settings/location', ...scene })),
  ...AURORA_SCENES.map((scene) => ({ path: 'aurora', ...scene })),
]
