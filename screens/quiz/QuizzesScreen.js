import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import ChallengeCard from '../../components/ChallengeCard.js'
import Chip from '../../components/Chip.js'
import IconButton from '../../components/IconButton.js'
import Row from '../../components/Row.js'
import RowGroup from '../../components/RowGroup.js'
import Screen from '../../components/Screen.js'
import Section from '../../components/Section.js'
import { CATEGORIES } from '../../domain/learn/taxonomy.js'
import CategoryPicker from './CategoryPicker.js'
import LevelList from './LevelList.js'
import { useReviews } from './useReviews.js'

export default function QuizzesScreen({ navigation }) {
  const { t } = useTranslation()
  const [category, setCategory] = useState(CATEGORIES[0])
  const dueCount = useReviews().dueQuestionIds.length
  return (
    <Screen
      isTopLevel
      title={t('common:tabs.Quizzes')}
      actions={
        <IconButton
          icon="trophy-outline"
          label={t('progress:title')}
          onPress={() => navigation.navigate('Progress')}
        />
      }
    >
      <ChallengeCard />
      <RowGroup>
        <Row
          icon="repeat"
          title={t('quiz:review.title')}
          subtitle={dueCount > 0 ? t('quiz:review.invitation') : t('quiz:review.nothingDue')}
          trailing={
            dueCount > 0 ? (
              <Chip tone="warning" label={t('quiz:review.dueCount', { count: dueCount })} />
            ) : null
          }
          onPress={() => navigation.navigate('Review')}
        />
      </RowGroup>
      <Section title={t('quiz:chooseCategory')}>
        <CategoryPicker value={category} onChange={setCategory} />
      </Section>
      <Section title={t('quiz:chooseLevel', { category: t(`common:categories.${category}`) })}>
        <LevelList category={category} />
      </Section>
    </Screen>
  )
}
