import { useState, useSyncExternalStore } from 'react'
import { useReducedMotion } from 'react-native-reanimated'

import { createSimulation } from '../../domain/solar-system/simulation.js'
import { useClock } from '../../state/clock.js'

export function useSimulation() {
  const { getTimeMs } = useClock()
  const isMotionReduced = useReducedMotion()
  const [simulation] = useState(() =>
    createSimulation({ startTimeMs: getTimeMs(), isMotionReduced })
  )
  return simulation
}

/** The component renders only when the primitive that `getValue` returns has changed. */
export function useSimulationValue(simulation, getValue) {
  return useSyncExternalStore(simulation.subscribe, getValue)
}
