import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { useLocation } from '../../state/location.js'
import Button from '../Button.js'
import Card from '../Card.js'
import Icon from '../Icon.js'
import Text from '../Text.js'
import CoordinateForm from './CoordinateForm.js'
import DeviceLocationButton from './DeviceLocationButton.js'
import { useDeviceLocation } from './useDeviceLocation.js'

/** Asks for the user's location, and for coordinates once permission is denied. `message` says why. */
export default function LocationPrompt({ message }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { setLocation } = useLocation()
  const device = useDeviceLocation((location) => setLocation(location, 'device'))
  const isDenied = device.status === 'denied'

  return (
    <Card className="gap-3">
      <View className="flex-row gap-3">
        <View className="size-11 items-center justify-center rounded-full bg-raised">
          <Icon name="location-outline" size={22} tone="accentText" />
        </View>
        <View className="flex-1 gap-1">
          <Text variant="heading" role="heading">
            {t('location:promptTitle')}
          </Text>
          <Text tone="secondary">{message}</Text>
          <Text variant="caption" tone="muted">
            {t('location:privacy')}
          </Text>
        </View>
      </View>
      <DeviceLocationButton {...device} />
      {isDenied && <CoordinateForm onSubmit={(location) => setLocation(location, 'manual')} />}
      <Button
        variant={isDenied ? 'plain' : 'secondary'}
        icon="search"
        label={isDenied ? t('location:searchCity') : t('location:chooseManually')}
        onPress={() => navigation.navigate('Location', { method: 'city' })}
      />
    </Card>
  )
}
