import { useTranslation } from 'react-i18next'
import { FlatList } from 'react-native'

import ArticleRow from '../../components/ArticleRow.js'
import Card from '../../components/Card.js'
import CoverThumbnail from '../../components/CoverThumbnail.js'
import { SCROLL_PROPS } from '../../components/Screen.js'
import Text from '../../components/Text.js'
import { useArticleLinks } from '../../state/articleLinks.js'

/** Articles of any category. `getExcerpt(article)` is shown only for an unlocked article. */
export default function ArticleList({ articles, getExcerpt, ...listProps }) {
  const { t } = useTranslation()
  const links = useArticleLinks()

  function renderArticle({ item: article }) {
    const excerpt = links.isArticleLocked(article) ? null : getExcerpt?.(article)
    return (
      <Card isPadded={false}>
        <ArticleRow
          article={article}
          links={links}
          leading={<CoverThumbnail category={article.category} />}
          detail={t(`common:categories.${article.category}`)}
        />
        {excerpt && (
          <Text variant="caption" tone="secondary" numberOfLines={3} className="mx-4 mb-3">
            {excerpt}
          </Text>
        )}
      </Card>
    )
  }

  return (
    <FlatList
      {...SCROLL_PROPS}
      keyboardDismissMode="on-drag"
      initialNumToRender={7}
      windowSize={5}
      data={articles}
      renderItem={renderArticle}
      {...listProps}
    />
  )
}
