import { findQuestion, listQuestions } from '../../../content/catalogue.js'
import {
  createChallenge,
  getChallengeStatus,
  recordChallengeAnswers,
} from '../../../domain/quiz/challenge.js'
import { progressRecord } from '../../../state/records/progressRecord.js'

function buildChallenge(localDate, { isPro = false, language = 'en' } = {}) {
  const challenge = createChallenge({
    localDate,
    timeMs: 0,
    isPro,
    listQuestions: (filter) => listQuestions(filter, language),
  })
  return { challenge, questions: challenge.questionIds.map((id) => findQuestion(id, language)) }
}

function finishChallenge(startDate, finishDate, progress = progressRecord.defaultData) {
  const { challenge, questions } = buildChallenge(startDate)
  const answers = questions.map(({ correctIndex }) => correctIndex)
  const run = { id: `run${progress.attempts.length}`, questions }
  const context = { timeMs: 0, localDate: finishDate, readCount: 0 }
  return recordChallengeAnswers(progress, { ...challenge, answers }, run, context)
}

function countDistinct(questions, field) {
  return new Set(questions.map((question) => question[field])).size
}

test('a challenge has five different categories', () => {
  expect(countDistinct(buildChallenge('2027-01-10').questions, 'category')).toBe(5)
})

test('a free challenge has only Beginner questions', () => {
  expect(buildChallenge('2027-01-10').questions.map(({ level }) => level)).toEqual(
    Array(5).fill('beginner')
  )
})

test('a Pro challenge mixes the four levels', () => {
  expect(countDistinct(buildChallenge('2027-01-10', { isPro: true }).questions, 'level')).toBe(4)
})

test('a date gives the same challenge in every language', () => {
  expect(buildChallenge('2027-01-10', { language: 'it' }).challenge).toEqual(
    buildChallenge('2027-01-10').challenge
  )
})

test('the next date gives another challenge', () => {
  expect(buildChallenge('2027-01-11').questions).not.toEqual(buildChallenge('2027-01-10').questions)
})

test('a challenge finished after midnight uses its start date and counts for the finish date', () => {
  const progress = finishChallenge('2027-01-10', '2027-01-11')

  expect(progress).toMatchObject({ lastChallengeDate: '2027-01-10', lastActiveDate: '2027-01-11' })
  expect(getChallengeStatus(progress, '2027-01-11')).toBe('available')
})

test('a date is not credited again after the clock returns to it', () => {
  const progress = finishChallenge(
    '2027-01-11',
    '2027-01-11',
    finishChallenge('2027-01-10', '2027-01-10')
  )

  expect(finishChallenge('2027-01-10', '2027-01-10', progress)).toBe(progress)
})
