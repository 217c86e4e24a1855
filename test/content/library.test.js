import { ARTICLES, findQuestion, listQuestions } from '../../content/catalogue.js'
import { CATEGORIES, LANGUAGES, LEVELS } from '../../domain/learn/taxonomy.js'
import { recordQuiz } from '../../domain/progress/recordQuiz.js'
import { selectQuestions } from '../../domain/quiz/selection.js'
import { progressRecord } from '../../state/records/progressRecord.js'

const PLANET_IDS = ['mercury', 'venus', 'earth', 'mars', 'jupiter', 'saturn', 'uranus', 'neptune']
const QUIZZES = CATEGORIES.flatMap((category) => LEVELS.map((level) => ({ category, level })))
const CONTEXT = { timeMs: 0, localDate: '2027-01-10', readCount: 0 }

function playPerfectQuiz(progress, quiz, language) {
  const id = String(progress.attempts.length)
  const questions = selectQuestions(listQuestions(quiz, language), progress.lastSeen, id)
  const answers = questions.map((question) => findQuestion(question.id, 'en').correctIndex)
  return recordQuiz(progress, { ...quiz, id, startedAt: '', questions, answers }, CONTEXT)
}

test.each(LANGUAGES)('three runs of every quiz in %s ask all 1,200 questions', (language) => {
  const progress = [...QUIZZES, ...QUIZZES, ...QUIZZES].reduce(
    (current, quiz) => playPerfectQuiz(current, quiz, language),
    progressRecord.defaultData
  )

  expect(Object.keys(progress.lastSeen)).toHaveLength(1200)
  expect(progress.totals.perfectCount).toBe(120)
})

test.each(['sun', 'moon', ...PLANET_IDS])('a free article covers %s', (bodyId) => {
  expect(ARTICLES.some(({ isPro, planetIds }) => !isPro && planetIds.includes(bodyId))).toBe(true)
})

test.each(PLANET_IDS)('%s has a Pro article of its own', (planetId) => {
  expect(ARTICLES).toContainEqual(expect.objectContaining({ isPro: true, planetIds: [planetId] }))
})
