import { screen } from '@testing-library/react-native'

import { answerQuestions } from '../support/quiz.js'
import { advanceClock, openTab, pressControl, renderApp } from '../support/renderApp.js'

async function finishPerfectQuiz() {
  const app = await renderApp()
  await openTab('Quizzes')
  await pressControl('Beginner')
  await answerQuestions(10)
  await advanceClock(1000)
  return app
}

test('a perfect Beginner quiz takes XP from 0 to 70', async () => {
  await finishPerfectQuiz()

  expect(screen.getByText('+70 XP')).toBeOnTheScreen()
  expect(screen.getByText('70 XP · 430 to Explorer')).toBeOnTheScreen()
})

test('XP, streak and badge survive a restart', async () => {
  const app = await finishPerfectQuiz()

  await app.restartApp()

  expect(screen.getByLabelText('Streak: 1 day')).toBeOnTheScreen()
  await pressControl('70 XP · 430 to Explorer')
  expect(screen.getByLabelText('Flawless')).toBeOnTheScreen()
})
