import {
  AdditiveBlending,
  BufferGeometry,
  InterleavedBuffer,
  InterleavedBufferAttribute,
  Points,
  Sphere,
} from 'three'

import { APPLY_THEME, createColor, createMaterial } from './materials.js'

const VALUES_PER_STAR = 4

// `position` holds a star's ecliptic longitude and latitude in degrees, and its magnitude.
const STAR_SHADER = {
  vertexShader: /* glsl */ `
    uniform float pixelRatio;
    uniform vec3 hotColor;
    uniform vec3 coolColor;
    attribute float colorIndex;
    varying vec3 starColor;

    void main() {
      vec2 angles = radians(position.xy);
      vec3 direction = vec3(cos(angles.y) * vec2(cos(angles.x), sin(angles.x)), sin(angles.y));
      float brightness = clamp((7.0 - position.z) / 7.0, 0.0, 1.0);
      vec3 tint = mix(hotColor, coolColor, smoothstep(0.0, 1.2, colorIndex));
      starColor = mix(vec3(1.0), tint, 0.55) * mix(0.28, 1.5, brightness);
      gl_PointSize = mix(1.8, 5.5, brightness) * pixelRatio;
      gl_Position = projectionMatrix * vec4(mat3(viewMatrix) * direction, 1.0);
      gl_Position.z = 0.0;
    }
  `,
  fragmentShader: /* glsl */ `
    ${APPLY_THEME}
    varying vec3 starColor;

    void main() {
      float coverage = 1.0 - smoothstep(0.05, 0.5, distance(gl_PointCoord, vec2(0.5)));
      gl_FragColor = vec4(applyTheme(starColor), coverage);
    }
  `,
}

/** The real sky at infinite distance. `starValues` is the content of assets/textures/stars.json. */
export function createStars(starValues, sharedUniforms) {
  const buffer = new InterleavedBuffer(new Float32Array(starValues), VALUES_PER_STAR)
  const geometry = new BufferGeometry()
    .setAttribute('position', new InterleavedBufferAttribute(buffer, 3, 0))
    .setAttribute('colorIndex', new InterleavedBufferAttribute(buffer, 1, 3))
  // Without a bounding sphere, three would compute one from every star to sort the scene.
  geometry.boundingSphere = new Sphere()
  const material = createMaterial({
    shader: STAR_SHADER,
    sharedUniforms,
    values: { hotColor: createColor('sky'), coolColor: createColor('gold') },
    blending: AdditiveBlending,
    depthTest: false,
    depthWrite: false,
  })
  const stars = new Points(geometry, material)
  stars.frustumCulled = false
  stars.renderOrder = -2
  return stars
}
