import { PerspectiveCamera, Vector3 } from 'three'

import { createSimulation } from '../../../domain/solar-system/simulation.js'
import { createScene } from '../../../screens/solar-system/scene/createScene.js'
import { START_TIME_MS, VIEWPORT } from '../../domain/solar-system/geometry.js'

function updateScene({ selectedId = null, isNight = false }) {
  const simulation = createSimulation({ startTimeMs: START_TIME_MS, isMotionReduced: true })
  simulation.setViewport(VIEWPORT)
  simulation.selectBody(selectedId)
  const frame = simulation.advance(0)
  const camera = new PerspectiveCamera()
  const scene = createScene({ textures: {}, starValues: [], timeMs: START_TIME_MS })
  scene.update(frame, { camera, isNight, pixelRatio: 3 })
  camera.updateMatrixWorld()
  return { root: scene.root, camera, frame }
}

test.each([null, 'mars'])(
  'with selectedId %s Jupiter is drawn at the position that labels and taps use',
  (selectedId) => {
    const { root, camera, frame } = updateScene({ selectedId })
    const disc = frame.discs.find(({ id }) => id === 'jupiter')
    const point = new Vector3()
      .setFromMatrixPosition(root.getObjectByName('jupiter').matrix)
      .project(camera)
    expect(((1 + point.x) / 2) * VIEWPORT.width).toBeCloseTo(disc.x)
    expect(((1 - point.y) / 2) * VIEWPORT.height).toBeCloseTo(disc.y)
    expect(Math.abs(point.z)).toBeLessThan(1)
  }
)

test('night mode reaches the output colour of every material', () => {
  const materials = []
  updateScene({ isNight: true }).root.traverse(
    ({ material }) => material && materials.push(material)
  )
  expect(materials.length).toBeGreaterThan(20)
  for (const { uniforms, fragmentShader } of materials) {
    expect(uniforms.isNight.value).toBe(true)
    expect(fragmentShader).toContain('gl_FragColor = vec4(applyTheme(')
  }
})
