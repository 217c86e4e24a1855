import { createOptions } from '../../dev/options.js'
import { createApiClient, REQUEST_TIMEOUT_MS } from '../../services/apiClient.js'
import { createFakeApi } from '../support/createFakeApi.js'

function createApi(serverMode) {
  return createFakeApi(createOptions({ serverMode }))
}

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-01-10T12:00:00Z') }))

test('fetchFeed takes fetchedAt from the header', async () => {
  const { fetchedAt } = await createApi('ok').fetchFeed('launches')
  expect(fetchedAt).toBe('2027-01-10T12:00:00.000Z')
})

test('fetchFeed rejects after 10 s without a response', async () => {
  const onError = jest.fn()
  createApi('hang').fetchFeed('kp').catch(onError)
  await jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS - 1)
  expect(onError).not.toHaveBeenCalled()
  await jest.advanceTimersByTimeAsync(1)
  expect(onError).toHaveBeenCalled()
})

test('fetchFeed rejects a body that fails its schema', async () => {
  await expect(createApi('malformed').fetchFeed('kp')).rejects.toThrow('current')
})

test('fetchDailyImage rejects an unpublished date with status 404', async () => {
  await expect(createApi('ok').fetchDailyImage('2027-01-11')).rejects.toMatchObject({ status: 404 })
})

test('a request has no query, headers or cookies that could identify the install', async () => {
  const sendRequest = jest.fn().mockResolvedValue({ ok: false, status: 500 })
  const api = createApiClient({ getBaseUrl: () => 'https://feeds.test/', sendRequest })
  await expect(api.fetchFeed('kp')).rejects.toThrow('HTTP 500')
  expect(sendRequest.mock.calls).toEqual([
    ['https://feeds.test/kp', { signal: expect.anything(), credentials: 'omit' }],
  ])
})

test('a missing server address is named in the error', async () => {
  const api = createApiClient({ getBaseUrl: () => undefined, sendRequest: jest.fn() })
  await expect(api.fetchFeed('kp')).rejects.toThrow('EXPO_PUBLIC_API_URL')
})
