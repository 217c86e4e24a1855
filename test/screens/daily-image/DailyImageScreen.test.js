import { screen } from '@testing-library/react-native'
import { openURL } from 'expo-linking'

import { getPicture } from '../../../dev/server/fixtures/apod.js'
import { fillField, pressControl, renderApp } from '../../support/renderApp.js'

jest.mock('expo-linking', () => ({ openURL: jest.fn(async () => true) }))

const TODAY = getPicture('2027-01-10')
const FRENCH = { path: 'daily-image', languageTags: ['fr-FR'] }

async function pickDate(date) {
  await pressControl('10 January 2027')
  await fillField('YYYY-MM-DD', date)
  await pressControl('Done')
}

test('the image opens in the zoom viewer', async () => {
  await renderApp({ path: 'daily-image' })
  await pressControl('Zoom')
  expect(screen.getByRole('img', { name: TODAY.title })).toBeOnTheScreen()
})

test('a video opens in the browser', async () => {
  await renderApp({ path: 'daily-image', serverMode: 'video' })
  await pressControl('Watch in the browser')
  expect(openURL).toHaveBeenCalledWith('https://science.nasa.gov/apod/')
})

test.each(['off', 'on'])(
  'offline with nightMode %s, the saved file is drawn',
  async (nightMode) => {
    const app = await renderApp({ settings: { nightMode } })
    await app.setOptions({ isOnline: false })
    await app.restartApp('daily-image')
    const source = { uri: app.services.imageStore.getImageUri('2027-01-10') }
    expect(source.uri).toMatch(/#saved$/)
    expect(screen.root.findAll((node) => node.props.source?.uri === source.uri)).not.toEqual([])
  }
)

describe('translation', () => {
  test('the toggle shows the original', async () => {
    await renderApp(FRENCH)
    await pressControl('Original (anglais)')
    expect(screen.getByText(TODAY.text.en)).toBeOnTheScreen()
  })

  test('a translation is requested once and survives a restart', async () => {
    const app = await renderApp(FRENCH)
    await app.restartApp('daily-image')
    expect(screen.getByText(TODAY.text.fr)).toBeOnTheScreen()
    expect(app.services.api.requestedPaths.filter((path) => path.includes('translate'))).toEqual([
      '/apod/translate?date=2027-01-10&lang=fr',
    ])
  })

  test('a failure shows the original with a notice, and can be retried', async () => {
    const app = await renderApp({ ...FRENCH, serverMode: 'untranslated' })
    expect(screen.getByText(TODAY.text.en)).toBeOnTheScreen()
    expect(screen.getByText(/^La traduction est indisponible/)).toBeOnTheScreen()
    await app.setOptions({ serverMode: 'ok' })
    await pressControl('Réessayer')
    expect(screen.getByText(TODAY.text.fr)).toBeOnTheScreen()
  })
})

describe('archive', () => {
  test('a free user can pick the date 30 days ago', async () => {
    await renderApp({ path: 'daily-image' })
    await pickDate('2026-12-11')
    expect(screen.getByText(getPicture('2026-12-11').text.en)).toBeOnTheScreen()
  })

  test('a free user cannot pick the date 31 days ago', async () => {
    await renderApp({ path: 'daily-image' })
    await pickDate('2026-12-10')
    expect(screen.getByRole('button', { name: 'Done' })).toBeDisabled()
  })

  test('a link to a Pro date is locked for a free user and sends no request', async () => {
    const { services } = await renderApp({ path: 'daily-image/2026-12-10' })
    expect(screen.getByText('See Pro')).toBeOnTheScreen()
    expect(services.api.requestedPaths).not.toContain('/apod?date=2026-12-10')
  })

  test('a Pro user reaches the first date', async () => {
    await renderApp({ path: 'daily-image', isPro: true })
    await pickDate('1995-06-16')
    expect(screen.getByText('16 June 1995')).toBeOnTheScreen()
    expect(screen.getByRole('button', { name: 'Previous day' })).toBeDisabled()
  })

  test('a link with a malformed date shows today', async () => {
    await renderApp({ path: 'daily-image/2026-02-30' })
    expect(screen.getByText(TODAY.text.en)).toBeOnTheScreen()
  })
})
