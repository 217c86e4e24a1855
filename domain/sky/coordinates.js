/** The positive and the negative direction of each axis. */
export const AXIS_COMPASS_POINTS = { latitude: ['n', 's'], longitude: ['e', 'w'] }

const COORDINATE_LIMITS = { latitude: 90, longitude: 180 }

const MAXIMUM_TEXT_LENGTH = 80

// Hemispheres in English, French, Spanish and Italian. "O" is ouest, oeste and ovest.
const HEMISPHERES = [
  { axis: 'latitude', sign: 1, names: ['n', 'north', 'nord', 'norte'] },
  { axis: 'latitude', sign: -1, names: ['s', 'south', 'sud', 'sur'] },
  { axis: 'longitude', sign: 1, names: ['e', 'east', 'est', 'este'] },
  { axis: 'longitude', sign: -1, names: ['w', 'o', 'west', 'ouest', 'oeste', 'ovest'] },
]

const NUMBER = '(\\d+(?:[.,]\\d+|[.,]$)?|[.,]\\d+)'
// Degrees, then optional minutes and seconds, each ended by its symbol, a colon or a space.
const ANGLE = `${NUMBER}(?:(?: ?[°:] ?| )${NUMBER}(?:(?: ?[':] ?| )${NUMBER} ?"?| ?')?| ?°)?`
const COORDINATE_PATTERN = new RegExp(`^([a-z]*) ?([+-]?) ?${ANGLE} ?([a-z]*)$`)

/** Replaces the variants that keyboards and web pages produce with ASCII and the degree sign. */
function normalizeText(text) {
  return text
    .replace(/[º˚]/g, '°')
    .replace(/[′’‘´]/g, "'")
    .replace(/[″”“]|''/g, '"')
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[\u2010-\u2015\u2212]/g, '-')
    .replace(/[\u200b-\u200f\u202a-\u202e\u2066-\u2069]/g, '')
    .replace(/\s+/g, ' ')
    .trim()
}

/** `null` unless minutes and seconds are under 60 and only the last part has a fraction. */
function combineAngleParts(partTexts) {
  const parts = partTexts.filter(Boolean).map((text) => Number(text.replace(',', '.')))
  const isValid =
    parts.slice(1).every((part) => part < 60) && parts.slice(0, -1).every(Number.isInteger)
  return isValid ? parts.reduce((sum, part, index) => sum + part / 60 ** index, 0) : null
}

/**
 * Reads decimal degrees or degrees, minutes and seconds, with a sign or a hemisphere.
 * Returns `{ degrees }`, or `{ errorCode }` with `empty`, `invalid`, `wrongAxis` (`12 E` as a
 * latitude), `conflictingSign` (`-33 N`) or `outOfRange`.
 */
export function parseCoordinate(text, axis) {
  if (!(axis in COORDINATE_LIMITS)) {
    throw new RangeError(`axis must be "latitude" or "longitude", received ${axis}`)
  }
  if (text.trim() === '') return { errorCode: 'empty' }
  if (text.trim().length > MAXIMUM_TEXT_LENGTH) return { errorCode: 'invalid' }
  const match = COORDINATE_PATTERN.exec(normalizeText(text))
  if (!match) return { errorCode: 'invalid' }

  const [, prefix, signText, degreesText, minutesText, secondsText, suffix] = match
  const hemisphereName = prefix || suffix
  const hemisphere = HEMISPHERES.find(({ names }) => names.includes(hemisphereName))
  const magnitude = combineAngleParts([degreesText, minutesText, secondsText])
  if (magnitude === null || (prefix && suffix) || (hemisphereName && !hemisphere)) {
    return { errorCode: 'invalid' }
  }

  const sign = signText === '-' ? -1 : 1
  if (hemisphere && hemisphere.axis !== axis) return { errorCode: 'wrongAxis' }
  if (hemisphere && signText && hemisphere.sign !== sign) return { errorCode: 'conflictingSign' }
  if (magnitude > COORDINATE_LIMITS[axis]) return { errorCode: 'outOfRange' }
  return { degrees: magnitude === 0 ? 0 : (hemisphere?.sign ?? sign) * magnitude }
}

/** True when `text` gives its own direction, by a sign or a hemisphere. */
export function hasDirection(text) {
  return /[a-z+-]/.test(normalizeText(text))
}

/** The latitude comes first, unless a hemisphere marks the first text as a longitude. */
function parseUnorderedPair(texts) {
  const isLongitudeFirst = parseCoordinate(texts[0], 'latitude').errorCode === 'wrongAxis'
  const [latitudeText, longitudeText] = isLongitudeFirst ? [texts[1], texts[0]] : texts
  const { degrees: latitude } = parseCoordinate(latitudeText, 'latitude')
  const { degrees: longitude } = parseCoordinate(longitudeText, 'longitude')
  return latitude === undefined || longitude === undefined ? null : { latitude, longitude }
}

/** Selects `41 54 | 12 30` over `41 54 12 | 30`. */
function hasUniformNotation([first, second]) {
  const countNumbers = (text) => text.match(new RegExp(NUMBER, 'g'))?.length
  return countNumbers(first) === countNumbers(second)
}

/** Every way to split `text` in two at a match of `separatorPattern`. */
function listSplits(text, separatorPattern) {
  return [...text.matchAll(separatorPattern)].map(({ 0: separator, index }) => [
    text.slice(0, index),
    text.slice(index + separator.length),
  ])
}

/**
 * Reads a pasted pair such as `41.9, 12.5` or `33°52′S 151°12′E` as `{ latitude, longitude }`.
 * Returns `null` for anything else, including an ambiguous pair or one coordinate (`41,9`, `41 54`).
 */
export function parseCoordinatePair(text) {
  if (text.length > 2 * MAXIMUM_TEXT_LENGTH) return null
  const pairText = normalizeText(text).replace(/^(?:geo:|[([])|[)\]]$/g, '')
  const isSingleCoordinate = parseCoordinate(pairText, 'longitude').errorCode !== 'invalid'
  if (isSingleCoordinate) return null

  // Only the least ambiguous kind of separator that occurs is tried.
  const splits = [/[;/]|, /g, / /g, /,/g]
    .map((separatorPattern) => listSplits(pairText, separatorPattern))
    .find((candidates) => candidates.length > 0)
  if (!splits) return null
  const plausibleSplits = splits.length === 1 ? splits : splits.filter(hasUniformNotation)
  const pairs = plausibleSplits.map(parseUnorderedPair).filter((pair) => pair !== null)
  return pairs.length === 1 ? pairs[0] : null
}
