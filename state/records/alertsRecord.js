import { z } from 'zod'

/** The events that the user chose. Delivery times are derived, so that they follow each change. */
export const alertsRecord = {
  key: 'alerts',
  version: 1,
  schema: z.array(
    z.discriminatedUnion('kind', [
      z.object({ kind: z.literal('issPass'), timeMs: z.number() }),
      z.object({ kind: z.enum(['launch', 'plan']), id: z.string() }),
    ])
  ),
  defaultData: [],
}
