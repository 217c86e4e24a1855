import { clamp, interpolateGeometrically } from '../../utils/numbers.js'
import { SECOND_MS } from '../../utils/time.js'
import { getBaseDistance, interpolatePose, OVERVIEW_ANGLES } from './framing.js'
import { ORIGIN } from './vectors.js'

export const MIN_ZOOM = 0.5
export const MAX_ZOOM = 20
export const MAX_ELEVATION = 88
export const FLIGHT_DURATION_MS = 1300

const DRAG_DEGREES_PER_POINT = 0.3
const INERTIA_TIME_CONSTANT_MS = 400
const MIN_INERTIA_POINTS_PER_SECOND = 4
const ZOOM_TIME_CONSTANT_MS = 80
const ZOOM_TOLERANCE = 0.002
const OPENING_POSE = { target: ORIGIN, distance: 1400, azimuth: -170, elevation: 12, zoom: 1 }

/** An orbit camera. With `isMotionReduced` it has no flights, easing or inertia. */
export function createCamera(isMotionReduced) {
  let { azimuth, elevation } = OVERVIEW_ANGLES
  let zoom = 1
  let easedZoom = 1
  let velocity = null
  let pose = OPENING_POSE
  let flight = isMotionReduced ? null : { startPose: pose, elapsedMs: 0 }

  function rotateBy(deltaX, deltaY) {
    azimuth -= deltaX * DRAG_DEGREES_PER_POINT
    elevation = clamp(elevation + deltaY * DRAG_DEGREES_PER_POINT, -MAX_ELEVATION, MAX_ELEVATION)
  }

  // The exact integral of the decaying velocity makes the result independent of the frame rate.
  function advanceInertia(elapsedMs) {
    const decay = Math.exp(-elapsedMs / INERTIA_TIME_CONSTANT_MS)
    const effectiveSeconds = ((1 - decay) * INERTIA_TIME_CONSTANT_MS) / SECOND_MS
    rotateBy(velocity.x * effectiveSeconds, velocity.y * effectiveSeconds)
    velocity = { x: velocity.x * decay, y: velocity.y * decay }
    if (Math.hypot(velocity.x, velocity.y) < MIN_INERTIA_POINTS_PER_SECOND) velocity = null
  }

  function advanceZoom(elapsedMs) {
    const remainder = Math.exp(-elapsedMs / ZOOM_TIME_CONSTANT_MS)
    easedZoom = interpolateGeometrically(zoom, easedZoom, remainder)
    if (Math.abs(easedZoom / zoom - 1) < ZOOM_TOLERANCE) easedZoom = zoom
  }

  return {
    getZoom: () => zoom,
    isMoving: () => flight !== null || velocity !== null || easedZoom !== zoom,

    /** `deltaX` and `deltaY` are a finger's movement in points. */
    rotateBy,

    /** In points per second. */
    startInertia(velocityX, velocityY) {
      if (!isMotionReduced) velocity = { x: velocityX, y: velocityY }
    },

    stopInertia() {
      velocity = null
    },

    zoomBy(factor, isEased) {
      zoom = clamp(zoom * factor, MIN_ZOOM, MAX_ZOOM)
      if (!isEased || isMotionReduced) easedZoom = zoom
    },

    flyTo(angles, destinationZoom) {
      azimuth = angles.azimuth
      elevation = angles.elevation
      zoom = easedZoom = destinationZoom
      velocity = null
      if (!isMotionReduced) flight = { startPose: pose, elapsedMs: 0 }
    },

    /** Returns the pose after `elapsedMs`, following the body `bodyId` (or `null`) at `target`. */
    advance(elapsedMs, { bodyId, target, viewport }) {
      if (velocity) advanceInertia(elapsedMs)
      advanceZoom(elapsedMs)
      const distance = getBaseDistance(bodyId, viewport) / easedZoom
      pose = { target, distance, azimuth, elevation, zoom: easedZoom }
      if (flight) {
        flight.elapsedMs += elapsedMs
        const progress = flight.elapsedMs / FLIGHT_DURATION_MS
        if (progress < 1) pose = interpolatePose(flight.startPose, pose, progress)
        else flight = null
      }
      return pose
    },
  }
}
