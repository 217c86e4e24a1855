import { screen } from '@testing-library/react-native'

import { ROME_SETTINGS } from '../../../dev/scenarios.js'
import { pressControl, renderApp } from '../../support/renderApp.js'

test("shows tonight's score and opens the planner", async () => {
  await renderApp({ settings: ROME_SETTINGS })
  expect(screen.getByLabelText('Viewing score 100 out of 100')).toBeOnTheScreen()

  await pressControl('A dark night')
  expect(screen.getByText('Worth seeing')).toBeOnTheScreen()
})

test('shows the Moon phase without a location', async () => {
  await renderApp()

  expect(screen.getByText('Waxing crescent')).toBeOnTheScreen()
})
