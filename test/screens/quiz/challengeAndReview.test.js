import { screen } from '@testing-library/react-native'

import { progressRecord } from '../../../state/records/progressRecord.js'
import { answerQuestion, answerQuestions, getCurrentQuestion } from '../../support/quiz.js'
import {
  advanceClock,
  openTab,
  pressControl,
  renderApp,
  resumeAppAt,
} from '../../support/renderApp.js'

test('a challenge resumes after the answered question when the app restarts', async () => {
  const app = await renderApp({ path: 'challenge' })
  await answerQuestion(false)

  await app.restartApp()
  await pressControl('Resume')

  expect(screen.getByText(/ · 2 of 5$/)).toBeOnTheScreen()
})

test('a completed challenge shows its score and the time until the next', async () => {
  const app = await renderApp({ path: 'challenge' })
  await answerQuestions(5, { wrongCount: 1 })

  await app.restartApp('challenge')

  expect(screen.getByLabelText('4 correct answers out of 5')).toBeOnTheScreen()
  expect(screen.getByText('Next challenge in 7 h 40 min')).toBeOnTheScreen()
})

test('the next challenge arrives at midnight while Home is open', async () => {
  await renderApp({ path: 'challenge', time: '2027-01-10T23:59:00+01:00' })
  await answerQuestions(5)
  await pressControl('Done')

  await advanceClock(60_000)

  expect(screen.getByText('11 Jan · 5 questions, up to 50 XP')).toBeOnTheScreen()
})

test('a missed question is offered for review on the next day, and earns no XP', async () => {
  const app = await renderApp({ path: 'challenge' })
  const [missedQuestion] = await answerQuestions(5, { wrongCount: 1 })
  await pressControl('Done')
  await openTab('Quizzes')
  expect(screen.getByText('Nothing to review today')).toBeOnTheScreen()

  await resumeAppAt('2027-01-11T09:00:00+01:00')
  await pressControl('1 due')
  expect(getCurrentQuestion()).toBe(missedQuestion)
  await answerQuestions(1)

  expect(app.getSavedData(progressRecord)).toMatchObject({
    xp: 40,
    reviews: { [missedQuestion.id]: { dueDate: '2027-01-14' } },
  })
})

test('the streak displays as 0 after a missed day', async () => {
  await renderApp({ path: 'challenge' })
  await answerQuestions(5)
  await pressControl('Done')

  await resumeAppAt('2027-01-12T00:01:00+01:00')

  expect(screen.getByLabelText('Streak: 0 days')).toBeOnTheScreen()
})
