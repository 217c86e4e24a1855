import { useCallback } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, View } from 'react-native'
import Animated, { useAnimatedStyle } from 'react-native-reanimated'

import Backdrop from '../../components/Backdrop.js'
import Button from '../../components/Button.js'
import Chip from '../../components/Chip.js'
import { COVERS } from '../../components/covers.js'
import IconButton from '../../components/IconButton.js'
import LockedScreen from '../../components/LockedScreen.js'
import NotFoundScreen from '../../components/NotFoundScreen.js'
import Screen from '../../components/Screen.js'
import Text from '../../components/Text.js'
import { useTheme } from '../../components/ThemeProvider.js'
import { findArticle, getArticleBlocks, getArticleTitle } from '../../content/catalogue.js'
import { useArticleLinks } from '../../state/articleLinks.js'
import { useArticles } from '../../state/articles.js'
import { useLocale } from '../../state/language.js'
import ArticleBody from './ArticleBody.js'
import ArticleFooter from './ArticleFooter.js'
import { useReadingPosition } from './useReadingPosition.js'
import { useReadingTime } from './useReadingTime.js'

const COVER_FADE_END_PERCENT = 8

function ReadingProgressBar({ scrollPercent }) {
  const { colors } = useTheme()
  const scaleStyle = useAnimatedStyle(() => ({
    transform: [{ scaleX: scrollPercent.get() / 100 }],
  }))
  const barStyle = { height: 2, backgroundColor: colors.accentText, transformOrigin: 'left' }
  return <Animated.View style={[barStyle, scaleStyle]} />
}

// Gone before the body text scrolls over it.
function FadingCover({ category, scrollPercent }) {
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: Math.max(0, 1 - scrollPercent.get() / COVER_FADE_END_PERCENT),
  }))
  return (
    <Animated.View style={fadeStyle}>
      <Backdrop source={COVERS[category]} height={320} opacities={[0.15, 0.65, 1]} />
    </Animated.View>
  )
}

function ArticleActions({ articleId }) {
  const { t } = useTranslation()
  const { getArticleState, toggleBookmark } = useArticles()
  const { bookmarked, readAt } = getArticleState(articleId)
  return (
    <>
      {readAt && <Chip icon="checkmark" label={t('learn:read')} />}
      <IconButton
        icon={bookmarked ? 'bookmark' : 'bookmark-outline'}
        tone={bookmarked ? 'accentText' : 'primary'}
        label={bookmarked ? t('learn:reader.removeBookmark') : t('learn:reader.addBookmark')}
        onPress={() => toggleBookmark(articleId)}
      />
    </>
  )
}

function Reader({ article, title, isFromQuiz, openArticle, onBack }) {
  const { t } = useTranslation()
  const { language } = useLocale()
  const { id, category, level, minutes } = article
  const { scrollProps, scrollPercent } = useReadingPosition(id)
  useReadingTime(id)
  const openLink = useCallback(
    (articleId) => openArticle(findArticle(articleId), { isFromQuiz }),
    [openArticle, isFromQuiz]
  )

  return (
    <Screen
      isScrollable={false}
      backdrop={<FadingCover category={category} scrollPercent={scrollPercent} />}
      actions={<ArticleActions articleId={id} />}
    >
      <ReadingProgressBar scrollPercent={scrollPercent} />
      <ScrollView testID="article-scroll" indicatorStyle="white" {...scrollProps}>
        <View className="w-full max-w-[640px] gap-5 self-center px-5 pb-14 pt-20">
          <View className="gap-2">
            <Text variant="label" tone="accentText">
              {t(`common:categories.${category}`)} · {t(`common:levels.${level}`)}
            </Text>
            <Text variant="value" role="heading" style={{ fontSize: 28, lineHeight: 34 }}>
              {title}
            </Text>
            <Text variant="caption" tone="secondary">
              {t('learn:reader.readingTime', { minutes })}
            </Text>
          </View>
          <ArticleBody blocks={getArticleBlocks(article, language)} onOpenLink={openLink} />
          {isFromQuiz ? (
            <Button label={t('common:done')} onPress={onBack} />
          ) : (
            <ArticleFooter article={article} />
          )}
        </View>
      </ScrollView>
    </Screen>
  )
}

export default function ArticleScreen({ navigation, route }) {
  const { language } = useLocale()
  const { openArticle, isArticleLocked } = useArticleLinks()
  const article = findArticle(route.params.articleId)
  if (!article) return <NotFoundScreen />
  const title = getArticleTitle(article.id, language)
  if (isArticleLocked(article)) return <LockedScreen title={title} category={article.category} />
  return (
    <Reader
      key={article.id}
      article={article}
      title={title}
      isFromQuiz={route.params.isFromQuiz}
      openArticle={openArticle}
      onBack={() => navigation.goBack()}
    />
  )
}
