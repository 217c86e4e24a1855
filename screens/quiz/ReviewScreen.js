import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import Button from '../../components/Button.js'
import Screen from '../../components/Screen.js'
import StateMessage from '../../components/StateMessage.js'
import { findQuestion } from '../../content/catalogue.js'
import { QUIZ_LENGTH } from '../../domain/quiz/selection.js'
import { useClock } from '../../state/clock.js'
import { useLocale } from '../../state/language.js'
import { useProgress } from '../../state/progress.js'
import QuestionView from './QuestionView.js'
import ResultView from './ResultView.js'
import { useQuestionFlow } from './useQuestionFlow.js'
import { useReviews } from './useReviews.js'

function NothingDue({ nextDueDate, onDone }) {
  const { t } = useTranslation()
  const { formatDate } = useLocale()
  const message = nextDueDate
    ? t('quiz:review.nextDue', { date: formatDate(nextDueDate, 'full') })
    : t('quiz:review.explanation')
  return (
    <Screen isModal title={t('quiz:review.title')}>
      <StateMessage
        icon="checkmark-done"
        title={t('quiz:review.nothingDue')}
        message={message}
        action={{ label: t('quiz:review.takeQuiz'), onPress: onDone }}
      />
    </Screen>
  )
}

function ReviewRun({ onReviewMore, onDone }) {
  const { t } = useTranslation()
  const { language } = useLocale()
  const { today } = useClock()
  const { progress, saveReviewAnswer } = useProgress()
  const { dueQuestionIds, nextDueDate } = useReviews()
  const [{ questions, initialProgress, seed }] = useState(() => ({
    questions: dueQuestionIds
      .slice(0, QUIZ_LENGTH)
      .map((id) => findQuestion(id, language))
      .filter(Boolean),
    initialProgress: progress,
    seed: today,
  }))
  const flow = useQuestionFlow({
    questions,
    onAnswer(answers) {
      const { id, correctIndex } = questions[answers.length - 1]
      saveReviewAnswer({ questionId: id, isCorrect: answers.at(-1) === correctIndex })
    },
  })

  if (questions.length === 0) return <NothingDue nextDueDate={nextDueDate} onDone={onDone} />
  if (!flow.isOver) return <QuestionView flow={flow} seed={seed} />
  return (
    <ResultView
      title={t('quiz:review.title')}
      run={flow}
      change={{ before: initialProgress, after: progress }}
      note={t('quiz:review.practiceNote')}
      footer={
        dueQuestionIds.length > 0 ? (
          <Button label={t('quiz:review.more')} onPress={onReviewMore} />
        ) : (
          <Button label={t('common:done')} onPress={onDone} />
        )
      }
    />
  )
}

export default function ReviewScreen({ navigation }) {
  const [runCount, setRunCount] = useState(0)
  return (
    <ReviewRun
      key={runCount}
      onReviewMore={() => setRunCount(runCount + 1)}
      onDone={() => navigation.goBack()}
    />
  )
}
