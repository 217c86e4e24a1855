import { z } from 'zod'

import { timestampSchema } from '../../contracts/common.js'
import { FEEDS } from '../../contracts/feeds.js'

function mapFeeds(getValue) {
  return Object.fromEntries(Object.entries(FEEDS).map(([key, feed]) => [key, getValue(feed)]))
}

/** `{ payload, fetchedAt }` or null per feed. An invalid entry is only a cache miss. */
export const feedsRecord = {
  key: 'feeds/live',
  version: 1,
  schema: z.object(
    mapFeeds(({ schema }) =>
      z.object({ payload: schema, fetchedAt: timestampSchema }).nullable().catch(null)
    )
  ),
  defaultData: mapFeeds(() => null),
}
