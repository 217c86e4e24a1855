import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import Card from '../../components/Card.js'
import Icon from '../../components/Icon.js'
import Section from '../../components/Section.js'
import Text from '../../components/Text.js'
import ArticleLink from './ArticleLink.js'

export default function MissedQuestions({ questions }) {
  const { t } = useTranslation()
  if (questions.length === 0) return null
  return (
    <Section title={t('quiz:result.missed')} footnote={t('quiz:result.missedNote')}>
      {questions.map(({ id, prompt, options, correctIndex, explanation, articleId }) => (
        <Card key={id} isPadded={false} className="gap-2 px-4 pb-1 pt-4">
          <Text variant="strong">{prompt}</Text>
          <View
            accessible
            aria-label={t('quiz:option.correct', { text: options[correctIndex] })}
            className="flex-row gap-2"
          >
            <Icon name="checkmark-circle" tone="accentText" />
            <Text className="flex-1">{options[correctIndex]}</Text>
          </View>
          <View>
            <Text variant="caption" tone="muted">
              {explanation}
            </Text>
            <ArticleLink articleId={articleId} />
          </View>
        </Card>
      ))}
    </Section>
  )
}
