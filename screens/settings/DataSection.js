import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import ConfirmSheet from '../../components/ConfirmSheet.js'
import Notice from '../../components/Notice.js'
import Row from '../../components/Row.js'
import RowGroup from '../../components/RowGroup.js'
import Section from '../../components/Section.js'
import { BackupError, MAX_BACKUP_MEGABYTES } from '../../domain/backup/backupFile.js'
import { useBackup } from '../../state/backup.js'
import ImportSheet from './ImportSheet.js'

export default function DataSection() {
  const { t } = useTranslation()
  const { exportBackup, pickBackup, importBackup, eraseData, getCurrentSummary } = useBackup()
  const [pickedBackup, setPickedBackup] = useState(null)
  const [isConfirmingErase, setIsConfirmingErase] = useState(false)
  const [isBusy, setIsBusy] = useState(false)
  // Codes rather than text, because an import or an erasure can change the language.
  const [{ successCode, errorCode }, setResult] = useState({})

  async function runTask(task, { successCode, errorCode }) {
    setPickedBackup(null)
    setIsConfirmingErase(false)
    setResult({})
    setIsBusy(true)
    try {
      await task()
      setResult({ successCode })
    } catch (error) {
      setResult({ errorCode: error instanceof BackupError ? error.code : errorCode })
    }
    setIsBusy(false)
  }

  const startExport = () => runTask(exportBackup, { errorCode: 'exportFailed' })
  const startImport = () =>
    runTask(async () => setPickedBackup(await pickBackup()), { errorCode: 'readFailed' })
  const confirmImport = () =>
    runTask(() => importBackup(pickedBackup), { successCode: 'imported', errorCode: 'saveFailed' })
  const confirmErase = () => runTask(eraseData, { successCode: 'erased', errorCode: 'eraseFailed' })

  return (
    <Section title={t('backup:title')} footnote={t('backup:footnote')}>
      {successCode && (
        <Notice
          tone="accentText"
          icon="checkmark-circle"
          message={t(`backup:results.${successCode}`)}
        />
      )}
      {errorCode && (
        <Notice
          tone="error"
          message={t(`backup:errors.${errorCode}`, { megabytes: MAX_BACKUP_MEGABYTES })}
        />
      )}
      <RowGroup>
        <Row
          icon="share-outline"
          title={t('backup:export')}
          subtitle={t('backup:exportHint')}
          disabled={isBusy}
          onPress={startExport}
        />
        <Row
          icon="download-outline"
          title={t('backup:import')}
          disabled={isBusy}
          onPress={startImport}
        />
        <Row
          icon="trash-outline"
          tone="error"
          title={t('backup:erase')}
          disabled={isBusy}
          onPress={() => setIsConfirmingErase(true)}
        />
      </RowGroup>
      {pickedBackup && (
        <ImportSheet
          backup={pickedBackup}
          currentSummary={getCurrentSummary()}
          onConfirm={confirmImport}
          onCancel={() => setPickedBackup(null)}
        />
      )}
      {isConfirmingErase && (
        <ConfirmSheet
          title={t('backup:confirmErase.title')}
          message={t('backup:confirmErase.message')}
          confirmLabel={t('backup:confirmErase.action')}
          onConfirm={confirmErase}
          onCancel={() => setIsConfirmingErase(false)}
        />
      )}
    </Section>
  )
}
