import { useTranslation } from 'react-i18next'
import { FlatList, View } from 'react-native'

import ArticleRow from '../../components/ArticleRow.js'
import Backdrop from '../../components/Backdrop.js'
import { COVERS } from '../../components/covers.js'
import NotFoundScreen from '../../components/NotFoundScreen.js'
import ProgressBar from '../../components/ProgressBar.js'
import RowGroup from '../../components/RowGroup.js'
import Screen, { SCROLL_PROPS } from '../../components/Screen.js'
import Section from '../../components/Section.js'
import Text from '../../components/Text.js'
import { listCategoryArticles } from '../../content/catalogue.js'
import { CATEGORIES, LEVELS } from '../../domain/learn/taxonomy.js'
import { useArticleLinks } from '../../state/articleLinks.js'
import ArticleSearch from './ArticleSearch.js'
import { useCategoryProgress } from './useCategoryProgress.js'

function CourseSummary({ category }) {
  const { t } = useTranslation()
  const { label, fraction } = useCategoryProgress(category)
  return (
    <View className="gap-2 pt-2">
      <Text variant="heading">{t(`learn:descriptions.${category}`)}</Text>
      <Text variant="caption" tone="secondary">
        {label}
      </Text>
      <ProgressBar fraction={fraction} />
    </View>
  )
}

function Course({ category }) {
  const { t } = useTranslation()
  const links = useArticleLinks()
  const articles = listCategoryArticles(category)

  function renderArticle(article) {
    const number = (
      <Text variant="strong" tone="muted" isNumeric className="min-w-5">
        {articles.indexOf(article) + 1}
      </Text>
    )
    return <ArticleRow key={article.id} article={article} links={links} leading={number} />
  }

  return (
    <FlatList
      {...SCROLL_PROPS}
      data={LEVELS}
      initialNumToRender={2}
      ListHeaderComponent={<CourseSummary category={category} />}
      renderItem={({ item: level }) => (
        <Section title={t(`common:levels.${level}`)}>
          <RowGroup>
            {articles.filter((article) => article.level === level).map(renderArticle)}
          </RowGroup>
        </Section>
      )}
    />
  )
}

export default function CategoryScreen({ route }) {
  const { t } = useTranslation()
  const { category } = route.params
  if (!CATEGORIES.includes(category)) return <NotFoundScreen />
  return (
    <Screen
      isScrollable={false}
      title={t(`common:categories.${category}`)}
      backdrop={<Backdrop source={COVERS[category]} />}
    >
      <ArticleSearch label={t('learn:search.category')} category={category}>
        <Course category={category} />
      </ArticleSearch>
    </Screen>
  )
}
