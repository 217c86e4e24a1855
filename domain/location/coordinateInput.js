// The state of the coordinate form: for each axis, the typed `text` and the hemisphere control's
// `sign` (1 or -1). A direction in the text takes precedence over the control.
import { hasDirection, parseCoordinate, parseCoordinatePair } from '../sky/coordinates.js'

const FRACTION_DIGIT_COUNT = 5

function createInput(degrees) {
  if (degrees === undefined) return { text: '', sign: 1 }
  const magnitude = Number(Math.abs(degrees).toFixed(FRACTION_DIGIT_COUNT))
  return { text: String(magnitude), sign: degrees < 0 ? -1 : 1 }
}

export function createCoordinateInputs(location) {
  return { latitude: createInput(location?.latitude), longitude: createInput(location?.longitude) }
}

/** The result of `parseCoordinate`, and the `sign` that the hemisphere control shows. */
export function readCoordinateInput({ text, sign }, axis) {
  const { degrees, errorCode } = parseCoordinate(text, axis)
  if (errorCode) return { errorCode, sign }
  if (degrees === 0) return { degrees, sign }
  return hasDirection(text)
    ? { degrees, sign: Math.sign(degrees) }
    : { degrees: sign * degrees, sign }
}

/**
 * `{ latitude, longitude }`, or `null` when either input has an error. One input may hold a pair
 * if the other is empty.
 */
export function readCoordinateInputs(inputs) {
  const { degrees: latitude } = readCoordinateInput(inputs.latitude, 'latitude')
  const { degrees: longitude } = readCoordinateInput(inputs.longitude, 'longitude')
  if (latitude !== undefined && longitude !== undefined) return { latitude, longitude }
  if (inputs.longitude.text.trim() === '') return parseCoordinatePair(inputs.latitude.text)
  if (inputs.latitude.text.trim() === '') return parseCoordinatePair(inputs.longitude.text)
  return null
}

function isSingleKeystroke(previousText, text) {
  return (
    Math.abs(text.length - previousText.length) <= 1 &&
    (text.startsWith(previousText) || previousText.startsWith(text))
  )
}

/** A pasted pair fills both inputs. A typed one stays in its field, since more digits may follow. */
export function setInputText(inputs, axis, text) {
  const pair = isSingleKeystroke(inputs[axis].text, text) ? null : parseCoordinatePair(text)
  return pair ? createCoordinateInputs(pair) : { ...inputs, [axis]: { ...inputs[axis], text } }
}

/** Removes a direction from the text, which would otherwise override `sign`. */
export function setInputSign(input, axis, sign) {
  const { degrees } = parseCoordinate(input.text, axis)
  const hasValidDirection = degrees !== undefined && hasDirection(input.text)
  return { text: hasValidDirection ? createInput(degrees).text : input.text, sign }
}
