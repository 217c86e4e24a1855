// Whole stories, each of which crosses several features and restarts.
import { screen } from '@testing-library/react-native'

import { getArticleTitle } from '../../content/catalogue.js'
import { ROME_SETTINGS } from '../../dev/scenarios.js'
import { WELCOME_DURATION_MS } from '../../screens/paywall/PaywallScreen.js'
import { progressRecord } from '../../state/records/progressRecord.js'
import { answerQuestions } from '../support/quiz.js'
import {
  advanceClock,
  fillField,
  openTab,
  pressControl,
  renderApp,
  resumeAppAt,
} from '../support/renderApp.js'

test('a beginner keeps the best streak and the XP across a missed day', async () => {
  const app = await renderApp()

  for (const time of ['10T23:58', '11T00:02', '12T21:00', '14T08:00']) {
    await resumeAppAt(`2027-01-${time}:00+01:00`)
    await pressControl('Daily challenge')
    await answerQuestions(5, { wrongCount: 1 })
    await pressControl('Done')
  }

  await app.restartApp()
  expect(screen.getByLabelText('Streak: 1 day')).toBeOnTheScreen()
  expect(app.getSavedData(progressRecord)).toMatchObject({ xp: 160, bestStreak: 3 })
})

test('a stargazer plans Saturday at a remote site and opens the plan there offline', async () => {
  const app = await renderApp({
    path: 'tonight',
    settings: { ...ROME_SETTINGS, nightMode: 'auto' },
  })
  await pressControl('Sky calendar')
  await pressControl(/^Saturday 16 January/)
  await pressControl('Plan this night')
  await fillField('Site name', 'Campo Imperatore')
  await fillField('Latitude', '42.44, 13.56')
  await pressControl('Save plan')

  await app.setOptions({ isOnline: false })
  await resumeAppAt('2027-01-16T21:00:00+01:00')
  await app.restartApp()
  expect(screen.getByRole('switch', { name: 'Night mode' })).toBeChecked()
  await openTab('Tonight')
  await pressControl('Sessions')
  await pressControl('Campo Imperatore')
  await pressControl('Sky chart')

  expect(screen.getByText('16 Jan · Campo Imperatore')).toBeOnTheScreen()
})

test('an Italian ISS watcher denies location, types coordinates and gets a pass', async () => {
  await renderApp({ path: 'iss', languageTags: ['it-IT'], locationMode: 'denied' })

  await fillField('Latitudine', '41°54′N')
  await fillField('Longitudine', '12,5 E')
  await pressControl('Usa queste coordinate')

  expect(screen.getByText('Roma')).toBeOnTheScreen()
  expect(screen.getByText('17:46')).toBeOnTheScreen()
})

test('Pro works offline after a purchase, and its expiry locks the article but keeps it read', async () => {
  const app = await renderApp({ path: 'learn/astronomy' })
  await pressControl(getArticleTitle('venus', 'en'))
  await pressControl('Get Pro')
  await advanceClock(WELCOME_DURATION_MS)

  await app.setOptions({ isOnline: false })
  await app.restartApp('article/venus')
  await advanceClock(30_000)
  expect(screen.getByText('Read')).toBeOnTheScreen()

  await app.setOptions({ isOnline: true, ownedProductId: null })
  expect(screen.getByText('Unlock with Pro')).toBeOnTheScreen()
  await pressControl('Back')
  expect(screen.getByText('1 of 24 read')).toBeOnTheScreen()
})
