import { useMemo } from 'react'

import { UNOPENED_ARTICLE_STATE } from '../domain/learn/reading.js'
import { createStateContext } from './createStateContext.js'
import { articlesRecord } from './records/articlesRecord.js'
import { useServices } from './services.js'
import { useRecord } from './storage.js'

export function createArticleActions(updateData, clock) {
  const getIsoTime = () => new Date(clock.getTimeMs()).toISOString()

  function updateArticle(articleId, getChanges) {
    return updateData((statesById) => {
      const state = statesById[articleId] ?? UNOPENED_ARTICLE_STATE
      const changes = getChanges(state)
      const isUnchanged = Object.keys(changes).every((field) => changes[field] === state[field])
      return isUnchanged ? statesById : { ...statesById, [articleId]: { ...state, ...changes } }
    })
  }

  return {
    markOpened: (id) => updateArticle(id, () => ({ openedAt: getIsoTime() })),
    markRead: (id) => updateArticle(id, ({ readAt }) => ({ readAt: readAt ?? getIsoTime() })),
    saveScrollPercent: (id, percent) =>
      updateArticle(id, () => ({ scrollPct: Math.round(percent) })),
    toggleBookmark: (id) => updateArticle(id, ({ bookmarked }) => ({ bookmarked: !bookmarked })),
  }
}

export const [ArticlesProvider, useArticles] = createStateContext('Articles', function useValue() {
  const { clock } = useServices()
  const [statesById, updateData] = useRecord(articlesRecord)
  const actions = useMemo(() => createArticleActions(updateData, clock), [updateData, clock])
  return useMemo(
    () => ({
      ...actions,
      statesById,
      getArticleState: (id) => statesById[id] ?? UNOPENED_ARTICLE_STATE,
      readCount: Object.values(statesById).filter(({ readAt }) => readAt).length,
    }),
    [actions, statesById]
  )
})
