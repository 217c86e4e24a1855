import { SearchSunLongitude } from 'astronomy-engine'
import { DAY_MS } from '../../utils/time.js'

const PRECESSION_DEGREES_PER_YEAR = 0.01397

// The major annual showers. Columns: ID; month of the peak; J2000 solar longitude of the peak; days
// of noticeable activity before and after it; radiant right ascension and declination in degrees;
// zenithal hourly rate at the peak.
const SHOWER_ROWS = [
  ['quadrantids', 1, 283.15, 2, 2, 230, 49, 80],
  ['lyrids', 4, 32.32, 5, 3, 271, 34, 18],
  ['etaAquariids', 5, 45.5, 8, 10, 338, -1, 50],
  ['deltaAquariids', 7, 128, 10, 12, 340, -16, 25],
  ['perseids', 8, 140, 18, 7, 48, 58, 100],
  ['draconids', 10, 195.4, 1, 1, 262, 54, 5],
  ['orionids', 10, 208, 10, 10, 95, 16, 20],
  ['taurids', 11, 223, 12, 14, 52, 15, 7],
  ['leonids', 11, 235.27, 5, 5, 152, 22, 15],
  ['geminids', 12, 262.2, 8, 3, 112, 33, 150],
  ['ursids', 12, 270.7, 3, 2, 217, 76, 10],
]

export const METEOR_SHOWERS = SHOWER_ROWS.map(
  ([
    id,
    month,
    solarLongitude,
    daysBefore,
    daysAfter,
    rightAscension,
    declination,
    hourlyRate,
  ]) => ({
    id,
    month,
    solarLongitude,
    daysBefore,
    daysAfter,
    rightAscension,
    declination,
    hourlyRate,
  })
)

const peakTimesByKey = new Map()

export function getShowerPeakMs({ id, month, solarLongitude }, year) {
  const key = `${id}:${year}`
  if (!peakTimesByKey.has(key)) {
    // SearchSunLongitude uses the equinox of date.
    const longitudeOfDate = solarLongitude + (year - 2000) * PRECESSION_DEGREES_PER_YEAR
    const searchStart = new Date(Date.UTC(year, month - 1, -5))
    peakTimesByKey.set(key, SearchSunLongitude(longitudeOfDate, searchStart, 45).date.getTime())
  }
  return peakTimesByKey.get(key)
}

/** The peak of `shower` in the year of `bounds`, if the shower is active during it; else `null`. */
export function findActivePeakMs(shower, { startMs, endMs }) {
  // The end of the last night of December lies in the year of the Quadrantids' peak.
  const peakMs = getShowerPeakMs(shower, new Date(endMs).getUTCFullYear())
  const isActive =
    endMs > peakMs - shower.daysBefore * DAY_MS && startMs < peakMs + shower.daysAfter * DAY_MS
  return isActive ? peakMs : null
}
