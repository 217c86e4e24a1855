const XP_PER_ANSWER_BY_LEVEL = { beginner: 5, intermediate: 10, advanced: 15, expert: 20 }
const XP_PER_CHALLENGE_ANSWER = 10

export const PERFECT_QUIZ_BONUS_XP = 20

export function getXpPerAnswer({ category, level }) {
  return category === 'daily' ? XP_PER_CHALLENGE_ANSWER : XP_PER_ANSWER_BY_LEVEL[level]
}

export function isPerfectQuiz({ category, correctCount, total }) {
  return category !== 'daily' && correctCount === total
}

export function calculateQuizXp(attempt) {
  const bonusXp = isPerfectQuiz(attempt) ? PERFECT_QUIZ_BONUS_XP : 0
  return attempt.correctCount * getXpPerAnswer(attempt) + bonusXp
}
