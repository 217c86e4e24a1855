import {
  Accuracy,
  getCurrentPositionAsync,
  getForegroundPermissionsAsync,
  requestForegroundPermissionsAsync,
} from 'expo-location'

import { SECOND_MS } from '../utils/time.js'

export const POSITION_TIMEOUT_MS = 15 * SECOND_MS

async function readCoordinates(mayShowUserSettingsDialog) {
  try {
    const { coords } = await getCurrentPositionAsync({
      accuracy: Accuracy.Low,
      mayShowUserSettingsDialog,
    })
    return { coordinates: { latitude: coords.latitude, longitude: coords.longitude } }
  } catch {
    // The call rejects when location services are off or no provider has a position.
    return { errorCode: 'unavailable' }
  }
}

export const location = {
  /** `granted`, `denied` or `undetermined`, without a prompt. */
  getPermission: async () => (await getForegroundPermissionsAsync()).status,

  /** `granted` or `denied`, after the system's prompt if it may still show one. */
  requestPermission: async () => (await requestForegroundPermissionsAsync()).status,

  /**
   * `{ coordinates }`, or `{ errorCode }` with `unavailable` or `timeout`. With `mayPrompt`, Android
   * can offer to turn location services on.
   */
  getPosition({ mayPrompt }) {
    // getCurrentPositionAsync has no timeout and can wait indefinitely indoors.
    return new Promise((resolve) => {
      const timer = setTimeout(() => resolve({ errorCode: 'timeout' }), POSITION_TIMEOUT_MS)
      readCoordinates(mayPrompt)
        .then(resolve)
        .finally(() => clearTimeout(timer))
    })
  },
}
