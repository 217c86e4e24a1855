import {
  BackupError,
  parseBackupFile,
  serializeBackupFile,
} from '../../domain/backup/backupFile.js'
import {
  createEnvelope,
  NewerVersionError,
  parseEnvelope,
  serializeRecord,
} from '../../services/recordFormat.js'
import { articlesRecord } from './articlesRecord.js'
import { plansRecord } from './plansRecord.js'
import { progressRecord } from './progressRecord.js'
import { settingsRecord } from './settingsRecord.js'

/** What a backup holds. The entitlement is absent because only the store may grant Pro. */
export const BACKUP_RECORDS = [progressRecord, articlesRecord, plansRecord, settingsRecord]

// An import is journaled in one storage row, and Android cannot read back a row of 2 MiB.
const MAX_JOURNAL_BYTES = 2_000_000

/** `{ [record.key]: getValue(record) }` for each record of a backup. */
export function mapBackupRecords(getValue) {
  return Object.fromEntries(BACKUP_RECORDS.map((record) => [record.key, getValue(record)]))
}

export function serializeBackup(dataByKey, timeMs) {
  return serializeBackupFile({
    exportedAt: new Date(timeMs).toISOString(),
    records: mapBackupRecords((record) => createEnvelope(record, dataByKey[record.key])),
  })
}

function parseRecord(record, envelope) {
  try {
    return parseEnvelope(record, envelope)
  } catch (error) {
    const code = error instanceof NewerVersionError ? 'newer' : 'damaged'
    throw new BackupError(code, `records.${record.key}: ${error.message}`)
  }
}

function assertStorableSize(dataByKey) {
  const texts = BACKUP_RECORDS.map((record) => serializeRecord(record, dataByKey[record.key]))
  const { byteLength } = new TextEncoder().encode(JSON.stringify(texts))
  if (byteLength > MAX_JOURNAL_BYTES) {
    throw new BackupError('tooMuchData', `byteLength ${byteLength} exceeds ${MAX_JOURNAL_BYTES}`)
  }
}

/** Returns `{ exportedAt, dataByKey }`, migrated and validated, or throws a `BackupError`. */
export function parseBackup(text) {
  const { exportedAt, records } = parseBackupFile(text)
  const dataByKey = mapBackupRecords((record) => parseRecord(record, records[record.key]))
  assertStorableSize(dataByKey)
  return { exportedAt, dataByKey }
}
