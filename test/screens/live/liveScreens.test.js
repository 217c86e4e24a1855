import { screen } from '@testing-library/react-native'

import { buildFeedsRecord } from '../../../dev/feedScenarios.js'
import { buildLaunches } from '../../../dev/server/fixtures/launches.js'
import { SECOND_MS } from '../../../utils/time.js'
import { advanceClock, DEFAULT_TIME, pressControl, renderApp } from '../../support/renderApp.js'

const TIME_MS = Date.parse(DEFAULT_TIME)

function renderLaunch(path, fields, options) {
  const launch = {
    ...buildLaunches(TIME_MS)[0],
    mission: 'Test Flight',
    liftoffTime: '2027-01-10T19:32:36Z',
    windowStart: '2027-01-10T19:00:00Z',
    windowEnd: '2027-01-10T23:30:00Z',
    ...fields,
  }
  return renderApp({
    path,
    records: [buildFeedsRecord(TIME_MS, { launches: [launch] })],
    ...options,
  })
}

describe('launches', () => {
  test('the hub counts down each second', async () => {
    await renderLaunch('explore')
    expect(screen.getByText('04:12:36')).toBeOnTheScreen()
    await advanceClock(SECOND_MS)
    expect(screen.getByText('04:12:35')).toBeOnTheScreen()
  })

  test('the detail shows the window in local time', async () => {
    await renderLaunch('launches')
    await pressControl('Test Flight')
    expect(screen.getByText('10 Jan · 20:00')).toBeOnTheScreen()
    expect(screen.getByText('11 Jan · 00:30')).toBeOnTheScreen()
  })

  test.each([
    ['day', /^Thu,? 1 Apr$/],
    ['month', 'April 2027'],
    ['quarter', 'Q2 2027'],
    ['halfYear', 'First half of 2027'],
    ['year', '2027'],
  ])('precision %s shows the UTC period and no countdown', async (liftoffPrecision, expected) => {
    const fields = { liftoffPrecision, liftoffTime: '2027-04-01T00:00:00Z' }
    await renderLaunch('launches', fields, { timeZone: 'America/Los_Angeles' })
    expect(screen.getByText(expected)).toBeOnTheScreen()
    expect(screen.queryByRole('timer')).toBeNull()
  })

  test('the status is translated', async () => {
    await renderLaunch('launches', { status: 'hold' }, { languageTags: ['fr-FR'] })
    expect(screen.getByText('Suspendu')).toBeOnTheScreen()
  })

  test('a link to an unknown launch leads to the list', async () => {
    await renderLaunch('launches/unknown')
    await pressControl('See upcoming launches')
    expect(screen.getByText('Test Flight')).toBeOnTheScreen()
  })
})

describe('aurora', () => {
  test('Kp 0 is a value', async () => {
    await renderApp({ path: 'aurora', serverMode: 'empty' })
    expect(screen.getByText('Kp 0.0')).toBeOnTheScreen()
  })

  test('a storm is named, with the forecast peak and the flares', async () => {
    await renderApp({ path: 'aurora', serverMode: 'storm' })
    expect(screen.getByText('Strong storm')).toBeOnTheScreen()
    expect(screen.getByText('Forecast peak: Kp 7.7, Sunday from 16:00')).toBeOnTheScreen()
    expect(screen.getByText('M1.8')).toBeOnTheScreen()
  })
})

test.each([
  ['Launches', 'Source: The Space Devs'],
  ['Aurora', 'Solar flares'],
  ['Asteroids', '3.2 × Moon’s distance'],
  ['Crew', 'Tiangong space station · 3'],
])('the hub tile %s opens its screen', async (label, expected) => {
  await renderApp({ path: 'explore' })
  await pressControl(label)
  expect(screen.getByText(expected)).toBeOnTheScreen()
})

test.each([
  ['10 people', 'Thomas Pesquet'],
  ['Next launch', 'Source: The Space Devs'],
  ['Kp 3.3', 'Solar flares'],
])('the Home value "%s" opens its screen', async (label, expected) => {
  await renderApp()
  await pressControl(label)
  expect(screen.getByText(expected)).toBeOnTheScreen()
})

test.each(['launches', 'aurora', 'asteroids', 'crew', 'daily-image'])(
  '%s explains an offline first run',
  async (path) => {
    await renderApp({ path, isOnline: false })
    expect(screen.getByText(/^Connect once to load this/)).toBeOnTheScreen()
  }
)
