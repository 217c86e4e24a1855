import { getMoonPhase, PRINCIPAL_PHASE_NAMES } from '../../domain/sky/moonPhase.js'
import { listMonthEvents } from '../../domain/sky/skyCalendar.js'
import { MINUTE_MS } from '../../utils/time.js'
import { readReferenceFile } from './referenceData.js'

const ILLUMINATION_BY_QUARTER = [0, 0.5, 1, 0.5]

const phases = readReferenceFile('reference/usno_moon_phases.txt')
  .trim()
  .split(/\r?\n/)
  .map((line) => line.split(' '))
  .map(([quarter, time]) => ({ quarter: Number(quarter), time, timeMs: Date.parse(time) }))
  .filter(({ time }) => time >= '2000' && time < '2051')

test('listMonthEvents is within 2 minutes of the USNO phases from 2000 to 2050', () => {
  const missedPhases = phases.filter(
    ({ quarter, time, timeMs }) =>
      !listMonthEvents(time.slice(0, 10), 'UTC', null).some(
        (event) =>
          event.name === PRINCIPAL_PHASE_NAMES[quarter] &&
          Math.abs(event.timeMs - timeMs) <= 2 * MINUTE_MS
      )
  )
  expect(phases.length).toBeGreaterThan(250)
  expect(missedPhases).toEqual([])
})

test('getMoonPhase illumination is within 0.1 at the USNO phases from 2000 to 2050', () => {
  const errors = phases.map(({ quarter, timeMs }) =>
    Math.abs(getMoonPhase(timeMs).illumination - ILLUMINATION_BY_QUARTER[quarter])
  )
  expect(Math.max(...errors)).toBeLessThan(0.1)
})
