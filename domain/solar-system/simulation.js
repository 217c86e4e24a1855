import { createCamera } from './camera.js'
import { BODY_IDS } from './facts.js'
import { createView, getCloseUpAngles, OVERVIEW_ANGLES, projectSphere } from './framing.js'
import { layOutLabels, pickBody, removeOccludedDiscs } from './labels.js'
import { CLOSE_UP_ZOOM, getScenePositions, getSceneRadii } from './scale.js'
import { MAX_TIME_SPEED } from './timeScale.js'

const INSET_TIME_CONSTANT_MS = 140
const INSET_TOLERANCE = 0.5

function projectBodies(view, positions, radii) {
  const discs = []
  for (const id of BODY_IDS) {
    const disc = projectSphere(view, positions[id], radii[id])
    if (disc) discs.push({ id, ...disc })
  }
  return removeOccludedDiscs(discs)
}

/**
 * The state of the Solar System screen, outside React because it changes on every frame.
 * The renderer calls `advance` for as long as `needsFrame()`; listeners hear of every change.
 */
export function createSimulation({ startTimeMs, isMotionReduced = false }) {
  const camera = createCamera(isMotionReduced)
  const listeners = new Set()
  const labelSizesById = {}
  let timeMs = startTimeMs
  let speed = isMotionReduced ? 0 : MAX_TIME_SPEED
  let resumeSpeed = MAX_TIME_SPEED
  let selectedId = null
  let viewport = null
  let frame = null
  let hasChanged = true

  function notifyListeners() {
    listeners.forEach((listener) => listener())
  }

  function createCommand(applyChange) {
    return (...parameters) => {
      applyChange(...parameters)
      hasChanged = true
      notifyListeners()
    }
  }

  function setSpeed(nextSpeed) {
    speed = nextSpeed
    if (speed > 0) resumeSpeed = speed
  }

  function selectBody(bodyId) {
    selectedId = bodyId
    if (bodyId === null) camera.flyTo(OVERVIEW_ANGLES, 1)
    else camera.flyTo(getCloseUpAngles(bodyId, getScenePositions(timeMs)[bodyId]), CLOSE_UP_ZOOM)
  }

  // The scene glides into the space that the sheet leaves.
  function easeViewport(elapsedMs) {
    if (!frame || isMotionReduced) return viewport
    const remainder = Math.exp(-elapsedMs / INSET_TIME_CONSTANT_MS)
    const difference = (frame.viewport.bottomInset - viewport.bottomInset) * remainder
    if (Math.abs(difference) < INSET_TOLERANCE) return viewport
    return { ...viewport, bottomInset: viewport.bottomInset + difference }
  }

  /** Advances by `elapsedMs` of real time and returns what to draw. It requires a viewport. */
  function advance(elapsedMs) {
    timeMs += elapsedMs * speed
    const positions = frame?.timeMs === timeMs ? frame.positions : getScenePositions(timeMs)
    const easedViewport = easeViewport(elapsedMs)
    const pose = camera.advance(elapsedMs, {
      bodyId: selectedId,
      target: positions[selectedId ?? 'sun'],
      viewport: easedViewport,
    })
    const view = createView(pose, easedViewport)
    const radii = getSceneRadii(positions, pose)
    const discs = projectBodies(view, positions, radii)
    const labels = layOutLabels({
      discs,
      // The sheet names the selected body.
      sizesById: selectedId ? { ...labelSizesById, [selectedId]: null } : labelSizesById,
      viewport: easedViewport,
      previousLabels: frame?.labels,
    })
    frame = {
      timeMs,
      selectedId,
      positions,
      radii,
      viewport: easedViewport,
      pose,
      view,
      discs,
      labels,
    }
    hasChanged = false
    notifyListeners()
    return frame
  }

  return {
    advance,
    needsFrame: () =>
      viewport !== null &&
      (hasChanged || speed > 0 || camera.isMoving() || frame.viewport !== viewport),
    subscribe(listener) {
      listeners.add(listener)
      return () => listeners.delete(listener)
    },

    getFrame: () => frame,
    getTimeMs: () => timeMs,
    getSpeed: () => speed,
    getSelectedId: () => selectedId,
    getZoom: camera.getZoom,

    setViewport: createCommand((nextViewport) => (viewport = nextViewport)),
    setLabelSize: createCommand((bodyId, size) => (labelSizesById[bodyId] = size)),
    setTime: createCommand((nextTimeMs) => (timeMs = nextTimeMs)),
    setSpeed: createCommand(setSpeed),
    togglePause: createCommand(() => setSpeed(speed > 0 ? 0 : resumeSpeed)),
    /** `null` returns to the overview. */
    selectBody: createCommand(selectBody),
    selectBodyAt: createCommand((x, y) => {
      const bodyId = frame && pickBody(frame, x, y)
      if (bodyId && bodyId !== selectedId) selectBody(bodyId)
    }),
    resetView: createCommand(() => selectBody(selectedId)),
    rotateBy: createCommand(camera.rotateBy),
    startInertia: createCommand(camera.startInertia),
    stopInertia: camera.stopInertia,
    zoomBy: createCommand(camera.zoomBy),
  }
}
