export const proRoutes = {
  Paywall: {
    coversTabs: true,
    path: 'pro',
    getComponent: () => require('../../screens/paywall/PaywallScreen.js').default,
  },
}
