import lookUpTimeZone from '@photostructure/tz-lookup'
import { isValidTimeZone } from '../../utils/timeZone.js'

/** The fixed-offset zone of a longitude. The sign of an `Etc/GMT` name is positive to the west. */
function getNauticalTimeZone(longitude) {
  const hoursWest = -Math.round(longitude / 15)
  return `Etc/GMT${hoursWest < 0 ? '' : '+'}${hoursWest}`
}

/**
 * `{ latitude, longitude, timeZone }`. The zone is the first that the phone's time zone database
 * knows of: the given one, the one at the coordinates, and the fixed offset of the longitude.
 */
export function createLocation({ latitude, longitude, timeZone }) {
  const candidates = [timeZone, lookUpTimeZone(latitude, longitude)].filter(Boolean)
  return {
    latitude,
    longitude,
    timeZone: candidates.find(isValidTimeZone) ?? getNauticalTimeZone(longitude),
  }
}

/** Rounds a device position to about 1 km, since no calculation needs more. */
export function createCoarseLocation({ latitude, longitude }) {
  const roundDegrees = (degrees) => Math.round(degrees * 100) / 100
  return createLocation({ latitude: roundDegrees(latitude), longitude: roundDegrees(longitude) })
}
