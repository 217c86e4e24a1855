import { fireEvent, screen } from '@testing-library/react-native'
import { openURL } from 'expo-linking'
import { Platform } from 'react-native'

import { SLOW_STORE_DELAY_MS } from '../../../dev/FakeBilling.js'
import { entitlementRecord } from '../../../state/records/entitlementRecord.js'
import { advanceClock, pressControl, renderApp } from '../../support/renderApp.js'

jest.mock('expo-linking', () => ({ openURL: jest.fn(async () => true) }))

const renderPaywall = (options) => renderApp({ path: 'pro', ...options })
const getIsPro = (app) => app.getSavedData(entitlementRecord).isPro

test('shows the store’s prices and the renewal terms of the selected plan', async () => {
  await renderPaywall({ currency: 'GBP' })
  expect(
    screen.getByText('£16.99 a year. Renews automatically until you cancel.')
  ).toBeOnTheScreen()
  expect(screen.getByText('Save 43%')).toBeOnTheScreen()

  await pressControl('Lifetime')

  expect(screen.getByText('One payment of £37.99. No subscription.')).toBeOnTheScreen()
})

test('purchases the selected product', async () => {
  const app = await renderPaywall()

  await pressControl('Monthly')
  await pressControl('Get Pro')

  expect(screen.getByText('Welcome to Pro')).toBeOnTheScreen()
  expect(app.getSavedData(entitlementRecord)).toMatchObject({ productId: 'pro_monthly' })
})

test('disables the purchase until the prices have loaded', async () => {
  await renderPaywall({ storeMode: 'slow' })
  expect(screen.getByLabelText('Get Pro')).toBeDisabled()

  await advanceClock(SLOW_STORE_DELAY_MS)

  expect(screen.getByLabelText('Get Pro')).toBeEnabled()
})

test('loads the prices on retry after the store was unavailable', async () => {
  const app = await renderPaywall({ storeMode: 'unavailable' })
  expect(screen.getByText(/can’t load the prices/)).toBeOnTheScreen()

  await app.setOptions({ storeMode: 'ok' })
  await pressControl('Try again')

  expect(screen.getByText('Yearly')).toBeOnTheScreen()
})

test('blocks a second purchase and a restore while the store is busy', async () => {
  await renderPaywall({ purchaseOutcome: 'hanging' })

  // pressControl() would wait for the purchase to end.
  fireEvent.press(screen.getByLabelText('Get Pro'))
  await advanceClock()

  expect(screen.getByLabelText('Waiting for the store…')).toBeDisabled()
  expect(screen.getByLabelText('Restore purchases')).toBeDisabled()
})

test('a failed purchase keeps the free tier and succeeds on retry', async () => {
  const app = await renderPaywall({ purchaseOutcome: 'failed' })
  await pressControl('Get Pro')
  expect(screen.getByText(/purchase didn’t go through/)).toBeOnTheScreen()
  expect(getIsPro(app)).toBe(false)

  await app.setOptions({ purchaseOutcome: 'purchased' })
  await pressControl('Try again')

  expect(getIsPro(app)).toBe(true)
})

test('a cancelled purchase shows no error', async () => {
  const app = await renderPaywall({ purchaseOutcome: 'cancelled' })

  await pressControl('Get Pro')

  expect(screen.queryByText(/didn’t go through/)).toBeNull()
  expect(screen.getByLabelText('Get Pro')).toBeEnabled()
  expect(getIsPro(app)).toBe(false)
})

test('a pending purchase grants Pro only when the store approves it', async () => {
  const app = await renderPaywall({ purchaseOutcome: 'pending' })
  await pressControl('Get Pro')
  expect(screen.getByText(/waiting for approval/)).toBeOnTheScreen()
  expect(getIsPro(app)).toBe(false)

  await app.setOptions({ ownedProductId: 'pro_yearly' })

  expect(screen.getByText('Welcome to Pro')).toBeOnTheScreen()
})

test('restore grants a purchase that the launch could not query', async () => {
  const app = await renderPaywall({ ownedProductId: 'pro_lifetime', storeMode: 'unavailable' })
  await app.setOptions({ storeMode: 'ok' })

  await pressControl('Restore purchases')

  expect(screen.getByText('Welcome to Pro')).toBeOnTheScreen()
  expect(app.getSavedData(entitlementRecord)).toMatchObject({ productId: 'pro_lifetime' })
})

test('restore reports an account without a purchase', async () => {
  await renderPaywall()

  await pressControl('Restore purchases')

  expect(screen.getByText(/^Nothing to restore/)).toBeOnTheScreen()
})

test('a failed restore in Settings keeps Pro', async () => {
  const app = await renderApp({ path: 'settings', isPro: true, isOnline: false })

  await pressControl('Restore purchases')

  expect(screen.getByText(/couldn’t check your purchases/)).toBeOnTheScreen()
  expect(getIsPro(app)).toBe(true)
})

test('a subscriber gets the platform’s subscription page instead of an offer', async () => {
  await renderPaywall({ isPro: true })
  expect(screen.queryByText('Get Pro')).toBeNull()

  await pressControl('Manage subscription')

  const host = Platform.OS === 'ios' ? 'apps.apple.com' : 'play.google.com'
  expect(openURL).toHaveBeenCalledWith(expect.stringContaining(host))
})

test.each([
  ['Terms of use', 'Subscriptions'],
  ['Privacy policy', 'Your location'],
])('links to %s', async (linkLabel, heading) => {
  await renderPaywall()

  await pressControl(linkLabel)

  expect(screen.getByRole('heading', { name: heading })).toBeOnTheScreen()
})
