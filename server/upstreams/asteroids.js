import { z } from 'zod'
import { ASTEROID_DAY_COUNT, asteroidSchema } from '../../contracts/feeds.js'
import { addDays } from '../../utils/calendar.js'
import { parseUpstreamList, parseUpstreamValue, sortByTime } from './validation.js'

const feedSchema = z.object({ near_earth_objects: z.record(z.string(), z.array(z.unknown())) })

const approachSchema = z.object({
  epoch_date_close_approach: z.number().pipe(z.coerce.date()),
  miss_distance: z.object({ kilometers: z.coerce.number() }),
  relative_velocity: z.object({ kilometers_per_second: z.coerce.number() }),
})

function mapAsteroid(asteroid) {
  const { meters } = asteroid.estimated_diameter
  const [approach] = asteroid.close_approach_data
  return {
    id: asteroid.id,
    name: asteroid.name,
    diameterMinM: meters.estimated_diameter_min,
    diameterMaxM: meters.estimated_diameter_max,
    missKm: approach.miss_distance.kilometers,
    speedKps: approach.relative_velocity.kilometers_per_second,
    hazardous: asteroid.is_potentially_hazardous_asteroid,
    date: approach.epoch_date_close_approach.toISOString(),
  }
}

const upstreamAsteroidSchema = z
  .object({
    id: z.string(),
    name: z.string(),
    estimated_diameter: z.object({
      meters: z.object({ estimated_diameter_min: z.number(), estimated_diameter_max: z.number() }),
    }),
    is_potentially_hazardous_asteroid: z.boolean(),
    close_approach_data: z.array(approachSchema).min(1),
  })
  .transform(mapAsteroid)
  .pipe(asteroidSchema)

export function mapAsteroids(body) {
  const feed = parseUpstreamValue(feedSchema, body, 'The NeoWs feed')
  const items = Object.values(feed.near_earth_objects).flat()
  return sortByTime(parseUpstreamList(upstreamAsteroidSchema, items, 'the NeoWs feed'), 'date')
}

export async function fetchAsteroids(client, startDate, apiKey) {
  const query = new URLSearchParams({
    start_date: startDate,
    // The range includes both ends.
    end_date: addDays(startDate, ASTEROID_DAY_COUNT - 1),
    api_key: apiKey,
  })
  return mapAsteroids(await client.fetchJson(`/neo/rest/v1/feed?${query}`))
}
