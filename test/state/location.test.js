import { ROME_SETTINGS } from '../../dev/scenarios.js'
import { settingsRecord } from '../../state/records/settingsRecord.js'
import { renderApp, setAppState } from '../support/renderApp.js'

const MILAN = { latitude: 45.46, longitude: 9.19 }

async function getLatitudeAfterResume({ locationSource, deviceCoordinates, isGranted = true }) {
  const app = await renderApp({ settings: { ...ROME_SETTINGS, locationSource }, deviceCoordinates })
  if (isGranted) await app.services.location.requestPermission()
  await setAppState('background')
  await setAppState('active')
  return app.getSavedData(settingsRecord).lat
}

test('a device location follows the device on foreground', async () => {
  expect(await getLatitudeAfterResume({ locationSource: 'device', deviceCoordinates: MILAN })).toBe(
    MILAN.latitude
  )
})

test.each([
  ['it is manual', { locationSource: 'manual', deviceCoordinates: MILAN }],
  [
    'the device moved 5 km',
    { locationSource: 'device', deviceCoordinates: { latitude: 41.93, longitude: 12.5 } },
  ],
  [
    'reading it would prompt',
    { locationSource: 'device', deviceCoordinates: MILAN, isGranted: false },
  ],
])('the location is unchanged on foreground when %s', async (_, parameters) => {
  expect(await getLatitudeAfterResume(parameters)).toBe(ROME_SETTINGS.lat)
})
