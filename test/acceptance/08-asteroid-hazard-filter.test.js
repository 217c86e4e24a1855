import { screen } from '@testing-library/react-native'

import { buildFeedsRecord } from '../../dev/feedScenarios.js'
import { DEFAULT_TIME, pressControl, renderApp } from '../support/renderApp.js'

function listAsteroidNames() {
  return screen.getAllByText(/^\d{4} [A-Z]{2}\d*$/).map(({ props }) => props.children)
}

test('the hazardous-only toggle leaves only items with the hazard badge', async () => {
  const records = [buildFeedsRecord(Date.parse(DEFAULT_TIME))]
  await renderApp({ path: 'asteroids', isOnline: false, records })
  expect(listAsteroidNames()).toContain('2024 XK7')

  await pressControl('Potentially hazardous only')

  expect(listAsteroidNames()).toEqual(['2001 QC34', '2008 AF4', '2020 BX12'])
  expect(screen.getAllByText('Potentially hazardous')).toHaveLength(3)
})
