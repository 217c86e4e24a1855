import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import Button from '../../components/Button.js'
import LeaveConfirmation from '../../components/LeaveConfirmation.js'
import LockedScreen from '../../components/LockedScreen.js'
import NotFoundScreen from '../../components/NotFoundScreen.js'
import { listQuestions } from '../../content/catalogue.js'
import { CATEGORIES, LEVELS } from '../../domain/learn/taxonomy.js'
import { getXpPerAnswer, isPerfectQuiz, PERFECT_QUIZ_BONUS_XP } from '../../domain/progress/xp.js'
import { selectQuestions } from '../../domain/quiz/selection.js'
import { useAccess } from '../../state/access.js'
import { useLocale } from '../../state/language.js'
import { useProgress } from '../../state/progress.js'
import { useServices } from '../../state/services.js'
import QuestionView from './QuestionView.js'
import ResultView from './ResultView.js'
import { useQuestionFlow } from './useQuestionFlow.js'

function QuizRun({ category, level, title, onRetry, onDone }) {
  const { t } = useTranslation()
  const { language } = useLocale()
  const { clock, device } = useServices()
  const { progress, finishQuiz } = useProgress()
  const [change, setChange] = useState(null)
  const [run] = useState(() => {
    const id = device.createId()
    const questions = selectQuestions(
      listQuestions({ category, level }, language),
      progress.lastSeen,
      id
    )
    return { id, category, level, questions, startedAt: new Date(clock.getTimeMs()).toISOString() }
  })
  const flow = useQuestionFlow({
    questions: run.questions,
    // Credited at the last answer, so closing the app before the result loses nothing.
    onAnswer(answers) {
      if (answers.length === run.questions.length) setChange(finishQuiz({ ...run, answers }))
    },
  })

  if (flow.isOver) {
    const attempt = change.after.attempts.at(-1)
    return (
      <ResultView
        title={title}
        run={flow}
        change={change}
        xp={attempt.xpEarned}
        note={isPerfectQuiz(attempt) && t('quiz:result.bonus', { xp: PERFECT_QUIZ_BONUS_XP })}
        footer={
          <View className="flex-row gap-3">
            <Button
              className="flex-1"
              variant="secondary"
              label={t('common:done')}
              onPress={onDone}
            />
            <Button
              className="flex-1"
              icon="refresh"
              label={t('quiz:result.retry')}
              onPress={onRetry}
            />
          </View>
        }
      />
    )
  }
  return (
    <>
      <QuestionView flow={flow} seed={run.id} xpPerAnswer={getXpPerAnswer(run)} />
      <LeaveConfirmation
        isEnabled={!change}
        title={t('quiz:leave.title')}
        message={t('quiz:leave.message')}
        confirmLabel={t('quiz:leave.confirm')}
        cancelLabel={t('quiz:leave.cancel')}
      />
    </>
  )
}

export default function QuizRunScreen({ navigation, route }) {
  const { t } = useTranslation()
  const { isLocked } = useAccess()
  const [runCount, setRunCount] = useState(0)
  const { category, level } = route.params
  if (!CATEGORIES.includes(category) || !LEVELS.includes(level)) return <NotFoundScreen />

  const title = `${t(`common:categories.${category}`)} · ${t(`common:levels.${level}`)}`
  if (isLocked('level', level)) return <LockedScreen title={title} category={category} />
  return (
    <QuizRun
      key={`${category}/${level}/${runCount}`}
      category={category}
      level={level}
      title={title}
      onRetry={() => setRunCount(runCount + 1)}
      onDone={() => navigation.goBack()}
    />
  )
}
