import { useEffect, useState } from 'react'
import { useReducedMotion } from 'react-native-reanimated'

const STEP_COUNT = 20
const STEP_DURATION_MS = 35

/** Rises from 0 to `target`, or is `target` at once under reduced motion. */
export function useCountUp(target) {
  const isMotionReduced = useReducedMotion()
  const [step, setStep] = useState(isMotionReduced ? STEP_COUNT : 0)

  const isCounting = step < STEP_COUNT
  useEffect(() => {
    if (!isCounting) return
    const timer = setInterval(() => setStep((current) => current + 1), STEP_DURATION_MS)
    return () => clearInterval(timer)
  }, [isCounting])

  return isCounting ? Math.round((target * step) / STEP_COUNT) : target
}
