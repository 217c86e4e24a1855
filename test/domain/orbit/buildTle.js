import { calculateTleChecksum } from '../../../domain/orbit/tle.js'
import { DAY_MS } from '../../../utils/time.js'

const ISS_LIKE_ELEMENTS = {
  epochMs: Date.UTC(2027, 0, 10, 6),
  dragTerm: 0.00012,
  inclination: 51.64,
  ascendingNode: 355,
  eccentricity: 0.0006,
  argumentOfPerigee: 220,
  meanAnomaly: 140,
  revolutionsPerDay: 15.5,
}

export function appendChecksum(line) {
  return `${line.slice(0, 68)}${calculateTleChecksum(line)}`
}

function formatEpoch(epochMs) {
  const year = new Date(epochMs).getUTCFullYear()
  const day = (epochMs - Date.UTC(year, 0, 1)) / DAY_MS + 1
  return `${String(year).slice(2)}${day.toFixed(8).padStart(12, '0')}`
}

/** `dragTerm` is rounded to a multiple of 1e-8 and must be under 1e-3 in magnitude. */
function formatDragTerm(dragTerm) {
  return `${dragTerm < 0 ? '-' : ' '}${Math.abs(dragTerm).toFixed(8).slice(5)}-3`
}

function formatAngle(degrees) {
  return degrees.toFixed(4).padStart(8)
}

/** A valid `{ line1, line2 }` for an orbit like that of the ISS. */
export function buildTle(overrides = {}) {
  const elements = { ...ISS_LIKE_ELEMENTS, ...overrides }
  const line1Fields = [
    '1 25544U 98067A  ',
    formatEpoch(elements.epochMs),
    ' .00006000  00000+0',
    formatDragTerm(elements.dragTerm),
    '0  999',
  ]
  const line2Fields = [
    '2 25544',
    formatAngle(elements.inclination),
    formatAngle(elements.ascendingNode),
    elements.eccentricity.toFixed(7).slice(2),
    formatAngle(elements.argumentOfPerigee),
    formatAngle(elements.meanAnomaly),
    `${elements.revolutionsPerDay.toFixed(8).padStart(11)}60000`,
  ]
  return {
    line1: appendChecksum(line1Fields.join(' ')),
    line2: appendChecksum(line2Fields.join(' ')),
  }
}
