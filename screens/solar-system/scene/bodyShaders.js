// The Sun is at the origin, so a point's direction to the light is its negated position.
// Colours stay in sRGB from the texture to the screen.
import { RING_RADII } from '../../../domain/solar-system/scale.js'
import { APPLY_THEME } from './materials.js'

const SURFACE_VARYINGS = /* glsl */ `
  varying vec2 mapPosition;
  varying vec3 worldPosition;
  varying vec3 center;
  varying vec3 pole;
  varying float radius;
`

const SURFACE_VERTEX_SHADER = /* glsl */ `
  ${SURFACE_VARYINGS}
  void main() {
    mapPosition = uv;
    worldPosition = (modelMatrix * vec4(position, 1.0)).xyz;
    center = modelMatrix[3].xyz;
    pole = normalize(modelMatrix[2].xyz);
    radius = length(modelMatrix[0].xyz);
    gl_Position = projectionMatrix * modelViewMatrix * vec4(position, 1.0);
  }
`

const SAMPLE_RINGS = /* glsl */ `
  uniform sampler2D ringMap;
  vec4 sampleRings(vec3 point) {
    float fraction = (distance(point, center) / radius - ${RING_RADII.inner.toFixed(3)})
      / ${(RING_RADII.outer - RING_RADII.inner).toFixed(3)};
    vec4 ring = texture2D(ringMap, vec2(fraction, 0.5));
    ring.a *= smoothstep(0.0, 0.02, fraction) * (1.0 - smoothstep(0.98, 1.0, fraction));
    return ring;
  }
`

export const PLANET_SHADER = {
  vertexShader: SURFACE_VERTEX_SHADER,
  fragmentShader: /* glsl */ `
    ${SURFACE_VARYINGS}
    ${APPLY_THEME}
    uniform sampler2D map;
    uniform vec3 atmosphereColor;
    uniform float closeUpFraction;
    #ifdef HAS_CLOUDS
      uniform sampler2D cloudMap;
      uniform sampler2D cityLightMap;
    #endif
    #ifdef HAS_RINGS
      ${SAMPLE_RINGS}
    #endif

    void main() {
      vec3 normal = normalize(worldPosition - center);
      vec3 toSun = normalize(-center);
      vec3 toCamera = normalize(cameraPosition - worldPosition);
      float incidence = dot(normal, toSun);
      float sunlight = pow(max(incidence, 0.0), 0.6) * smoothstep(0.0, 0.2, incidence) * 1.08;
      vec3 surface = texture2D(map, mapPosition).rgb;
      vec3 emission = vec3(0.0);

      #ifdef HAS_CLOUDS
        float cloudCover = smoothstep(0.08, 0.95, texture2D(cloudMap, mapPosition).r);
        float ocean = smoothstep(0.1, 0.25, surface.b - surface.r);
        float glint = pow(max(dot(normal, normalize(toSun + toCamera)), 0.0), 60.0);
        float darkness = 1.0 - smoothstep(-0.12, 0.08, incidence);
        surface = mix(surface + 0.3 * ocean * glint, vec3(1.0), cloudCover);
        emission = 2.2 * texture2D(cityLightMap, mapPosition).rgb * darkness * (1.0 - 0.6 * cloudCover);
      #endif

      #ifdef HAS_RINGS
        float sunHeight = dot(toSun, pole);
        float rayLength = dot(center - worldPosition, pole) * sunHeight / (sunHeight * sunHeight + 1e-5);
        sunlight *= 1.0 - 0.75 * step(0.0, rayLength) * sampleRings(worldPosition + toSun * rayLength).a;
      #endif

      // A small planet lit from behind would vanish, so the wide view has more ambient light.
      float ambient = mix(0.42, 0.07, closeUpFraction);
      float limb = pow(1.0 - clamp(dot(normal, toCamera), 0.0, 1.0), 2.5);
      vec3 haze = atmosphereColor * limb * smoothstep(-0.25, 0.5, incidence);
      gl_FragColor = vec4(applyTheme(surface * mix(ambient, 1.0, sunlight) + haze + emission), 1.0);
    }
  `,
}

export const SUN_SHADER = {
  vertexShader: SURFACE_VERTEX_SHADER,
  fragmentShader: /* glsl */ `
    ${SURFACE_VARYINGS}
    ${APPLY_THEME}
    uniform sampler2D map;
    uniform vec3 glowColor;
    uniform float closeUpFraction;

    void main() {
      float facing = dot(normalize(worldPosition - center), normalize(cameraPosition - worldPosition));
      float limb = pow(1.0 - clamp(facing, 0.0, 1.0), 2.0);
      float glare = mix(0.5, 0.1, closeUpFraction) + 0.7 * limb;
      vec3 surface = 1.1 * texture2D(map, mapPosition).rgb;
      gl_FragColor = vec4(applyTheme(surface + glowColor * glare), 1.0);
    }
  `,
}

export const RING_SHADER = {
  vertexShader: SURFACE_VERTEX_SHADER,
  fragmentShader: /* glsl */ `
    ${SURFACE_VARYINGS}
    ${APPLY_THEME}
    ${SAMPLE_RINGS}

    void main() {
      vec4 ring = sampleRings(worldPosition);
      vec3 offset = (worldPosition - center) / radius;
      vec3 toSun = normalize(-center);
      float shadowAxisDistance = length(offset - toSun * min(dot(offset, toSun), 0.0));
      float sunlight = mix(0.08, 1.0, smoothstep(0.95, 1.02, shadowAxisDistance));
      gl_FragColor = vec4(applyTheme(ring.rgb * sunlight), ring.a);
    }
  `,
}

/** A square that faces the camera and glows from the body's limb out to `extent` radii. */
export const HALO_SHADER = {
  vertexShader: /* glsl */ `
    uniform float extent;
    varying vec2 offset;
    varying float sunlight;

    void main() {
      vec3 viewCenter = modelViewMatrix[3].xyz;
      vec3 right = normalize(cross(viewCenter, vec3(0.0, 1.0, 0.0)));
      vec3 up = normalize(cross(right, viewCenter));
      offset = position.xy * extent;
      vec3 viewOffset = right * offset.x + up * offset.y;
      #ifdef IS_SUNLIT
        sunlight = 0.45 + dot(viewOffset, normalize(viewMatrix[3].xyz - viewCenter));
      #else
        sunlight = 1.0;
      #endif
      gl_Position = projectionMatrix * vec4(viewCenter + viewOffset * length(modelMatrix[0].xyz), 1.0);
    }
  `,
  fragmentShader: /* glsl */ `
    ${APPLY_THEME}
    uniform float extent;
    uniform vec3 innerColor;
    uniform vec3 outerColor;
    varying vec2 offset;
    varying float sunlight;

    void main() {
      float proximity = clamp((extent - length(offset)) / (extent - 1.0), 0.0, 1.0);
      vec3 glow = 0.5 * outerColor * pow(proximity, 3.5) + 0.5 * innerColor * pow(proximity, 20.0);
      gl_FragColor = vec4(applyTheme(glow * clamp(sunlight, 0.0, 1.0)), 1.0);
    }
  `,
}
