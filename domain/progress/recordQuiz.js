import { scheduleFirstReview } from '../quiz/review.js'
import { awardAchievements } from './achievements.js'
import { addActiveDate } from './activity.js'
import { advanceStreak } from './streak.js'
import { calculateQuizXp, isPerfectQuiz } from './xp.js'

// Android cannot read a stored value over 2 MB. The totals outlive the attempts.
export const MAX_STORED_ATTEMPT_COUNT = 500

export function listMissedQuestions({ questions, answers }) {
  return questions.filter(
    ({ correctIndex }, index) => index < answers.length && answers[index] !== correctIndex
  )
}

export function countCorrectAnswers(run) {
  return run.answers.length - listMissedQuestions(run).length
}

function createAttempt(run) {
  const { id, category, level, startedAt, answers, questions, challengeDate = null } = run
  const score = { category, level, correctCount: countCorrectAnswers(run), total: questions.length }
  const questionIds = questions.map((question) => question.id)
  return {
    id,
    startedAt,
    challengeDate,
    questionIds,
    answers,
    ...score,
    xpEarned: calculateQuizXp(score),
  }
}

function addToTotals(totals, attempt) {
  const isChallenge = attempt.category === 'daily'
  return {
    ...totals,
    quizCount: totals.quizCount + Number(!isChallenge),
    challengeCount: totals.challengeCount + Number(isChallenge),
    perfectCount: totals.perfectCount + Number(isPerfectQuiz(attempt)),
    expertQuizCount: totals.expertQuizCount + Number(attempt.level === 'expert'),
  }
}

function addToCategoryTotals(categoryTotals, { questions, answers }) {
  const result = { ...categoryTotals }
  questions.forEach(({ category, correctIndex }, index) => {
    const { correctCount = 0, answerCount = 0 } = result[category] ?? {}
    result[category] = {
      correctCount: correctCount + Number(answers[index] === correctIndex),
      answerCount: answerCount + 1,
    }
  })
  return result
}

function addToBestScores(bestScores, { category, level, correctCount }) {
  if (category === 'daily') return bestScores
  const key = `${category}/${level}`
  return { ...bestScores, [key]: Math.max(bestScores[key] ?? 0, correctCount) }
}

function setForQuestions(valuesByQuestionId, questions, value) {
  return { ...valuesByQuestionId, ...Object.fromEntries(questions.map(({ id }) => [id, value])) }
}

/**
 * Credits a finished run, `{ id, category, level, startedAt, questions, answers }`, once.
 * `context` is `{ timeMs, localDate, readCount }`.
 */
export function recordQuiz(progress, run, context) {
  if (progress.attempts.some(({ id }) => id === run.id)) return progress
  const { localDate } = context
  const attempt = createAttempt(run)
  const totals = addToTotals(progress.totals, attempt)
  // A sequence number orders the questions even when the clock has moved backwards.
  const attemptNumber = totals.quizCount + totals.challengeCount
  const credited = {
    ...progress,
    ...advanceStreak(progress, localDate),
    xp: progress.xp + attempt.xpEarned,
    totals,
    attempts: [...progress.attempts, attempt].slice(-MAX_STORED_ATTEMPT_COUNT),
    activeDays: addActiveDate(progress.activeDays, localDate),
    categoryTotals: addToCategoryTotals(progress.categoryTotals, run),
    bestScores: addToBestScores(progress.bestScores, attempt),
    lastSeen: setForQuestions(progress.lastSeen, run.questions, attemptNumber),
    reviews: setForQuestions(
      progress.reviews,
      listMissedQuestions(run),
      scheduleFirstReview(localDate)
    ),
  }
  return awardAchievements(credited, context)
}
