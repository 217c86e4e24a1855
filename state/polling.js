import { useCallback, useEffect, useEffectEvent, useMemo, useRef, useState } from 'react'

import { useIsForeground } from './appState.js'
import { useClock, useNow } from './clock.js'
import { useIsConnected } from './network.js'

/**
 * Calls `load` in the foreground whenever `isDue(timeMs, error)`, which is checked each minute and
 * on return to the app, and also on reconnect. `load` is memoized; a new one starts a new resource
 * and null suspends polling. Returns `{ error, isRefreshing, refresh }`, where `isRefreshing` covers
 * only the user's own `refresh()`.
 */
export function usePolling(load, isDue = () => true) {
  const { getTimeMs } = useClock()
  const minuteMs = useNow()
  const isForeground = useIsForeground()
  const isConnected = useIsConnected()
  const wasConnectedRef = useRef(isConnected)
  const pendingRef = useRef(null)
  const [failure, setFailure] = useState(null)
  const [isRefreshing, setIsRefreshing] = useState(false)
  const error = failure && failure.load === load ? failure.error : null

  const startLoad = useCallback(() => {
    if (!load) return
    if (pendingRef.current?.load === load) return pendingRef.current.promise
    function finishLoad(nextFailure) {
      if (pendingRef.current?.load !== load) return
      pendingRef.current = null
      setFailure(nextFailure)
    }
    const promise = load().then(
      () => finishLoad(null),
      (loadError) => finishLoad({ load, error: loadError })
    )
    pendingRef.current = { load, promise }
    return promise
  }, [load])

  const loadIfDue = useEffectEvent(() => {
    const hasReconnected = isConnected && !wasConnectedRef.current
    wasConnectedRef.current = isConnected
    if (hasReconnected || isDue(getTimeMs(), error)) startLoad()
  })
  useEffect(() => {
    if (isForeground) loadIfDue()
  }, [load, minuteMs, isForeground, isConnected])

  const refresh = useCallback(async () => {
    setIsRefreshing(true)
    await startLoad()
    setIsRefreshing(false)
  }, [startLoad])

  return useMemo(() => ({ error, isRefreshing, refresh }), [error, isRefreshing, refresh])
}
