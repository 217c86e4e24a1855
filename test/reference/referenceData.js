import { readFileSync } from 'node:fs'
import path from 'node:path'

export const REFERENCE_DATA_DIRECTORY = path.resolve(
  process.env.REFERENCE_DATA_DIRECTORY ?? '../shared'
)

/** Reads a file such as `reference/tcppver.out`. TextDecoder removes a byte order mark. */
export function readReferenceFile(relativePath) {
  return new TextDecoder().decode(readFileSync(path.join(REFERENCE_DATA_DIRECTORY, relativePath)))
}
