import {
  AdditiveBlending,
  DoubleSide,
  Mesh,
  PlaneGeometry,
  RingGeometry,
  SphereGeometry,
} from 'three'

import { createRotationModel } from '../../../domain/solar-system/ephemeris.js'
import { BODY_RADII, RING_RADII } from '../../../domain/solar-system/scale.js'
import { getCrossProduct, scaleVector } from '../../../domain/solar-system/vectors.js'
import { HALO_SHADER, PLANET_SHADER, RING_SHADER, SUN_SHADER } from './bodyShaders.js'
import { createColor, createMaterial } from './materials.js'

const FLATTENINGS = { jupiter: 0.0649, saturn: 0.098, uranus: 0.0229, neptune: 0.0171 }

// A theme colour and its intensity at the limb.
const ATMOSPHERES = {
  venus: ['gold', 0.7],
  earth: ['sky', 0.75],
  mars: ['orange', 0.25],
  jupiter: ['gold', 0.12],
  saturn: ['gold', 0.12],
  uranus: ['sky', 0.25],
  neptune: ['sky', 0.35],
}

const HALOS = {
  sun: { extent: 4.2, inner: 'gold', outer: 'orange' },
  venus: { extent: 1.1, inner: 'gold', outer: 'gold' },
  earth: { extent: 1.14, inner: 'sky', outer: 'blue' },
}

const BLENDED = { transparent: true, depthWrite: false }

function createSurfaceMaterial(bodyId, textures, sharedUniforms) {
  const map = textures[bodyId]
  if (bodyId === 'sun') {
    const values = { map, glowColor: createColor('gold') }
    return createMaterial({ shader: SUN_SHADER, sharedUniforms, values })
  }
  return createMaterial({
    shader: PLANET_SHADER,
    sharedUniforms,
    defines: { HAS_CLOUDS: bodyId === 'earth', HAS_RINGS: bodyId === 'saturn' },
    values: {
      map,
      atmosphereColor: createColor(...(ATMOSPHERES[bodyId] ?? ['background'])),
      cloudMap: textures.earthClouds,
      cityLightMap: textures.earthLights,
      ringMap: textures.saturnRings,
    },
  })
}

function createHalo(bodyId, sharedUniforms) {
  const { extent, inner, outer } = HALOS[bodyId]
  const material = createMaterial({
    shader: HALO_SHADER,
    sharedUniforms,
    defines: { IS_SUNLIT: bodyId !== 'sun' },
    values: { extent, innerColor: createColor(inner), outerColor: createColor(outer) },
    blending: AdditiveBlending,
    ...BLENDED,
  })
  const halo = new Mesh(new PlaneGeometry(2, 2), material)
  // The vertex shader enlarges the square beyond its bounding sphere.
  halo.frustumCulled = false
  return halo
}

function createRings(textures, sharedUniforms) {
  const material = createMaterial({
    shader: RING_SHADER,
    sharedUniforms,
    values: { ringMap: textures.saturnRings },
    side: DoubleSide,
    ...BLENDED,
  })
  return new Mesh(new RingGeometry(RING_RADII.inner, RING_RADII.outer, 96), material)
}

/** `{ id, mesh, update(position, radius, timeMs) }` for the Sun, each planet and the Moon. */
export function createBodies(textures, sharedUniforms) {
  // After the rotation the north pole is +z and longitude 0 is +x.
  const sphere = new SphereGeometry(1, 80, 40).rotateX(Math.PI / 2)
  return Object.keys(BODY_RADII).map((id) => {
    const mesh = new Mesh(sphere, createSurfaceMaterial(id, textures, sharedUniforms))
    mesh.name = id
    mesh.matrixAutoUpdate = false
    if (HALOS[id]) mesh.add(createHalo(id, sharedUniforms))
    if (id === 'saturn') mesh.add(createRings(textures, sharedUniforms))

    const { pole, getPrimeMeridian } = createRotationModel(id)
    const polarRatio = 1 - (FLATTENINGS[id] ?? 0)
    function update(position, radius, timeMs) {
      const xAxis = scaleVector(getPrimeMeridian(timeMs), radius)
      mesh.matrix
        .makeBasis(xAxis, getCrossProduct(pole, xAxis), scaleVector(pole, radius * polarRatio))
        .setPosition(position.x, position.y, position.z)
      mesh.matrixWorldNeedsUpdate = true
    }
    return { id, mesh, update }
  })
}
