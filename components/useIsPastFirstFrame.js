import { useEffect, useState } from 'react'

// Not useDeferredValue: on a slow phone, each clock tick would restart its render.
export function useIsPastFirstFrame() {
  const [isPastFirstFrame, setIsPastFirstFrame] = useState(false)

  useEffect(() => {
    const frameId = requestAnimationFrame(() => setIsPastFirstFrame(true))
    return () => cancelAnimationFrame(frameId)
  }, [])

  return isPastFirstFrame
}
