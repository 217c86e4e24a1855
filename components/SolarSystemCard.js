import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import Card from './Card.js'
import Photo from './Photo.js'
import Scrim from './Scrim.js'
import Text from './Text.js'

export default function SolarSystemCard() {
  const { t } = useTranslation()
  const navigation = useNavigation()
  return (
    <Card isPadded={false} onPress={() => navigation.navigate('SolarSystem')}>
      <Photo source={require('../assets/planets/card.jpg')} />
      <Scrim opacities={[0, 0, 0.55]} />
      <View className="aspect-[20/11] w-full justify-end gap-0.5 p-4">
        <Text variant="label" tone="secondary">
          {t('solarSystem:cardOverline')}
        </Text>
        <Text variant="title" className="max-w-[52%]">
          {t('solarSystem:title')}
        </Text>
      </View>
    </Card>
  )
}
