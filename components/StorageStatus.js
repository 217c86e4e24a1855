import { useSyncExternalStore } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context'

import { useStore } from '../state/storage.js'
import Button from './Button.js'
import Notice from './Notice.js'
import Sheet from './Sheet.js'
import Text from './Text.js'

function ProblemsSheet({ problems, onClose }) {
  const { t } = useTranslation()
  const messages = problems.map(({ key, cause }) =>
    t(`common:storage.causes.${cause}`, { name: t(`common:storage.records.${key.split('/')[0]}`) })
  )
  return (
    <Sheet title={t('common:storage.problemTitle')} onClose={onClose}>
      {[...new Set(messages)].map((message) => (
        <Notice key={message} message={message} />
      ))}
      <Text tone="secondary">{t('common:storage.restIsSafe')}</Text>
      <Button label={t('common:continue')} onPress={onClose} />
    </Sheet>
  )
}

/** Tells the user about an unreadable record or a failed save, above `children`. */
export default function StorageStatus({ children }) {
  const { t } = useTranslation()
  const store = useStore()
  const insets = useSafeAreaInsets()
  const { problems, hasUnsavedChanges } = useSyncExternalStore(store.subscribe, store.getStatus)
  return (
    <>
      {hasUnsavedChanges && (
        <View className="px-4 pb-1" style={{ paddingTop: insets.top + 8 }}>
          <Notice
            tone="error"
            message={t('common:storage.saveFailed')}
            action={{ label: t('common:retry'), onPress: () => store.saveChanges() }}
          />
        </View>
      )}
      <SafeAreaInsetsContext value={hasUnsavedChanges ? { ...insets, top: 0 } : insets}>
        {children}
      </SafeAreaInsetsContext>
      {problems.length > 0 && <ProblemsSheet problems={problems} onClose={store.dismissProblems} />}
    </>
  )
}
