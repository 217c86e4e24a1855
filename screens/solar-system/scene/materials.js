import { Color, LinearSRGBColorSpace, ShaderMaterial } from 'three'

import { DAY_COLORS, LUMINANCE_WEIGHTS, NIGHT_TINT } from '../../../components/theme.js'

/** GLSL for `applyTheme(color)`, through which every fragment shader passes its result. */
export const APPLY_THEME = /* glsl */ `
  uniform bool isNight;
  vec3 applyTheme(vec3 color) {
    vec3 dayColor = min(color, 1.0);
    return isNight ? vec3(${NIGHT_TINT}) * dot(dayColor, vec3(${LUMINANCE_WEIGHTS})) : dayColor;
  }
`

/** A day theme colour with its sRGB channels unconverted, as the shaders expect. */
export function createColor(name, intensity = 1) {
  return new Color().setStyle(DAY_COLORS[name], LinearSRGBColorSpace).multiplyScalar(intensity)
}

/** The uniforms that all materials of a scene share by reference. */
export function createSharedUniforms() {
  return {
    isNight: { value: false },
    closeUpFraction: { value: 0 },
    targetDistance: { value: 1 },
    focalLength: { value: 1 },
    pixelRatio: { value: 1 },
  }
}

export function createMaterial({ shader, sharedUniforms, values = {}, ...options }) {
  const uniforms = Object.entries(values).map(([name, value]) => [name, { value }])
  return new ShaderMaterial({
    ...shader,
    ...options,
    uniforms: { ...sharedUniforms, ...Object.fromEntries(uniforms) },
  })
}
