import {
  getCrossProduct,
  getDotProduct,
  getLength,
  subtractVectors,
} from '../../../domain/solar-system/vectors.js'
import { toDegrees } from '../../../utils/angles.js'

export const START_TIME_MS = Date.parse('2027-01-10T15:20:00Z')
export const VIEWPORT = { width: 390, height: 844, topInset: 107, bottomInset: 260 }

export function getAngleBetween(first, second) {
  return toDegrees(
    Math.atan2(getLength(getCrossProduct(first, second)), getDotProduct(first, second))
  )
}

export function getDistance(first, second) {
  return getLength(subtractVectors(first, second))
}
