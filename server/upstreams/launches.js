import { z } from 'zod'
import { launchSchema } from '../../contracts/feeds.js'
import { optionalTextSchema, parseUpstreamList, sortByTime } from './validation.js'

const LAUNCHES_PATH =
  '/2.3.0/launches/upcoming/?format=json&mode=normal&limit=20&hide_recent_previous=true'

const STATUS_BY_ID = { 1: 'go', 5: 'hold', 6: 'inFlight', 8: 'toBeConfirmed' }

// Success, failure, partial failure and payload deployed.
const COMPLETED_STATUS_IDS = [3, 4, 7, 9]

const PRECISION_IDS = {
  minute: [0, 1],
  hour: [2],
  day: [3, 4, 5],
  month: [6, 7],
  quarter: [8, 9, 10, 11],
  halfYear: [12, 13],
}

function getPrecision(id) {
  return Object.keys(PRECISION_IDS).find((name) => PRECISION_IDS[name].includes(id)) ?? 'year'
}

function mapLaunch(launch) {
  const { configuration } = launch.rocket
  return {
    id: launch.id,
    vehicle: configuration.full_name ?? configuration.name,
    // `name` has the form "Vehicle | Mission".
    mission: launch.mission?.name ?? launch.name.split(' | ').at(-1),
    site: launch.pad.location.name,
    windowStart: launch.window_start ?? launch.net,
    windowEnd: launch.window_end ?? launch.net,
    liftoffTime: launch.net,
    liftoffPrecision: getPrecision(launch.net_precision?.id),
    status: STATUS_BY_ID[launch.status.id] ?? 'toBeDetermined',
    providerName: launch.launch_service_provider?.name ?? null,
    missionDescription: launch.mission?.description ?? null,
  }
}

const upstreamLaunchSchema = z
  .object({
    id: z.string(),
    name: z.string(),
    net: z.string(),
    net_precision: z.object({ id: z.number() }).nullish(),
    window_start: optionalTextSchema,
    window_end: optionalTextSchema,
    status: z.object({ id: z.number() }),
    launch_service_provider: z.object({ name: optionalTextSchema }).nullish(),
    rocket: z.object({
      configuration: z.object({ name: optionalTextSchema, full_name: optionalTextSchema }),
    }),
    mission: z.object({ name: optionalTextSchema, description: optionalTextSchema }).nullish(),
    pad: z.object({ location: z.object({ name: z.string() }) }),
  })
  .transform((launch) =>
    COMPLETED_STATUS_IDS.includes(launch.status.id) ? null : mapLaunch(launch)
  )
  .pipe(launchSchema.nullable())

export function mapLaunches(body) {
  const launches = parseUpstreamList(upstreamLaunchSchema, body?.results, 'the launch list')
  return sortByTime(launches.filter(Boolean), 'liftoffTime')
}

export async function fetchLaunches(client) {
  return mapLaunches(await client.fetchJson(LAUNCHES_PATH))
}
