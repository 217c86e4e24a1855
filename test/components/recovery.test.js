import { screen } from '@testing-library/react-native'

import { settingsRecord } from '../../state/records/settingsRecord.js'
import { createMemoryStorage } from '../support/createMemoryStorage.js'
import { advanceClock, pressControl, renderApp } from '../support/renderApp.js'

test('a render error shows the recovery screen, which restarts the app', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {})
  const { services } = await renderApp({ path: 'quizzes' })
  services.device.createId = () => {
    throw new Error('Simulated native failure')
  }

  await pressControl('Beginner')
  await pressControl('Start again')
  await advanceClock()

  expect(screen.getByText('Daily challenge')).toBeOnTheScreen()
})

test('storage that fails to open shows the recovery screen, which tries again', async () => {
  const storage = createMemoryStorage()
  jest.spyOn(storage, 'getAllKeys').mockRejectedValueOnce(new Error('Simulated read failure'))
  await renderApp({ services: { storage } })

  await pressControl('Start again')
  await advanceClock()

  expect(screen.getByText('Daily challenge')).toBeOnTheScreen()
})

test('a failed save is shown until an automatic retry succeeds', async () => {
  const app = await renderApp()
  app.services.storage.isFailing = true
  await pressControl('Night mode')
  expect(screen.getByText(/aren’t saved yet/)).toBeOnTheScreen()

  app.services.storage.isFailing = false
  await advanceClock(10_000)

  expect(screen.queryByText(/aren’t saved yet/)).toBeNull()
  expect(app.getSavedData(settingsRecord).nightMode).toBe('on')
})
