export function toRadians(degrees) {
  return (degrees * Math.PI) / 180
}

export function toDegrees(radians) {
  return (radians * 180) / Math.PI
}

/** The equivalent angle in [0, 360). */
export function normalizeDegrees(degrees) {
  return ((degrees % 360) + 360) % 360
}

/** The equivalent angle in [-180, 180). */
export function normalizeLongitude(degrees) {
  return normalizeDegrees(degrees + 180) - 180
}
