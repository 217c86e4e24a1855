import {
  AngleBetween,
  Body,
  Equator,
  NextMoonQuarter,
  Observer,
  SearchGlobalSolarEclipse,
  SearchLunarEclipse,
  SearchMoonQuarter,
  EclipticGeoMoon,
} from 'astronomy-engine'
import { getMoonPosition } from 'suncalc'
import { listMonthDates } from '../../utils/calendar.js'
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../utils/time.js'
import { getLocalDate } from '../../utils/timeZone.js'
import { isSunUp } from './darkness.js'
import { getShowerPeakMs, METEOR_SHOWERS } from './meteorShowers.js'
import { PRINCIPAL_PHASE_NAMES } from './moonPhase.js'
import { getNightBounds, getNightDate } from './night.js'

// No eclipse occurs farther from the ecliptic. The test avoids a search over the following months.
const ECLIPSE_LATITUDE_LIMIT = 1.6
// The mean radii of the solar and lunar discs, added.
const DISC_CONTACT_DEGREES = 0.53
// Any local phase of a solar eclipse lies within this margin of the global peak.
const SOLAR_ECLIPSE_MARGIN_MS = 3 * HOUR_MS
const ECLIPSE_STEP_MS = 10 * MINUTE_MS

function listPhaseEvents({ startMs, endMs }) {
  const events = []
  let quarter = SearchMoonQuarter(new Date(startMs))
  while (quarter.time.date < endMs) {
    const timeMs = quarter.time.date.getTime()
    events.push({ type: 'phase', name: PRINCIPAL_PHASE_NAMES[quarter.quarter], timeMs })
    quarter = NextMoonQuarter(quarter)
  }
  return events
}

function listSampleTimesMs(peakMs, marginMs) {
  const stepCount = Math.floor(marginMs / ECLIPSE_STEP_MS)
  return Array.from(
    { length: 2 * stepCount + 1 },
    (_, index) => peakMs + (index - stepCount) * ECLIPSE_STEP_MS
  )
}

function isSolarEclipseVisible({ peak }, location) {
  const observer = new Observer(location.latitude, location.longitude, 0)
  return listSampleTimesMs(peak.date.getTime(), SOLAR_ECLIPSE_MARGIN_MS).some((timeMs) => {
    const getVector = (body) => Equator(body, new Date(timeMs), observer, false, true).vec
    return (
      isSunUp(timeMs, location) &&
      AngleBetween(getVector(Body.Sun), getVector(Body.Moon)) < DISC_CONTACT_DEGREES
    )
  })
}

function isLunarEclipseVisible(eclipse, { latitude, longitude }) {
  const semiDurationMs = (eclipse.sd_partial || eclipse.sd_penum) * MINUTE_MS
  return listSampleTimesMs(eclipse.peak.date.getTime(), semiDurationMs).some(
    (timeMs) => getMoonPosition(new Date(timeMs), latitude, longitude).altitude > 0
  )
}

const ECLIPSE_TYPES_BY_PHASE = {
  new: { type: 'solarEclipse', search: SearchGlobalSolarEclipse, isVisible: isSolarEclipseVisible },
  full: { type: 'lunarEclipse', search: SearchLunarEclipse, isVisible: isLunarEclipseVisible },
}

function findEclipseEvent(phaseEvent, location) {
  const eclipseType = ECLIPSE_TYPES_BY_PHASE[phaseEvent.name]
  if (!eclipseType) return null
  if (Math.abs(EclipticGeoMoon(new Date(phaseEvent.timeMs)).lat) > ECLIPSE_LATITUDE_LIMIT) {
    return null
  }
  const eclipse = eclipseType.search(new Date(phaseEvent.timeMs - DAY_MS))
  const timeMs = eclipse.peak.date.getTime()
  if (timeMs > phaseEvent.timeMs + DAY_MS) return null
  return {
    type: eclipseType.type,
    name: eclipse.kind,
    timeMs,
    isVisible: location ? eclipseType.isVisible(eclipse, location) : null,
  }
}

/**
 * The principal phases, meteor shower peaks and eclipses of the month that contains `monthDate`, as
 * `{ type, name, timeMs, date }` in time order. An eclipse has `isVisible`, `null` with no `location`.
 */
export function listMonthEvents(monthDate, timeZone, location) {
  const dates = listMonthDates(monthDate)
  const phaseEvents = listPhaseEvents({
    startMs: getNightBounds(dates[0], timeZone).startMs - DAY_MS,
    endMs: getNightBounds(dates.at(-1), timeZone).endMs,
  })
  const eclipseEvents = phaseEvents.map((event) => findEclipseEvent(event, location))
  const showerEvents = METEOR_SHOWERS.map((shower) => ({
    type: 'shower',
    name: shower.id,
    timeMs: getShowerPeakMs(shower, Number(monthDate.slice(0, 4))),
  }))

  return [...phaseEvents, ...eclipseEvents.filter(Boolean), ...showerEvents]
    .map((event) => {
      // What is observed at night is listed under its evening; the rest keeps the almanac date.
      const isNocturnal = event.type === 'shower' || event.type === 'lunarEclipse'
      const getDate = isNocturnal ? getNightDate : getLocalDate
      return { ...event, date: getDate(event.timeMs, timeZone) }
    })
    .filter(({ date }) => dates.includes(date))
    .sort((first, second) => first.timeMs - second.timeMs)
}
