import { useCallback, useEffect, useSyncExternalStore } from 'react'

import { SECOND_MS } from '../utils/time.js'
import { useIsForeground } from './appState.js'
import { createStateContext } from './createStateContext.js'

const SAVE_RETRY_INTERVAL_MS = 10 * SECOND_MS

export const [StoreProvider, useStore] = createStateContext('Store', function useValue({ store }) {
  const hasUnsavedChanges = useSyncExternalStore(
    store.subscribe,
    () => store.getStatus().hasUnsavedChanges
  )
  const isForeground = useIsForeground()

  useEffect(() => {
    if (!hasUnsavedChanges) return
    if (!isForeground) {
      store.saveChanges()
      return
    }
    const timer = setInterval(store.saveChanges, SAVE_RETRY_INTERVAL_MS)
    return () => clearInterval(timer)
  }, [store, hasUnsavedChanges, isForeground])

  return store
})

/** Returns `[data, updateData]`. `updateData((data) => nextData)` applies at once, then saves. */
export function useRecord(record) {
  const store = useStore()
  const data = useSyncExternalStore(store.subscribe, () => store.getData(record))
  const updateData = useCallback(
    (getNextData) => store.updateRecord(record, getNextData),
    [store, record]
  )
  return [data, updateData]
}
