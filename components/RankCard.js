import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { getRank } from '../domain/progress/rank.js'
import { useProgress } from '../state/progress.js'
import Card from './Card.js'
import Chip from './Chip.js'
import ProgressBar from './ProgressBar.js'
import Text from './Text.js'

/** The rank, XP bar and streak. */
export default function RankCard({ onPress }) {
  const { t } = useTranslation()
  const { xp, streak } = useProgress().metrics
  const { id, nextId, remainingXp, fraction } = getRank(xp)
  const remaining =
    nextId && t('progress:remaining', { xp: remainingXp, rank: t(`progress:ranks.${nextId}`) })
  return (
    <Card className="gap-3" onPress={onPress} accessibilityHint={t('progress:title')}>
      <View className="flex-row items-center gap-3">
        <View className="flex-1 gap-0.5">
          <Text variant="heading">{t(`progress:ranks.${id}`)}</Text>
          <Text variant="caption" tone="muted">
            {[t('progress:xp', { xp }), remaining].filter(Boolean).join(' · ')}
          </Text>
        </View>
        <Chip
          accessible
          aria-label={t('progress:streakDays', { count: streak })}
          icon="flame"
          tone={streak > 0 ? 'warning' : 'secondary'}
          label={t('progress:days', { count: streak })}
        />
      </View>
      <ProgressBar fraction={fraction} />
    </Card>
  )
}
