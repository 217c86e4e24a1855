import { useEffect, useState } from 'react'

import Skeleton from './Skeleton.js'

/**
 * Renders costly children just after the screen's first frame, so that navigation starts at once.
 * `skeletonHeight` is a height class such as `h-40`.
 */
export default function Deferred({ skeletonHeight, children }) {
  const [isReady, setIsReady] = useState(false)

  // Not useDeferredValue: on a slow phone, each clock tick would restart its render.
  useEffect(() => {
    const frameId = requestAnimationFrame(() => setIsReady(true))
    return () => cancelAnimationFrame(frameId)
  }, [])

  return isReady ? children : <Skeleton className={`rounded-card ${skeletonHeight}`} />
}
