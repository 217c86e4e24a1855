import * as Notifications from 'expo-notifications'

import { createReminders } from '../../services/reminders.js'

const CONTENT = { title: 'Title', body: 'Body', path: '/challenge' }

const mockRequests = new Map()
jest.mock('expo-notifications', () => {
  let requestCount = 0
  return {
    ...jest.requireActual('expo-notifications/build/Notifications.types.js'),
    setNotificationHandler: jest.fn(),
    getPermissionsAsync: jest.fn(),
    getLastNotificationResponse: jest.fn(),
    clearLastNotificationResponse: jest.fn(),
    addNotificationResponseReceivedListener: jest.fn(),
    getAllScheduledNotificationsAsync: async () => [...mockRequests.values()],
    cancelScheduledNotificationAsync: async (identifier) => mockRequests.delete(identifier),
    scheduleNotificationAsync: async ({ identifier = `generated-${requestCount++}`, ...request }) =>
      mockRequests.set(identifier, { identifier, ...request }),
  }
})

const listTriggers = () => [...mockRequests.values()].map(({ trigger }) => trigger)

beforeEach(() => mockRequests.clear())

test('schedule replaces the daily trigger', async () => {
  const reminders = createReminders()

  await reminders.schedule('19:00', CONTENT)
  await reminders.schedule('07:05', CONTENT)

  expect(listTriggers()).toMatchObject([{ type: 'daily', hour: 7, minute: 5 }])
})

test('cancel wins over a schedule call that is still in progress', async () => {
  const reminders = createReminders()

  await Promise.all([reminders.schedule('19:00', CONTENT), reminders.cancel()])

  expect(listTriggers()).toEqual([])
})

test('concurrent replaceAlerts calls leave the last list and the daily reminder', async () => {
  const reminders = createReminders()
  await reminders.schedule('19:00', CONTENT)

  await Promise.all(
    [1000, 2000].map((timeMs) => reminders.replaceAlerts([{ ...CONTENT, timeMs }], 0))
  )

  expect(listTriggers()).toMatchObject([{ type: 'daily' }, { type: 'date', date: 2000 }])
})

test('replaceAlerts keeps an overdue alert that the system has yet to deliver', async () => {
  const reminders = createReminders()
  await reminders.replaceAlerts([{ ...CONTENT, timeMs: 1000 }], 0)

  await reminders.replaceAlerts([], 1500)

  expect(listTriggers()).toMatchObject([{ date: 1000 }])
})

test.each([
  ['granted', { status: 'granted', granted: true, canAskAgain: true }],
  ['undetermined', { status: 'denied', granted: false, canAskAgain: true }],
  ['denied', { status: 'denied', granted: false, canAskAgain: false }],
])('getPermission returns %s for %j', async (expectedPermission, response) => {
  Notifications.getPermissionsAsync.mockResolvedValue(response)

  expect(await createReminders().getPermission()).toBe(expectedPermission)
})

test('subscribeToTaps delivers and clears the tap that launched the app', () => {
  Notifications.getLastNotificationResponse.mockReturnValue({
    notification: { request: { content: { data: { path: '/iss' } } } },
  })
  const listener = jest.fn()

  createReminders().subscribeToTaps(listener)

  expect(listener.mock.calls).toEqual([['/iss']])
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled()
})
