import { useTranslation } from 'react-i18next'
import { Linking } from 'react-native'

import Button from '../Button.js'
import Notice from '../Notice.js'

/** Takes the `status` and `locateDevice` of `useDeviceLocation`. */
export default function DeviceLocationButton({ status, locateDevice }) {
  const { t } = useTranslation()
  const isLocating = status === 'locating'
  const settingsAction = {
    label: t('location:openSettings'),
    onPress: () => Linking.openSettings(),
  }
  return (
    <>
      <Button
        icon="navigate"
        variant={status === 'denied' ? 'secondary' : 'primary'}
        label={isLocating ? t('location:locating') : t('location:useDevice')}
        isBusy={isLocating}
        onPress={locateDevice}
      />
      {status !== 'idle' && !isLocating && (
        <Notice
          message={t(`location:deviceErrors.${status}`)}
          action={status === 'denied' ? settingsAction : undefined}
        />
      )}
    </>
  )
}
