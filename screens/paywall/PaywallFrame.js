import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { useWindowDimensions, View } from 'react-native'

import Backdrop from '../../components/Backdrop.js'
import { COVERS } from '../../components/covers.js'
import Screen from '../../components/Screen.js'
import Text from '../../components/Text.js'
import Touchable from '../../components/Touchable.js'

const MIN_PICTURE_HEIGHT = 240
const OFFER_HEIGHT = 560

function LegalLink({ label, routeName }) {
  const navigation = useNavigation()
  return (
    <Touchable
      role="link"
      className="min-h-11 justify-center px-3"
      onPress={() => navigation.navigate(routeName)}
    >
      <Text variant="caption" tone="secondary" className="underline">
        {label}
      </Text>
    </Touchable>
  )
}

/** The picture, title and legal links around the offer and around the membership. */
export default function PaywallFrame({ subtitle, actions, footer, children }) {
  const { t } = useTranslation()
  const pictureHeight = Math.max(MIN_PICTURE_HEIGHT, useWindowDimensions().height - OFFER_HEIGHT)
  return (
    <Screen
      isModal
      backdrop={
        <Backdrop source={COVERS.galaxies} height={pictureHeight} opacities={[0.1, 0.6, 1]} />
      }
      actions={actions}
      footer={footer}
    >
      <View className="grow justify-end gap-1 pb-1">
        <Text variant="display" role="heading">
          {t('paywall:title')}
        </Text>
        <Text tone="secondary">{subtitle}</Text>
      </View>
      {children}
      <View className="flex-row flex-wrap justify-center">
        <LegalLink label={t('legal:terms.title')} routeName="Terms" />
        <LegalLink label={t('legal:privacy.title')} routeName="Privacy" />
      </View>
    </Screen>
  )
}
