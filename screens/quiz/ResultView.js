import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import Backdrop from '../../components/Backdrop.js'
import Chip from '../../components/Chip.js'
import { COVERS } from '../../components/covers.js'
import FadeIn from '../../components/FadeIn.js'
import ProgressRing from '../../components/ProgressRing.js'
import RankCard from '../../components/RankCard.js'
import Screen from '../../components/Screen.js'
import Text from '../../components/Text.js'
import { countCorrectAnswers, listMissedQuestions } from '../../domain/progress/recordQuiz.js'
import MissedQuestions from './MissedQuestions.js'
import Rewards from './Rewards.js'
import { useCountUp } from './useCountUp.js'

function getVerdict(fraction) {
  if (fraction === 1) return 'perfect'
  if (fraction >= 0.8) return 'great'
  return fraction >= 0.5 ? 'good' : 'low'
}

function EarnedXp({ xp }) {
  const { t } = useTranslation()
  return <Chip icon="flash" label={t('quiz:result.earnedXp', { xp: useCountUp(xp) })} />
}

/**
 * The score of `run` (`{ questions, answers }`). `xp` is omitted for practice, and `change` is the
 * progress `{ before, after }` when the run has just been credited.
 */
export default function ResultView({ title, run, xp, note, change, footer }) {
  const { t } = useTranslation()
  const correctCount = countCorrectAnswers(run)
  const total = run.questions.length
  return (
    <Screen
      isModal
      title={title}
      footer={footer}
      backdrop={<Backdrop source={COVERS[run.questions[0].category]} opacities={[0.6, 0.8, 1]} />}
    >
      <FadeIn>
        <View className="items-center gap-3 py-3">
          <ProgressRing size={148} strokeWidth={10} fraction={correctCount / total}>
            <Text
              variant="hero"
              isNumeric
              aria-label={t('quiz:result.score', { count: correctCount, total })}
            >
              {correctCount}
              <Text variant="title" tone="muted">
                /{total}
              </Text>
            </Text>
          </ProgressRing>
          <Text variant="display" className="text-center">
            {t(`quiz:result.verdicts.${getVerdict(correctCount / total)}`)}
          </Text>
          {xp !== undefined && <EarnedXp xp={xp} />}
          {note && (
            <Text variant="caption" tone="muted" className="text-center">
              {note}
            </Text>
          )}
        </View>
      </FadeIn>
      {xp !== undefined && <RankCard />}
      {change && <Rewards {...change} />}
      <MissedQuestions questions={listMissedQuestions(run)} />
    </Screen>
  )
}
