import { screen } from '@testing-library/react-native'

import { buildRecord } from '../../dev/scenarios.js'
import { progressRecord } from '../../state/records/progressRecord.js'
import { answerQuestions } from '../support/quiz.js'
import { openTab, pressControl, renderApp } from '../support/renderApp.js'

async function renderWithFortyCorrectAnswers() {
  const categoryTotals = { galaxies: { correctCount: 40, answerCount: 40 } }
  await renderApp({ records: [buildRecord(progressRecord, { categoryTotals })] })
  await openTab('Quizzes')
}

async function openAccuracyMission() {
  await pressControl('Progress')
  await pressControl('Reach 80% accuracy')
}

test('the accuracy mission is incomplete at 40 answers and 100% accuracy', async () => {
  await renderWithFortyCorrectAnswers()

  await openAccuracyMission()

  expect(screen.getAllByText('40 of 50 answers')).not.toHaveLength(0)
  expect(screen.queryByText(/^Complete/)).toBeNull()
})

test('the accuracy mission completes at 50 answers', async () => {
  await renderWithFortyCorrectAnswers()
  await pressControl('Beginner')
  await answerQuestions(10)
  await pressControl('Done')

  await openAccuracyMission()

  expect(screen.getByText('Completed on 10 January 2027')).toBeOnTheScreen()
})
