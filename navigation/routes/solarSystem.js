export const solarSystemRoutes = {
  SolarSystem: {
    coversTabs: true,
    path: 'solar-system',
    // The swipe to go back would take drags away from the scene.
    options: { gestureEnabled: false },
    getComponent: () => require('../../screens/solar-system/SolarSystemScreen.js').default,
  },
}
