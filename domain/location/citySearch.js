import { createSearchKey, decodeCity, findLineOffsets } from './cityFormat.js'

const RESULT_LIMIT = 20
const QUALIFIED_CANDIDATE_LIMIT = 100
const MAXIMUM_QUERY_LENGTH = 100

// A shorter query is more likely the start of a large city's name than all of a small town's.
const MINIMUM_EXACT_MATCH_LENGTH = 4

/**
 * Whole names first, then names that start with `key` (in `language` before other languages), then
 * later words of a name; each group by population.
 */
function findCities(catalog, key, language, limit) {
  const findMatches = (text) =>
    findLineOffsets(catalog, text, limit).map((offset) => decodeCity(catalog, offset, language))
  const prefixMatches = findMatches(`|${key}`)
  const cities = [
    ...(key.length >= MINIMUM_EXACT_MATCH_LENGTH ? findMatches(`|${key}|`) : []),
    ...prefixMatches.filter(({ name }) => createSearchKey(name).startsWith(key)),
    ...prefixMatches,
    ...findMatches(` ${key}`),
  ]
  return [...new Map(cities.map((city) => [city.id, city])).values()].slice(0, limit)
}

function isInRegion(city, regionKey) {
  return [city.countryName, city.countryCode, city.stateCode].some((name) =>
    createSearchKey(name).startsWith(regionKey)
  )
}

/** Lists the cities in the country or US state `regionKey` before their namesakes elsewhere. */
function findCitiesInRegion(catalog, nameKey, regionKey, language) {
  const cities = findCities(catalog, nameKey, language, QUALIFIED_CANDIDATE_LIMIT)
  const regionalCities = cities.filter((city) => isInRegion(city, regionKey))
  return [...new Set([...regionalCities, ...cities])].slice(0, RESULT_LIMIT)
}

/**
 * Cities whose name in any of the app's languages matches `query`, which may end with a country
 * ("Valencia, Venezuela"). Each has `id`, `name` and `countryName` in `language`, `countryCode`,
 * `stateCode` (empty outside the US), `latitude`, `longitude` and `timeZone`.
 */
export function searchCities(catalog, query, language) {
  if (query.length > MAXIMUM_QUERY_LENGTH) return []
  const [nameKey, regionKey] = query.split(',').map(createSearchKey)
  if (!nameKey) return []
  if (regionKey) return findCitiesInRegion(catalog, nameKey, regionKey, language)

  const cities = findCities(catalog, nameKey, language, RESULT_LIMIT)
  const lastSpaceIndex = nameKey.lastIndexOf(' ')
  if (cities.length > 0 || lastSpaceIndex === -1) return cities
  const lastWord = nameKey.slice(lastSpaceIndex + 1)
  return findCitiesInRegion(catalog, nameKey.slice(0, lastSpaceIndex), lastWord, language).filter(
    (city) => isInRegion(city, lastWord)
  )
}
