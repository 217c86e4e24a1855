import Skeleton from './Skeleton.js'
import { useIsPastFirstFrame } from './useIsPastFirstFrame.js'

/**
 * Renders costly children just after the screen's first frame, so that navigation starts at once.
 * `skeletonHeight` is a height class such as `h-40`.
 */
export default function Deferred({ skeletonHeight, children }) {
  return useIsPastFirstFrame() ? (
    children
  ) : (
    <Skeleton className={`rounded-card ${skeletonHeight}`} />
  )
}
