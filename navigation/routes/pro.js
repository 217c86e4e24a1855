export const proRoutes = {
  Paywall: {
    coversTabs: true,
    path: 'pro',
    options: { animation: 'slide_from_bottom' },
    getComponent: () => require('../../screens/paywall/PaywallScreen.js').default,
  },
  // These cover the tabs because the Paywall links to them.
  Privacy: {
    coversTabs: true,
    path: 'privacy',
    getComponent: () => require('../../screens/settings/PrivacyScreen.js').default,
  },
  Terms: {
    coversTabs: true,
    path: 'terms',
    getComponent: () => require('../../screens/settings/TermsScreen.js').default,
  },
  Credits: {
    tab: 'HomeTab',
    path: 'credits',
    getComponent: () => require('../../screens/settings/CreditsScreen.js').default,
  },
}
