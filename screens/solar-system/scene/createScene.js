import { Group } from 'three'

import { PLANET_IDS } from '../../../domain/solar-system/facts.js'
import {
  getCloseUpFraction,
  getSceneMoonPosition,
  SYSTEM_RADIUS,
} from '../../../domain/solar-system/scale.js'
import { getLength } from '../../../domain/solar-system/vectors.js'
import { toDegrees } from '../../../utils/angles.js'
import { createBodies } from './bodies.js'
import { createSharedUniforms } from './materials.js'
import { createOrbit } from './orbits.js'
import { createStars } from './stars.js'

const CLIPPING_RADIUS = 1.2 * SYSTEM_RADIUS
const MIN_NEAR_PLANE_FRACTION = 0.1

function updateCamera(camera, { view, pose, viewport: { width, height } }) {
  const { position, up, centerY, focalLength } = view
  camera.position.copy(position)
  camera.up.copy(up)
  camera.lookAt(pose.target.x, pose.target.y, pose.target.z)
  // Tight clipping planes, because Android's depth buffer has 16 bits.
  camera.near = Math.max(
    MIN_NEAR_PLANE_FRACTION * pose.distance,
    pose.distance - getLength(pose.target) - CLIPPING_RADIUS
  )
  camera.far = getLength(position) + CLIPPING_RADIUS
  camera.fov = 2 * toDegrees(Math.atan(height / 2 / focalLength))
  camera.setViewOffset(width, height, 0, height / 2 - centerY, width, height)
}

/** `{ root, update, dispose }`. `update` applies a frame of the simulation to `root` and `camera`. */
export function createScene({ textures, starValues, timeMs }) {
  const uniforms = createSharedUniforms()
  const bodies = createBodies(textures, uniforms)
  const orbits = PLANET_IDS.map((planetId) => createOrbit(planetId, timeMs, uniforms))
  const root = new Group().add(
    createStars(starValues, uniforms),
    ...[...bodies, ...orbits].map(({ mesh }) => mesh)
  )

  function update(frame, { camera, isNight, pixelRatio }) {
    const { positions, radii, pose } = frame
    const moonPosition = getSceneMoonPosition(positions.earth, radii.earth, frame.timeMs)
    for (const body of bodies) {
      const position = body.id === 'moon' ? moonPosition : positions[body.id]
      body.update(position, radii[body.id], frame.timeMs)
    }
    for (const orbit of orbits) orbit.update(positions[orbit.id], orbit.id === frame.selectedId)
    updateCamera(camera, frame)
    uniforms.isNight.value = isNight
    uniforms.pixelRatio.value = pixelRatio
    uniforms.focalLength.value = frame.view.focalLength
    uniforms.targetDistance.value = pose.distance
    uniforms.closeUpFraction.value = getCloseUpFraction(pose.zoom)
  }

  function dispose() {
    root.traverse(({ geometry, material }) => {
      geometry?.dispose()
      material?.dispose()
    })
  }

  return { root, update, dispose }
}
