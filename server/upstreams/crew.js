import { z } from 'zod'
import { OTHER_CRAFT } from '../../contracts/feeds.js'
import { UpstreamError } from '../errors.js'
import { parseUpstreamList } from './validation.js'

const ASTRONAUTS_PATH = '/2.3.0/astronauts/?format=json&in_space=true&is_human=true&limit=100'
const EXPEDITIONS_PATH = '/2.3.0/expeditions/?format=json&is_active=true&mode=detailed'

// Launch Library lists the mannequin "Starman" as an astronaut in space.
const NON_HUMAN_TYPE_ID = 6

const astronautSchema = z.object({
  id: z.number(),
  name: z.string().trim().min(1),
  type: z.object({ id: z.number() }).nullish(),
})

const expeditionSchema = z.object({
  spacestation: z.object({ name: z.string().min(1) }),
  crew: z.array(
    z
      .object({ astronaut: z.object({ id: z.number() }) })
      .nullable()
      .catch(null)
  ),
})

function mapCraftByAstronautId(expeditionsBody) {
  const expeditions = parseUpstreamList(
    expeditionSchema,
    expeditionsBody?.results,
    'the expedition list'
  )
  return new Map(
    expeditions.flatMap(({ spacestation, crew }) =>
      crew.filter(Boolean).map(({ astronaut }) => [astronaut.id, spacestation.name])
    )
  )
}

export function mapCrew(astronautsBody, expeditionsBody) {
  const craftByAstronautId = mapCraftByAstronautId(expeditionsBody)
  const nameByAstronautId = new Map(
    parseUpstreamList(astronautSchema, astronautsBody?.results, 'the astronaut list')
      .filter(({ type }) => type?.id !== NON_HUMAN_TYPE_ID)
      .map(({ id, name }) => [id, name])
  )
  // The ISS is permanently crewed, so a count of 0 is an upstream fault.
  if (nameByAstronautId.size === 0) throw new UpstreamError('The astronaut list has no humans')
  const crewNamesByCraft = new Map()
  for (const [id, name] of nameByAstronautId) {
    const craft = craftByAstronautId.get(id) ?? OTHER_CRAFT
    crewNamesByCraft.set(craft, [...(crewNamesByCraft.get(craft) ?? []), name])
  }
  const byCraft = [...crewNamesByCraft]
    .map(([craft, crewNames]) => ({ craft, crewCount: crewNames.length, crewNames }))
    .sort((first, second) => second.crewCount - first.crewCount)
  return { count: nameByAstronautId.size, byCraft }
}

export async function fetchCrew(client, fetchedAt) {
  // Sequential, so that the expeditions request is not sent if the astronauts request is throttled.
  const astronautsBody = await client.fetchJson(ASTRONAUTS_PATH)
  const expeditionsBody = await client.fetchJson(EXPEDITIONS_PATH)
  return { ...mapCrew(astronautsBody, expeditionsBody), fetchedAt }
}
