import { z } from 'zod'

import { apodSchema } from '../../contracts/apod.js'

/** Entries in the order of loading; `translated` maps a language to its explanation. */
export const dailyImagesRecord = {
  key: 'feeds/dailyImages',
  version: 1,
  schema: z.array(apodSchema.extend({ translated: z.record(z.string(), z.string()) })).catch([]),
  defaultData: [],
}
