import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { getXpPerAnswer } from '../domain/progress/xp.js'
import { CHALLENGE_LENGTH, getChallengeStatus } from '../domain/quiz/challenge.js'
import { useTimeUntilNextChallenge } from '../state/challenge.js'
import { useClock } from '../state/clock.js'
import { useLocale } from '../state/language.js'
import { useProgress } from '../state/progress.js'
import Card from './Card.js'
import Icon from './Icon.js'
import Text from './Text.js'

const MAX_CHALLENGE_XP = CHALLENGE_LENGTH * getXpPerAnswer({ category: 'daily' })

export default function ChallengeCard() {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { today } = useClock()
  const { formatDate } = useLocale()
  const { progress } = useProgress()
  const duration = useTimeUntilNextChallenge()
  const status = getChallengeStatus(progress, today)
  const isCompleted = status === 'completed'
  const detail = t(`quiz:challenge.status.${status}`, {
    duration,
    total: CHALLENGE_LENGTH,
    xp: MAX_CHALLENGE_XP,
    answered: progress.challenge?.answers.length,
  })
  return (
    <Card
      className="flex-row items-center gap-3"
      onPress={() => navigation.navigate('DailyChallenge')}
    >
      <Icon name={isCompleted ? 'checkmark-circle' : 'flash'} size={24} tone="accentText" />
      <View className="flex-1 gap-0.5">
        <Text variant="heading">{t('quiz:challenge.title')}</Text>
        <Text variant="caption" tone="muted">
          {formatDate(progress.challenge?.date ?? today, 'dayMonth')} · {detail}
        </Text>
      </View>
      {isCompleted ? (
        <Icon name="chevron-forward" size={16} tone="muted" />
      ) : (
        <View className="min-h-11 justify-center rounded-button border border-accent-text/40 bg-accent px-4">
          <Text variant="strong" tone="onAccent" maxFontSizeMultiplier={1.3}>
            {status === 'started' ? t('quiz:challenge.resume') : t('quiz:challenge.play')}
          </Text>
        </View>
      )}
    </Card>
  )
}
