import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'

import Screen from './Screen.js'
import StateMessage from './StateMessage.js'

/** For a link whose parameters name nothing in the app. */
export default function NotFoundScreen() {
  const { t } = useTranslation()
  const navigation = useNavigation()
  return (
    <Screen>
      <StateMessage
        icon="telescope-outline"
        title={t('common:notFound.title')}
        message={t('common:notFound.message')}
        action={{ label: t('common:notFound.goBack'), onPress: () => navigation.goBack() }}
      />
    </Screen>
  )
}
