import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import IconButton from './IconButton.js'
import Text from './Text.js'

/** `isTopLevel` gives a tab's large title and no back button; `isModal` gives a close button. */
export default function ScreenHeader({ title, overline, isTopLevel, isModal, actions }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  return (
    <View className="min-h-[60px] w-full max-w-content flex-row items-center gap-3 self-center px-4 py-2">
      {!isTopLevel && (
        <IconButton
          icon={isModal ? 'close' : 'chevron-back'}
          label={isModal ? t('common:close') : t('common:back')}
          onPress={() => navigation.goBack()}
        />
      )}
      <View className="flex-1">
        {overline && (
          <Text variant="label" tone="secondary">
            {overline}
          </Text>
        )}
        {title && (
          <Text variant={isTopLevel ? 'display' : 'title'} role="heading" numberOfLines={2}>
            {title}
          </Text>
        )}
      </View>
      {actions && <View className="flex-row items-center gap-2">{actions}</View>}
    </View>
  )
}
