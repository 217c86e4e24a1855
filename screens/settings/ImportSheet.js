import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import ConfirmSheet from '../../components/ConfirmSheet.js'
import Text from '../../components/Text.js'
import { summarizeBackup } from '../../domain/backup/summary.js'
import { useLocale } from '../../state/language.js'

const CELL_CLASSES = 'w-[28%] text-right'

function Comparison({ currentSummary, backupSummary }) {
  const { t } = useTranslation()
  const { formatNumber } = useLocale()
  return (
    <View className="mb-1 gap-2 rounded-button bg-raised p-3">
      <View aria-hidden className="flex-row justify-end gap-2">
        <Text variant="label" tone="secondary" className={CELL_CLASSES}>
          {t('backup:confirmImport.current')}
        </Text>
        <Text variant="label" tone="accentText" className={CELL_CLASSES}>
          {t('backup:confirmImport.backup')}
        </Text>
      </View>
      {Object.keys(backupSummary).map((field) => {
        const name = t(`backup:summary.${field}`)
        const current = formatNumber(currentSummary[field])
        const backup = formatNumber(backupSummary[field])
        return (
          <View
            key={field}
            accessible
            role="group"
            aria-label={t('backup:confirmImport.comparison', { name, current, backup })}
            className="flex-row items-center gap-2"
          >
            <Text className="flex-1">{name}</Text>
            <Text isNumeric tone="secondary" className={CELL_CLASSES}>
              {current}
            </Text>
            <Text isNumeric variant="strong" className={CELL_CLASSES}>
              {backup}
            </Text>
          </View>
        )
      })}
    </View>
  )
}

export default function ImportSheet({ backup, currentSummary, onConfirm, onCancel }) {
  const { t } = useTranslation()
  const { formatDay } = useLocale()
  const date = formatDay(Date.parse(backup.exportedAt), 'long')
  return (
    <ConfirmSheet
      title={t('backup:confirmImport.title')}
      message={t('backup:confirmImport.message', { date })}
      confirmLabel={t('backup:confirmImport.action')}
      onConfirm={onConfirm}
      onCancel={onCancel}
    >
      <Comparison
        currentSummary={currentSummary}
        backupSummary={summarizeBackup(backup.dataByKey)}
      />
    </ConfirmSheet>
  )
}
