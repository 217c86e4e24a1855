import { useEffect, useRef } from 'react'
import { useSharedValue } from 'react-native-reanimated'

import { getScrollPercent, isFinished, READ_SCROLL_PERCENT } from '../../domain/learn/reading.js'
import { useIsVisible } from '../../state/appState.js'
import { useArticles } from '../../state/articles.js'

const SAVE_DELAY_MS = 1000

/**
 * Restores and saves the scroll position, and marks the article as read at the threshold itself,
 * so that every exit counts, including a killed process.
 */
export function useReadingPosition(articleId) {
  const { getArticleState, markRead, saveScrollPercent } = useArticles()
  const isVisible = useIsVisible()
  const scrollPercent = useSharedValue(0)
  const scrollRef = useRef(null)
  const sizesRef = useRef({ contentHeight: 0, viewportHeight: 0, isRestored: false })
  const pendingSaveRef = useRef(null)
  const savedState = getArticleState(articleId)

  // Leaving the screen or the app saves at once.
  useEffect(() => () => pendingSaveRef.current?.savePercent(), [isVisible])

  function updatePercent(percent) {
    scrollPercent.set(percent)
    if (percent >= READ_SCROLL_PERCENT && !savedState.readAt) markRead(articleId)

    function savePercent() {
      clearTimeout(pendingSaveRef.current.timer)
      pendingSaveRef.current = null
      saveScrollPercent(articleId, percent)
    }
    clearTimeout(pendingSaveRef.current?.timer)
    pendingSaveRef.current = { savePercent, timer: setTimeout(savePercent, SAVE_DELAY_MS) }
  }

  function updateSizes(changes) {
    const { contentHeight, viewportHeight, isRestored } = Object.assign(sizesRef.current, changes)
    if (isRestored || contentHeight === 0 || viewportHeight === 0) return
    sizesRef.current.isRestored = true
    const maxOffset = contentHeight - viewportHeight
    if (maxOffset <= 0) updatePercent(100)
    else if (!isFinished(savedState)) {
      scrollRef.current.scrollTo({ y: (maxOffset * savedState.scrollPct) / 100, animated: false })
    }
  }

  const scrollProps = {
    ref: scrollRef,
    scrollEventThrottle: 32,
    onLayout: ({ nativeEvent }) => updateSizes({ viewportHeight: nativeEvent.layout.height }),
    onContentSizeChange: (_, contentHeight) => updateSizes({ contentHeight }),
    onScroll: ({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) =>
      updatePercent(
        getScrollPercent({
          offset: contentOffset.y,
          contentHeight: contentSize.height,
          viewportHeight: layoutMeasurement.height,
        })
      ),
  }
  return { scrollProps, scrollPercent }
}
