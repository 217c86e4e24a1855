import { screen } from '@testing-library/react-native'
import { State } from 'react-native-gesture-handler'

import { advanceClock, pressControl } from '../../support/renderApp.js'
import {
  fireGesture,
  getFrame,
  moveSlider,
  renderSolarSystem,
  waitForFlight,
} from './renderSolarSystem.js'

jest.mock('expo-gl', () => require('../../support/fakeExpoGl.js'))

const findText = (text) => screen.getByText(text, { includeHiddenElements: true })

function pinch(scale) {
  return fireGesture('scene-pinch', [{ scale: 1 }, { scale: 1 }, { scale }, { scale }])
}

function drag(translationX, velocityX) {
  return fireGesture('scene-drag', [
    { state: State.BEGAN, translationX: 0 },
    { state: State.ACTIVE, translationX: 0 },
    { state: State.ACTIVE, translationX },
    { state: State.END, translationX, velocityX, velocityY: 0 },
  ])
}

test.each([
  [3, 3],
  [100, 20],
  [0.01, 0.5],
])('a pinch with scale %d sets the zoom to %d', async (scale, expectedZoom) => {
  await renderSolarSystem()
  await pinch(scale)
  expect(getFrame().pose.zoom).toBeCloseTo(expectedZoom)
})

test('the zoom button stops at 20× and is then disabled', async () => {
  await renderSolarSystem()
  await pinch(15)
  await pressControl('Zoom in')
  await waitForFlight()
  expect(getFrame().pose.zoom).toBe(20)
  expect(screen.getByRole('button', { name: 'Zoom in' })).toBeDisabled()
})

test('the reset button restores the zoom', async () => {
  await renderSolarSystem()
  await pressControl('Zoom out')
  expect(screen.getByText('0.6×')).toBeOnTheScreen()
  await pressControl('Reset the view')
  await waitForFlight()
  expect(getFrame().pose.zoom).toBe(1)
})

test('a drag of 100 pt rotates the scene by 30°', async () => {
  await renderSolarSystem()
  const { azimuth } = getFrame().pose
  await drag(100, 0)
  expect(azimuth - getFrame().pose.azimuth).toBeCloseTo(30)
})

test('the scene keeps rotating after a fast drag', async () => {
  await renderSolarSystem()
  await drag(100, 900)
  const { azimuth } = getFrame().pose
  await advanceClock(500)
  expect(azimuth - getFrame().pose.azimuth).toBeGreaterThan(30)
})

test('the speed slider at its minimum stops the simulated time', async () => {
  await renderSolarSystem()
  await moveSlider('Speed', 0)
  const { timeMs } = getFrame()
  await advanceClock(1000)
  expect(getFrame().timeMs).toBe(timeMs)
  expect(findText('Paused')).toBeOnTheScreen()
})

test('resuming does not add the paused period to the simulated time', async () => {
  await renderSolarSystem()
  await pressControl('Pause')
  const { timeMs } = getFrame()
  await advanceClock(60_000)
  await pressControl('Play')
  await advanceClock(1000)
  expect((getFrame().timeMs - timeMs) / 10_000_000).toBeCloseTo(1, 0)
})

test('the scrubber at its maximum moves the planets 100 years ahead', async () => {
  await renderSolarSystem()
  await moveSlider('Date', 1)
  expect(findText('11 Jan 2127')).toBeOnTheScreen()
  expect(new Date(getFrame().timeMs).getUTCFullYear()).toBe(2127)
})

test('Now returns to the current date', async () => {
  await renderSolarSystem()
  await moveSlider('Date', 0)
  await pressControl('Now')
  expect(findText('10 Jan 2027')).toBeOnTheScreen()
})
