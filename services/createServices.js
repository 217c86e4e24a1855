import AsyncStorage from '@react-native-async-storage/async-storage'

import NativeDateTimePicker from '../components/NativeDateTimePicker.js'
import { createApiClient } from './apiClient.js'
import { backupFiles } from './backupFiles.js'
import { createBilling } from './billing.js'
import { clock, device } from './device.js'
import { imageStore } from './imageStore.js'
import { location } from './location.js'
import { network } from './network.js'
import { createReminders } from './reminders.js'

/** The adapters through which the app reaches the phone and the server. */
export function createServices() {
  return {
    api: createApiClient({ getBaseUrl: () => process.env.EXPO_PUBLIC_API_URL }),
    backupFiles,
    billing: createBilling(),
    clock,
    DateTimePicker: NativeDateTimePicker,
    device,
    imageStore,
    location,
    network,
    reminders: createReminders(),
    storage: AsyncStorage,
  }
}
