import { screen } from '@testing-library/react-native'

import { fillField, openTab, pressControl, renderApp } from '../support/renderApp.js'

async function openPlannerWithLocationDenied() {
  await renderApp({ locationMode: 'denied' })
  await openTab('Tonight')
}

test('the planner asks for coordinates and still shows the Moon phase', async () => {
  await openPlannerWithLocationDenied()

  expect(screen.getByLabelText('Latitude')).toBeOnTheScreen()
  expect(screen.getByLabelText('Longitude')).toBeOnTheScreen()
  expect(screen.getByText('Waxing crescent')).toBeOnTheScreen()
  expect(screen.queryByText('Sunset')).toBeNull()
})

test('manual coordinates complete the planner', async () => {
  await openPlannerWithLocationDenied()

  await fillField('Latitude', '41,9')
  await fillField('Longitude', '12.5')
  await pressControl('Use these coordinates')

  expect(screen.getByText(/^Darkest 19:34\W+05:57$/)).toBeOnTheScreen()
})
