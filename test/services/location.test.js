import { Accuracy, getCurrentPositionAsync } from 'expo-location'

import { location, POSITION_TIMEOUT_MS } from '../../services/location.js'

jest.mock('expo-location', () => ({
  ...jest.requireActual('expo-location'),
  getCurrentPositionAsync: jest.fn(),
}))

beforeEach(() => jest.useFakeTimers())

test('getPosition requests low accuracy and returns only the coordinates', async () => {
  getCurrentPositionAsync.mockResolvedValue({ coords: { latitude: 1, longitude: 2, altitude: 3 } })
  expect(await location.getPosition({ mayPrompt: false })).toEqual({
    coordinates: { latitude: 1, longitude: 2 },
  })
  expect(getCurrentPositionAsync).toHaveBeenLastCalledWith({
    accuracy: Accuracy.Low,
    mayShowUserSettingsDialog: false,
  })
})

test('getPosition returns unavailable when the request rejects', async () => {
  getCurrentPositionAsync.mockRejectedValue(new Error('Location services are disabled'))
  expect(await location.getPosition({ mayPrompt: true })).toEqual({ errorCode: 'unavailable' })
})

test('getPosition returns timeout when the request never settles', async () => {
  getCurrentPositionAsync.mockReturnValue(new Promise(() => {}))
  const result = location.getPosition({ mayPrompt: true })
  await jest.advanceTimersByTimeAsync(POSITION_TIMEOUT_MS)
  expect(await result).toEqual({ errorCode: 'timeout' })
})
