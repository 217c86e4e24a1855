import { getNightConditions } from '../../../domain/sky/conditions.js'
import { listGuidanceNotes } from '../../../domain/sky/guidance.js'
import { KIRITIMATI, LONDON, ROME, SOUTH_POLE, TROMSO } from './sites.js'

test.each([
  [['moonless'], '2027-01-08', ROME],
  [['faintMoon'], '2027-01-10', KIRITIMATI],
  [['afterMoonset'], '2027-01-15', ROME],
  [['afterMoonset', 'noMoonrise'], '2027-01-17', ROME],
  [['moonlit'], '2027-01-22', ROME],
  [['beforeMoonrise'], '2027-01-28', ROME],
  [['noDarkness'], '2027-06-21', LONDON],
  [['polarDay'], '2027-06-21', TROMSO],
  [['polarNight', 'beforeMoonrise'], '2027-12-21', TROMSO],
  [['polarNight', 'moonlit', 'moonAlwaysUp'], '2027-06-21', SOUTH_POLE],
])('listGuidanceNotes returns %j on %s', (expectedCodes, localDate, location) => {
  const notes = listGuidanceNotes(getNightConditions(localDate, location))
  expect(notes.map(({ code }) => code)).toEqual(expectedCodes)
})

test('listGuidanceNotes gives the time of moonset with afterMoonset', () => {
  const conditions = getNightConditions('2027-01-15', ROME)
  expect(listGuidanceNotes(conditions)[0].timeMs).toBe(conditions.moonsetMs)
})
