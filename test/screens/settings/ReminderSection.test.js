import { screen } from '@testing-library/react-native'
import { openSettings } from 'expo-linking'

import { settingsRecord } from '../../../state/records/settingsRecord.js'
import { fillField, pressControl, renderApp, setAppState } from '../../support/renderApp.js'

jest.mock('expo-linking', () => ({ openSettings: jest.fn() }))

const renderWithReminder = (options) =>
  renderApp({ path: 'settings', settings: { reminderTime: '19:00' }, ...options })

test('turning the reminder on asks for the permission and schedules 19:00', async () => {
  const app = await renderApp({ path: 'settings', notificationMode: 'undetermined' })

  await pressControl('Daily reminder')

  expect(app.services.reminders.daily).toMatchObject({ time: '19:00', path: '/challenge' })
})

test('a new time is saved and scheduled', async () => {
  const app = await renderWithReminder()

  await pressControl('Time')
  await fillField('HH:mm', '07:30')
  await pressControl('Done')

  expect(app.services.reminders.daily.time).toBe('07:30')
  expect(app.getSavedData(settingsRecord).reminderTime).toBe('07:30')
})

test('turning the reminder off cancels it', async () => {
  const app = await renderWithReminder()

  await pressControl('Daily reminder')

  expect(app.services.reminders.daily).toBeNull()
})

test('a denied permission leaves the reminder off and links to the system settings', async () => {
  const app = await renderApp({ path: 'settings', notificationMode: 'denied' })

  await pressControl('Daily reminder')
  await pressControl('Open settings')

  expect(screen.getByRole('switch', { name: /Daily reminder/ })).not.toBeChecked()
  expect(app.services.reminders.daily).toBeNull()
  expect(openSettings).toHaveBeenCalled()
})

test('a permission granted in the system settings schedules the saved reminder', async () => {
  const app = await renderWithReminder({ notificationMode: 'denied' })
  expect(screen.getByText(/Notifications are off/)).toBeOnTheScreen()

  await setAppState('background')
  await app.setOptions({ notificationMode: 'granted' })
  await setAppState('active')

  expect(app.services.reminders.daily.time).toBe('19:00')
  expect(screen.queryByText(/Notifications are off/)).toBeNull()
})

test('a language change schedules the reminder in that language', async () => {
  const app = await renderWithReminder()

  await pressControl('Italiano')

  expect(app.services.reminders.daily.title).toBe('La tua sfida del giorno')
})

test('a time zone change schedules the reminder again', async () => {
  const app = await renderWithReminder()
  const schedule = jest.spyOn(app.services.reminders, 'schedule')

  await setAppState('background')
  await app.setOptions({ timeZone: 'Asia/Tokyo' })
  await setAppState('active')

  expect(schedule).toHaveBeenCalledWith('19:00', expect.anything())
})

test('a scheduling failure is reported', async () => {
  const app = await renderApp({ path: 'settings' })
  jest.spyOn(app.services.reminders, 'schedule').mockRejectedValue(new Error('Simulated failure'))

  await pressControl('Daily reminder')

  expect(screen.getByText(/couldn’t update your reminders/)).toBeOnTheScreen()
})
