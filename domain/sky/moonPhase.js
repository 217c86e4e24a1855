import { DAY_MS } from '../../utils/time.js'

const REFERENCE_NEW_MOON_MS = Date.UTC(2000, 0, 6, 18, 14)
const SYNODIC_MONTH_DAYS = 29.530588
// The product's illumination formula uses this rounded period.
const ILLUMINATION_PERIOD_DAYS = 29.53
// A principal phase keeps its name for this long on either side of its instant.
const PRINCIPAL_PHASE_MARGIN_DAYS = 1

export const PRINCIPAL_PHASE_NAMES = ['new', 'firstQuarter', 'full', 'lastQuarter']
const INTERMEDIATE_PHASE_NAMES = [
  'waxingCrescent',
  'waxingGibbous',
  'waningGibbous',
  'waningCrescent',
]

function getPhaseName(ageDays) {
  const quarterDays = SYNODIC_MONTH_DAYS / 4
  const nearestQuarter = Math.round(ageDays / quarterDays)
  return Math.abs(ageDays - nearestQuarter * quarterDays) <= PRINCIPAL_PHASE_MARGIN_DAYS
    ? PRINCIPAL_PHASE_NAMES[nearestQuarter % 4]
    : INTERMEDIATE_PHASE_NAMES[Math.floor(ageDays / quarterDays)]
}

/** The mean lunar phase. `illumination` (0 to 1) differs from an ephemeris by up to 0.1. */
export function getMoonPhase(timeMs) {
  const elapsedDays = (timeMs - REFERENCE_NEW_MOON_MS) / DAY_MS
  const ageDays = ((elapsedDays % SYNODIC_MONTH_DAYS) + SYNODIC_MONTH_DAYS) % SYNODIC_MONTH_DAYS
  return {
    ageDays,
    illumination: (1 - Math.cos((2 * Math.PI * ageDays) / ILLUMINATION_PERIOD_DAYS)) / 2,
    isWaxing: ageDays < SYNODIC_MONTH_DAYS / 2,
    name: getPhaseName(ageDays),
  }
}
