import { screen } from '@testing-library/react-native'

import { getPicture } from '../../dev/server/fixtures/apod.js'
import { MINUTE_MS } from '../../utils/time.js'
import { advanceClock, renderApp, resumeAppAt } from '../support/renderApp.js'

const LOS_ANGELES = { time: '2027-01-10T23:59:00-08:00', timeZone: 'America/Los_Angeles' }
const ROME = { time: '2027-01-10T23:59:00+01:00', timeZone: 'Europe/Rome' }

function expectPicture(date, label) {
  expect(screen.getByText(getPicture(date).title)).toBeOnTheScreen()
  expect(screen.getByText(`Picture of the day · ${label}`)).toBeOnTheScreen()
}

test('returning to Home after midnight shows the new image and challenge', async () => {
  await renderApp(LOS_ANGELES)
  expectPicture('2027-01-10', '10 Jan')
  await resumeAppAt('2027-01-11T00:01:00-08:00')
  expectPicture('2027-01-11', '11 Jan')
  expect(screen.getByText(/^11 Jan · 5 questions/)).toBeOnTheScreen()
})

test('Home rolls over while it stays open', async () => {
  await renderApp(LOS_ANGELES)
  await advanceClock(MINUTE_MS)
  await advanceClock()
  expectPicture('2027-01-11', '11 Jan')
})

describe('before NASA has published the new date', () => {
  test('Home shows the new date with its arrival time, over the latest image', async () => {
    await renderApp(ROME)
    await resumeAppAt('2027-01-11T00:01:00+01:00')
    expect(screen.getByText('The 11 Jan picture arrives at about 06:05')).toBeOnTheScreen()
    expect(screen.getByText(/^11 Jan · 5 questions/)).toBeOnTheScreen()
    expectPicture('2027-01-10', '10 Jan')
  })

  test('a first run shows the latest image', async () => {
    await renderApp({ ...ROME, time: '2027-01-11T00:01:00+01:00' })
    expectPicture('2027-01-10', '10 Jan')
  })

  test('the new image appears once it is published', async () => {
    await renderApp({ ...ROME, time: '2027-01-11T06:04:00+01:00' })
    await advanceClock(MINUTE_MS)
    await advanceClock()
    expectPicture('2027-01-11', '11 Jan')
    expect(screen.queryByText(/arrives at about/)).toBeNull()
  })
})
