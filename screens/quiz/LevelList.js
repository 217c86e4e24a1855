import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import Icon from '../../components/Icon.js'
import ProChip from '../../components/ProChip.js'
import Row from '../../components/Row.js'
import RowGroup from '../../components/RowGroup.js'
import { LEVELS } from '../../domain/learn/taxonomy.js'
import { getXpPerAnswer } from '../../domain/progress/xp.js'
import { QUIZ_LENGTH } from '../../domain/quiz/selection.js'
import { useAccess } from '../../state/access.js'
import { useProgress } from '../../state/progress.js'

function DifficultyBars({ levelIndex }) {
  return (
    <View aria-hidden className="flex-row items-end gap-0.5">
      {LEVELS.map((level, index) => (
        <View
          key={level}
          className={`w-1 rounded-full ${index <= levelIndex ? 'bg-accent-text' : 'bg-track'}`}
          style={{ height: 8 + index * 4 }}
        />
      ))}
    </View>
  )
}

export default function LevelList({ category }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { isLocked, openItem } = useAccess()
  const { bestScores } = useProgress().progress

  function renderLevel(level, index) {
    const bestScore = bestScores[`${category}/${level}`]
    const facts = [
      t('quiz:xpPerAnswer', { xp: getXpPerAnswer({ category, level }) }),
      bestScore !== undefined && t('quiz:bestScore', { score: bestScore, total: QUIZ_LENGTH }),
    ]
    return (
      <Row
        key={level}
        leading={<DifficultyBars levelIndex={index} />}
        title={t(`common:levels.${level}`)}
        subtitle={facts.filter(Boolean).join(' · ')}
        trailing={
          isLocked('level', level) ? (
            <ProChip />
          ) : (
            <Icon name="play-circle" size={30} tone="accentText" />
          )
        }
        onPress={() =>
          openItem('level', level, () => navigation.navigate('QuizRun', { category, level }))
        }
      />
    )
  }

  return <RowGroup>{LEVELS.map(renderLevel)}</RowGroup>
}
