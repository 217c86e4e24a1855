import { normalizeLongitude, toRadians } from '../../utils/angles.js'
import { decodeCity, decodeCityPosition, findLineOffsets, getLatitudeMarker } from './cityFormat.js'

const KM_PER_DEGREE = 111.2
const NEARBY_DISTANCE_KM = 30
// Within this distance the most populous city is chosen, so that a district yields its city.
const URBAN_DISTANCE_KM = 6

/** The flat-Earth approximation, which is accurate over tens of kilometres. */
export function getDistanceKm(first, second) {
  const northDegrees = second.latitude - first.latitude
  const eastDegrees =
    normalizeLongitude(second.longitude - first.longitude) * Math.cos(toRadians(first.latitude))
  return Math.hypot(northDegrees, eastDegrees) * KM_PER_DEGREE
}

/** The city that names `location`, with its `distanceKm`, or `null` when none is within 30 km. */
export function findNearbyCity(catalog, location, language) {
  const marginDegrees = NEARBY_DISTANCE_KM / KM_PER_DEGREE
  const latitudeMarkers = new Set(
    [-marginDegrees, marginDegrees].map((shift) => getLatitudeMarker(location.latitude + shift))
  )
  const cities = [...latitudeMarkers]
    .flatMap((marker) => findLineOffsets(catalog, marker))
    .filter(
      (lineOffset) =>
        getDistanceKm(location, decodeCityPosition(catalog, lineOffset)) <= NEARBY_DISTANCE_KM
    )
    .map((lineOffset) => decodeCity(catalog, lineOffset, language))
    .map((city) => ({ ...city, distanceKm: getDistanceKm(location, city) }))
    .sort((first, second) => first.distanceKm - second.distanceKm || first.id - second.id)
  if (cities.length === 0) return null
  if (cities[0].distanceKm === 0) return cities[0]
  const urbanCities = cities.filter((city) => city.distanceKm <= URBAN_DISTANCE_KM)
  return urbanCities.sort((first, second) => first.id - second.id)[0] ?? cities[0]
}
