// A draft is a plan as the form holds it: `coordinateInputs` replaces `lat` and `lon`, and
// `timeZone` is absent once the coordinates have been edited.
import { createCoordinateInputs, readCoordinateInputs } from '../location/coordinateInput.js'
import { createLocation } from '../location/location.js'

export function createDraft({ date, startTime, site, lat, lon, timeZone, targets, notes }) {
  const coordinateInputs = createCoordinateInputs({ latitude: lat, longitude: lon })
  return { date, startTime, site, coordinateInputs, timeZone, targets, notes }
}

/** The input of `validatePlanFields`. `lat` and `lon` are absent while a coordinate is invalid. */
export function readDraft({ coordinateInputs, timeZone, ...fields }, deviceTimeZone) {
  const coordinates = readCoordinateInputs(coordinateInputs)
  if (!coordinates) return { ...fields, timeZone: deviceTimeZone }
  const location = createLocation({ ...coordinates, timeZone })
  return { ...fields, lat: location.latitude, lon: location.longitude, timeZone: location.timeZone }
}
