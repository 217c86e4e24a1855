import { FEEDS } from '../../contracts/feeds.js'
import { createApiClient } from '../../services/apiClient.js'
import { startTestServer } from '../server/support/startTestServer.js'

async function connectClient() {
  const { origin } = await startTestServer()
  return createApiClient({ getBaseUrl: () => origin })
}

test.each(Object.keys(FEEDS))("the app's client reads %s from the real server", async (feedKey) => {
  const api = await connectClient()
  expect((await api.fetchFeed(feedKey)).fetchedAt).toBe('2027-01-10T12:00:00.000Z')
})

test("the app's client reads a daily image and its translation from the real server", async () => {
  const api = await connectClient()
  expect((await api.fetchDailyImage('2027-01-10')).title).toBe('Stars & Dust')
  expect(await api.fetchTranslation('2027-01-10', 'fr')).toBe('[fr] A dark cloud.')
})
