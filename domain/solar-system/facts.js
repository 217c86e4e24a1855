// Mean radii, masses, sidereal orbital periods and mean solar days follow NASA/JPL Horizons.
import { DAY_MS, HOUR_MS } from '../../utils/time.js'

/** The date on which every `moonCount` was current. */
export const MOON_COUNT_DATE = '2026-03-16'

export const DAYS_PER_YEAR = 365.25

export const BODY_FACTS = {
  // The Sun's period is its orbit of the Galaxy, and its day is its rotation at 16° latitude.
  sun: {
    kind: 'star',
    radiusKm: 695_700,
    massKg: 1.9884e30,
    orbitalPeriodDays: 230e6 * DAYS_PER_YEAR,
    dayLengthMs: 25.38 * DAY_MS,
    moonCount: null,
  },
  mercury: {
    kind: 'rocky',
    radiusKm: 2440,
    massKg: 3.301e23,
    orbitalPeriodDays: 87.969,
    dayLengthMs: 175.942 * DAY_MS,
    moonCount: 0,
  },
  venus: {
    kind: 'rocky',
    radiusKm: 6052,
    massKg: 4.867e24,
    orbitalPeriodDays: 224.701,
    dayLengthMs: 116.749 * DAY_MS,
    moonCount: 0,
  },
  earth: {
    kind: 'rocky',
    radiusKm: 6371,
    massKg: 5.972e24,
    orbitalPeriodDays: 365.256,
    dayLengthMs: 24 * HOUR_MS,
    moonCount: 1,
  },
  mars: {
    kind: 'rocky',
    radiusKm: 3390,
    massKg: 6.417e23,
    orbitalPeriodDays: 686.98,
    dayLengthMs: 24.6598 * HOUR_MS,
    moonCount: 2,
  },
  jupiter: {
    kind: 'gasGiant',
    radiusKm: 69_911,
    massKg: 1.8982e27,
    orbitalPeriodDays: 4332.589,
    dayLengthMs: 9.9259 * HOUR_MS,
    moonCount: 101,
  },
  saturn: {
    kind: 'gasGiant',
    radiusKm: 58_232,
    massKg: 5.683e26,
    orbitalPeriodDays: 10_755.7,
    dayLengthMs: 10.656 * HOUR_MS,
    moonCount: 285,
  },
  uranus: {
    kind: 'iceGiant',
    radiusKm: 25_362,
    massKg: 8.681e25,
    orbitalPeriodDays: 30_685.4,
    dayLengthMs: 17.24 * HOUR_MS,
    moonCount: 29,
  },
  neptune: {
    kind: 'iceGiant',
    radiusKm: 24_622,
    massKg: 1.0241e26,
    orbitalPeriodDays: 60_189,
    dayLengthMs: 16.11 * HOUR_MS,
    moonCount: 16,
  },
}

/** The Sun, then the planets outwards. */
export const BODY_IDS = Object.keys(BODY_FACTS)

export const PLANET_IDS = BODY_IDS.slice(1)

/** The body `offset` entries after `bodyId` in `BODY_IDS`, wrapping at both ends. */
export function getAdjacentBodyId(bodyId, offset) {
  return BODY_IDS.at((BODY_IDS.indexOf(bodyId) + offset) % BODY_IDS.length)
}
