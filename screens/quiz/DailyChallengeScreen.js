import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import Button from '../../components/Button.js'
import { findQuestion, listQuestions } from '../../content/catalogue.js'
import { getXpPerAnswer } from '../../domain/progress/xp.js'
import {
  createChallenge,
  findChallengeAttempt,
  getChallengeStatus,
} from '../../domain/quiz/challenge.js'
import { useTimeUntilNextChallenge } from '../../state/challenge.js'
import { useClock } from '../../state/clock.js'
import { useEntitlement } from '../../state/entitlement.js'
import { useLocale } from '../../state/language.js'
import { useProgress } from '../../state/progress.js'
import { useServices } from '../../state/services.js'
import QuestionView from './QuestionView.js'
import ResultView from './ResultView.js'
import { useQuestionFlow } from './useQuestionFlow.js'

function ChallengeResult({ flow, date, change, onPlayToday, onDone }) {
  const { t } = useTranslation()
  const { today } = useClock()
  const { progress } = useProgress()
  const duration = useTimeUntilNextChallenge()
  const isNextAvailable = getChallengeStatus(progress, today) === 'available'
  return (
    <ResultView
      title={t('quiz:challenge.title')}
      run={flow}
      change={change}
      xp={findChallengeAttempt(progress, date).xpEarned}
      note={!isNextAvailable && t('quiz:challenge.next', { duration })}
      footer={
        isNextAvailable ? (
          <Button label={t('quiz:challenge.playToday')} onPress={onPlayToday} />
        ) : (
          <Button label={t('common:done')} onPress={onDone} />
        )
      }
    />
  )
}

/** The started challenge, or else today's completed one, or else a new one. */
function useChallenge() {
  const { today, getTimeMs } = useClock()
  const { language } = useLocale()
  const { isPro } = useEntitlement()
  const { progress } = useProgress()
  const [challenge] = useState(() => {
    const attempt = findChallengeAttempt(progress, today)
    // A backup from another version of the app may name a question that this one lacks.
    const hasKnownQuestions = (saved) =>
      saved?.questionIds.every((id) => findQuestion(id, language))
    if (hasKnownQuestions(progress.challenge)) return progress.challenge
    if (hasKnownQuestions(attempt)) return { ...attempt, date: today }
    return createChallenge({
      localDate: today,
      timeMs: getTimeMs(),
      isPro,
      listQuestions: (filter) => listQuestions(filter, language),
    })
  })
  return { challenge, questions: challenge.questionIds.map((id) => findQuestion(id, language)) }
}

function ChallengeRun(resultActions) {
  const { device } = useServices()
  const { saveChallenge } = useProgress()
  const { challenge, questions } = useChallenge()
  const [change, setChange] = useState(null)
  const flow = useQuestionFlow({
    questions,
    initialAnswers: challenge.answers,
    onAnswer: (answers) =>
      setChange(saveChallenge({ ...challenge, answers }, { id: device.createId(), questions })),
  })

  if (flow.isOver) {
    return <ChallengeResult flow={flow} date={challenge.date} change={change} {...resultActions} />
  }
  return (
    <QuestionView
      flow={flow}
      seed={challenge.date}
      xpPerAnswer={getXpPerAnswer({ category: 'daily' })}
    />
  )
}

export default function DailyChallengeScreen({ navigation }) {
  const [runCount, setRunCount] = useState(0)
  return (
    <ChallengeRun
      key={runCount}
      onPlayToday={() => setRunCount(runCount + 1)}
      onDone={() => navigation.goBack()}
    />
  )
}
