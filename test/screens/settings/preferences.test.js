import { screen } from '@testing-library/react-native'

import { advanceClock, pressControl, renderApp } from '../../support/renderApp.js'

const getNightModeSwitch = () => screen.getByRole('switch', { name: 'Night mode' })

test('a chosen language outlasts a restart', async () => {
  const app = await renderApp({ path: 'settings' })

  await pressControl('Español')
  await app.restartApp()

  expect(screen.getByText('domingo, 10 de enero')).toBeOnTheScreen()
})

test('one tap on Home turns night mode on', async () => {
  await renderApp()

  await pressControl('Night mode')

  expect(getNightModeSwitch()).toBeChecked()
})

test('automatic night mode turns on by itself', async () => {
  await renderApp({ time: '2027-01-10T18:59:00+01:00', settings: { nightMode: 'auto' } })
  expect(getNightModeSwitch()).not.toBeChecked()

  await advanceClock(60_000)

  expect(getNightModeSwitch()).toBeChecked()
})
