import { MINUTE_MS } from '../../utils/time.js'
import { getLocalDate, getLocalTime } from '../../utils/timeZone.js'
import { getObservingStartMs } from '../sky/conditions.js'
import { SITE_MAX_LENGTH } from './schema.js'

const START_STEP_MS = 15 * MINUTE_MS

/** The fields of a plan that starts at nightfall of `night`, a result of `getNightEvents`. */
export function createDefaultPlanFields(night, siteName, nowMs) {
  const { latitude, longitude, timeZone } = night.location
  const roundedStartMs =
    Math.ceil(getObservingStartMs(night, nowMs) / START_STEP_MS) * START_STEP_MS
  const startMs = Math.min(roundedStartMs, night.bounds.endMs - MINUTE_MS)
  return {
    date: getLocalDate(startMs, timeZone),
    startTime: getLocalTime(startMs, timeZone),
    site: [...siteName].slice(0, SITE_MAX_LENGTH).join(''),
    lat: latitude,
    lon: longitude,
    timeZone,
    targets: [],
    notes: '',
  }
}
