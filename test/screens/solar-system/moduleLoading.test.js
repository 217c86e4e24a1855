import { screen } from '@testing-library/react-native'

import { pressControl, renderApp } from '../../support/renderApp.js'

const mockOnThreeEvaluated = jest.fn()

jest.mock('expo-gl', () => require('../../support/fakeExpoGl.js'))
jest.mock('three', () => {
  mockOnThreeEvaluated()
  return jest.requireActual('three')
})

test('three is first evaluated when the screen opens, without process.emitWarning', async () => {
  // React Native does not define process.emitWarning.
  process.emitWarning = undefined
  await renderApp({ path: 'explore' })
  expect(mockOnThreeEvaluated).not.toHaveBeenCalled()

  await pressControl('Solar System')

  expect(mockOnThreeEvaluated).toHaveBeenCalled()
  expect(screen.getByText('Sizes and distances are not to scale')).toBeOnTheScreen()
})
