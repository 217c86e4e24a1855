// Each orbit shrinks by a factor of its own, which preserves its shape, its inclination and the
// planet's direction from the Sun. Lengths without a unit are in scene units.
import { clamp, interpolate } from '../../utils/numbers.js'
import { getMoonDirection, getOrbitPointsAu, getPositionsAu } from './ephemeris.js'
import { PLANET_IDS } from './facts.js'
import { addScaledVector, getLength, ORIGIN, scaleVector, subtractVectors } from './vectors.js'

const ORBITS = {
  mercury: { semiMajorAxisAu: 0.3871, semiMajorAxis: 18 },
  venus: { semiMajorAxisAu: 0.7233, semiMajorAxis: 28 },
  earth: { semiMajorAxisAu: 1, semiMajorAxis: 38 },
  mars: { semiMajorAxisAu: 1.5237, semiMajorAxis: 49 },
  jupiter: { semiMajorAxisAu: 5.2029, semiMajorAxis: 65 },
  saturn: { semiMajorAxisAu: 9.5367, semiMajorAxis: 83.5 },
  uranus: { semiMajorAxisAu: 19.189, semiMajorAxis: 102 },
  neptune: { semiMajorAxisAu: 30.07, semiMajorAxis: 116 },
}

export const BODY_RADII = {
  sun: 10,
  mercury: 1.6,
  venus: 2.5,
  earth: 2.6,
  moon: 0.45,
  mars: 2,
  jupiter: 5.6,
  saturn: 4.4,
  uranus: 3.5,
  neptune: 3.4,
}

export const SYSTEM_RADIUS = ORBITS.neptune.semiMajorAxis + 3 * BODY_RADII.neptune

/** In equatorial radii of Saturn, from the C ring to the edge of the A ring. */
export const RING_RADII = { inner: 1.2, outer: 2.3 }

/** The zoom at which a selected body fills the uncovered part of the viewport. */
export const CLOSE_UP_ZOOM = 10

const WIDE_VIEW_ZOOM = 3
const MOON_ORBIT_EARTH_RADII = 1.75
const OVERVIEW_MAGNIFICATION = 1.65
const NEIGHBOR_DISTANCE = 10
const NEIGHBOR_SCALE = 0.3

function compressPosition(planetId, positionAu) {
  const { semiMajorAxis, semiMajorAxisAu } = ORBITS[planetId]
  return scaleVector(positionAu, semiMajorAxis / semiMajorAxisAu)
}

/** The positions of the Sun and the planets, by body id. */
export function getScenePositions(timeMs) {
  const positions = { sun: ORIGIN }
  getPositionsAu(PLANET_IDS, timeMs).forEach((positionAu, index) => {
    positions[PLANET_IDS[index]] = compressPosition(PLANET_IDS[index], positionAu)
  })
  return positions
}

export function getSceneOrbitPoints(planetId, timeMs, segmentCount) {
  return getOrbitPointsAu(planetId, timeMs, segmentCount).map((pointAu) =>
    compressPosition(planetId, pointAu)
  )
}

export function getSceneMoonPosition(earthPosition, earthRadius, timeMs) {
  return addScaledVector(
    earthPosition,
    getMoonDirection(timeMs),
    MOON_ORBIT_EARTH_RADII * earthRadius
  )
}

/**
 * The radii to draw, by body id. Planets are enlarged in a wide view, where they would be a few
 * points across. In a close-up those away from `target` shrink, so that they do not crowd it.
 */
export function getSceneRadii(positions, { target, zoom }) {
  const zoomFraction = clamp(Math.log(zoom) / Math.log(CLOSE_UP_ZOOM), 0, 1)
  const magnification = interpolate(OVERVIEW_MAGNIFICATION, 1, zoomFraction)
  const radii = { sun: BODY_RADII.sun }
  for (const planetId of PLANET_IDS) {
    const distance = getLength(subtractVectors(positions[planetId], target))
    const reduction = getCloseUpFraction(zoom) * Math.min(1, distance / NEIGHBOR_DISTANCE)
    radii[planetId] =
      BODY_RADII[planetId] * magnification * interpolate(1, NEIGHBOR_SCALE, reduction)
  }
  radii.moon = (radii.earth * BODY_RADII.moon) / BODY_RADII.earth
  return radii
}

/** 0 in a wide view, rising to 1 at `CLOSE_UP_ZOOM`. */
export function getCloseUpFraction(zoom) {
  return clamp((zoom - WIDE_VIEW_ZOOM) / (CLOSE_UP_ZOOM - WIDE_VIEW_ZOOM), 0, 1)
}
