import chartData from '../../../assets/sky/chart.json'
import { CHART_RADIUS, prepareChartCatalogue, projectSky } from '../../../domain/sky/skyChart.js'
import { ROME, SYDNEY } from './sites.js'

const catalogue = prepareChartCatalogue(chartData)
const EVENING_MS = Date.parse('2027-01-15T20:00+01:00')
const sky = projectSky(catalogue, [], EVENING_MS, ROME)

function findStar({ namedStars }, name) {
  return namedStars.find(({ object }) => object.name === name)
}

test('projectSky draws Polaris north of the zenith at the altitude of the latitude', () => {
  const { x, y } = findStar(sky, 'Polaris')
  const expectedRadius = Math.tan(((90 - ROME.latitude) * Math.PI) / 360)
  expect(x / CHART_RADIUS).toBeCloseTo(0, 1)
  expect(y / CHART_RADIUS).toBeCloseTo(-expectedRadius, 1)
})

test('projectSky draws Sirius, rising in the southeast, at the lower left', () => {
  const { x, y } = findStar(sky, 'Sirius')
  expect([Math.sign(x), Math.sign(y)]).toEqual([-1, 1])
})

test('projectSky draws the Moon, past the meridian, at the lower right', () => {
  expect([Math.sign(sky.moon.x), Math.sign(sky.moon.y)]).toEqual([1, 1])
})

test('projectSky omits what is below the horizon', () => {
  expect(sky.sun).toBeNull()
  expect(findStar(projectSky(catalogue, [], EVENING_MS, SYDNEY), 'Polaris')).toBeUndefined()
})

test('projectSky clips every path at the horizon', () => {
  const points = [...[sky.linePath, ...sky.starPaths].join('').matchAll(/(-?\d+) (-?\d+)/g)]
  const radii = points.map(([, x, y]) => Math.hypot(x, y))
  expect(radii.length).toBeGreaterThan(700)
  expect(Math.max(...radii)).toBeLessThanOrEqual(CHART_RADIUS + 1)
})

test.each(['en', 'fr', 'es', 'it'])('the catalogue has 88 distinct names in %s', (language) => {
  expect(new Set(chartData.constellations.map(({ names }) => names[language])).size).toBe(88)
})
