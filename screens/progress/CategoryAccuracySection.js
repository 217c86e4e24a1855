import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import Card from '../../components/Card.js'
import Section from '../../components/Section.js'
import { CATEGORIES } from '../../domain/learn/taxonomy.js'
import { getAccuracyPercent } from '../../domain/progress/missions.js'
import { useLocale } from '../../state/language.js'
import { useProgress } from '../../state/progress.js'
import Meter from './Meter.js'

export default function CategoryAccuracySection() {
  const { t } = useTranslation()
  const { formatPercent } = useLocale()
  const { categoryTotals } = useProgress().progress

  function renderCategory(category) {
    const totals = categoryTotals[category]
    const fraction = totals ? getAccuracyPercent(totals) / 100 : 0
    return (
      <View key={category} accessible>
        <Meter
          title={t(`common:categories.${category}`)}
          value={totals ? formatPercent(fraction) : t('progress:notPlayed')}
          fraction={fraction}
        />
      </View>
    )
  }

  return (
    <Section title={t('progress:accuracyByCategory')}>
      <Card className="gap-4">{CATEGORIES.map(renderCategory)}</Card>
    </Section>
  )
}
