export const plannerRoutes = {
  Tonight: {
    tab: 'TonightTab',
    path: 'tonight',
    getComponent: () => require('../../screens/planner/TonightScreen.js').default,
  },
}
