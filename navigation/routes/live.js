export const liveRoutes = {
  Explore: {
    tab: 'ExploreTab',
    path: 'explore',
    getComponent: () => require('../../screens/live/ExploreScreen.js').default,
  },
}
