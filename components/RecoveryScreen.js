import { useTranslation } from 'react-i18next'
import { ScrollView } from 'react-native'

import StateMessage from './StateMessage.js'

export default function RecoveryScreen({ onRetry }) {
  const { t } = useTranslation()
  return (
    <ScrollView contentContainerClassName="grow">
      <StateMessage
        icon="planet-outline"
        title={t('common:recovery.title')}
        message={t('common:recovery.message')}
        action={{ label: t('common:recovery.restart'), onPress: onRetry }}
      />
    </ScrollView>
  )
}
