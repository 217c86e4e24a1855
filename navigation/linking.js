import { ROUTES } from './routes/index.js'
import { TABS } from './tabs.js'

export const LINK_PREFIX = 'spaceguide://'

function getPathsByName(isIncluded) {
  const routes = ROUTES.filter((route) => route.path !== undefined && isIncluded(route))
  return Object.fromEntries(routes.map(({ name, path }) => [name, path]))
}

const tabScreens = Object.fromEntries(
  TABS.map(({ name, rootRoute }) => [
    name,
    { initialRouteName: rootRoute, screens: getPathsByName((route) => route.tab === name) },
  ])
)

export const linking = {
  prefixes: [LINK_PREFIX],
  config: {
    initialRouteName: 'Tabs',
    screens: { Tabs: { screens: tabScreens }, ...getPathsByName((route) => !route.tab) },
  },
}
