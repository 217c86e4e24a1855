import { getSubsolarPoint, isSunlit } from '../../../domain/orbit/sunlight.js'

test('getSubsolarPoint is on the Tropic of Cancer near Greenwich at noon on the June solstice', () => {
  expect(getSubsolarPoint(Date.UTC(2027, 5, 21, 12))).toEqual({
    latitude: expect.closeTo(23.44, 1),
    longitude: expect.closeTo(0.45, 1),
  })
})

test.each([
  ['between Earth and the Sun', { x: 6800, y: 0, z: 0 }, true],
  ['behind Earth', { x: -6800, y: 0, z: 0 }, false],
  ['beside the shadow', { x: -2000, y: 6500, z: 0 }, true],
])('isSunlit classifies a position %s', (_, positionKm, expected) => {
  expect(isSunlit(positionKm, { x: 1, y: 0, z: 0 })).toBe(expected)
})
