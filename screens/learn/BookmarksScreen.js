import { useTranslation } from 'react-i18next'

import Screen from '../../components/Screen.js'
import StateMessage from '../../components/StateMessage.js'
import { ARTICLES } from '../../content/catalogue.js'
import { useArticles } from '../../state/articles.js'
import ArticleList from './ArticleList.js'

export default function BookmarksScreen({ navigation }) {
  const { t } = useTranslation()
  const { getArticleState } = useArticles()
  return (
    <Screen isScrollable={false} title={t('learn:bookmarks.title')}>
      <ArticleList
        articles={ARTICLES.filter(({ id }) => getArticleState(id).bookmarked)}
        ListEmptyComponent={
          <StateMessage
            icon="bookmark-outline"
            title={t('learn:bookmarks.emptyTitle')}
            message={t('learn:bookmarks.emptyMessage')}
            action={{ label: t('learn:bookmarks.browse'), onPress: () => navigation.goBack() }}
          />
        }
      />
    </Screen>
  )
}
