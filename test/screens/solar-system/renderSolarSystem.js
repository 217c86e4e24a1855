import { Canvas } from '@react-three/fiber'
import { act, fireEvent, screen } from '@testing-library/react-native'
import { Image, View } from 'react-native'
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils'
import { setConsoleFunction } from 'three'

import { FLIGHT_DURATION_MS } from '../../../domain/solar-system/camera.js'
import { BODY_IDS } from '../../../domain/solar-system/facts.js'
import SceneLabels from '../../../screens/solar-system/SceneLabels.js'
import { fakeGl } from '../../support/fakeExpoGl.js'
import { advanceClock, renderApp } from '../../support/renderApp.js'

// Fiber uses three's deprecated Clock and asks for an extension that expo-gl lacks.
const EXPECTED_WARNING_PATTERN = /Clock|WEBGL_lose_context/

setConsoleFunction((level, message) => {
  if (!EXPECTED_WARNING_PATTERN.test(message)) console[level](message)
})

beforeEach(() => {
  Object.assign(fakeGl, { mode: 'working', calls: [] })
  // The native texture loader measures each image before it resolves.
  jest.spyOn(Image, 'getSize').mockImplementation((_, onSize) => onSize(1024, 512))
})

// Fiber's frame loop is global, and must stop before the fake timers are replaced.
afterEach(() => advanceClock())

function fireLayout(element, width, height) {
  fireEvent(element, 'layout', { nativeEvent: { layout: { x: 0, y: 0, width, height } } })
}

/** Gives the scene the layout events that Jest does not send, and waits for the first flight. */
export async function layOutScene() {
  fireLayout(screen.getByTestId('scene'), 390, 844)
  for (const bodyId of BODY_IDS) {
    fireLayout(screen.getByTestId(`scene-label-${bodyId}`, { includeHiddenElements: true }), 56, 15)
  }
  fireLayout(screen.UNSAFE_getByType(Canvas).findByType(View), 390, 844)
  await advanceClock()
  await waitForFlight()
}

export function waitForFlight() {
  return advanceClock(FLIGHT_DURATION_MS + 100)
}

export async function renderSolarSystem(options) {
  const app = await renderApp({ path: 'solar-system', ...options })
  await layOutScene()
  return app
}

/** The frame that the scene drew last. */
export function getFrame() {
  return screen.UNSAFE_getByType(SceneLabels).props.simulation.getFrame()
}

export async function fireGesture(testId, events) {
  await act(async () => fireGestureHandler(getByGestureTestId(testId), events))
  await advanceClock()
}

/** `label` is `Speed` or `Date`. */
export async function moveSlider(label, value) {
  fireEvent(screen.getByLabelText(label), 'valueChange', value)
  await advanceClock()
}
