import { act, fireEvent, screen } from '@testing-library/react-native'
import { Linking } from 'react-native'

import { ROME_SETTINGS } from '../../../dev/scenarios.js'
import { settingsRecord } from '../../../state/records/settingsRecord.js'
import {
  advanceClock,
  fillField,
  pressControl,
  renderApp,
  setAppState,
} from '../../support/renderApp.js'

async function openLocationScreen(options) {
  const app = await renderApp({ path: 'settings', ...options })
  await pressControl(options?.settings ? 'Rome' : 'Set your location')
  return app
}

test('a selected city is saved with its time zone and named in Settings', async () => {
  const app = await openLocationScreen()
  await fillField('Search for a city', 'londra')
  await pressControl(/^United Kingdom/)
  expect(app.getSavedData(settingsRecord)).toMatchObject({
    lat: 51.51,
    lon: -0.13,
    timeZone: 'Europe/London',
    locationSource: 'manual',
  })
  expect(screen.getByText('London')).toBeOnTheScreen()
})

test('the location name follows the language', async () => {
  await renderApp({ path: 'settings', settings: { ...ROME_SETTINGS, language: 'it' } })
  expect(screen.getByText('Roma')).toBeOnTheScreen()
})

test('a query with no match suggests coordinates', async () => {
  await openLocationScreen()
  await fillField('Search for a city', 'zzzz')
  expect(screen.getByText(/No city by that name/)).toBeOnTheScreen()
})

test('the device position is saved rounded to two decimals', async () => {
  const app = await openLocationScreen()
  await pressControl('Use my location')
  expect(app.getSavedData(settingsRecord)).toMatchObject({
    lat: 41.9,
    lon: 12.5,
    timeZone: 'Europe/Rome',
    locationSource: 'device',
  })
})

test.each([
  ['unavailable', /Check that location services are on/],
  ['timeout', /That took too long/],
])(
  'locationMode %s shows its cause and keeps the saved location',
  async (locationMode, message) => {
    const app = await openLocationScreen({ locationMode, settings: ROME_SETTINGS })
    await pressControl('Use my location')
    expect(screen.getByText(message)).toBeOnTheScreen()
    expect(app.getSavedData(settingsRecord).lat).toBe(ROME_SETTINGS.lat)
  }
)

test('a denied permission shows the coordinate fields and links to the system settings', async () => {
  await openLocationScreen({ locationMode: 'denied' })
  expect(screen.getByLabelText('Latitude')).toBeOnTheScreen()
  await pressControl('Settings')
  expect(Linking.openSettings).toHaveBeenCalled()
})

test('the denial notice disappears when permission is granted in the background', async () => {
  const app = await openLocationScreen({ locationMode: 'denied' })
  await setAppState('background')
  await app.setOptions({ locationMode: 'granted' })
  await setAppState('active')
  expect(screen.queryByText(/Location access is off/)).toBeNull()
})

test('a late device position does not replace a city selected meanwhile', async () => {
  const app = await openLocationScreen()
  let resolvePosition
  app.services.location.getPosition = () => new Promise((resolve) => (resolvePosition = resolve))
  fireEvent.press(screen.getByText('Use my location'))
  await fillField('Search for a city', 'Tromso')
  await pressControl('Tromsø')
  await act(async () => resolvePosition({ coordinates: { latitude: 1, longitude: 2 } }))
  await advanceClock()
  expect(app.getSavedData(settingsRecord).timeZone).toBe('Europe/Oslo')
})

test('the hemisphere control negates a typed coordinate', async () => {
  const app = await openLocationScreen()
  await pressControl('Coordinates')
  await fillField('Latitude', '33,87')
  await pressControl('S')
  await fillField('Longitude', '151,21')
  await pressControl('Use these coordinates')
  expect(app.getSavedData(settingsRecord)).toMatchObject({
    lat: -33.87,
    lon: 151.21,
    timeZone: 'Australia/Sydney',
  })
})

test('a pasted pair fills both fields', async () => {
  await openLocationScreen()
  await pressControl('Coordinates')
  await fillField('Latitude', '40.4, -3.7')
  expect(screen.getByLabelText('Longitude')).toHaveDisplayValue('3.7')
  expect(screen.getByRole('radio', { name: 'W' })).toBeChecked()
})

test('invalid coordinates show the cause beside each field and save nothing', async () => {
  const app = await openLocationScreen()
  await pressControl('Coordinates')
  await fillField('Latitude', '-33 N')
  await pressControl('Use these coordinates')
  expect(screen.getByText(/minus means south/)).toBeOnTheScreen()
  expect(screen.getByText('Enter a longitude.')).toBeOnTheScreen()
  expect(app.getSavedData(settingsRecord).locationSource).toBe('none')
})

test('removing the location clears the saved coordinates', async () => {
  const app = await openLocationScreen({ settings: ROME_SETTINGS })
  await pressControl('Remove this location')
  expect(app.getSavedData(settingsRecord)).toMatchObject({ lat: null, locationSource: 'none' })
})
