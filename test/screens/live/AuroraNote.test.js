import { screen } from '@testing-library/react-native'

import { fillField, pressControl, renderApp } from '../../support/renderApp.js'

const TROMSO = { lat: 69.65, lon: 18.96, timeZone: 'Europe/Oslo', locationSource: 'manual' }

function renderAurora(options) {
  return renderApp({ path: 'aurora', serverMode: 'storm', settings: TROMSO, ...options })
}

test.each([
  ['2027-01-10T22:00:00+01:00', /It’s dark now.*face the northern horizon/],
  ['2027-01-10T12:00:00+01:00', /too bright right now.*after 16:07/],
  ['2027-06-21T22:00:00+02:00', /won’t get dark enough tonight/],
])('during a storm at %s the note matches %s', async (time, expectedText) => {
  await renderAurora({ time })
  expect(screen.getByText(expectedText)).toBeOnTheScreen()
})

test.each([
  [69.65, /even without a storm/],
  [55, /start at Kp 5/],
  [-42, /start at Kp 7/],
  [10, /only in the rarest storms/],
])(
  'below the threshold at latitude %d the note makes no visibility claim',
  async (lat, expectedText) => {
    await renderAurora({ serverMode: 'ok', settings: { ...TROMSO, lat } })
    expect(screen.getByText(expectedText)).toBeOnTheScreen()
    expect(screen.queryByText(/may be visible/)).toBeNull()
  }
)

test('with permission denied, typed coordinates replace the prompt with the note', async () => {
  await renderAurora({ settings: undefined, locationMode: 'denied' })
  await fillField('Latitude', '69.65, 18.96')
  await pressControl('Use these coordinates')
  expect(screen.getByText('Aurora may be visible from Tromsø')).toBeOnTheScreen()
})
