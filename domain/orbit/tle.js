// The two-line element (TLE) format. Column numbers start at 1 and are inclusive, as in its
// specification.
import { DAY_MS } from '../../utils/time.js'

const LINE_LENGTH = 69

// Two-digit years from 57 belong to the 1900s, since no satellite predates 1957.
const FIRST_EPOCH_YEAR = 1957

const DECIMAL = { pattern: /^ *\d*\.\d+$/, convert: Number }
const INTEGER = { pattern: /^ *\d+$/, convert: Number }
const IDENTIFIER = { pattern: /^ *[A-Z\d]\d*$/, convert: (text) => text.trim() }
// "0006368" is 0.0006368.
const FRACTION = { pattern: /^\d+$/, convert: (text) => Number(`0.${text}`) }
// "-12119-3" is -0.12119e-3.
const EXPONENTIAL = {
  pattern: /^[ +-]\d{5}[+-]\d$/,
  convert: (text) => Number(`${text[0]}0.${text.slice(1, 6)}e${text.slice(6)}`),
}

const LINE_1_FIELDS = {
  catalogNumber: { columns: [3, 7], format: IDENTIFIER },
  epochYear: { columns: [19, 20], format: INTEGER },
  epochDay: { columns: [21, 32], format: DECIMAL, range: [1, 367] },
  dragTerm: { columns: [54, 61], format: EXPONENTIAL },
}

const LINE_2_FIELDS = {
  catalogNumber: { columns: [3, 7], format: IDENTIFIER },
  inclination: { columns: [9, 16], format: DECIMAL, range: [0, 180] },
  ascendingNode: { columns: [18, 25], format: DECIMAL, range: [0, 360] },
  eccentricity: { columns: [27, 33], format: FRACTION },
  argumentOfPerigee: { columns: [35, 42], format: DECIMAL, range: [0, 360] },
  meanAnomaly: { columns: [44, 51], format: DECIMAL, range: [0, 360] },
  revolutionsPerDay: { columns: [53, 63], format: DECIMAL, range: [0.001, 20] },
}

/** The sum modulo 10 of the digits in the first 68 columns of `line`; a minus sign counts as 1. */
export function calculateTleChecksum(line) {
  const digits = line
    .slice(0, LINE_LENGTH - 1)
    .replace(/-/g, '1')
    .replace(/\D/g, '')
  return [...digits].reduce((sum, digit) => sum + Number(digit), 0) % 10
}

function createMismatchError(lineNumber, fieldName, expected, received) {
  return new Error(
    `TLE line${lineNumber} ${fieldName} mismatch: expected ${expected}, received ${received}`
  )
}

function readField(line, lineNumber, fieldName, { columns, format, range }) {
  const text = line.slice(columns[0] - 1, columns[1])
  if (!format.pattern.test(text)) {
    throw new Error(`TLE line${lineNumber} ${fieldName} is malformed: "${text}"`)
  }
  const value = format.convert(text)
  if (range && (value < range[0] || value > range[1])) {
    throw createMismatchError(lineNumber, fieldName, range.join(' to '), value)
  }
  return value
}

function parseLine(text, lineNumber, fields) {
  if (typeof text !== 'string') throw createMismatchError(lineNumber, 'type', 'string', typeof text)
  const line = text.trimEnd()
  if (line.length !== LINE_LENGTH) {
    throw createMismatchError(lineNumber, 'length', LINE_LENGTH, line.length)
  }
  if (line[0] !== String(lineNumber)) {
    throw createMismatchError(lineNumber, 'line number', lineNumber, line[0])
  }
  const checksum = String(calculateTleChecksum(line))
  if (line.at(-1) !== checksum) {
    throw createMismatchError(lineNumber, 'checksum', checksum, line.at(-1))
  }
  return Object.fromEntries(
    Object.entries(fields).map(([name, field]) => [name, readField(line, lineNumber, name, field)])
  )
}

/**
 * Returns `catalogNumber` (a string), `epochMs`, `dragTerm` (B*, per Earth radius), `eccentricity`,
 * `revolutionsPerDay` and, in degrees, `inclination`, `ascendingNode`, `argumentOfPerigee` and
 * `meanAnomaly`. Throws an error that names the line and the field.
 */
export function parseTle(line1, line2) {
  const { catalogNumber, epochYear, epochDay, dragTerm } = parseLine(line1, 1, LINE_1_FIELDS)
  const elements = parseLine(line2, 2, LINE_2_FIELDS)
  if (elements.catalogNumber !== catalogNumber) {
    throw createMismatchError(2, 'catalogNumber', catalogNumber, elements.catalogNumber)
  }
  const century = 1900 + epochYear >= FIRST_EPOCH_YEAR ? 1900 : 2000
  const epochMs = Date.UTC(century + epochYear, 0, 1) + (epochDay - 1) * DAY_MS
  return { ...elements, epochMs, dragTerm }
}
