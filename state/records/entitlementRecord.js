import { z } from 'zod'

import { dateTimeSchema } from '../../utils/schemas.js'

export const entitlementRecord = {
  key: 'entitlement',
  version: 1,
  schema: z.object({
    isPro: z.boolean(),
    productId: z.string().nullable(),
    expiresAt: dateTimeSchema.nullable(),
    checkedAt: dateTimeSchema.nullable(),
  }),
  defaultData: { isPro: false, productId: null, expiresAt: null, checkedAt: null },
}
