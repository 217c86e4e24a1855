import { notificationAsync, NotificationFeedbackType } from 'expo-haptics'
import { useRef, useState } from 'react'

import { useClock } from '../../state/clock.js'

// An answer and Continue each replace what is under the finger, so a second tap must not count.
const DOUBLE_TAP_INTERVAL_MS = 350

/**
 * Steps through `questions`. `onAnswer(answers)` runs once per answer, with all answers so far.
 * `index` equals `questions.length` once the user has continued past the last one.
 */
export function useQuestionFlow({ questions, initialAnswers = [], onAnswer }) {
  const { getTimeMs } = useClock()
  const [answers, setAnswers] = useState(initialAnswers)
  const [index, setIndex] = useState(initialAnswers.length)
  const lastTapTimeMsRef = useRef(-Infinity)

  function acceptTap() {
    const timeMs = getTimeMs()
    if (Math.abs(timeMs - lastTapTimeMsRef.current) < DOUBLE_TAP_INTERVAL_MS) return false
    lastTapTimeMsRef.current = timeMs
    return true
  }

  function selectOption(optionIndex) {
    if (answers.length > index || !acceptTap()) return
    const isCorrect = optionIndex === questions[index].correctIndex
    notificationAsync(isCorrect ? NotificationFeedbackType.Success : NotificationFeedbackType.Error)
    const nextAnswers = [...answers, optionIndex]
    setAnswers(nextAnswers)
    onAnswer(nextAnswers)
  }

  function showNextQuestion() {
    if (acceptTap()) setIndex(answers.length)
  }

  return {
    questions,
    answers,
    index,
    isOver: index === questions.length,
    selectOption,
    showNextQuestion,
  }
}
