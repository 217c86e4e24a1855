import { useTranslation } from 'react-i18next'

import { useNightMode } from '../state/nightMode.js'
import IconButton from './IconButton.js'

export default function NightModeButton() {
  const { t } = useTranslation()
  const { isNight, toggleNightMode } = useNightMode()
  return (
    <IconButton
      role="switch"
      aria-checked={isNight}
      icon={isNight ? 'eye' : 'eye-outline'}
      label={t('common:nightMode')}
      onPress={toggleNightMode}
    />
  )
}
