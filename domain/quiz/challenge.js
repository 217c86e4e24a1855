import { hasAccess } from '../access.js'
import { CATEGORIES, LEVELS } from '../learn/taxonomy.js'
import { recordQuiz } from '../progress/recordQuiz.js'
import { shuffleItems } from './selection.js'

export const CHALLENGE_LENGTH = 5

/** The challenge of `localDate`. `listQuestions({ category, level })` supplies the candidates. */
export function createChallenge({ localDate, timeMs, isPro, listQuestions }) {
  const levels = shuffleItems(
    LEVELS.filter((level) => hasAccess(isPro, 'level', level)),
    `${localDate}/levels`
  )
  const questionIds = shuffleItems(CATEGORIES, localDate)
    .slice(0, CHALLENGE_LENGTH)
    .map((category, index) => {
      const candidates = listQuestions({ category, level: levels[index % levels.length] })
      return shuffleItems(candidates, `${localDate}/${category}`)[0].id
    })
  return {
    date: localDate,
    level: isPro ? 'mixed' : 'beginner',
    startedAt: new Date(timeMs).toISOString(),
    questionIds,
    answers: [],
  }
}

export function findChallengeAttempt({ attempts }, localDate) {
  return attempts.findLast(({ challengeDate }) => challengeDate === localDate)
}

/** `started` (on any date, and resumed first), `completed` or `available`. */
export function getChallengeStatus(progress, localDate) {
  if (progress.challenge) return 'started'
  const isUsed =
    progress.lastChallengeDate === localDate || findChallengeAttempt(progress, localDate)
  return isUsed ? 'completed' : 'available'
}

/**
 * Stores `challenge` with its answers so far, and credits it at its last answer.
 * `run` is `{ id, questions }`, and `context` is that of `recordQuiz`.
 */
export function recordChallengeAnswers(progress, challenge, { id, questions }, context) {
  if (findChallengeAttempt(progress, challenge.date)) return progress
  if (challenge.answers.length < questions.length) return { ...progress, challenge }
  const run = { ...challenge, id, questions, category: 'daily', challengeDate: challenge.date }
  return recordQuiz(
    { ...progress, challenge: null, lastChallengeDate: challenge.date },
    run,
    context
  )
}
