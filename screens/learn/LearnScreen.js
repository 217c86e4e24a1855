import { useTranslation } from 'react-i18next'
import { ScrollView, useWindowDimensions } from 'react-native'

import ContinueReadingCard from '../../components/ContinueReadingCard.js'
import IconButton from '../../components/IconButton.js'
import Screen, { SCROLL_PROPS } from '../../components/Screen.js'
import { RAIL_MIN_WINDOW_WIDTH } from '../../components/theme.js'
import TileGrid from '../../components/TileGrid.js'
import { ARTICLES } from '../../content/catalogue.js'
import { CATEGORIES } from '../../domain/learn/taxonomy.js'
import ArticleSearch from './ArticleSearch.js'
import CategoryTile from './CategoryTile.js'

function getColumnCount({ width, fontScale }) {
  if (width >= RAIL_MIN_WINDOW_WIDTH) return 3
  return fontScale > 1.3 ? 1 : 2
}

export default function LearnScreen({ navigation }) {
  const { t } = useTranslation()
  const columnCount = getColumnCount(useWindowDimensions())
  return (
    <Screen
      isTopLevel
      isScrollable={false}
      title={t('common:tabs.Learn')}
      actions={
        <IconButton
          icon="bookmark-outline"
          label={t('learn:bookmarks.title')}
          onPress={() => navigation.navigate('Bookmarks')}
        />
      }
    >
      <ArticleSearch label={t('learn:search.all', { total: ARTICLES.length })}>
        <ScrollView {...SCROLL_PROPS}>
          <ContinueReadingCard />
          <TileGrid
            items={CATEGORIES}
            columnCount={columnCount}
            renderItem={(category) => (
              <CategoryTile
                category={category}
                onPress={() => navigation.navigate('Category', { category })}
              />
            )}
          />
        </ScrollView>
      </ArticleSearch>
    </Screen>
  )
}
