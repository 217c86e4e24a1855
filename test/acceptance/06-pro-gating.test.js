import { screen } from '@testing-library/react-native'

import { findQuestionArticle } from '../../content/catalogue.js'
import { WELCOME_DURATION_MS } from '../../screens/paywall/PaywallScreen.js'
import { getCurrentQuestion } from '../support/quiz.js'
import { advanceClock, openTab, pressControl, renderApp } from '../support/renderApp.js'

async function pressExpertAsFreeUser() {
  await renderApp()
  await openTab('Quizzes')
  await pressControl('Expert')
}

test('the Expert level opens the Paywall for a free user', async () => {
  await pressExpertAsFreeUser()

  expect(screen.getByRole('heading', { name: 'Space Guide Pro' })).toBeOnTheScreen()
  expect(screen.queryByTestId('prompt')).toBeNull()
})

test('Expert starts after a purchase', async () => {
  await pressExpertAsFreeUser()

  await pressControl('Get Pro')
  await advanceClock(WELCOME_DURATION_MS)

  expect(findQuestionArticle(getCurrentQuestion().id).level).toBe('expert')
})

test('closing the Paywall starts no quiz', async () => {
  await pressExpertAsFreeUser()

  await pressControl('Close')

  expect(screen.getByText('Expert')).toBeOnTheScreen()
  expect(screen.queryByTestId('prompt')).toBeNull()
})
