import { CITY_CATALOG } from '../../../assets/cities/cityCatalog.js'
import { searchCities } from '../../../domain/location/citySearch.js'
import { isValidTimeZone } from '../../../utils/timeZone.js'

function findFirstCity(query, language = 'en') {
  return searchCities(CITY_CATALOG, query, language)[0]
}

test('searchCities returns the coordinates, time zone and localized names of a city', () => {
  expect(findFirstCity('London', 'it')).toMatchObject({
    name: 'Londra',
    countryName: 'Regno Unito',
    latitude: 51.51,
    longitude: -0.13,
    timeZone: 'Europe/London',
  })
})

test.each([
  ['Roma', 'Rome'],
  ['rom', 'Rome'],
  ['Londres', 'London'],
  ['londra', 'London'],
  ['Monaco di Baviera', 'Munich'],
  ['münchen', 'Munich'],
  ['Nueva York', 'New York'],
  ['  SAO   paulo ', 'São Paulo'],
  ['lodz', 'Łódź'],
  ['St. Etienne', 'Saint-Étienne'],
  ["l'aquila", 'L’Aquila'],
  ['janeiro', 'Rio de Janeiro'],
  ['tromso', 'Tromsø'],
])('searchCities ranks first for "%s" the city %s', (query, expectedName) => {
  expect(findFirstCity(query).name.replace("'", '’')).toBe(expectedName)
})

test('searchCities ranks a prefix of the displayed name above one in another language', () => {
  expect(findFirstCity('san', 'en').name).toBe('Santiago')
  expect(findFirstCity('san', 'it').name).toBe('San Paolo')
})

test('searchCities ranks a whole name above a more populous prefix match', () => {
  expect(findFirstCity('Bari').countryCode).toBe('IT')
})

test.each([
  ['Valencia, Spain', { countryCode: 'ES' }],
  ['Valencia, Venezuela', { countryCode: 'VE' }],
  ['cordoba spain', { countryCode: 'ES' }],
  ['Springfield, OR', { stateCode: 'OR' }],
  ['Paris, Île-de-France', { countryCode: 'FR' }],
])('searchCities ranks by the region in "%s"', (query, expectedFields) => {
  expect(findFirstCity(query)).toMatchObject(expectedFields)
})

test('searchCities returns at most 20 distinct cities', () => {
  expect(new Set(searchCities(CITY_CATALOG, 's', 'en').map(({ id }) => id)).size).toBe(20)
})

test.each(['', ' , ', '|', ';@', 'zzzz', 'san zzzz', 'a'.repeat(101)])(
  'searchCities returns no city for "%s"',
  (query) => {
    expect(searchCities(CITY_CATALOG, query, 'en')).toEqual([])
  }
)

test('every region of the catalogue has a valid time zone', () => {
  expect(CITY_CATALOG.regions.filter(([, , timeZone]) => !isValidTimeZone(timeZone))).toEqual([])
})
