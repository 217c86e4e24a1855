import { calculateTleChecksum, parseTle } from '../../../domain/orbit/tle.js'
import { appendChecksum, buildTle } from './buildTle.js'

const { line1, line2 } = buildTle()

test('calculateTleChecksum adds digits, counts a minus sign as 1 and ignores other characters', () => {
  expect(calculateTleChecksum('1 98U -.4+')).toBe(3)
})

test('parseTle returns the elements and the epoch', () => {
  expect(parseTle(line1, line2)).toEqual({
    catalogNumber: '25544',
    epochMs: Date.UTC(2027, 0, 10, 6),
    dragTerm: 0.00012,
    inclination: 51.64,
    ascendingNode: 355,
    eccentricity: 0.0006,
    argumentOfPerigee: 220,
    meanAnomaly: 140,
    revolutionsPerDay: 15.5,
  })
})

test('parseTle accepts CRLF and trailing spaces', () => {
  expect(parseTle(`${line1}  \r\n`, `${line2}\r`)).toEqual(parseTle(line1, line2))
})

test('parseTle reads a negative dragTerm', () => {
  const tle = buildTle({ dragTerm: -0.00025 })
  expect(parseTle(tle.line1, tle.line2).dragTerm).toBe(-0.00025)
})

test.each([1957, 1999, 2000, 2056])('parseTle resolves the two-digit year of %d', (year) => {
  const tle = buildTle({ epochMs: Date.UTC(year, 11, 31) })
  expect(parseTle(tle.line1, tle.line2).epochMs).toBe(Date.UTC(year, 11, 31))
})

test.each([
  ['line1 type mismatch: expected string, received undefined', undefined, line2],
  ['line1 length mismatch: expected 69, received 16', 'No GP data found', line2],
  ['line1 line number mismatch: expected 1, received 2', line2, line1],
  ['line2 checksum mismatch', line1, line2.replace('51.64', '51.65')],
  ['line2 inclination is malformed', line1, appendChecksum(line2.replace('51.64', '51,64'))],
  ['line1 dragTerm is malformed', appendChecksum(line1.replace('12000-3', '12000e3')), line2],
  ['line2 catalogNumber mismatch', line1, appendChecksum(line2.replace('25544', '25545'))],
  ['line2 inclination mismatch: expected 0 to 180', line1, buildTle({ inclination: 181 }).line2],
  ['line2 revolutionsPerDay mismatch', line1, buildTle({ revolutionsPerDay: 0 }).line2],
])('parseTle throws "%s"', (expectedMessage, firstLine, secondLine) => {
  expect(() => parseTle(firstLine, secondLine)).toThrow(expectedMessage)
})
