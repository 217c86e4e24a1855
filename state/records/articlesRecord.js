import { z } from 'zod'

import { dateTimeSchema } from '../../utils/schemas.js'

/** The state of each opened or bookmarked article, by article id. */
export const articlesRecord = {
  key: 'articles',
  version: 1,
  schema: z.record(
    z.string(),
    z.object({
      readAt: dateTimeSchema.nullable(),
      openedAt: dateTimeSchema.nullable(),
      bookmarked: z.boolean(),
      scrollPct: z.number().min(0).max(100),
    })
  ),
  defaultData: {},
}
