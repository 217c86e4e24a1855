import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'

import Backdrop from './Backdrop.js'
import { COVERS } from './covers.js'
import Screen from './Screen.js'
import StateMessage from './StateMessage.js'

/** Stands in for Pro content that a link opened, or that was open when Pro expired. */
export default function LockedScreen({ title, category }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  return (
    <Screen backdrop={<Backdrop source={COVERS[category]} />}>
      <StateMessage
        icon="lock-closed"
        tone="warning"
        title={title}
        message={t('common:locked.message')}
        action={{ label: t('common:locked.unlock'), onPress: () => navigation.navigate('Paywall') }}
      />
    </Screen>
  )
}
