import { screen } from '@testing-library/react-native'

import { SLOW_STORE_DELAY_MS } from '../../dev/FakeBilling.js'
import { buildRecord } from '../../dev/scenarios.js'
import { entitlementRecord } from '../../state/records/entitlementRecord.js'
import { progressRecord } from '../../state/records/progressRecord.js'
import { advanceClock, pressControl, renderApp, setAppState } from '../support/renderApp.js'

const EXPERT_QUIZ_PATH = 'quiz/galaxies/expert'

test('Pro works offline', async () => {
  await renderApp({ path: EXPERT_QUIZ_PATH, isPro: true, isOnline: false })

  expect(screen.getByTestId('prompt')).toBeOnTheScreen()
})

test('an expired subscription ends Pro on foreground and keeps the progress', async () => {
  const records = [buildRecord(progressRecord, { xp: 900 })]
  const app = await renderApp({ path: EXPERT_QUIZ_PATH, isPro: true, records })

  await setAppState('background')
  await app.setOptions({ ownedProductId: null })
  await setAppState('active')

  expect(screen.getByText('Unlock with Pro')).toBeOnTheScreen()
  expect(app.getSavedData(progressRecord).xp).toBe(900)
})

test('a purchase made outside the app grants Pro at launch', async () => {
  const app = await renderApp({ ownedProductId: 'pro_monthly' })

  expect(app.getSavedData(entitlementRecord)).toMatchObject({ isPro: true })
})

test('a query that started before a purchase does not undo it', async () => {
  const app = await renderApp({ path: 'pro' })
  const freeEntitlement = await app.services.billing.getEntitlement()
  app.services.billing.getEntitlement = () =>
    new Promise((resolve) => setTimeout(resolve, SLOW_STORE_DELAY_MS, freeEntitlement))
  await setAppState('background')
  await setAppState('active')

  await pressControl('Get Pro')
  await advanceClock(SLOW_STORE_DELAY_MS)

  expect(app.getSavedData(entitlementRecord).isPro).toBe(true)
})
