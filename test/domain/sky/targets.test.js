import messierObjects from '../../../assets/sky/messier.json'
import { getNightConditions } from '../../../domain/sky/conditions.js'
import { recommendTargets } from '../../../domain/sky/recommendations.js'
import { createIssTarget, listNightTargets, selectTargets } from '../../../domain/sky/targets.js'
import { ROME, SOUTH_POLE, SYDNEY, TROMSO } from './sites.js'

function findVisibility(targetId, localDate, location) {
  const targets = listNightTargets(getNightConditions(localDate, location), messierObjects)
  return targets.find(({ id }) => id === targetId).visibility
}

function listRecommendations(localDate, location, equipment) {
  const conditions = getNightConditions(localDate, location)
  return recommendTargets(listNightTargets(conditions, messierObjects), conditions, equipment)
}

describe('listNightTargets', () => {
  test.each([
    [ROME, 42.7, 180],
    [SYDNEY, 61.5, 0],
  ])('culminates M42 on the meridian at %j', (location, altitude, azimuth) => {
    const visibility = findVisibility('messier:42', '2027-01-08', location)
    expect(visibility.altitude).toBeCloseTo(altitude, 0)
    expect(visibility.azimuth).toBeCloseTo(azimuth)
  })

  test('keeps the altitude equal to the declination at the pole', () => {
    expect(findVisibility('messier:7', '2027-06-21', SOUTH_POLE).altitude).toBeCloseTo(34.8, 0)
  })

  test('gives no visibility to an object that never rises', () => {
    expect(findVisibility('messier:81', '2027-01-08', SYDNEY)).toBeNull()
  })

  test('times a well-placed faint object for after moonset', () => {
    const { moonsetMs } = getNightConditions('2027-01-15', ROME)
    expect(findVisibility('messier:35', '2027-01-15', ROME).bestTimeMs).toBe(moonsetMs)
  })

  test('gives no visibility to the new Moon', () => {
    expect(findVisibility('moon:moon', '2027-01-07', ROME)).toBeNull()
  })

  test('gives a meteor shower visibility only while it is active', () => {
    expect(findVisibility('shower:perseids', '2027-08-12', ROME)).not.toBeNull()
    expect(findVisibility('shower:perseids', '2027-10-12', ROME)).toBeNull()
  })
})

describe('createIssTarget', () => {
  test('uses the highest pass', () => {
    const passes = [
      { startTimeMs: 1000, endTimeMs: 2000, peakAltitude: 20, peakAzimuth: 90 },
      { startTimeMs: 5000, endTimeMs: 6000, peakAltitude: 70, peakAzimuth: 200 },
    ]
    expect(createIssTarget(passes).visibility).toMatchObject({ bestTimeMs: 5000, altitude: 70 })
  })

  test('has no visibility without a pass', () => {
    expect(createIssTarget([]).visibility).toBeNull()
  })
})

describe('recommendTargets', () => {
  test('offers only naked-eye targets for eyes', () => {
    const targets = listRecommendations('2027-01-08', ROME, 'eyes')
    expect(targets.map(({ id }) => id)).toEqual(
      expect.arrayContaining(['planet:jupiter', 'messier:42', 'messier:45'])
    )
    expect(targets.filter(({ equipment }) => equipment !== 'eyes')).toEqual([])
  })

  test('offers six Messier objects, some of which need the telescope', () => {
    const targets = listRecommendations('2027-01-08', ROME, 'telescope').filter(
      ({ type }) => type === 'messier'
    )
    expect(targets).toHaveLength(6)
    expect(targets.map(({ equipment }) => equipment)).toContain('telescope')
  })

  test('offers fewer galaxies under a full Moon', () => {
    const countGalaxies = (localDate) =>
      listRecommendations(localDate, ROME, 'telescope').filter(
        ({ objectType }) => objectType === 'galaxy'
      ).length
    expect(countGalaxies('2027-01-22')).toBeLessThan(countGalaxies('2027-01-08'))
  })

  test('offers nothing on a polar day', () => {
    expect(listRecommendations('2027-06-21', TROMSO, 'telescope')).toEqual([])
  })
})

test('selectTargets sorts by best time and keeps free text last', () => {
  const targets = listNightTargets(getNightConditions('2027-01-08', ROME), messierObjects)
  expect(selectTargets(targets, ['Comet', 'planet:jupiter', 'messier:42'])).toMatchObject([
    { id: 'messier:42' },
    { id: 'planet:jupiter' },
    { id: 'Comet', type: 'custom' },
  ])
})
