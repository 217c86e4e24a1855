const MONTHLY_PRODUCT_ID = 'pro_monthly'
export const YEARLY_PRODUCT_ID = 'pro_yearly'
const LIFETIME_PRODUCT_ID = 'pro_lifetime'

/** In the order of the Paywall. */
export const PRODUCT_IDS = [YEARLY_PRODUCT_ID, MONTHLY_PRODUCT_ID, LIFETIME_PRODUCT_ID]

export function isSubscription(productId) {
  return productId === MONTHLY_PRODUCT_ID || productId === YEARLY_PRODUCT_ID
}

/** What a year saves over 12 months, rounded down so that it is never overstated; 0 if unknown. */
export function getYearlySavingPercent(products) {
  const [monthly, yearly] = [MONTHLY_PRODUCT_ID, YEARLY_PRODUCT_ID].map((productId) =>
    products.find(({ id }) => id === productId)
  )
  if (!monthly || !yearly) return 0
  return Math.max(0, Math.floor(100 - (100 * yearly.priceAmount) / (12 * monthly.priceAmount)))
}
