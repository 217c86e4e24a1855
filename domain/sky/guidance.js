// Below this illumination, moonlight hides few deep-sky objects.
const FAINT_MOON_ILLUMINATION = 0.25

function getMoonlightNote({ moonlitIntervals, moonlessWindow, moonPhase }) {
  if (moonlitIntervals.length === 0) return { code: 'moonless' }
  if (moonPhase.illumination < FAINT_MOON_ILLUMINATION) return { code: 'faintMoon' }
  if (!moonlessWindow) return { code: 'moonlit' }
  const endsAtMoonrise = moonlitIntervals.some(({ startMs }) => startMs === moonlessWindow.endMs)
  return endsAtMoonrise
    ? { code: 'beforeMoonrise', timeMs: moonlessWindow.endMs }
    : { code: 'afterMoonset', timeMs: moonlessWindow.startMs }
}

function getAbsentMoonEventCode({ moonriseMs, moonsetMs, moonUpIntervals }) {
  if (moonriseMs === null && moonsetMs === null) {
    return moonUpIntervals.length > 0 ? 'moonAlwaysUp' : 'moonAlwaysDown'
  }
  if (moonriseMs === null) return 'noMoonrise'
  return moonsetMs === null ? 'noMoonset' : null
}

/** Advice for a night from `getNightConditions`, as `{ code, timeMs? }`, most important first. */
export function listGuidanceNotes(conditions) {
  const hasDarkness = conditions.sunBelow.astronomical.length > 0
  const absentMoonEventCode = getAbsentMoonEventCode(conditions)
  return [
    conditions.isPolarNight && { code: 'polarNight' },
    hasDarkness ? getMoonlightNote(conditions) : { code: conditions.rating },
    absentMoonEventCode && { code: absentMoonEventCode },
  ].filter(Boolean)
}
