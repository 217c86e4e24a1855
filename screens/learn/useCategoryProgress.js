import { useTranslation } from 'react-i18next'

import { listCategoryArticles } from '../../content/catalogue.js'
import { useArticles } from '../../state/articles.js'

/** How much of `category` has been read, as `{ label, fraction }`. */
export function useCategoryProgress(category) {
  const { t } = useTranslation()
  const { getArticleState } = useArticles()
  const articles = listCategoryArticles(category)
  const count = articles.filter(({ id }) => getArticleState(id).readAt).length
  return {
    label: t('learn:readCount', { count, total: articles.length }),
    fraction: count / articles.length,
  }
}
