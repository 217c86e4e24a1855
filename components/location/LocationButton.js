import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'

import { useLocation, useLocationName } from '../../state/location.js'
import Icon from '../Icon.js'
import Text from '../Text.js'
import Touchable from '../Touchable.js'

/** Shows the user's location and opens the screen that changes it. */
export default function LocationButton() {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { location, source } = useLocation()
  const name = useLocationName(location)
  return (
    <Touchable
      aria-label={name ? t('location:change', { name }) : t('location:set')}
      onPress={() => navigation.navigate('Location')}
      className="min-h-11 max-w-[150px] flex-row items-center gap-1.5 rounded-button border border-divider bg-panel px-3"
    >
      <Icon name={source === 'device' ? 'navigate-outline' : 'location-outline'} size={16} />
      <Text
        variant="caption"
        numberOfLines={1}
        maxFontSizeMultiplier={1.3}
        className="shrink font-semibold"
      >
        {name ?? t('location:title')}
      </Text>
    </Touchable>
  )
}
