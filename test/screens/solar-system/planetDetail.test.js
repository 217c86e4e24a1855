import { screen } from '@testing-library/react-native'

import { ROME_SETTINGS } from '../../../dev/scenarios.js'
import { ARTICLES, getArticleTitle } from '../../../content/catalogue.js'
import { BODY_IDS } from '../../../domain/solar-system/facts.js'
import { pressControl } from '../../support/renderApp.js'
import { fireGesture, getFrame, renderSolarSystem, waitForFlight } from './renderSolarSystem.js'

jest.mock('expo-gl', () => require('../../support/fakeExpoGl.js'))

const queryHeading = (name) => screen.queryByRole('heading', { name })

function dragSheet(translationY) {
  return fireGesture('sheet-drag', [{ translationY: 0 }, { translationY }, { translationY }])
}

test('a tap 20 pt from Neptune flies the camera to it and opens its sheet', async () => {
  await renderSolarSystem()
  const { x, y } = getFrame().discs.find(({ id }) => id === 'neptune')
  await fireGesture('scene-tap', [{ x, y: y - 20 }])
  await waitForFlight()
  expect(queryHeading('Neptune')).toBeOnTheScreen()
  expect(getFrame().pose.target).toEqual(getFrame().positions.neptune)
})

test('a tap on a label opens the sheet of its body', async () => {
  await renderSolarSystem()
  const { x, y } = getFrame().labels.uranus
  await fireGesture('scene-tap', [{ x: x + 1, y: y + 1 }])
  expect(queryHeading('Uranus')).toBeOnTheScreen()
})

test('the sheet shows the facts of the body chosen from the list', async () => {
  await renderSolarSystem()
  await pressControl('Jupiter')
  const expectedTexts = [
    'Gas giant · 5th planet',
    '69,911 km',
    '1.90 × 10²⁷ kg',
    '318 times Earth’s',
    '11.9 years',
    '9 h 56 min',
    '101',
    'As of March 2026',
    /^6[67]\d million km$/,
    '37 min',
  ]
  expectedTexts.forEach((text) => expect(screen.getByText(text)).toBeOnTheScreen())
})

test('the sheet of Earth shows its distance from the Sun', async () => {
  await renderSolarSystem()
  await pressControl('Earth')
  expect(screen.getByText('147 million km')).toBeOnTheScreen()
  expect(screen.getByText('8 min 11 s')).toBeOnTheScreen()
})

test.each([
  ['Jupiter', /^Visible tonight, 20:\d\d–0\d:\d\d$/],
  ['Mercury', 'Not visible tonight'],
])('in Rome on 10 January 2027 the sheet of %s says %s', async (name, expectedText) => {
  await renderSolarSystem({ settings: ROME_SETTINGS })
  await pressControl(name)
  expect(screen.getByText(expectedText)).toBeOnTheScreen()
})

test('after Saturn has set the sheet no longer calls it visible', async () => {
  await renderSolarSystem({ settings: ROME_SETTINGS, time: '2027-01-11T02:00:00+01:00' })
  await pressControl('Saturn')
  expect(screen.getByText(/^Out of view since 2\d:\d\d$/)).toBeOnTheScreen()
})

test('without a location the sheet asks for one and then shows the visibility', async () => {
  await renderSolarSystem()
  await pressControl('Jupiter')
  await pressControl('Set your location to find out')
  await pressControl(/^Use my/)
  expect(screen.getByText(/^Visible tonight/)).toBeOnTheScreen()
})

test('a related article opens in the reader', async () => {
  await renderSolarSystem({ isPro: true })
  await pressControl('Jupiter')
  await pressControl(getArticleTitle('jupiter', 'en'))
  expect(screen.getByTestId('article-scroll')).toBeOnTheScreen()
})

test('every body has a related article', () => {
  const coveredIds = ARTICLES.flatMap(({ planetIds }) => planetIds)
  expect(coveredIds).toEqual(expect.arrayContaining(BODY_IDS))
})

test('the previous-body button wraps from the Sun to Neptune', async () => {
  await renderSolarSystem()
  await pressControl('Sun')
  await pressControl('Show Neptune')
  expect(queryHeading('Neptune')).toBeOnTheScreen()
})

test.each(['Close', 'Back'])('%s closes the sheet and returns to the overview', async (label) => {
  await renderSolarSystem()
  await pressControl('Mars')
  await pressControl(label)
  await waitForFlight()
  expect(queryHeading('Mars')).toBeNull()
  expect(getFrame().pose.zoom).toBe(1)
})

test('dragging the sheet up expands it', async () => {
  await renderSolarSystem()
  await pressControl('Mars')
  await dragSheet(-500)
  expect(screen.getByRole('button', { name: 'Expand the details' })).toBeExpanded()
})

test('dragging the sheet down closes it', async () => {
  await renderSolarSystem()
  await pressControl('Mars')
  await dragSheet(400)
  expect(queryHeading('Mars')).toBeNull()
})
