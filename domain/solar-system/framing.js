// A viewport is { width, height, topInset, bottomInset } in points; controls cover the insets.
// A pose is { target, distance, azimuth, elevation, zoom }; the camera looks at `target`.
import { normalizeLongitude } from '../../utils/angles.js'
import { interpolate, interpolateGeometrically } from '../../utils/numbers.js'
import { createUnitVector } from '../sky/horizon.js'
import { createRotationModel } from './ephemeris.js'
import { BODY_RADII, CLOSE_UP_ZOOM, RING_RADII, SYSTEM_RADIUS } from './scale.js'
import {
  addScaledVector,
  getCrossProduct,
  getDotProduct,
  getLength,
  getSphericalAngles,
  projectOntoPlane,
  rotateInPlane,
  scaleVector,
  subtractVectors,
} from './vectors.js'

export const OVERVIEW_ANGLES = { azimuth: -120, elevation: 56 }

const FOCAL_LENGTH_PER_SCREEN_LENGTH = 1.1
const OVERVIEW_ASPECT_RATIO = 0.88
const MIN_VISIBLE_HEIGHT = 64
const CLOSE_UP_FILL = 0.9
const CLOSE_UP_PHASE_ANGLE = 42
const CLOSE_UP_ELEVATION = 18
const RING_OPENING_ANGLE = 24
const FLIGHT_PULLBACK_PER_SEPARATION = 1.6

// What the close-up must include around each body, in its radii.
const CLOSE_UP_EXTENTS = { sun: 1.2, earth: 1.1, saturn: RING_RADII.outer * 0.82 }

function getFocalLength({ width, height }) {
  return FOCAL_LENGTH_PER_SCREEN_LENGTH * Math.max(width, height)
}

/** The camera's distance at a zoom of 1. `bodyId` is `null` for the whole system. */
export function getBaseDistance(bodyId, viewport) {
  const { width, height, topInset, bottomInset } = viewport
  const visibleHeight = Math.max(MIN_VISIBLE_HEIGHT, height - topInset - bottomInset)
  if (bodyId === null) {
    const diameter = Math.min(width, visibleHeight / OVERVIEW_ASPECT_RATIO)
    return (2 * SYSTEM_RADIUS * getFocalLength(viewport)) / diameter
  }
  const extent = BODY_RADII[bodyId] * (CLOSE_UP_EXTENTS[bodyId] ?? 1)
  const diameter = CLOSE_UP_FILL * Math.min(0.85 * width, visibleHeight)
  return (CLOSE_UP_ZOOM * 2 * extent * getFocalLength(viewport)) / diameter
}

function tiltTowardsSunlitRings(direction, saturnPosition) {
  const { pole } = createRotationModel('saturn')
  const sunlitNormal = scaleVector(pole, getDotProduct(pole, saturnPosition) > 0 ? -1 : 1)
  return rotateInPlane(projectOntoPlane(direction, sunlitNormal), sunlitNormal, RING_OPENING_ANGLE)
}

/** `{ azimuth, elevation }` from which the body at `position` is mostly lit, from the left. */
export function getCloseUpAngles(bodyId, position) {
  const sunAzimuth = getSphericalAngles(position).longitude + 180
  const direction = createUnitVector(sunAzimuth + CLOSE_UP_PHASE_ANGLE, CLOSE_UP_ELEVATION)
  const { longitude, latitude } = getSphericalAngles(
    bodyId === 'saturn' ? tiltTowardsSunlitRings(direction, position) : direction
  )
  return { azimuth: longitude, elevation: latitude }
}

/** The pose at `progress` (0 to 1) of a flight, which pulls back between two distant close-ups. */
export function interpolatePose(start, end, progress) {
  const fraction = progress * progress * (3 - 2 * progress)
  const displacement = subtractVectors(end.target, start.target)
  const pullback =
    FLIGHT_PULLBACK_PER_SEPARATION * getLength(displacement) -
    Math.max(start.distance, end.distance)
  // Weighting by 1 / distance moves the target while the camera is far, so it stays on screen.
  const endWeight = fraction / end.distance
  const targetFraction = endWeight / (endWeight + (1 - fraction) / start.distance)
  return {
    target: addScaledVector(start.target, displacement, targetFraction),
    distance:
      interpolateGeometrically(start.distance, end.distance, fraction) +
      Math.max(0, pullback) * Math.sin(Math.PI * fraction),
    azimuth: start.azimuth + normalizeLongitude(end.azimuth - start.azimuth) * fraction,
    elevation: interpolate(start.elevation, end.elevation, fraction),
    zoom: interpolateGeometrically(start.zoom, end.zoom, fraction),
  }
}

/** A pinhole camera whose optical axis passes through the middle of the uncovered viewport. */
export function createView({ target, distance, azimuth, elevation }, viewport) {
  const backward = createUnitVector(azimuth, elevation)
  const right = createUnitVector(azimuth + 90, 0)
  return {
    position: addScaledVector(target, backward, distance),
    right,
    up: getCrossProduct(backward, right),
    backward,
    focalLength: getFocalLength(viewport),
    centerX: viewport.width / 2,
    centerY: (viewport.topInset + viewport.height - viewport.bottomInset) / 2,
  }
}

/** The sphere's disc on screen as `{ x, y, radius, depth }`, or `null` behind the camera. */
export function projectSphere(view, position, radius) {
  const offset = subtractVectors(position, view.position)
  const depth = -getDotProduct(offset, view.backward)
  if (depth <= radius) return null
  const pointsPerUnit = view.focalLength / depth
  return {
    x: view.centerX + getDotProduct(offset, view.right) * pointsPerUnit,
    y: view.centerY - getDotProduct(offset, view.up) * pointsPerUnit,
    radius: radius * pointsPerUnit,
    depth,
  }
}
