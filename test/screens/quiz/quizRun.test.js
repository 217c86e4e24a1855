import { screen } from '@testing-library/react-native'

import { getArticleTitle } from '../../../content/catalogue.js'
import { buildRecord } from '../../../dev/scenarios.js'
import { progressRecord } from '../../../state/records/progressRecord.js'
import { answerQuestion, answerQuestions, getCurrentQuestion } from '../../support/quiz.js'
import { advanceClock, pressControl, renderApp } from '../../support/renderApp.js'

const PATH = 'quiz/galaxies/beginner'

test('a wrong answer shows the explanation and the correct option', async () => {
  await renderApp({ path: PATH })

  const { explanation, options, correctIndex } = await answerQuestion(false)

  expect(screen.getByText(explanation)).toBeOnTheScreen()
  expect(screen.getByLabelText(`Correct answer: ${options[correctIndex]}`)).toBeOnTheScreen()
})

test('the quiz resumes after its article has been read', async () => {
  await renderApp({ path: PATH })
  const question = await answerQuestion(true)

  await pressControl(getArticleTitle(question.articleId, 'en'))
  expect(screen.getByTestId('article-scroll')).toBeOnTheScreen()
  await pressControl('Back')

  expect(getCurrentQuestion()).toBe(question)
  expect(screen.getByText('Correct')).toBeOnTheScreen()
})

test('a double tap on Continue does not answer the next question', async () => {
  await renderApp({ path: PATH })
  await answerQuestion(true)

  await pressControl('Continue')
  await pressControl(getCurrentQuestion().options[0])

  expect(screen.queryByText('Continue')).toBeNull()
})

test('a double tap on the last answer credits the quiz once', async () => {
  const app = await renderApp({ path: PATH })
  await answerQuestions(9)
  await advanceClock(1000)
  const { options, correctIndex } = getCurrentQuestion()

  await pressControl(options[correctIndex])
  await pressControl(options[correctIndex])

  expect(app.getSavedData(progressRecord)).toMatchObject({ xp: 70, totals: { quizCount: 1 } })
})

test('leaving asks first, and an abandoned quiz changes nothing', async () => {
  const app = await renderApp({ path: PATH })
  await answerQuestions(3, { wrongCount: 1 })

  await pressControl('Close')
  await pressControl('Leave the quiz')

  expect(screen.queryByTestId('prompt')).toBeNull()
  expect(app.getSavedData(progressRecord)).toEqual(progressRecord.defaultData)
})

test('the result shows a new rank and the missed question', async () => {
  await renderApp({ path: PATH, records: [buildRecord(progressRecord, { xp: 480 })] })

  const [missedQuestion] = await answerQuestions(10, { wrongCount: 1 })

  expect(screen.getByText('New rank')).toBeOnTheScreen()
  expect(screen.getByText(missedQuestion.prompt)).toBeOnTheScreen()
})

test('playing again draws ten other questions', async () => {
  await renderApp({ path: PATH })
  const firstQuestions = await answerQuestions(10)

  await pressControl('Play again')
  const secondQuestions = await answerQuestions(10)

  expect(new Set([...firstQuestions, ...secondQuestions]).size).toBe(20)
})
