// A route is `{ getComponent, path?, tab?, coversTabs?, options? }`.
// - `getComponent` requires the screen, which is evaluated only when it first opens.
// - A route with a `tab` can be pushed on any tab's stack; a link to its `path` opens that tab.
// - A route with `coversTabs` is on the root stack. One with both opens wherever the user is.
import { issRoutes } from './iss.js'
import { learningRoutes } from './learning.js'
import { liveRoutes } from './live.js'
import { plannerRoutes } from './planner.js'
import { proRoutes } from './pro.js'
import { solarSystemRoutes } from './solarSystem.js'

export const ROUTES = Object.entries({
  ...learningRoutes,
  ...liveRoutes,
  ...issRoutes,
  ...plannerRoutes,
  ...solarSystemRoutes,
  ...proRoutes,
}).map(([name, route]) => ({ name, ...route }))
