import { screen } from '@testing-library/react-native'

import { ROME_SETTINGS } from '../../../dev/scenarios.js'
import { plansRecord } from '../../../state/records/plansRecord.js'
import { buildPlan } from '../../../dev/buildPlan.js'
import { fillField, pressControl, renderApp } from '../../support/renderApp.js'

async function renderForm({ query = '', plans = [], ...options } = {}) {
  const { getSavedData } = await renderApp({
    path: `session-form${query}`,
    settings: ROME_SETTINGS,
    records: [{ record: plansRecord, data: plans }],
    ...options,
  })
  return () => getSavedData(plansRecord)
}

test('saves every field, with the time zone of the coordinates', async () => {
  const getSavedPlans = await renderForm()
  await pressControl(/^Date, /)
  await fillField('YYYY-MM-DD', '2027-03-08')
  await pressControl('Done')
  await pressControl(/^Start time, /)
  await fillField('HH:mm', '22:30')
  await pressControl('Done')
  await fillField('Site name', 'Observatory Hill')
  await fillField('Latitude', '-33.86, 151.2')
  await pressControl('Add targets')
  await fillField('Search or type your own', 'm 42')
  await pressControl('Add Orion Nebula to the plan')
  await fillField('Search or type your own', '{{comet}} <b>')
  await pressControl('Add “{{comet}} <b>”')
  await fillField('Notes', 'Gate code 1234')
  await pressControl('Save plan')

  expect(getSavedPlans()).toEqual([
    {
      id: expect.any(String),
      date: '2027-03-08',
      startTime: '22:30',
      site: 'Observatory Hill',
      lat: -33.86,
      lon: 151.2,
      timeZone: 'Australia/Sydney',
      targets: ['messier:42', '{{comet}} <b>'],
      notes: 'Gate code 1234',
      createdAt: expect.stringContaining('2027-01-10T15:20'),
      updatedAt: expect.stringContaining('2027-01-10T15:20'),
    },
  ])
})

test('shows each error and keeps the input', async () => {
  const getSavedPlans = await renderForm({ query: '?date=2027-01-09' })
  await fillField('Site name', '')
  await fillField('Latitude', '91')
  await fillField('Notes', 'a'.repeat(501))
  await pressControl('Save plan')

  expect(screen.getByText('Choose today or a later date.')).toBeOnTheScreen()
  expect(screen.getByText('Give the site a name.')).toBeOnTheScreen()
  expect(screen.getByText('Latitude goes up to 90° north or south.')).toBeOnTheScreen()
  expect(screen.getByText('Use at most 500 characters (now 501).')).toBeOnTheScreen()
  expect(screen.getByLabelText('Latitude')).toHaveDisplayValue('91')
  expect(getSavedPlans()).toEqual([])
})

test('dates a plan made at 01:00 today', async () => {
  const getSavedPlans = await renderForm({ time: '2027-01-11T01:05+01:00' })
  await pressControl('Save plan')

  expect(getSavedPlans()).toMatchObject([{ date: '2027-01-11', startTime: '01:15' }])
})

test('edits a past plan and keeps createdAt', async () => {
  const plan = buildPlan({ date: '2026-08-12' })
  const getSavedPlans = await renderForm({ query: `?planId=${plan.id}`, plans: [plan] })
  await fillField('Notes', 'Saw 40 meteors')
  await pressControl('Save plan')

  expect(getSavedPlans()).toEqual([
    { ...plan, notes: 'Saw 40 meteors', updatedAt: expect.stringContaining('2027-01-10') },
  ])
})

test('offers the site of an earlier plan without a location', async () => {
  const getSavedPlans = await renderForm({ plans: [buildPlan()], settings: undefined })
  await pressControl('Pick a city or an earlier site')
  await pressControl('Campo Felice')
  await pressControl('Save plan')

  expect(getSavedPlans()[1]).toMatchObject({ site: 'Campo Felice', lat: 42.22, lon: 13.42 })
})

test('asks before discarding changes', async () => {
  const getSavedPlans = await renderForm()
  await fillField('Notes', 'Unsaved')
  await pressControl('Back')
  await pressControl('Keep editing')
  expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Unsaved')

  await pressControl('Back')
  await pressControl('Discard')
  expect(screen.queryByLabelText('Notes')).toBeNull()
  expect(getSavedPlans()).toEqual([])
})

test('closes an unchanged form without asking', async () => {
  await renderForm()
  await pressControl('Back')

  expect(screen.queryByLabelText('Notes')).toBeNull()
})
