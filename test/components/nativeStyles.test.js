// The browser preview resolves classes with CSS, so only these tests see what a phone resolves.
import { screen } from '@testing-library/react-native'

import { loadNativeStyles } from '../support/nativeStyles.js'
import { pressControl, renderApp } from '../support/renderApp.js'

beforeEach(loadNativeStyles)

test('a button resolves its size and its border', async () => {
  await renderApp()

  expect(screen.getByLabelText('Settings')).toHaveStyle({ width: 44, height: 44, borderWidth: 1 })
})

test('night mode recolours text that is already on screen', async () => {
  await renderApp()
  expect(screen.getByText('Space Guide')).toHaveStyle({ color: 'rgba(250, 250, 250, 1)' })

  await pressControl('Night mode')

  expect(screen.getByText('Space Guide')).toHaveStyle({ color: 'rgba(255, 64, 51, 1)' })
})
