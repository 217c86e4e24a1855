import { act, screen } from '@testing-library/react-native'
import { BackHandler } from 'react-native'

import { renderApp } from '../../support/renderApp.js'

test('the hardware back button asks before abandoning a quiz', async () => {
  const addListener = jest.spyOn(BackHandler, 'addEventListener')
  await renderApp({ path: 'quiz/galaxies/beginner' })
  const [, handleBackPress] = addListener.mock.calls.at(-1)

  await act(async () => handleBackPress())

  expect(screen.getByText('Leave this quiz?')).toBeOnTheScreen()
})
