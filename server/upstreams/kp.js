import { setTimeout as delay } from 'node:timers/promises'
import { z } from 'zod'
import { timestampSchema } from '../../contracts/common.js'
import { flareSchema, KP_INTERVAL_MS, kpReadingSchema } from '../../contracts/feeds.js'
import { DAY_MS, SECOND_MS } from '../../utils/time.js'
import { UpstreamError } from '../errors.js'
import { parseUpstreamList, sortByTime } from './validation.js'

const OBSERVED_PATH = '/products/noaa-planetary-k-index.json'
const FORECAST_PATH = '/products/noaa-planetary-k-index-forecast.json'
const FLARES_PATH = '/json/goes/primary/xray-flares-7-day.json'

// Measured from the arrival of the observations.
const OPTIONAL_FILE_TIMEOUT_MS = SECOND_MS

const SERIES_DURATION_MS = 3 * DAY_MS
const SERIES_LENGTH = SERIES_DURATION_MS / KP_INTERVAL_MS

// time_tag is UTC without a zone suffix.
const timeTagSchema = z.string().transform((time) => time.replace(/Z?$/, 'Z'))

function createReadingSchema(kpFieldName) {
  return z
    .object({ time_tag: timeTagSchema, [kpFieldName]: z.number() })
    .transform((row) => ({ kp: row[kpFieldName], time: row.time_tag }))
    .pipe(kpReadingSchema)
}

const observedRowSchema = createReadingSchema('Kp')
const forecastRowSchema = createReadingSchema('kp')

// A flare in progress has the times "Unk" and a null class.
const upstreamFlareSchema = z
  .object({
    begin_time: timestampSchema,
    max_time: flareSchema.shape.peakTime.catch(null),
    end_time: flareSchema.shape.endTime.catch(null),
    max_class: flareSchema.shape.peakClass.catch(null),
  })
  .transform((flare) => ({
    beginTime: flare.begin_time,
    peakTime: flare.max_time,
    endTime: flare.end_time,
    peakClass: flare.max_class,
  }))

export function mapObservedKp(body) {
  const readings = parseUpstreamList(observedRowSchema, body, 'the observed Kp list')
  if (readings.length === 0) throw new UpstreamError('The observed Kp list is empty')
  return sortByTime(readings, 'time')
}

export function mapForecastKp(body) {
  return sortByTime(parseUpstreamList(forecastRowSchema, body, 'the Kp forecast'), 'time')
}

export function mapFlares(body) {
  return sortByTime(parseUpstreamList(upstreamFlareSchema, body, 'the flare list'), 'beginTime')
}

/** Half of the series is forecast; observations fill whatever the forecast does not. */
export function combineKp(observed, forecast, flares) {
  const current = observed.at(-1)
  const currentTimeMs = Date.parse(current.time)
  const forecastSeries = forecast
    .filter(({ time }) => Date.parse(time) > currentTimeMs)
    .slice(0, SERIES_LENGTH / 2)
    .map((reading) => ({ ...reading, isForecast: true }))
  const observedSeries = observed
    .slice(forecastSeries.length - SERIES_LENGTH)
    .map((reading) => ({ ...reading, isForecast: false }))
  return {
    current,
    series: [...observedSeries, ...forecastSeries],
    flares: flares.filter(
      ({ beginTime }) => Date.parse(beginTime) >= currentTimeMs - SERIES_DURATION_MS
    ),
  }
}

/** Only the observations are required: a failed or late optional file keeps `previousData`. */
export async function fetchKp(client, { fetchedAt, previousData, log }) {
  function logFailure(error) {
    log.warn({ cache: 'kp' }, error.message)
  }

  const optionalRequests = [
    client.fetchJson(FORECAST_PATH).then(mapForecastKp).catch(logFailure),
    client.fetchJson(FLARES_PATH).then(mapFlares).catch(logFailure),
  ]
  const observed = mapObservedKp(await client.fetchJson(OBSERVED_PATH))
  const timeout = delay(OPTIONAL_FILE_TIMEOUT_MS, undefined, { ref: false })
  const [forecast, flares] = await Promise.all(
    optionalRequests.map((request) => Promise.race([request, timeout]))
  )
  return {
    ...combineKp(
      observed,
      forecast ?? previousData?.series ?? [],
      flares ?? previousData?.flares ?? []
    ),
    flaresFetchedAt: flares ? fetchedAt : (previousData?.flaresFetchedAt ?? null),
    fetchedAt,
  }
}
