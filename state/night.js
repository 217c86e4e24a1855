import { useMemo } from 'react'

import { findVisiblePasses } from '../domain/orbit/passes.js'
import { getNightConditions } from '../domain/sky/conditions.js'
import { getTonightDate } from '../domain/sky/night.js'
import { DAY_MS } from '../utils/time.js'
import { useClock, useClockValue } from './clock.js'
import { useIssOrbit } from './iss.js'

// Farther from the epoch of the orbit, the time of a pass can be wrong by minutes.
const MAXIMUM_PASS_PREDICTION_MS = 8 * DAY_MS

/** The date of tonight at `location`; today's date when `location` is `null`. */
export function useTonightDate(location) {
  const { today } = useClock()
  return useClockValue((timeMs) => (location ? getTonightDate(timeMs, location) : today))
}

/** Memoized `getNightConditions`; `null` when `location` is. */
export function useNightConditions(nightDate, location) {
  const { latitude, longitude, timeZone } = location ?? {}
  return useMemo(
    () => (timeZone ? getNightConditions(nightDate, { latitude, longitude, timeZone }) : null),
    [nightDate, latitude, longitude, timeZone]
  )
}

/** The visible ISS passes of the night; empty when the orbit cannot predict them. */
export function useNightPasses(conditions) {
  const { orbit } = useIssOrbit()
  return useMemo(() => {
    if (!orbit || !conditions) return []
    const { bounds, location } = conditions
    if (Math.abs(bounds.startMs - orbit.epochMs) > MAXIMUM_PASS_PREDICTION_MS) return []
    return findVisiblePasses(orbit, location, bounds.startMs, bounds.endMs)
  }, [orbit, conditions])
}
