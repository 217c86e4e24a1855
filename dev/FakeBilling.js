import { createBilling } from '../services/billing.js'
import { SECOND_MS } from '../utils/time.js'

export const SLOW_STORE_DELAY_MS = 20 * SECOND_MS

const STOREFRONTS = {
  EUR: { locale: 'it-IT', pro_monthly: 2.99, pro_yearly: 19.99, pro_lifetime: 44.99 },
  USD: { locale: 'en-US', pro_monthly: 2.99, pro_yearly: 17.99, pro_lifetime: 39.99 },
  GBP: { locale: 'en-GB', pro_monthly: 2.49, pro_yearly: 16.99, pro_lifetime: 37.99 },
  CHF: { locale: 'fr-CH', pro_monthly: 3, pro_yearly: 20, pro_lifetime: 45 },
  MXN: { locale: 'es-MX', pro_monthly: 59, pro_yearly: 399, pro_lifetime: 1099 },
}

function createFakeStore(options) {
  async function connectToStore() {
    const { isOnline, storeMode } = options.get()
    if (!isOnline || storeMode === 'unavailable') throw new Error('The fake store is unavailable')
    if (storeMode === 'slow') {
      await new Promise((resolve) => setTimeout(resolve, SLOW_STORE_DELAY_MS))
    }
  }

  return {
    syncPurchases: connectToStore,

    async getProducts(productIds) {
      await connectToStore()
      const { currency } = options.get()
      const { locale, ...prices } = STOREFRONTS[currency]
      const priceFormat = new Intl.NumberFormat(locale, { style: 'currency', currency })
      return productIds.map((id) => ({
        id,
        displayPrice: priceFormat.format(prices[id]),
        priceAmount: prices[id],
      }))
    },

    async getPurchases() {
      await connectToStore()
      const productId = options.get().ownedProductId
      return productId ? [{ productId, isPending: false }] : []
    },

    async purchase(productId) {
      await connectToStore()
      const { purchaseOutcome } = options.get()
      if (purchaseOutcome === 'failed') throw new Error(`Payment for ${productId} was declined`)
      // The payment sheet stays open.
      if (purchaseOutcome === 'hanging') await new Promise(() => {})
      if (purchaseOutcome === 'purchased') options.set({ ownedProductId: productId })
      return purchaseOutcome
    },

    addListener: (_eventName, listener) => ({
      remove: options.subscribe((changes) => 'ownedProductId' in changes && listener()),
    }),
  }
}

/**
 * The real billing adapter over a store that follows the dev options. Setting `ownedProductId`
 * approves a pending purchase, and clearing it ends the subscription.
 */
export function createFakeBilling(options) {
  return createBilling(createFakeStore(options))
}
