import { listQuestions } from '../../../content/catalogue.js'
import { getOptionOrder, selectQuestions } from '../../../domain/quiz/selection.js'

const QUESTIONS = listQuestions({ category: 'galaxies', level: 'beginner' }, 'en')

const listIds = (questions) => questions.map(({ id }) => id).sort()

test('selectQuestions prefers unseen questions, then the least recently seen', () => {
  const lastSeen = Object.fromEntries(QUESTIONS.slice(4).map(({ id }, index) => [id, index + 1]))

  expect(listIds(selectQuestions(QUESTIONS, lastSeen, 'seed'))).toEqual(
    listIds(QUESTIONS.slice(0, 10))
  )
})

test('selectQuestions draws differently for another seed', () => {
  expect(listIds(selectQuestions(QUESTIONS, {}, 'a'))).not.toEqual(
    listIds(selectQuestions(QUESTIONS, {}, 'b'))
  )
})

test('getOptionOrder puts an option in each position about equally often', () => {
  const counts = [0, 0, 0, 0]
  for (let index = 0; index < 2000; index++)
    counts[getOptionOrder(QUESTIONS[0], `run${index}`).indexOf(0)]++

  expect(Math.min(...counts)).toBeGreaterThan(440)
})
