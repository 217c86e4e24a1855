export const plannerRoutes = {
  Tonight: {
    tab: 'TonightTab',
    path: 'tonight',
    getComponent: () => require('../../screens/planner/TonightScreen.js').default,
  },
  SkyCalendar: {
    tab: 'TonightTab',
    path: 'tonight/calendar',
    getComponent: () => require('../../screens/planner/SkyCalendarScreen.js').default,
  },
  SkyChart: {
    tab: 'TonightTab',
    path: 'tonight/chart',
    // The back swipe would compete with dragging the chart and its slider.
    options: { fullScreenGestureEnabled: false },
    getComponent: () => require('../../screens/planner/SkyChartScreen.js').default,
  },
  Sessions: {
    tab: 'TonightTab',
    path: 'sessions',
    getComponent: () => require('../../screens/planner/SessionsScreen.js').default,
  },
  Session: {
    tab: 'TonightTab',
    path: 'sessions/:planId',
    getComponent: () => require('../../screens/planner/SessionScreen.js').default,
  },
  SessionForm: {
    tab: 'TonightTab',
    path: 'session-form',
    getComponent: () => require('../../screens/planner/SessionFormScreen.js').default,
  },
}
