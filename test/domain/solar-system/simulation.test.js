import { FLIGHT_DURATION_MS, MAX_ELEVATION } from '../../../domain/solar-system/camera.js'
import { BODY_IDS } from '../../../domain/solar-system/facts.js'
import { createSimulation } from '../../../domain/solar-system/simulation.js'
import { subtractVectors } from '../../../domain/solar-system/vectors.js'
import { DAY_MS } from '../../../utils/time.js'
import { getAngleBetween, START_TIME_MS, VIEWPORT } from './geometry.js'

const SHEET_VIEWPORT = { ...VIEWPORT, bottomInset: 420 }

function startSimulation(options) {
  const simulation = createSimulation({ startTimeMs: START_TIME_MS, ...options })
  simulation.setViewport(VIEWPORT)
  BODY_IDS.forEach((bodyId) => simulation.setLabelSize(bodyId, { width: 56, height: 15 }))
  simulation.advance(FLIGHT_DURATION_MS)
  return simulation
}

function advanceFrames(simulation, frameCount, durationMs) {
  return Array.from({ length: frameCount }, () => simulation.advance(durationMs / frameCount))
}

const findDisc = (frame, bodyId) => frame.discs.find(({ id }) => id === bodyId)

function expectUncovered({ x, y, radius }, { width, height, topInset, bottomInset }) {
  expect(x - radius).toBeGreaterThan(0)
  expect(x + radius).toBeLessThan(width)
  expect(y - radius).toBeGreaterThan(topInset)
  expect(y + radius).toBeLessThan(height - bottomInset)
}

test('the overview shows every body clear of the controls', () => {
  const frame = startSimulation().getFrame()
  BODY_IDS.forEach((bodyId) => expectUncovered(findDisc(frame, bodyId), VIEWPORT))
})

test('the overview labels every body', () => {
  expect(new Set(Object.keys(startSimulation().getFrame().labels))).toEqual(new Set(BODY_IDS))
})

test('1 s at the initial speed advances the date by 10,000 s', () => {
  const simulation = startSimulation()
  const timeMs = simulation.getTimeMs()
  expect(simulation.advance(1000).timeMs - timeMs).toBe(10_000_000)
})

test('time, inertia and zoom give the same frame at 10 and 120 frames per second', () => {
  const [slowFrame, fastFrame] = [5, 60].map((frameCount) => {
    const simulation = startSimulation()
    simulation.startInertia(800, -100)
    simulation.zoomBy(4, true)
    return advanceFrames(simulation, frameCount, 500).at(-1)
  })
  expect(slowFrame.timeMs).toBeCloseTo(fastFrame.timeMs, 0)
  expect(slowFrame.pose.azimuth).toBeCloseTo(fastFrame.pose.azimuth, 6)
  expect(slowFrame.pose.zoom).toBeCloseTo(fastFrame.pose.zoom, 1)
})

test('needsFrame is false once a paused scene has come to rest', () => {
  const simulation = startSimulation()
  simulation.togglePause()
  simulation.selectBody('mars')
  simulation.setViewport(SHEET_VIEWPORT)
  simulation.zoomBy(1.5, true)
  simulation.startInertia(2000, 0)
  advanceFrames(simulation, 30, 500)
  expect(simulation.needsFrame()).toBe(true)
  advanceFrames(simulation, 180, 3000)
  expect(simulation.needsFrame()).toBe(false)
})

test('togglePause resumes at the previous speed', () => {
  const simulation = startSimulation()
  simulation.setSpeed(50)
  simulation.togglePause()
  simulation.togglePause()
  expect(simulation.getSpeed()).toBe(50)
})

test('rotateBy stops short of the pole', () => {
  const simulation = startSimulation()
  simulation.rotateBy(0, 5000)
  expect(simulation.advance(0).pose.elevation).toBe(MAX_ELEVATION)
})

test('zoomBy scales the selected body about its centre', () => {
  const simulation = startSimulation({ isMotionReduced: true })
  simulation.selectBody('mars')
  const before = findDisc(simulation.advance(0), 'mars')
  simulation.zoomBy(2, false)
  const after = findDisc(simulation.advance(0), 'mars')
  expect(after.radius).toBeCloseTo(2 * before.radius)
  expect(Math.hypot(after.x - before.x, after.y - before.y)).toBeCloseTo(0)
})

test.each(BODY_IDS)('selectBody frames %s above the sheet and follows it', (bodyId) => {
  const simulation = startSimulation()
  simulation.selectBody(bodyId)
  simulation.setViewport(SHEET_VIEWPORT)
  simulation.advance(FLIGHT_DURATION_MS)
  simulation.setTime(START_TIME_MS + 400 * DAY_MS)
  const disc = findDisc(simulation.advance(16), bodyId)
  expectUncovered(disc, SHEET_VIEWPORT)
  expect(disc.radius).toBeGreaterThan(70)
})

test.each(BODY_IDS.slice(1))('selectBody shows the sunlit side of %s', (planetId) => {
  const simulation = startSimulation({ isMotionReduced: true })
  simulation.selectBody(planetId)
  const { positions, view } = simulation.advance(0)
  const sunDirection = subtractVectors(positions.sun, positions[planetId])
  expect(getAngleBetween(view.backward, sunDirection)).toBeLessThan(60)
})

test('the destination stays on screen throughout a flight from the overview', () => {
  const simulation = startSimulation()
  simulation.selectBody('neptune')
  for (const frame of advanceFrames(simulation, 60, FLIGHT_DURATION_MS)) {
    expectUncovered(findDisc(frame, 'neptune'), VIEWPORT)
  }
})

test('resetView restores the overview after a drag and a zoom', () => {
  const simulation = startSimulation()
  const expectedPose = simulation.getFrame().pose
  simulation.rotateBy(120, -60)
  simulation.zoomBy(7, false)
  simulation.advance(16)
  simulation.resetView()
  expect(simulation.advance(FLIGHT_DURATION_MS).pose).toEqual(expectedPose)
})

test('isMotionReduced starts paused and ignores inertia', () => {
  const simulation = startSimulation({ isMotionReduced: true })
  simulation.startInertia(2000, 0)
  simulation.advance(16)
  expect(simulation.needsFrame()).toBe(false)
})
