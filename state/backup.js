import { assertBackupSize, BackupError, getBackupFileName } from '../domain/backup/backupFile.js'
import { summarizeBackup } from '../domain/backup/summary.js'
import { useClock } from './clock.js'
import { alertsRecord } from './records/alertsRecord.js'
import {
  BACKUP_RECORDS,
  mapBackupRecords,
  parseBackup,
  serializeBackup,
} from './records/backupRecords.js'
import { useServices } from './services.js'
import { useStore } from './storage.js'

/** Export, import and erasure of the user's data. A rejected import changes nothing. */
export function useBackup() {
  const { backupFiles } = useServices()
  const { today, getTimeMs } = useClock()
  const store = useStore()
  const getCurrentData = () => mapBackupRecords(store.getData)

  return {
    getCurrentSummary: () => summarizeBackup(getCurrentData()),

    async exportBackup() {
      const missingRecord = BACKUP_RECORDS.find(store.isInaccessible)
      if (missingRecord)
        throw new BackupError('exportUnreadable', `"${missingRecord.key}" was not read`)
      const text = serializeBackup(getCurrentData(), getTimeMs())
      await backupFiles.shareFile(getBackupFileName(today), text)
    },

    /** Resolves to the result of `parseBackup`, or to null when the user cancels. */
    async pickBackup() {
      const text = await backupFiles.pickFileText(assertBackupSize)
      return text === null ? null : parseBackup(text)
    },

    importBackup: ({ dataByKey }) =>
      store.replaceRecords(
        BACKUP_RECORDS.map((record) => ({ record, data: dataByKey[record.key] }))
      ),

    async eraseData() {
      await store.replaceRecords(
        [...BACKUP_RECORDS, alertsRecord].map((record) => ({ record, data: record.defaultData }))
      )
      await store.removeUnreadableCopies()
      backupFiles.removeSharedFiles()
    },
  }
}
