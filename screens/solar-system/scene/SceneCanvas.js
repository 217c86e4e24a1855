import './emitWarningPolyfill.js'

import { Canvas, useFrame, useThree } from '@react-three/fiber'
import { memo, useEffect, useRef } from 'react'

import { useTheme } from '../../../components/ThemeProvider.js'
import { useIsVisible } from '../../../state/appState.js'
import { SECOND_MS } from '../../../utils/time.js'
import { useScene } from './useScene.js'

const RENDERER_OPTIONS = { alpha: false, powerPreference: 'default' }
// `manual` stops fiber from replacing the projection when the canvas is resized.
const CAMERA_OPTIONS = { manual: true }

function AnimatedScene({ scene, simulation, isNight, isVisible }) {
  const invalidate = useThree((state) => state.invalidate)
  const wasAnimating = useRef(false)

  useEffect(() => {
    if (!isVisible) return undefined
    wasAnimating.current = false
    invalidate()
    return simulation.subscribe(() => simulation.needsFrame() && invalidate())
  }, [simulation, invalidate, isVisible, isNight])

  useFrame(({ camera, viewport }, deltaSeconds) => {
    // After an idle or hidden period, deltaSeconds spans that whole period.
    const frame = simulation.advance(wasAnimating.current ? deltaSeconds * SECOND_MS : 0)
    wasAnimating.current = simulation.needsFrame()
    scene.update(frame, { camera, isNight, pixelRatio: viewport.dpr })
  })

  // eslint-disable-next-line react/no-unknown-property -- primitive is an element of fiber.
  return <primitive object={scene.root} />
}

function SceneLoader({ onProgress, onError, ...props }) {
  const scene = useScene(props.simulation, { onProgress, onError })
  return scene && <AnimatedScene scene={scene} {...props} />
}

/** Draws `simulation`, which must have a viewport, only when it is visible and has changed. */
function SceneCanvas(props) {
  const { isNight } = useTheme()
  const isVisible = useIsVisible()
  return (
    <Canvas
      // The native canvas would otherwise claim every touch before the gestures see it.
      pointerEvents="none"
      frameloop={isVisible ? 'demand' : 'never'}
      gl={RENDERER_OPTIONS}
      camera={CAMERA_OPTIONS}
    >
      <SceneLoader isNight={isNight} isVisible={isVisible} {...props} />
    </Canvas>
  )
}

export default memo(SceneCanvas)
