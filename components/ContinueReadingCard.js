import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { ARTICLES, getArticleTitle } from '../content/catalogue.js'
import { chooseArticleToContinue } from '../domain/learn/reading.js'
import { useArticleLinks } from '../state/articleLinks.js'
import { useArticles } from '../state/articles.js'
import { useLocale } from '../state/language.js'
import Card from './Card.js'
import CoverThumbnail from './CoverThumbnail.js'
import Icon from './Icon.js'
import ProgressBar from './ProgressBar.js'
import Text from './Text.js'

export default function ContinueReadingCard() {
  const { t } = useTranslation()
  const { language } = useLocale()
  const { statesById, getArticleState, readCount } = useArticles()
  const { openArticle, isArticleLocked } = useArticleLinks()
  const unlockedArticles = ARTICLES.filter((article) => !isArticleLocked(article))
  const article = chooseArticleToContinue(unlockedArticles, statesById)
  if (!article) return null

  const { openedAt, scrollPct } = getArticleState(article.id)
  const unopenedLabel = readCount === 0 ? t('learn:startReading') : t('learn:readNext')
  return (
    <Card className="flex-row items-center gap-3" onPress={() => openArticle(article)}>
      <CoverThumbnail category={article.category} />
      <View className="flex-1 gap-1">
        <Text variant="label" tone="accentText">
          {openedAt ? t('learn:continueReading') : unopenedLabel}
        </Text>
        <Text variant="strong">{getArticleTitle(article.id, language)}</Text>
        {openedAt && <ProgressBar fraction={scrollPct / 100} className="mt-0.5" />}
      </View>
      {!openedAt && <Icon name="chevron-forward" size={16} tone="muted" />}
    </Card>
  )
}
