import { z } from 'zod'

import { sessionPlanSchema } from '../../domain/plans/schema.js'

export const plansRecord = {
  key: 'plans',
  version: 1,
  schema: z.array(sessionPlanSchema),
  defaultData: [],
}
