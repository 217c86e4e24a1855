// A backup file is `{ format, formatVersion, exportedAt, records }`. `records` maps a record's key
// to the same `{ version, data }` envelope that the device stores.
import { z } from 'zod'

import { dateTimeSchema } from '../../utils/schemas.js'

export const MAX_BACKUP_MEGABYTES = 4
export const MAX_BACKUP_BYTES = MAX_BACKUP_MEGABYTES * 1024 * 1024

const FORMAT = 'space-guide-backup'
const FORMAT_VERSION = 1

const versionSchema = z.object({ formatVersion: z.int().min(1) })
const contentSchema = z.object({
  exportedAt: dateTimeSchema,
  records: z.record(z.string(), z.unknown()),
})

/** `code` is `notBackup`, `damaged`, `newer`, `tooLarge` or `tooMuchData`. */
export class BackupError extends Error {
  constructor(code, message) {
    super(message)
    this.code = code
  }
}

export function getBackupFileName(localDate) {
  return `${FORMAT}-${localDate}.json`
}

export function assertBackupSize(byteCount) {
  if (byteCount > MAX_BACKUP_BYTES) {
    throw new BackupError('tooLarge', `byteCount ${byteCount} exceeds ${MAX_BACKUP_BYTES}`)
  }
}

export function serializeBackupFile({ exportedAt, records }) {
  return JSON.stringify({ format: FORMAT, formatVersion: FORMAT_VERSION, exportedAt, records })
}

function parseJson(text) {
  try {
    return JSON.parse(text.replace(/^\uFEFF/, ''))
  } catch (error) {
    // A truncated backup still names its format.
    throw new BackupError(text.includes(FORMAT) ? 'damaged' : 'notBackup', error.message)
  }
}

function parseFields(schema, file) {
  const { data, error } = schema.safeParse(file)
  if (error) throw new BackupError('damaged', z.prettifyError(error))
  return data
}

/** Returns `{ exportedAt, records }`, or throws a `BackupError`. */
export function parseBackupFile(text) {
  const file = parseJson(text)
  if (file?.format !== FORMAT) throw new BackupError('notBackup', `format is not "${FORMAT}"`)
  const { formatVersion } = parseFields(versionSchema, file)
  if (formatVersion > FORMAT_VERSION) {
    throw new BackupError('newer', `formatVersion ${formatVersion} exceeds ${FORMAT_VERSION}`)
  }
  return parseFields(contentSchema, file)
}
