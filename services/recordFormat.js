// A record definition is `{ key, version, schema, defaultData, migrations? }`.
// `migrations[n]` converts the data of version n to version n + 1.
import { z } from 'zod'

export const STORAGE_KEY_PREFIX = 'spaceGuide/'

const envelopeSchema = z.object({ version: z.int().min(1), data: z.unknown() })

export class NewerVersionError extends Error {}

export function getStorageKey(record) {
  return STORAGE_KEY_PREFIX + record.key
}

export function createEnvelope(record, data) {
  return { version: record.version, data }
}

export function serializeRecord(record, data) {
  return JSON.stringify(createEnvelope(record, data))
}

/** Migrates and validates `{ version, data }`, and returns the data. Throws when it is invalid. */
export function parseEnvelope(record, envelope) {
  let { version, data } = envelopeSchema.parse(envelope)
  if (version > record.version) {
    throw new NewerVersionError(
      `Record "${record.key}" has version ${version}; the newest supported is ${record.version}`
    )
  }
  for (; version < record.version; version++) data = record.migrations[version](data)
  return record.schema.parse(data)
}
