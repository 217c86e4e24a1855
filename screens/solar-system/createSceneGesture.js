import { Gesture } from 'react-native-gesture-handler'

const TAP_MAX_DISTANCE = 10

/** Drag, pinch and tap. They run on the JavaScript thread, where the scene is rendered. */
export function createSceneGesture(simulation) {
  const drag = Gesture.Pan()
    .withTestId('scene-drag')
    .runOnJS(true)
    .maxPointers(1)
    .onBegin(simulation.stopInertia)
    .onChange(({ changeX, changeY }) => simulation.rotateBy(changeX, changeY))
    .onEnd(({ velocityX, velocityY }, isSuccess) => {
      if (isSuccess) simulation.startInertia(velocityX, velocityY)
    })
  const pinch = Gesture.Pinch()
    .withTestId('scene-pinch')
    .runOnJS(true)
    .onChange(({ scaleChange }) => simulation.zoomBy(scaleChange, false))
  const tap = Gesture.Tap()
    .withTestId('scene-tap')
    .runOnJS(true)
    .maxDistance(TAP_MAX_DISTANCE)
    .onEnd(({ x, y }, isSuccess) => {
      if (isSuccess) simulation.selectBodyAt(x, y)
    })
  return Gesture.Race(Gesture.Simultaneous(drag, pinch), tap)
}
