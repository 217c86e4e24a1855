import { screen } from '@testing-library/react-native'

import { MAX_PLAN_COUNT } from '../../../domain/plans/schema.js'
import { plansRecord } from '../../../state/records/plansRecord.js'
import { buildPlan } from '../../../dev/buildPlan.js'
import { pressControl, renderApp } from '../../support/renderApp.js'

function renderSessions(plans) {
  return renderApp({
    path: 'sessions',
    isOnline: false,
    records: [{ record: plansRecord, data: plans }],
  })
}

function buildPlans(planCount) {
  return Array.from({ length: planCount }, (_, index) => buildPlan({ id: `plan-${index}` }))
}

test('lists upcoming plans before past plans', async () => {
  await renderSessions([buildPlan({ id: 'old', site: 'Beach', date: '2026-08-12' }), buildPlan()])

  const texts = screen.getAllByText(/^(Upcoming|Past|Beach|Campo Felice)$/)
  expect(texts.map(({ props }) => props.children)).toEqual([
    'Upcoming',
    'Campo Felice',
    'Past',
    'Beach',
  ])
})

test("shows a plan's own conditions and best times, offline and with no location", async () => {
  await renderSessions([buildPlan({ targets: ['planet:jupiter', 'messier:7', 'Double Cluster'] })])
  await pressControl('Campo Felice')

  expect(screen.getByText('First quarter')).toBeOnTheScreen()
  expect(screen.getByLabelText('Best at 02:16')).toBeOnTheScreen()
  expect(screen.getByText('High in the south, 62° up')).toBeOnTheScreen()
  expect(screen.getByText('Not visible on this night')).toBeOnTheScreen()
  expect(screen.getByText('Double Cluster')).toBeOnTheScreen()
})

test('restores a deleted plan unchanged', async () => {
  const { getSavedData } = await renderSessions([buildPlan()])
  await pressControl('Campo Felice')
  await pressControl('Delete plan')
  expect(screen.getByText('No plans yet')).toBeOnTheScreen()

  await pressControl('Undo')
  expect(getSavedData(plansRecord)).toEqual([buildPlan()])
})

test('renders only the first rows of 500 plans', async () => {
  await renderSessions(buildPlans(500))

  expect(screen.getAllByText('Campo Felice').length).toBeLessThan(30)
})

test('refuses a new plan at MAX_PLAN_COUNT', async () => {
  await renderSessions(buildPlans(MAX_PLAN_COUNT))
  await pressControl('New plan')

  expect(screen.getByText(/Delete an old one first/)).toBeOnTheScreen()
})
