import { mapAsteroids } from '../../../server/upstreams/asteroids.js'
import { mapCrew } from '../../../server/upstreams/crew.js'
import { mapFlares } from '../../../server/upstreams/kp.js'
import { mapLaunches } from '../../../server/upstreams/launches.js'
import {
  buildExpedition,
  buildUpstreamAsteroid,
  buildUpstreamLaunch,
} from '../support/upstreamBodies.js'

describe('mapLaunches', () => {
  test('drops a malformed launch and a completed one', () => {
    const results = [
      buildUpstreamLaunch({ id: 'malformed', net: 'soon' }),
      null,
      buildUpstreamLaunch({ id: 'completed', status: { id: 3 } }),
      buildUpstreamLaunch({ id: 'upcoming' }),
    ]
    expect(mapLaunches({ results }).map(({ id }) => id)).toEqual(['upcoming'])
  })

  test('accepts a null mission and a null precision', () => {
    const results = [buildUpstreamLaunch({ mission: null, net_precision: null })]
    expect(mapLaunches({ results })).toMatchObject([
      { mission: 'Galileo', missionDescription: null, liftoffPrecision: 'year' },
    ])
  })

  test('accepts an empty list', () => {
    expect(mapLaunches({ results: [] })).toEqual([])
  })
})

test('mapAsteroids sorts by time across dates and drops an item without a diameter', () => {
  const near_earth_objects = {
    '2027-01-12': [buildUpstreamAsteroid({ id: 'later', time: '2027-01-12T01:00:00Z' })],
    '2027-01-11': [
      buildUpstreamAsteroid({ estimated_diameter: undefined }),
      buildUpstreamAsteroid({ id: 'earlier' }),
    ],
  }
  expect(mapAsteroids({ near_earth_objects })).toMatchObject([
    { id: 'earlier', missKm: 318700.5, speedKps: 6.15, date: '2027-01-11T03:00:00.000Z' },
    { id: 'later' },
  ])
})

test('mapFlares accepts a flare in progress', () => {
  const beginTime = '2027-01-10T11:50:00Z'
  const flare = { begin_time: beginTime, max_time: 'Unk', end_time: 'Unk', max_class: null }
  expect(mapFlares([flare])).toEqual([
    { beginTime, peakTime: null, endTime: null, peakClass: null },
  ])
})

test('mapCrew counts each human once and groups those without an expedition', () => {
  const astronauts = [
    { id: 1, name: 'Thomas Pesquet' },
    { id: 1, name: 'Thomas Pesquet' },
    { id: 2, name: 'Jessica Meir' },
    { id: 3, name: 'Victor Glover' },
    { id: 4, name: 'Starman', type: { id: 6 } },
  ]
  const expeditions = [buildExpedition('ISS', [1, 9]), buildExpedition('ISS', [1, 2])]
  expect(mapCrew({ results: astronauts }, { results: expeditions })).toEqual({
    count: 3,
    byCraft: [
      { craft: 'ISS', crewCount: 2, crewNames: ['Thomas Pesquet', 'Jessica Meir'] },
      { craft: 'Other', crewCount: 1, crewNames: ['Victor Glover'] },
    ],
  })
})
