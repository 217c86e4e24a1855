import { Body, Illumination } from 'astronomy-engine'
import { getNightEvents } from './night.js'
import { createSkyFrame, getVisibility } from './visibility.js'

// `sunLimit` is the key of SUN_ALTITUDE_LIMITS below which the planet stands out from the twilight.
const PLANETS = {
  mercury: { body: Body.Mercury, equipment: 'eyes', sunLimit: 'civil', minimumAltitude: 5 },
  venus: { body: Body.Venus, equipment: 'eyes', sunLimit: 'civil', minimumAltitude: 3 },
  mars: { body: Body.Mars, equipment: 'eyes', sunLimit: 'civil', minimumAltitude: 10 },
  jupiter: { body: Body.Jupiter, equipment: 'eyes', sunLimit: 'civil', minimumAltitude: 5 },
  saturn: { body: Body.Saturn, equipment: 'eyes', sunLimit: 'civil', minimumAltitude: 10 },
  uranus: { body: Body.Uranus, equipment: 'binoculars', sunLimit: 'nautical', minimumAltitude: 15 },
  neptune: {
    body: Body.Neptune,
    equipment: 'telescope',
    sunLimit: 'nautical',
    minimumAltitude: 15,
  },
}

/** Every planet except Earth. */
export const SKY_PLANET_IDS = Object.keys(PLANETS)

/**
 * The planet's J2000 unit `vector`, `magnitude`, `equipment` and `visibility` (see `getVisibility`).
 * The position at `frame.referenceDate` serves the whole night: a planet moves at most 1° in 12 h.
 */
export function describePlanet(planetId, night, frame) {
  if (!SKY_PLANET_IDS.includes(planetId)) {
    throw new RangeError(`planetId must be one of ${SKY_PLANET_IDS}; received "${planetId}"`)
  }
  const { body, equipment, sunLimit, minimumAltitude } = PLANETS[planetId]
  const { mag, gc, geo_dist: distanceAu } = Illumination(body, frame.referenceDate)
  const vector = { x: gc.x / distanceAu, y: gc.y / distanceAu, z: gc.z / distanceAu }
  return {
    vector,
    equipment,
    magnitude: mag,
    visibility: getVisibility(frame, vector, night.sunBelow[sunLimit], minimumAltitude),
  }
}

/**
 * `{ startMs, endMs, bestTimeMs, altitude, azimuth, magnitude, equipment }` for the night that begins
 * on `localDate`, or `null` when the planet cannot be seen. The angles are those at `bestTimeMs`.
 */
export function getPlanetVisibility(planetId, localDate, location) {
  const night = getNightEvents(localDate, location)
  const { visibility, magnitude, equipment } = describePlanet(
    planetId,
    night,
    createSkyFrame(night)
  )
  if (!visibility) return null
  const { intervals, bestTimeMs, altitude, azimuth } = visibility
  const bestInterval = intervals.find(({ endMs }) => bestTimeMs <= endMs)
  return { ...bestInterval, bestTimeMs, altitude, azimuth, magnitude, equipment }
}
