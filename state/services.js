import { createStateContext } from './createStateContext.js'

export const [ServicesProvider, useServices] = createStateContext(
  'Services',
  ({ services }) => services
)
