const NO_ENTITLEMENT = { isPro: false, productId: null, expiresAt: null }

/** The `Billing` interface over the dev options. */
export function createFakeBilling(options) {
  async function getEntitlement() {
    const { isOnline, ownedProductId } = options.get()
    if (!isOnline) throw new Error('FakeBilling: the store is unreachable')
    return ownedProductId
      ? { isPro: true, productId: ownedProductId, expiresAt: null }
      : NO_ENTITLEMENT
  }

  return {
    getEntitlement,
    restore: getEntitlement,
    async purchase(productId) {
      const outcome = options.get().purchaseOutcome
      if (outcome !== 'purchased') return { outcome }
      options.set({ ownedProductId: productId })
      return { outcome, entitlement: await getEntitlement() }
    },
    subscribe: (listener) =>
      options.subscribe((changes) => 'ownedProductId' in changes && listener()),
  }
}
