// The city catalogue is one ASCII string with a line per city, from the most populous down:
//   |rome|roma|;Rome,Rome,Roma,Roma;@131.89;192.51;204
// The fields are the search keys, the percent-encoded name (one, or one per language), latitude + 90,
// longitude + 180 and an index into `regions`. Hermes maps such a string straight from the bundle,
// and `indexOf` searches it natively, so there is nothing to parse or index at launch.
import { normalizeSearchText } from '../../utils/text.js'

export const NAME_LANGUAGES = ['en', 'fr', 'es', 'it']

/** Lower-case ASCII words, so that "St. John's" and "saint johns" are the same key. */
export function createSearchKey(text) {
  return normalizeSearchText(text)
    .replace(/['`ʻʼ]/g, '')
    .replace(/[^a-z0-9]+/g, ' ')
    .trim()
    .replace(/\bst(e?) /g, 'saint$1 ')
}

/** The text that occurs in the lines of cities in the same whole degree of latitude. */
export function getLatitudeMarker(latitude) {
  return `@${Math.floor(latitude + 90)}.`
}

export function encodeCityLine({ names, aliases, latitude, longitude, regionIndex }) {
  const searchKeys = new Set([...names, ...aliases].map(createSearchKey).filter(Boolean))
  return [
    `|${[...searchKeys].join('|')}|`,
    names.map(encodeURIComponent).join(','),
    `@${(latitude + 90).toFixed(2)}`,
    (longitude + 180).toFixed(2),
    regionIndex,
  ].join(';')
}

function subtractOffset(text, offsetDegrees) {
  return Math.round((Number(text) - offsetDegrees) * 100) / 100
}

/** The position alone, which is much cheaper to read than the whole city. */
export function decodeCityPosition({ lines }, lineOffset) {
  const startIndex = lines.indexOf('@', lineOffset) + 1
  const [latitudeText, longitudeText] = lines
    .slice(startIndex, lines.indexOf('\n', startIndex))
    .split(';')
  return {
    latitude: subtractOffset(latitudeText, 90),
    longitude: subtractOffset(longitudeText, 180),
  }
}

/** `lineOffset` is the index of the line's first character, which also ranks it by population. */
export function decodeCity({ lines, regions, countryNames }, lineOffset, language) {
  const line = lines.slice(lineOffset, lines.indexOf('\n', lineOffset))
  const [, namesText, , , regionIndex] = line.split(';')
  const [countryCode, stateCode, timeZone] = regions[regionIndex]
  const languageIndex = Math.max(0, NAME_LANGUAGES.indexOf(language))
  const names = namesText.split(',')
  return {
    id: lineOffset,
    name: decodeURIComponent(names[languageIndex] ?? names[0]),
    countryCode,
    countryName: countryNames[countryCode][languageIndex],
    stateCode,
    ...decodeCityPosition({ lines }, lineOffset),
    timeZone,
  }
}

/** The offsets of the first `limit` lines that contain `text`. */
export function findLineOffsets({ lines }, text, limit = Infinity) {
  const lineOffsets = []
  let index = lines.indexOf(text)
  while (index !== -1 && lineOffsets.length < limit) {
    lineOffsets.push(lines.lastIndexOf('\n', index) + 1)
    index = lines.indexOf(text, lines.indexOf('\n', index))
  }
  return lineOffsets
}
