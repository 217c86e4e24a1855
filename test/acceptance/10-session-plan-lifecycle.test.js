import { screen } from '@testing-library/react-native'

import { ROME_SETTINGS } from '../../dev/scenarios.js'
import { plansRecord } from '../../state/records/plansRecord.js'
import { fillField, openTab, pressControl, renderApp } from '../support/renderApp.js'

test('the list reflects creating, editing and deleting a plan, and ends empty', async () => {
  const { getSavedData } = await renderApp({ settings: ROME_SETTINGS })
  await openTab('Tonight')
  await pressControl('Sessions')

  await pressControl('New plan')
  await fillField('Site name', 'Back garden')
  await fillField('Notes', 'Bring a flask')
  await pressControl('Save plan')
  expect(screen.getByText('Back garden')).toBeOnTheScreen()
  expect(screen.getByText('Bring a flask')).toBeOnTheScreen()

  await pressControl('Edit the plan for Back garden')
  await fillField('Notes', 'Bring a blanket')
  await pressControl('Save plan')
  expect(screen.getByText('Bring a blanket')).toBeOnTheScreen()
  expect(screen.queryByText('Bring a flask')).toBeNull()

  await pressControl('Delete the plan for Back garden')
  expect(screen.getByText('No plans yet')).toBeOnTheScreen()
  expect(getSavedData(plansRecord)).toEqual([])
})
