import { screen } from '@testing-library/react-native'

import { ROME_SETTINGS } from '../../../dev/scenarios.js'
import { plansRecord } from '../../../state/records/plansRecord.js'
import { settingsRecord } from '../../../state/records/settingsRecord.js'
import { buildPlan } from '../../../dev/buildPlan.js'
import { pressControl, renderApp, resumeAppAt } from '../../support/renderApp.js'

const TROMSO_SETTINGS = { ...ROME_SETTINGS, lat: 69.65, lon: 18.96, timeZone: 'Europe/Oslo' }
const LONDON_SETTINGS = { ...ROME_SETTINGS, lat: 51.51, lon: -0.13, timeZone: 'Europe/London' }

function renderPlanner(options) {
  return renderApp({ path: 'tonight', settings: ROME_SETTINGS, ...options })
}

test('shows the Moon, the events, the scores and Kp for tonight', async () => {
  await renderPlanner()

  expect(screen.getByText('Waxing crescent')).toBeOnTheScreen()
  expect(screen.getByText(/^Darkest 19:34\W+05:57$/)).toBeOnTheScreen()
  expect(screen.getByLabelText('Viewing score 100 out of 100')).toBeOnTheScreen()
  expect(screen.getByText(/^Right now: 0 · Kp \d\.\d$/)).toBeOnTheScreen()
  expect(screen.queryByText(/local to the site/)).toBeNull()
})

test('shows the night in progress at 01:00 and the next night after sunrise', async () => {
  await renderPlanner({ time: '2027-01-11T01:00+01:00', isOnline: false })
  expect(screen.getByText('Sunday 10 January')).toBeOnTheScreen()
  expect(screen.getByText('Right now: 100')).toBeOnTheScreen()

  await resumeAppAt('2027-01-11T09:00+01:00')
  expect(screen.getByText('Monday 11 January')).toBeOnTheScreen()
})

test("shows and labels the site's times on a device in another zone", async () => {
  await renderPlanner({ timeZone: 'America/New_York' })

  expect(screen.getByText(/^Darkest 19:34\W+05:57$/)).toBeOnTheScreen()
  expect(screen.getByText('Times are local to the site (UTC+1).')).toBeOnTheScreen()
})

test('selects a night from the strip', async () => {
  await renderPlanner()
  await pressControl(/^Friday 15 January/)

  expect(screen.getByText('Friday 15 January')).toBeOnTheScreen()
  expect(screen.getByText(/^Darkest 00:58\W+05:56$/)).toBeOnTheScreen()
})

test('selects a night from an event of the calendar', async () => {
  await renderPlanner()
  await pressControl('Sky calendar')
  await pressControl('Next month')
  await pressControl('Penumbral lunar eclipse')

  expect(screen.getByText('20 February 2027')).toBeOnTheScreen()
})

test("selects an earlier plan's site without changing the settings", async () => {
  const plan = buildPlan({ site: 'Cabin', lat: 69.65, lon: 18.96, timeZone: 'Europe/Oslo' })
  const { getSavedData } = await renderPlanner({ records: [{ record: plansRecord, data: [plan] }] })
  await pressControl('Change the site, now Rome')
  await pressControl('Cabin')

  expect(screen.getByText(/It’s polar night/)).toBeOnTheScreen()
  expect(getSavedData(settingsRecord).lat).toBe(ROME_SETTINGS.lat)
})

test.each([
  ['no darkness', '2027-06-21', LONDON_SETTINGS, /never gets fully dark/],
  ['polar day', '2027-06-21', TROMSO_SETTINGS, /It’s polar day/],
  ['no moonrise', '2027-01-17', ROME_SETTINGS, /There’s no moonrise/],
])('explains a night with %s', async (_, date, settings, expectedText) => {
  await renderPlanner({ path: `tonight?date=${date}`, settings })

  expect(screen.getByText(expectedText)).toBeOnTheScreen()
})

test('returns to tonight from a distant night', async () => {
  await renderPlanner({ path: 'tonight?date=2027-08-12' })
  await pressControl('Back to tonight')

  expect(screen.getByText('Sunday 10 January')).toBeOnTheScreen()
})

test('offers a visible ISS pass', async () => {
  await renderPlanner()

  expect(screen.getByLabelText('Add Space station to the plan')).toBeOnTheScreen()
})

test('offers no target that has already set', async () => {
  await renderPlanner({ time: '2027-01-11T01:00+01:00' })

  expect(screen.getByLabelText('Add Jupiter to the plan')).toBeOnTheScreen()
  expect(screen.queryByLabelText('Add Saturn to the plan')).toBeNull()
})

test('ignores invalid link parameters', async () => {
  await renderPlanner({ path: 'tonight?date=2027-13-45&site=nowhere' })

  expect(screen.getByText('Sunday 10 January')).toBeOnTheScreen()
})

test('offers more targets for a telescope', async () => {
  await renderPlanner()
  expect(screen.queryByLabelText('Add Neptune to the plan')).toBeNull()

  await pressControl('Telescope')
  expect(screen.getByLabelText('Add Neptune to the plan')).toBeOnTheScreen()
})

test('collects tapped targets in one plan that starts at nightfall', async () => {
  const { getSavedData } = await renderPlanner()
  await pressControl('Add Jupiter to the plan')
  await pressControl('Add Saturn to the plan')
  await pressControl('Add Orion Nebula to the plan')
  await pressControl('Remove Saturn from the plan')

  expect(getSavedData(plansRecord)).toMatchObject([
    {
      date: '2027-01-10',
      startTime: '18:45',
      site: 'Rome',
      targets: ['planet:jupiter', 'messier:42'],
    },
  ])
})

test('offers no new plan for a past night', async () => {
  await renderPlanner({ path: 'tonight?date=2027-01-03' })

  expect(screen.getByText('3 January 2027')).toBeOnTheScreen()
  expect(screen.queryByText('Plan this night')).toBeNull()
  expect(screen.queryByLabelText('Add Jupiter to the plan')).toBeNull()
})
