import { useTranslation } from 'react-i18next'
import { ScrollView, View } from 'react-native'

import Button from '../../components/Button.js'
import FadeIn from '../../components/FadeIn.js'
import Icon from '../../components/Icon.js'
import Text from '../../components/Text.js'
import { MAX_CONTENT_WIDTH } from '../../components/theme.js'
import { useAnnouncement } from '../../components/useAnnouncement.js'
import ArticleLink from './ArticleLink.js'

const PANEL_STYLE = {
  width: '100%',
  maxWidth: MAX_CONTENT_WIDTH,
  maxHeight: '56%',
  alignSelf: 'center',
}

export default function FeedbackPanel({ question, isCorrect, isLast, onContinue }) {
  const { t } = useTranslation()
  const { explanation, articleId } = question
  const verdict = isCorrect ? t('quiz:correct') : t('quiz:wrong')
  const tone = isCorrect ? 'accentText' : 'error'

  useAnnouncement(`${verdict}. ${explanation}`)

  return (
    <FadeIn style={PANEL_STYLE}>
      <View className="mx-2 mb-2 shrink gap-1 rounded-sheet border border-divider bg-panel p-4">
        <ScrollView indicatorStyle="white" persistentScrollbar>
          <View className="mb-1.5 flex-row items-center gap-2">
            <Icon name={isCorrect ? 'checkmark-circle' : 'close-circle-outline'} tone={tone} />
            <Text variant="heading" tone={tone}>
              {verdict}
            </Text>
          </View>
          <Text tone="secondary">{explanation}</Text>
          <ArticleLink articleId={articleId} />
        </ScrollView>
        <Button label={isLast ? t('quiz:seeResult') : t('common:continue')} onPress={onContinue} />
      </View>
    </FadeIn>
  )
}
