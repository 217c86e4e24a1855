import { useCallback, useMemo, useSyncExternalStore } from 'react'

import { MINUTE_MS } from '../utils/time.js'
import { getLocalDate } from '../utils/timeZone.js'
import { useIsVisible } from './appState.js'
import { createStateContext } from './createStateContext.js'
import { useServices } from './services.js'

/**
 * `selectValue(timeMs)`, re-read at each multiple of `intervalMs` while the component is visible
 * and when it becomes visible. The component renders only when that primitive value changes.
 */
export function useClockValue(selectValue, intervalMs = MINUTE_MS) {
  const { clock } = useServices()
  const isVisible = useIsVisible()
  const subscribe = useCallback(
    (listener) => {
      let timer
      function scheduleTick() {
        timer = setTimeout(
          () => {
            scheduleTick()
            listener()
          },
          intervalMs - (clock.getTimeMs() % intervalMs)
        )
      }
      if (isVisible) scheduleTick()
      return () => clearTimeout(timer)
    },
    [clock, intervalMs, isVisible]
  )
  return useSyncExternalStore(subscribe, () => {
    const timeMs = clock.getTimeMs()
    return selectValue(timeMs - (timeMs % intervalMs))
  })
}

/** The time in epoch milliseconds, rounded down to `intervalMs`. It stops while hidden. */
export function useNow(intervalMs = MINUTE_MS) {
  return useClockValue((timeMs) => timeMs, intervalMs)
}

/** `{ today, timeZone, getTimeMs }`; `today` changes at launch, on foreground and at midnight. */
export const [ClockProvider, useClock] = createStateContext('Clock', function useValue() {
  const { clock } = useServices()
  const timeZone = useClockValue(() => clock.getTimeZone())
  const today = useClockValue((timeMs) => getLocalDate(timeMs, timeZone))
  return useMemo(() => ({ today, timeZone, getTimeMs: clock.getTimeMs }), [today, timeZone, clock])
})
