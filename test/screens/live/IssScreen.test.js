import { screen } from '@testing-library/react-native'

import { buildFeedsRecord } from '../../../dev/feedScenarios.js'
import { ROME_SETTINGS } from '../../../dev/scenarios.js'
import { buildTle } from '../../../dev/server/fixtures/tle.js'
import * as groundTrack from '../../../domain/orbit/groundTrack.js'
import * as mapShapes from '../../../domain/orbit/mapShapes.js'
import { DAY_MS, MINUTE_MS, SECOND_MS } from '../../../utils/time.js'
import {
  advanceClock,
  DEFAULT_TIME,
  openTab,
  pressControl,
  renderApp,
  resumeAppAt,
  setAppState,
} from '../../support/renderApp.js'

const NOW_MS = Date.parse(DEFAULT_TIME)

function renderIss(options) {
  return renderApp({ path: 'iss', settings: ROME_SETTINGS, ...options })
}

function renderOffline(fetchedAtMs, payloads) {
  return renderIss({ isOnline: false, records: [buildFeedsRecord(fetchedAtMs, payloads)] })
}

afterEach(() => jest.restoreAllMocks())

test('the screen shows the coordinates, altitude and speed of the station', async () => {
  await renderIss()
  expect(screen.getByText(/^4\d\.\d\d°\sN 6\d\.\d\d°\sE$/)).toBeOnTheScreen()
  expect(screen.getByText(/^4\d\d km$/)).toBeOnTheScreen()
  expect(screen.getByText(/^7\.6\d km\/s$/)).toBeOnTheScreen()
})

test('the position updates every second without recomputing the shading', async () => {
  await renderIss()
  const getPosition = jest.spyOn(groundTrack, 'getGroundPosition')
  const getShading = jest.spyOn(mapShapes, 'getNightPolygons')
  await advanceClock(SECOND_MS)
  await advanceClock(SECOND_MS)
  expect(getPosition.mock.calls.map(([, timeMs]) => timeMs - NOW_MS)).toEqual([1000, 2000])
  expect(getShading).not.toHaveBeenCalled()
})

test.each([
  ['in the background', () => setAppState('background')],
  ['behind another tab', () => openTab('Learn')],
])('the position stops updating %s', async (_, hideScreen) => {
  await renderIss()
  await hideScreen()
  const getPosition = jest.spyOn(groundTrack, 'getGroundPosition')
  await advanceClock(30 * SECOND_MS)
  expect(getPosition).not.toHaveBeenCalled()
})

test('a 2-day-old orbit shows the position under an age banner', async () => {
  await renderOffline(NOW_MS - 2 * DAY_MS)
  expect(screen.getByText(/offline.*2 days ago/i)).toBeOnTheScreen()
  expect(screen.getByText('Altitude')).toBeOnTheScreen()
})

test('the position becomes unavailable when the orbit expires on screen', async () => {
  await renderOffline(NOW_MS - 3 * DAY_MS + 30 * SECOND_MS)
  expect(screen.getByText('Altitude')).toBeOnTheScreen()
  await advanceClock(MINUTE_MS)
  expect(screen.getByText('Position unavailable')).toBeOnTheScreen()
})

test.each([
  ['an 8-day-old epoch', buildTle(NOW_MS - 8 * DAY_MS)],
  ['a malformed line', { ...buildTle(NOW_MS), line2: 'x'.repeat(69) }],
])('a recent download with %s shows no position', async (_, tle) => {
  await renderOffline(NOW_MS, { iss_tle: tle })
  expect(screen.getByText('Position unavailable')).toBeOnTheScreen()
})

test('the position returns when the device reconnects', async () => {
  const app = await renderOffline(NOW_MS - 4 * DAY_MS)
  await app.setOptions({ isOnline: true })
  expect(screen.getByText('Altitude')).toBeOnTheScreen()
})

test('the next pass is described in words', async () => {
  await renderIss()
  expect(screen.getByText('17:46')).toBeOnTheScreen()
  expect(
    screen.getByText('Appears in the south-east, stays low in the sky and fades in the east.')
  ).toBeOnTheScreen()
})

test('pressing a pass describes it', async () => {
  await renderIss()
  await pressControl(/14 Jan · 17:44/)
  expect(
    screen.getByText(
      'Appears in the south-west, passes almost overhead and fades in the north-east.'
    )
  ).toBeOnTheScreen()
})

test('a pass in progress is labelled as visible now', async () => {
  await renderIss()
  await resumeAppAt('2027-01-10T17:48:00+01:00')
  expect(screen.getByText(/^Visible now/)).toBeOnTheScreen()
})

test('passes use the time zone of the location and say so when the device differs', async () => {
  await renderIss({ timeZone: 'America/New_York' })
  expect(screen.getByText('17:46')).toBeOnTheScreen()
  expect(screen.getByText('Times are local to Rome.')).toBeOnTheScreen()
})

test.each([
  [-54.8, /Visible passes come in runs/],
  [78.2, /This close to the pole/],
])('a week with no pass at latitude %d gives the cause', async (lat, cause) => {
  await renderIss({ settings: { ...ROME_SETTINGS, lat } })
  expect(screen.getByText('No visible pass this week')).toBeOnTheScreen()
  expect(screen.getByText(cause)).toBeOnTheScreen()
})

test('passes appear once the user answers the location prompt', async () => {
  await renderIss({ settings: undefined })
  await pressControl('Use my location')
  expect(screen.getByText('17:46')).toBeOnTheScreen()
})

test('the hub tile shows the next pass', async () => {
  await renderIss({ path: 'explore' })
  expect(screen.getByText('Today · 17:46')).toBeOnTheScreen()
})
