import { useTranslation } from 'react-i18next'
import { FlatList } from 'react-native'

import Screen, { SCROLL_PROPS } from '../../components/Screen.js'
import ActivitySection from './ActivitySection.js'
import BadgeSection from './BadgeSection.js'
import CategoryAccuracySection from './CategoryAccuracySection.js'
import MissionSection from './MissionSection.js'
import ProgressSummary from './ProgressSummary.js'

const SECTIONS = [
  ProgressSummary,
  BadgeSection,
  MissionSection,
  CategoryAccuracySection,
  ActivitySection,
]

export default function ProgressScreen() {
  const { t } = useTranslation()
  return (
    <Screen isScrollable={false} title={t('progress:title')}>
      <FlatList
        {...SCROLL_PROPS}
        data={SECTIONS}
        initialNumToRender={3}
        renderItem={({ item: Section }) => <Section />}
      />
    </Screen>
  )
}
