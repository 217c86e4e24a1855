import { ROME_SETTINGS } from '../../dev/scenarios.js'
import { getNightModeToggleChanges, isNightModeActive } from '../../domain/nightMode.js'
import { settingsRecord } from '../../state/records/settingsRecord.js'

const TIME_ZONE = 'Europe/Rome'
const AUTO = { ...settingsRecord.defaultData, nightMode: 'auto' }
const AUTO_IN_ROME = { ...AUTO, ...ROME_SETTINGS }

const parseRomeTime = (dayAndTime) => Date.parse(`2027-01-${dayAndTime}:00+01:00`)
const isActiveAt = (settings, dayAndTime) =>
  isNightModeActive(settings, parseRomeTime(dayAndTime), TIME_ZONE)

function toggleAt(settings, dayAndTime) {
  return {
    ...settings,
    ...getNightModeToggleChanges(settings, parseRomeTime(dayAndTime), TIME_ZONE),
  }
}

test.each([
  ['10T18:59', false],
  ['10T19:00', true],
  ['11T06:59', true],
  ['11T07:00', false],
])('without a location, auto at %s is %s', (dayAndTime, isExpected) => {
  expect(isActiveAt(AUTO, dayAndTime)).toBe(isExpected)
})

test.each([
  ['10T16:50', false],
  ['10T17:05', true],
])('around the 16:57 sunset in Rome, auto at %s is %s', (dayAndTime, isExpected) => {
  expect(isActiveAt(AUTO_IN_ROME, dayAndTime)).toBe(isExpected)
})

test('the toggle switches between off and on', () => {
  expect(toggleAt(settingsRecord.defaultData, '10T12:00').nightMode).toBe('on')
})

test('under auto, the toggle lasts until sunrise and no longer', () => {
  const settings = toggleAt(AUTO_IN_ROME, '10T22:00')

  expect(isActiveAt(settings, '11T07:00')).toBe(false)
  expect(isActiveAt(settings, '11T18:00')).toBe(true)
})
