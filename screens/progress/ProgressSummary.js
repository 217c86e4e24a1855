import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import Card from '../../components/Card.js'
import ProgressRing from '../../components/ProgressRing.js'
import Text from '../../components/Text.js'
import ValueStrip from '../../components/ValueStrip.js'
import { getAccuracyPercent } from '../../domain/progress/missions.js'
import { getRank, RANKS } from '../../domain/progress/rank.js'
import { useLocale } from '../../state/language.js'
import { useProgress } from '../../state/progress.js'

export default function ProgressSummary() {
  const { t } = useTranslation()
  const { formatNumber, formatPercent } = useLocale()
  const { metrics } = useProgress()
  const { id, number, nextId, remainingXp, fraction } = getRank(metrics.xp)
  const accuracy = metrics.answerCount > 0 ? formatPercent(getAccuracyPercent(metrics) / 100) : '–'
  return (
    <View className="gap-3">
      <Card accessible className="flex-row flex-wrap items-center gap-4">
        <ProgressRing size={100} fraction={fraction}>
          <Text
            variant={metrics.xp < 100_000 ? 'title' : 'heading'}
            isNumeric
            maxFontSizeMultiplier={1}
          >
            {formatNumber(metrics.xp)}
          </Text>
          <Text variant="label" maxFontSizeMultiplier={1}>
            {t('progress:xpUnit')}
          </Text>
        </ProgressRing>
        <View className="min-w-[136px] flex-1">
          <Text variant="label">{t('progress:rankNumber', { number, total: RANKS.length })}</Text>
          <Text variant="display" style={{ fontSize: 26 }}>
            {t(`progress:ranks.${id}`)}
          </Text>
          <Text variant="caption" tone="muted">
            {nextId
              ? t('progress:remaining', { xp: remainingXp, rank: t(`progress:ranks.${nextId}`) })
              : t('progress:topRank')}
          </Text>
        </View>
      </Card>
      <ValueStrip
        items={[
          { label: t('progress:streak'), value: t('progress:days', { count: metrics.streak }) },
          {
            label: t('progress:bestStreak'),
            value: t('progress:days', { count: metrics.bestStreak }),
          },
          { label: t('progress:accuracy'), value: accuracy },
        ]}
      />
    </View>
  )
}
