import { useNavigation } from '@react-navigation/native'
import { useCallback } from 'react'

import { useAccess } from './access.js'

/** `openArticle(article, params?)` opens the reader, through the Paywall when it is locked. */
export function useArticleLinks() {
  const navigation = useNavigation()
  const { isLocked, openItem } = useAccess()
  const openArticle = useCallback(
    (article, params) =>
      openItem('article', article, () =>
        navigation.push('Article', { articleId: article.id, ...params })
      ),
    [navigation, openItem]
  )
  return { openArticle, isArticleLocked: (article) => isLocked('article', article) }
}
