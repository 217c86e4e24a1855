import { useDeferredValue, useMemo, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import SearchField from '../../components/SearchField.js'
import StateMessage from '../../components/StateMessage.js'
import Text from '../../components/Text.js'
import { getArticleBlocks, searchArticles } from '../../content/catalogue.js'
import { findExcerpt } from '../../domain/learn/search.js'
import { useLocale } from '../../state/language.js'
import ArticleList from './ArticleList.js'

function SearchResults({ query, category, onClear }) {
  const { t } = useTranslation()
  const { language } = useLocale()
  const articles = useMemo(
    () =>
      searchArticles(query, language).filter(
        (article) => !category || article.category === category
      ),
    [query, language, category]
  )
  const resultCount = (
    <Text variant="label" aria-live="polite">
      {t('learn:search.resultCount', { count: articles.length })}
    </Text>
  )
  return (
    <ArticleList
      articles={articles}
      getExcerpt={(article) => findExcerpt(getArticleBlocks(article, language), query)}
      ListHeaderComponent={articles.length > 0 ? resultCount : null}
      ListEmptyComponent={
        <StateMessage
          icon="search"
          title={t('learn:search.emptyTitle')}
          message={t('learn:search.emptyMessage', { query })}
          action={{ label: t('learn:search.showAll'), onPress: onClear }}
        />
      }
    />
  )
}

/** A search field above `children`, which its results replace. `category` limits the search. */
export default function ArticleSearch({ label, category, children }) {
  const [text, setText] = useState('')
  const query = useDeferredValue(text.trim())
  return (
    <>
      <View className="w-full max-w-content self-center px-4 pb-2">
        <SearchField label={label} value={text} onChangeText={setText} />
      </View>
      {query ? (
        <SearchResults query={query} category={category} onClear={() => setText('')} />
      ) : (
        children
      )}
    </>
  )
}
