import { useState } from 'react'
import { Gesture } from 'react-native-gesture-handler'
import { useAnimatedStyle, useSharedValue } from 'react-native-reanimated'
import { scheduleOnRN } from 'react-native-worklets'

export const MAXIMUM_SCALE = 6
const INITIAL_VIEWPORT = { scale: 1, x: 0, y: 0 }

/** Limits the scale, and the offset to what keeps the centre of the view inside the horizon. */
function clampViewport({ scale, x, y }, radius) {
  'worklet'
  const clampedScale = Math.min(MAXIMUM_SCALE, Math.max(1, scale))
  const maximumOffset = radius * (clampedScale - 1)
  const offsetFactor = Math.min(1, maximumOffset / Math.max(1, Math.hypot(x, y)))
  return { scale: clampedScale, x: x * offsetFactor, y: y * offsetFactor }
}

/** Scales by `factor` about the point (`focusX`, `focusY`), given from the centre of the view. */
function scaleViewport({ scale, x, y }, factor, focusX, focusY) {
  'worklet'
  const clampedFactor = Math.min(MAXIMUM_SCALE, Math.max(1, scale * factor)) / scale
  return {
    scale: scale * clampedFactor,
    x: focusX + (x - focusX) * clampedFactor,
    y: focusY + (y - focusY) * clampedFactor,
  }
}

/**
 * Pinch and drag for a view of `width` by `height` whose horizon has `radius`. A viewport is
 * `{ scale, x, y }`, the offset being in points. `gestureStyle` follows the fingers on the UI thread;
 * `viewport` changes when they lift, so that the chart is redrawn sharp once per gesture.
 */
export function useChartViewport({ width, height, radius }) {
  const [viewport, setViewport] = useState(INITIAL_VIEWPORT)
  const liveViewport = useSharedValue(INITIAL_VIEWPORT)

  const commitViewport = () => {
    'worklet'
    scheduleOnRN(setViewport, liveViewport.get())
  }
  const pinch = Gesture.Pinch()
    .withTestId('chart-pinch')
    .onChange(({ scaleChange, focalX, focalY }) => {
      const [focusX, focusY] = [focalX - width / 2, focalY - height / 2]
      const scaled = scaleViewport(liveViewport.get(), scaleChange, focusX, focusY)
      liveViewport.set(clampViewport(scaled, radius))
    })
    .onEnd(commitViewport)
  const pan = Gesture.Pan()
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      const { scale, x, y } = liveViewport.get()
      liveViewport.set(clampViewport({ scale, x: x + changeX, y: y + changeY }, radius))
    })
    .onEnd(commitViewport)

  const gestureStyle = useAnimatedStyle(() => {
    const { scale, x, y } = liveViewport.get()
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] }
  })

  function showViewport(nextViewport) {
    const clampedViewport = clampViewport(nextViewport, radius)
    liveViewport.set(clampedViewport)
    setViewport(clampedViewport)
  }

  return {
    viewport,
    gesture: Gesture.Simultaneous(pinch, pan),
    gestureStyle,
    zoomBy: (factor) => showViewport(scaleViewport(viewport, factor, 0, 0)),
  }
}
