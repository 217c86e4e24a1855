import { isStormKp } from '../../domain/live/kp.js'

export function getKpTone(kp) {
  return isStormKp(kp) ? 'warning' : 'accentText'
}
