import { PRODUCT_IDS } from '../domain/products.js'
import StoreBilling from '../modules/store-billing/index.js'

// Access follows presence in the store's list, not expiresAtMs: a subscription in its grace period
// is listed with a past expiry, and Google Play reports no expiry at all.
function createEntitlement(purchases) {
  const proPurchases = PRODUCT_IDS.flatMap((id) =>
    purchases.filter(({ productId }) => productId === id)
  )
  // A subscription comes before the lifetime product, so that its owner can still cancel it.
  const paidPurchase = proPurchases.find(({ isPending }) => !isPending)
  const expiresAtMs = paidPurchase?.expiresAtMs
  return {
    isPro: paidPurchase !== undefined,
    productId: paidPurchase?.productId ?? null,
    expiresAt: expiresAtMs ? new Date(expiresAtMs).toISOString() : null,
    isPending: !paidPurchase && proPurchases.length > 0,
  }
}

/** The `Billing` interface over `store`, which modules/store-billing/index.js describes. */
export function createBilling(store = StoreBilling) {
  /** `{ isPro, productId, expiresAt, isPending }`. Rejects when the store cannot be queried. */
  async function getEntitlement() {
    return createEntitlement(await store.getPurchases())
  }

  async function completePurchase(productId) {
    const outcome = await store.purchase(productId)
    if (outcome === 'purchased') {
      // The user has paid, so a second query that fails must not report a failed purchase.
      return { outcome, entitlement: createEntitlement([{ productId, isPending: false }]) }
    }
    if (outcome !== 'alreadyOwned') return { outcome }
    const entitlement = await getEntitlement()
    if (entitlement.isPro) return { outcome: 'purchased', entitlement }
    return { outcome: entitlement.isPending ? 'pending' : 'failed' }
  }

  return {
    getEntitlement,

    /** `[{ id, displayPrice, priceAmount }]`. Rejects when the store offers no product. */
    async getProducts() {
      const storeProducts = await store.getProducts(PRODUCT_IDS)
      const products = PRODUCT_IDS.flatMap((productId) =>
        storeProducts.filter(({ id }) => id === productId)
      )
      if (products.length === 0) throw new Error(`The store has none of ${PRODUCT_IDS.join(', ')}`)
      return products
    },

    /** `{ outcome }`: `purchased` (with `entitlement`), `pending`, `cancelled` or `failed`. */
    purchase: (productId) => completePurchase(productId).catch(() => ({ outcome: 'failed' })),

    /** Resolves like `getEntitlement`, after the store has refreshed the account's purchases. */
    async restore() {
      await store.syncPurchases()
      return getEntitlement()
    },

    /** Calls `listener` when the entitlement may have changed. Returns the unsubscribe function. */
    subscribe(listener) {
      const subscription = store.addListener('onPurchasesChanged', listener)
      return () => subscription.remove()
    },
  }
}
