import { useTranslation } from 'react-i18next'

import { getArticleTitle } from '../content/catalogue.js'
import { useArticles } from '../state/articles.js'
import { useLocale } from '../state/language.js'
import Icon from './Icon.js'
import ProChip from './ProChip.js'
import Row from './Row.js'

/** An article with its read or lock marker. `links` comes from `useArticleLinks`. */
export default function ArticleRow({ article, links, leading, detail }) {
  const { t } = useTranslation()
  const { language } = useLocale()
  const isRead = useArticles().getArticleState(article.id).readAt !== null
  const isLocked = links.isArticleLocked(article)
  const facts = [
    detail,
    t('learn:minutes', { minutes: article.minutes }),
    isRead && t('learn:read'),
  ]
  const readMarker = isRead ? <Icon name="checkmark-circle" size={22} tone="accentText" /> : null
  return (
    <Row
      leading={leading}
      title={getArticleTitle(article.id, language)}
      subtitle={facts.filter(Boolean).join(' · ')}
      trailing={isLocked ? <ProChip /> : readMarker}
      onPress={() => links.openArticle(article)}
    />
  )
}
