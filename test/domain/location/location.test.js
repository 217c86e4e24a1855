import { createLocation } from '../../../domain/location/location.js'

test.each([
  [41.9, 12.5, 'Europe/Rome'],
  [-33.87, 151.21, 'Australia/Sydney'],
  [0, -140, 'Etc/GMT+9'],
])('createLocation finds the time zone at %d, %d', (latitude, longitude, timeZone) => {
  expect(createLocation({ latitude, longitude })).toEqual({ latitude, longitude, timeZone })
})

test('createLocation keeps a given timeZone', () => {
  const location = { latitude: 41.9, longitude: 12.45, timeZone: 'Europe/Vatican' }
  expect(createLocation(location)).toEqual(location)
})

test('createLocation replaces a timeZone that Intl does not know', () => {
  const location = createLocation({ latitude: 41.9, longitude: 12.5, timeZone: 'Europe/Unknown' })
  expect(location.timeZone).toBe('Europe/Rome')
})
