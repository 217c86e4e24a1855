export const liveRoutes = {
  Explore: {
    tab: 'ExploreTab',
    path: 'explore',
    getComponent: () => require('../../screens/live/ExploreScreen.js').default,
  },
  Launches: {
    tab: 'ExploreTab',
    path: 'launches',
    getComponent: () => require('../../screens/live/LaunchesScreen.js').default,
  },
  LaunchDetail: {
    tab: 'ExploreTab',
    path: 'launches/:launchId',
    getComponent: () => require('../../screens/live/LaunchDetailScreen.js').default,
  },
  Aurora: {
    tab: 'ExploreTab',
    path: 'aurora',
    getComponent: () => require('../../screens/live/AuroraScreen.js').default,
  },
  Asteroids: {
    tab: 'ExploreTab',
    path: 'asteroids',
    getComponent: () => require('../../screens/live/AsteroidsScreen.js').default,
  },
  Crew: {
    tab: 'ExploreTab',
    path: 'crew',
    getComponent: () => require('../../screens/live/CrewScreen.js').default,
  },
  DailyImage: {
    tab: 'HomeTab',
    path: 'daily-image/:date?',
    getComponent: () => require('../../screens/daily-image/DailyImageScreen.js').default,
  },
  ImageViewer: {
    coversTabs: true,
    options: { animation: 'fade', fullScreenGestureEnabled: false },
    getComponent: () => require('../../screens/daily-image/ImageViewerScreen.js').default,
  },
}
