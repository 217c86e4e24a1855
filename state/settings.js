import { useMemo } from 'react'

import { createStateContext } from './createStateContext.js'
import { settingsRecord } from './records/settingsRecord.js'
import { useRecord } from './storage.js'

/** `{ settings, updateSettings(changes) }` */
export const [SettingsProvider, useSettings] = createStateContext('Settings', function useValue() {
  const [settings, updateData] = useRecord(settingsRecord)
  return useMemo(
    () => ({
      settings,
      updateSettings: (changes) => updateData((data) => ({ ...data, ...changes })),
    }),
    [settings, updateData]
  )
})
