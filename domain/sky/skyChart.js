// A stereographic view of the sky from below: the zenith is at the origin, north is up and east is
// on the left. Stars and lines are batched into a few SVG paths.
import { getMoonPosition, getPosition } from 'suncalc'
import { createHorizonTransform, createUnitVector, toHorizonVector } from './horizon.js'

/** Radius of the horizon in chart units, large enough for integer coordinates at full zoom. */
export const CHART_RADIUS = 2000

/** The faintest magnitude of each star path. */
export const STAR_MAGNITUDE_CLASSES = [0.5, 1.5, 2.5, 3.25, 4, 4.5]

// A label lower than this (the sine of 6°) would cross the horizon ring.
const MINIMUM_LABEL_HEIGHT = 0.1

/** Converts the angles of the bundled catalogue to unit vectors, once for every chart. */
export function prepareChartCatalogue({ stars, namedStars, constellations }) {
  const toVector = ([rightAscension, declination]) => createUnitVector(rightAscension, declination)
  const starVectorsByClass = STAR_MAGNITUDE_CLASSES.map(() => [])
  for (const star of stars) {
    const classIndex = STAR_MAGNITUDE_CLASSES.findIndex((faintest) => star[2] <= faintest)
    starVectorsByClass[classIndex].push(toVector(star))
  }
  return {
    starVectorsByClass,
    polylines: constellations.flatMap(({ lines }) => lines.map((line) => line.map(toVector))),
    namedStars: namedStars.map(({ position, ...star }) => ({
      ...star,
      vector: toVector(position),
    })),
    constellations: constellations.map(({ names, rank, position }) => ({
      names,
      rank,
      vector: toVector(position),
    })),
  }
}

function projectPoint({ north, west, up }) {
  const scale = CHART_RADIUS / (1 + up)
  return { x: Math.round(west * scale), y: Math.round(-north * scale) }
}

function formatPoint(point) {
  const { x, y } = projectPoint(point)
  return `${x} ${y}`
}

// Each star is a minimal segment that a round line cap draws as a disc.
function buildStarPath(vectors, toHorizon) {
  let path = ''
  for (const vector of vectors) {
    const point = toHorizon(vector)
    if (point.up > 0) path += `M${formatPoint(point)}h1`
  }
  return path
}

function findHorizonCrossing(first, second) {
  const fraction = first.up / (first.up - second.up)
  const north = first.north + fraction * (second.north - first.north)
  const west = first.west + fraction * (second.west - first.west)
  const length = Math.hypot(north, west)
  return { north: north / length, west: west / length, up: 0 }
}

function buildLinePath(polylines, toHorizon) {
  let path = ''
  for (const polyline of polylines) {
    let previous = null
    for (const vector of polyline) {
      const point = toHorizon(vector)
      if (previous && previous.up > 0 !== point.up > 0) {
        path += (point.up > 0 ? 'M' : 'L') + formatPoint(findHorizonCrossing(previous, point))
      }
      if (point.up > 0) path += (previous ? 'L' : 'M') + formatPoint(point)
      previous = point
    }
  }
  return path
}

function projectObjects(objects, toHorizon, minimumHeight) {
  return objects.flatMap((object) => {
    const point = toHorizon(object.vector)
    return point.up > minimumHeight ? [{ object, ...projectPoint(point) }] : []
  })
}

function projectBody(angles) {
  return angles.altitude > 0 ? projectPoint(toHorizonVector(angles)) : null
}

/**
 * Everything above the horizon at `timeMs`, in chart units. `catalogue` comes from
 * `prepareChartCatalogue`; each of `targets` needs a `vector`. `sun` and `moon` are `null` when down.
 */
export function projectSky(catalogue, targets, timeMs, location) {
  const toHorizon = createHorizonTransform(timeMs, location)
  const { latitude, longitude } = location
  return {
    starPaths: catalogue.starVectorsByClass.map((vectors) => buildStarPath(vectors, toHorizon)),
    linePath: buildLinePath(catalogue.polylines, toHorizon),
    constellations: projectObjects(catalogue.constellations, toHorizon, MINIMUM_LABEL_HEIGHT),
    namedStars: projectObjects(catalogue.namedStars, toHorizon, MINIMUM_LABEL_HEIGHT),
    targets: projectObjects(targets, toHorizon, 0),
    sun: projectBody(getPosition(new Date(timeMs), latitude, longitude)),
    moon: projectBody(getMoonPosition(new Date(timeMs), latitude, longitude)),
  }
}
