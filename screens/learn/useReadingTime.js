import { useEffect, useRef } from 'react'

import { READ_DURATION_MS } from '../../domain/learn/reading.js'
import { useIsVisible } from '../../state/appState.js'
import { useArticles } from '../../state/articles.js'
import { useClock } from '../../state/clock.js'

/** Marks the article as opened, and as read once it has been on screen for long enough. */
export function useReadingTime(articleId) {
  const { markOpened, markRead } = useArticles()
  const { getTimeMs } = useClock()
  const isVisible = useIsVisible()
  const remainingMsRef = useRef(READ_DURATION_MS)

  useEffect(() => {
    if (!isVisible) return
    markOpened(articleId)
    const startTimeMs = getTimeMs()
    const timer = setTimeout(() => markRead(articleId), Math.max(0, remainingMsRef.current))
    return () => {
      clearTimeout(timer)
      remainingMsRef.current -= getTimeMs() - startTimeMs
    }
  }, [articleId, isVisible, getTimeMs, markOpened, markRead])
}
