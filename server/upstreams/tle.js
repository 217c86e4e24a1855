import { parseTle } from '../../domain/orbit/tle.js'
import { UpstreamError } from '../errors.js'

const ISS_CATALOG_NUMBER = '25544'

/** CelesTrak reports some errors as HTTP 200 with a text message, so both lines are validated. */
export function mapTle(text) {
  const [line1, line2] = text.trim().split(/\s*\n/).slice(-2)
  let catalogNumber
  try {
    catalogNumber = parseTle(line1, line2).catalogNumber
  } catch (error) {
    throw new UpstreamError(`CelesTrak response is invalid: ${error.message}`)
  }
  if (catalogNumber !== ISS_CATALOG_NUMBER) {
    throw new UpstreamError(
      `CelesTrak catalogNumber mismatch: expected ${ISS_CATALOG_NUMBER}, received ${catalogNumber}`
    )
  }
  return { line1, line2 }
}

export async function fetchTle(client, fetchedAt) {
  const path = `/NORAD/elements/gp.php?CATNR=${ISS_CATALOG_NUMBER}&FORMAT=TLE`
  return { ...mapTle(await client.fetchText(path)), fetchedAt }
}
