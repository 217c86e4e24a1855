import { act, fireEvent, screen } from '@testing-library/react-native'
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils'

import { ROME_SETTINGS } from '../../../dev/scenarios.js'
import { plansRecord } from '../../../state/records/plansRecord.js'
import { buildPlan } from '../../../dev/buildPlan.js'
import { advanceClock, renderApp } from '../../support/renderApp.js'

function renderChart(options) {
  return renderApp({
    path: 'tonight/chart?date=2027-01-15&planId=plan-1',
    settings: ROME_SETTINGS,
    records: [{ record: plansRecord, data: [buildPlan({ targets: ['messier:42'] })] }],
    ...options,
  })
}

test("opens at the plan's start and labels its targets", async () => {
  await renderChart()

  expect(screen.getByText('21:00')).toBeOnTheScreen()
  expect(screen.getByText('Orion Nebula')).toBeOnTheScreen()
})

test('redraws the sky for the time on the slider', async () => {
  await renderChart()
  expect(screen.queryByText('Venus')).toBeNull()

  fireEvent(screen.getByLabelText('Time of night'), 'valueChange', 14 * 60)
  await advanceClock()
  expect(screen.getByText('Venus')).toBeOnTheScreen()
  expect(screen.queryByText('Orion Nebula')).toBeNull()
})

test('zooms in on a pinch', async () => {
  await renderChart()
  expect(screen.getByLabelText('Zoom out')).toBeDisabled()

  const focus = { focalX: 300, focalY: 300 }
  act(() =>
    fireGestureHandler(getByGestureTestId('chart-pinch'), [
      { ...focus, scale: 1 },
      { ...focus, scale: 1 },
      { ...focus, scale: 3 },
    ])
  )
  await advanceClock()
  expect(screen.getByLabelText('Zoom out')).toBeEnabled()
})

test('translates the constellation names', async () => {
  await renderChart({ languageTags: ['fr-FR'] })

  expect(screen.getByText('Grande Ourse')).toBeOnTheScreen()
})

test('asks for a location when there is none', async () => {
  await renderChart({ settings: undefined })

  expect(screen.getByText('Use my location')).toBeOnTheScreen()
})
