import { SECOND_MS } from '../../utils/time.js'

export const READ_SCROLL_PERCENT = 60
export const READ_DURATION_MS = 30 * SECOND_MS
const FINISHED_SCROLL_PERCENT = 90

export const UNOPENED_ARTICLE_STATE = {
  readAt: null,
  openedAt: null,
  bookmarked: false,
  scrollPct: 0,
}

/** 0 at the top and 100 at the end. An article that fits the viewport is at 100. */
export function getScrollPercent({ offset, contentHeight, viewportHeight }) {
  const maxOffset = contentHeight - viewportHeight
  if (maxOffset <= 0) return 100
  return Math.max(0, Math.min(100, (100 * offset) / maxOffset))
}

export function isFinished({ scrollPct }) {
  return scrollPct >= FINISHED_SCROLL_PERCENT
}

/** The most recently opened unfinished article, or else the first unread one after it. */
export function chooseArticleToContinue(articles, statesById) {
  const getOpenedAt = ({ id }) => statesById[id]?.openedAt ?? ''
  const latest = articles.reduce((best, article) =>
    getOpenedAt(article) > getOpenedAt(best) ? article : best
  )
  if (getOpenedAt(latest) && !isFinished(statesById[latest.id])) return latest
  const index = articles.indexOf(latest)
  const following = [...articles.slice(index), ...articles.slice(0, index)]
  return following.find(({ id }) => !statesById[id]?.readAt)
}
