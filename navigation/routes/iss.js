export const issRoutes = {
  Location: {
    tab: 'HomeTab',
    path: 'settings/location',
    getComponent: () => require('../../screens/settings/LocationScreen.js').default,
  },
}
