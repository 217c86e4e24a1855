import { createBilling } from '../../services/billing.js'

const rejectCall = () => Promise.reject(new Error('Simulated store failure'))
const buildPurchase = (productId, fields) => ({ productId, isPending: false, ...fields })

function createBillingWith({ purchases = [], outcome, ...store }) {
  return createBilling({
    getPurchases: async () => purchases,
    purchase: async () => outcome,
    ...store,
  })
}

describe('getEntitlement', () => {
  test('grants Pro for a listed subscription whose expiry has passed', async () => {
    const purchases = [buildPurchase('pro_monthly', { expiresAtMs: Date.UTC(2020, 0, 1) })]

    expect(await createBillingWith({ purchases }).getEntitlement()).toEqual({
      isPro: true,
      productId: 'pro_monthly',
      expiresAt: '2020-01-01T00:00:00.000Z',
      isPending: false,
    })
  })

  test('grants nothing for a pending purchase', async () => {
    const purchases = [buildPurchase('pro_lifetime', { isPending: true })]

    expect(await createBillingWith({ purchases }).getEntitlement()).toMatchObject({
      isPro: false,
      isPending: true,
    })
  })

  test('ignores an unknown productId', async () => {
    const billing = createBillingWith({ purchases: [buildPurchase('tip_jar')] })

    expect(await billing.getEntitlement()).toMatchObject({ isPro: false, isPending: false })
  })

  test('reports the subscription of a user who also owns the lifetime product', async () => {
    const purchases = [buildPurchase('pro_lifetime'), buildPurchase('pro_monthly')]

    expect((await createBillingWith({ purchases }).getEntitlement()).productId).toBe('pro_monthly')
  })
})

describe('getProducts', () => {
  test('orders the products that the store returns', async () => {
    const billing = createBillingWith({
      getProducts: async () => [{ id: 'pro_lifetime' }, { id: 'pro_yearly' }],
    })

    expect(await billing.getProducts()).toEqual([{ id: 'pro_yearly' }, { id: 'pro_lifetime' }])
  })

  test('rejects when the store returns no product', async () => {
    const billing = createBillingWith({ getProducts: async () => [] })

    await expect(billing.getProducts()).rejects.toThrow('The store has none of pro_yearly')
  })
})

describe('purchase', () => {
  test('grants a paid purchase even when getPurchases fails', async () => {
    const billing = createBillingWith({ outcome: 'purchased', getPurchases: rejectCall })

    expect(await billing.purchase('pro_yearly')).toMatchObject({
      outcome: 'purchased',
      entitlement: { isPro: true, productId: 'pro_yearly' },
    })
  })

  test('resolves to failed when the store rejects', async () => {
    const billing = createBillingWith({ purchase: rejectCall })

    expect(await billing.purchase('pro_yearly')).toEqual({ outcome: 'failed' })
  })

  test.each([
    ['purchased', [buildPurchase('pro_yearly')]],
    ['pending', [buildPurchase('pro_yearly', { isPending: true })]],
    ['failed', []],
  ])('maps alreadyOwned to %s from the purchase list', async (expectedOutcome, purchases) => {
    const billing = createBillingWith({ outcome: 'alreadyOwned', purchases })

    expect((await billing.purchase('pro_yearly')).outcome).toBe(expectedOutcome)
  })
})

test('restore reads the purchases after syncPurchases', async () => {
  const purchases = []
  const syncPurchases = async () => purchases.push(buildPurchase('pro_lifetime'))

  expect((await createBillingWith({ purchases, syncPurchases }).restore()).isPro).toBe(true)
})
