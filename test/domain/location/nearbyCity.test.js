import { CITY_CATALOG } from '../../../assets/cities/cityCatalog.js'
import { searchCities } from '../../../domain/location/citySearch.js'
import { findNearbyCity } from '../../../domain/location/nearbyCity.js'

test('findNearbyCity returns the city at the exact coordinates, although a larger one is close', () => {
  const [suburb] = searchCities(CITY_CATALOG, 'Villeurbanne', 'fr')
  expect(findNearbyCity(CITY_CATALOG, suburb, 'fr')).toEqual({ ...suburb, distanceKm: 0 })
})

test.each([
  ['St Peter’s Square', { latitude: 41.902, longitude: 12.457 }, 'Rome'],
  ['the next degree of latitude', { latitude: -0.001, longitude: 109.33 }, 'Pontianak'],
  ['the countryside', { latitude: 69.6, longitude: 18.5 }, 'Tromsø'],
])('findNearbyCity names a location in %s', (_, location, expectedName) => {
  expect(findNearbyCity(CITY_CATALOG, location, 'en').name).toBe(expectedName)
})

test.each([
  { latitude: 0, longitude: -140 },
  { latitude: -90, longitude: 0 },
])('findNearbyCity returns null at $latitude, $longitude', (location) => {
  expect(findNearbyCity(CITY_CATALOG, location, 'en')).toBeNull()
})
