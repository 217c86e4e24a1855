import { MAX_KP } from '../../contracts/feeds.js'

const LEVELS_BY_WHOLE_KP = [
  'quiet',
  'quiet',
  'quiet',
  'unsettled',
  'active',
  'minorStorm',
  'moderateStorm',
  'strongStorm',
  'severeStorm',
]

export const STORM_KP = 5

/** NOAA's scale rounds to the nearest whole Kp, except that 8.67 is still a severe storm. */
export function getKpLevel(kp) {
  if (kp >= MAX_KP) return 'extremeStorm'
  return LEVELS_BY_WHOLE_KP[Math.min(Math.round(kp), MAX_KP - 1)]
}

export function isStormKp(kp) {
  return Math.round(kp) >= STORM_KP
}

/** The first reading with the highest Kp, or null for no readings. */
export function findPeakReading(readings) {
  return readings.reduce((peak, reading) => (peak?.kp >= reading.kp ? peak : reading), null)
}

export function getFlareTimeMs({ peakTime, beginTime }) {
  return Date.parse(peakTime ?? beginTime)
}

const STRENGTHS_BY_CLASS = { A: 'minor', B: 'minor', C: 'small', M: 'medium', X: 'major' }

export function getFlareStrength({ peakClass }) {
  return peakClass ? STRENGTHS_BY_CLASS[peakClass[0]] : 'inProgress'
}
