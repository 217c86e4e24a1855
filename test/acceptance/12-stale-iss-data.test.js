import { screen } from '@testing-library/react-native'

import { buildFeedsRecord } from '../../dev/feedScenarios.js'
import { DAY_MS } from '../../utils/time.js'
import { DEFAULT_TIME, openTab, pressControl, renderApp } from '../support/renderApp.js'

test('the ISS Tracker shows "position unavailable" offline with a 4-day-old orbit', async () => {
  await renderApp({
    isOnline: false,
    records: [buildFeedsRecord(Date.parse(DEFAULT_TIME) - 4 * DAY_MS)],
  })
  await openTab('Explore')
  await pressControl('Space station')

  expect(screen.getByRole('heading', { name: 'Position unavailable' })).toBeOnTheScreen()
  expect(screen.queryByText('Altitude')).toBeNull()
})
