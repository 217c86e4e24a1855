import { randomUUID } from 'node:crypto'

import { createFakeBilling } from '../../dev/FakeBilling.js'
import { createFakeBackupFiles } from '../../dev/fakes/createFakeBackupFiles.js'
import { createFakeImageStore } from '../../dev/fakes/createFakeImageStore.js'
import { createFakeLocation } from '../../dev/fakes/createFakeLocation.js'
import { createFakeNetwork } from '../../dev/fakes/createFakeNetwork.js'
import FakeDateTimePicker from '../../dev/fakes/FakeDateTimePicker.js'
import { createFakeApi } from './createFakeApi.js'
import { createFakeReminders } from './createFakeReminders.js'

/** `options` holds the dev options plus `timeZone` and `languageTags`. Time is Jest's fake time. */
export function createFakeServices(options, storage) {
  return {
    api: createFakeApi(options),
    backupFiles: createFakeBackupFiles(options),
    billing: createFakeBilling(options),
    clock: { getTimeMs: () => Date.now(), getTimeZone: () => options.get().timeZone },
    DateTimePicker: FakeDateTimePicker,
    device: {
      createId: randomUUID,
      getLanguageTags: () => options.get().languageTags,
      getUses24HourClock: () => true,
    },
    imageStore: createFakeImageStore(options),
    location: createFakeLocation(options),
    network: createFakeNetwork(options),
    reminders: createFakeReminders(options),
    storage,
  }
}
