// GL lines are one pixel wide, and expo-gl has no antialiasing on Android, so an orbit is a ribbon
// that faces the camera and fades at its edges.
import { BufferGeometry, DoubleSide, Float32BufferAttribute, Mesh } from 'three'

import { getSceneOrbitPoints } from '../../../domain/solar-system/scale.js'
import { getSphericalAngles } from '../../../domain/solar-system/vectors.js'
import { APPLY_THEME, createColor, createMaterial } from './materials.js'

const SEGMENT_COUNT = 180

const ORBIT_SHADER = {
  vertexShader: /* glsl */ `
    const float HALF_WIDTH_POINTS = 1.0;
    uniform float focalLength;
    attribute vec3 nextPosition;
    varying vec2 ribbonPosition;
    varying float depth;

    void main() {
      vec3 point = (modelViewMatrix * vec4(position, 1.0)).xyz;
      vec3 nextPoint = (modelViewMatrix * vec4(nextPosition, 1.0)).xyz;
      vec3 sideways = normalize(cross(nextPoint - point, point));
      ribbonPosition = uv;
      depth = -point.z;
      point += sideways * uv.y * HALF_WIDTH_POINTS * abs(depth) / focalLength;
      gl_Position = projectionMatrix * vec4(point, 1.0);
    }
  `,
  fragmentShader: /* glsl */ `
    ${APPLY_THEME}
    uniform vec3 lineColor;
    uniform float planetPhase;
    uniform float closeUpFraction;
    uniform float targetDistance;
    varying vec2 ribbonPosition;
    varying float depth;

    void main() {
      float trail = mix(0.2, 0.85, pow(fract(ribbonPosition.x - planetPhase), 4.0));
      float coverage = 1.0 - smoothstep(0.1, 1.0, abs(ribbonPosition.y));
      // In a close-up no line crosses in front of the body.
      float visibility = mix(1.0, 0.7 * smoothstep(0.98, 1.2, depth / targetDistance), closeUpFraction);
      gl_FragColor = vec4(applyTheme(lineColor), trail * coverage * visibility);
    }
  `,
}

// Each point has two vertices. `uv` holds the fraction of the orbit and the side, −1 or 1.
function createRibbonGeometry(points) {
  const [positions, nextPositions, ribbonPositions, indexes] = [[], [], [], []]
  points.forEach(({ x, y, z }, pointIndex) => {
    const next = points[(pointIndex + 1) % SEGMENT_COUNT]
    const phase = pointIndex / SEGMENT_COUNT
    const vertex = 2 * pointIndex
    positions.push(x, y, z, x, y, z)
    nextPositions.push(next.x, next.y, next.z, next.x, next.y, next.z)
    ribbonPositions.push(phase, -1, phase, 1)
    if (pointIndex > 0) indexes.push(vertex - 2, vertex - 1, vertex, vertex - 1, vertex + 1, vertex)
  })
  return new BufferGeometry()
    .setAttribute('position', new Float32BufferAttribute(positions, 3))
    .setAttribute('nextPosition', new Float32BufferAttribute(nextPositions, 3))
    .setAttribute('uv', new Float32BufferAttribute(ribbonPositions, 2))
    .setIndex(indexes)
}

/** `{ id, mesh, update(planetPosition, isSelected) }`. The line is brightest behind the planet. */
export function createOrbit(planetId, timeMs, sharedUniforms) {
  const [normalColor, selectedColor] = [createColor('secondary'), createColor('accentText')]
  const material = createMaterial({
    shader: ORBIT_SHADER,
    sharedUniforms,
    values: { lineColor: normalColor, planetPhase: 0 },
    side: DoubleSide,
    transparent: true,
    depthWrite: false,
  })
  const geometry = createRibbonGeometry(getSceneOrbitPoints(planetId, timeMs, SEGMENT_COUNT))
  const mesh = new Mesh(geometry, material)
  // Saturn's rings and the halos are drawn over the lines.
  mesh.renderOrder = -1
  return {
    id: planetId,
    mesh,
    update(planetPosition, isSelected) {
      material.uniforms.planetPhase.value = getSphericalAngles(planetPosition).longitude / 360
      material.uniforms.lineColor.value = isSelected ? selectedColor : normalColor
    },
  }
}
