import { screen } from '@testing-library/react-native'
import { Image } from 'react-native'

import { getArticleTitle } from '../../../content/catalogue.js'
import * as simulationHooks from '../../../screens/solar-system/useSimulation.js'
import { fakeGl } from '../../support/fakeExpoGl.js'
import { advanceClock, pressControl, setAppState } from '../../support/renderApp.js'
import { layOutScene, renderSolarSystem } from './renderSolarSystem.js'

jest.mock('expo-gl', () => require('../../support/fakeExpoGl.js'))

const UNAVAILABLE_MESSAGE = /^The 3D view couldn’t start/

async function countFrames(durationMs) {
  fakeGl.calls = []
  await advanceClock(durationMs)
  return fakeGl.countCalls('endFrameEXP')
}

test('each texture is uploaded from its localUri, as expo-gl requires', async () => {
  await renderSolarSystem()
  const sources = fakeGl.listCalls('texSubImage2D').map(({ parameters }) => parameters.at(-1))
  expect(sources).toEqual(Array(13).fill({ localUri: expect.any(String) }))
})

test('a frame has at most 40 draw calls', async () => {
  await renderSolarSystem()
  const frameCount = await countFrames(160)
  const drawCallCount = fakeGl.countCalls('drawElements') + fakeGl.countCalls('drawArrays')
  expect(drawCallCount / frameCount).toBeGreaterThanOrEqual(20)
  expect(drawCallCount / frameCount).toBeLessThanOrEqual(40)
})

test('playing presents frames without rendering a component that reads the simulation', async () => {
  await renderSolarSystem()
  const useSimulationValue = jest.spyOn(simulationHooks, 'useSimulationValue')
  expect(await countFrames(500)).toBeGreaterThan(25)
  expect(useSimulationValue).not.toHaveBeenCalled()
  await pressControl('Pause')
  expect(useSimulationValue).toHaveBeenCalled()
})

test('no frame is drawn while paused and still', async () => {
  await renderSolarSystem()
  await pressControl('Pause')
  expect(await countFrames(1000)).toBe(0)
})

test('frames stop in the background and resume in the foreground', async () => {
  await renderSolarSystem()
  await setAppState('background')
  expect(await countFrames(1000)).toBe(0)
  await setAppState('active')
  expect(await countFrames(500)).toBeGreaterThan(25)
})

test('no frame is drawn while an article covers the screen', async () => {
  await renderSolarSystem({ isPro: true })
  await pressControl('Jupiter')
  await pressControl(getArticleTitle('jupiter', 'en'))
  expect(await countFrames(1000)).toBe(0)
})

test('leaving the screen deletes its textures, buffers and programs', async () => {
  await renderSolarSystem()
  await pressControl('Back')
  expect(fakeGl.countCalls('deleteTexture')).toBeGreaterThanOrEqual(13)
  expect(fakeGl.countCalls('deleteBuffer')).toBe(fakeGl.countCalls('createBuffer'))
  expect(fakeGl.countCalls('deleteProgram')).toBe(fakeGl.countCalls('createProgram'))
})

test('the loading progress counts the textures', async () => {
  Image.getSize
    .mockImplementationOnce((_, onSize) => onSize(1024, 512))
    .mockImplementationOnce(() => {})
  await renderSolarSystem()
  expect(screen.getByText('Loading the planets… 8%')).toBeOnTheScreen()
})

test('the list and the details work when the renderer throws', async () => {
  const logError = jest.spyOn(console, 'error').mockImplementation(() => {})
  fakeGl.mode = 'throwing'
  await renderSolarSystem()
  logError.mockRestore()
  expect(screen.getByText(UNAVAILABLE_MESSAGE)).toBeOnTheScreen()
  await pressControl('Saturn')
  expect(screen.getByText('58,232 km')).toBeOnTheScreen()
})

test('loading times out when no GL context arrives', async () => {
  fakeGl.mode = 'silent'
  await renderSolarSystem()
  await advanceClock(20_000)
  expect(screen.getByText(UNAVAILABLE_MESSAGE)).toBeOnTheScreen()
})

test('a retry draws the scene after a texture failed to load', async () => {
  Image.getSize.mockImplementationOnce((_, __, onError) => onError(new Error('Unreadable image')))
  await renderSolarSystem()
  await pressControl('Try again')
  await layOutScene()
  expect(await countFrames(500)).toBeGreaterThan(25)
})
