export const issRoutes = {
  Iss: {
    tab: 'ExploreTab',
    path: 'iss',
    getComponent: () => require('../../screens/live/IssScreen.js').default,
  },
  Location: {
    tab: 'HomeTab',
    path: 'settings/location',
    getComponent: () => require('../../screens/settings/LocationScreen.js').default,
  },
}
