import { getCalendars } from 'expo-localization'

import { clock } from '../../services/device.js'

jest.mock('expo-localization', () => ({ getCalendars: jest.fn() }))

afterEach(() => jest.restoreAllMocks())

test.each([
  ['Asia/Kolkata', -330, 'Asia/Kolkata'],
  ['GMT+08:00', -480, 'Etc/GMT-8'],
  [null, 300, 'Etc/GMT+5'],
])(
  'getTimeZone for a device zone of %s at offset %i is %s',
  (timeZone, offsetMinutes, expectedZone) => {
    getCalendars.mockReturnValue([{ timeZone }])
    jest.spyOn(Date.prototype, 'getTimezoneOffset').mockReturnValue(offsetMinutes)

    expect(clock.getTimeZone()).toBe(expectedZone)
  }
)
