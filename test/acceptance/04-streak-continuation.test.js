import { screen } from '@testing-library/react-native'

import { buildRecord } from '../../dev/scenarios.js'
import { progressRecord } from '../../state/records/progressRecord.js'
import { answerQuestions } from '../support/quiz.js'
import { openTab, pressControl, renderApp } from '../support/renderApp.js'

test('a streak of 3 becomes 4 with the challenge and stays 4 after a second quiz', async () => {
  const progress = { streak: 3, bestStreak: 3, lastActiveDate: '2027-01-09' }
  await renderApp({ records: [buildRecord(progressRecord, progress)] })

  await pressControl('Daily challenge')
  await answerQuestions(5)
  await pressControl('Done')
  expect(screen.getByLabelText('Streak: 4 days')).toBeOnTheScreen()

  await openTab('Quizzes')
  await pressControl('Beginner')
  await answerQuestions(10)
  expect(screen.getByLabelText('Streak: 4 days')).toBeOnTheScreen()
})
