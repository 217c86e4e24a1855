import AsyncStorage from '@react-native-async-storage/async-storage'
import Constants from 'expo-constants'
import { Platform } from 'react-native'

import { createApiClient } from '../services/apiClient.js'
import { createServices } from '../services/createServices.js'
import { clock as systemClock, device } from '../services/device.js'
import { network as systemNetwork } from '../services/network.js'
import { createFakeReminders } from '../test/support/createFakeReminders.js'
import { createFakeBilling } from './FakeBilling.js'
import { createFakeBackupFiles } from './fakes/createFakeBackupFiles.js'
import { createFakeImageStore } from './fakes/createFakeImageStore.js'
import { createFakeLocation } from './fakes/createFakeLocation.js'
import { createFakeNetwork } from './fakes/createFakeNetwork.js'
import FakeDateTimePicker from './fakes/FakeDateTimePicker.js'

const IS_PREVIEW = Platform.OS === 'web'

function createPreviewServices(options) {
  return {
    backupFiles: createFakeBackupFiles(options),
    DateTimePicker: FakeDateTimePicker,
    device,
    imageStore: createFakeImageStore(options),
    location: createFakeLocation(options),
    reminders: createFakeReminders(options),
    storage: AsyncStorage,
  }
}

function createNetwork(options) {
  const override = createFakeNetwork(options)
  return {
    getIsConnected: async () => (await override.getIsConnected()) && systemNetwork.getIsConnected(),
    subscribe(listener) {
      const removers = [override, systemNetwork].map((network) => network.subscribe(listener))
      return () => removers.forEach((unsubscribe) => unsubscribe())
    },
  }
}

function getFakeServerUrl(options, clock) {
  const { fakeServerPort, serverMode, isOnline } = options.get()
  // A phone reaches the computer at the Expo dev server's host.
  const host = IS_PREVIEW ? window.location.hostname : Constants.expoConfig.hostUri.split(':')[0]
  const port = fakeServerPort ?? process.env.EXPO_PUBLIC_FAKE_SERVER_PORT
  return `http://${host}:${port}/${isOnline ? serverMode : 'offline'}@${clock.getTimeMs()}`
}

export function createDevServices(options) {
  const clock = { ...systemClock, getTimeMs: () => Date.now() + options.get().clockOffsetMs }
  const getBaseUrl = () => process.env.EXPO_PUBLIC_API_URL || getFakeServerUrl(options, clock)
  return {
    ...(IS_PREVIEW ? createPreviewServices(options) : createServices()),
    api: createApiClient({ getBaseUrl }),
    billing: createFakeBilling(options),
    clock,
    network: createNetwork(options),
  }
}
