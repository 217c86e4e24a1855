import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import Icon from '../../components/Icon.js'
import Text from '../../components/Text.js'
import { ARTICLES } from '../../content/catalogue.js'
import { MISSIONS } from '../../domain/progress/missions.js'

export default function Benefits() {
  const { t } = useTranslation()
  const benefits = [
    { icon: 'book', text: t('paywall:benefits.articles', { total: ARTICLES.length }) },
    { icon: 'school', text: t('paywall:benefits.levels') },
    { icon: 'flag', text: t('paywall:benefits.missions', { total: MISSIONS.length }) },
    { icon: 'images', text: t('paywall:benefits.archive') },
  ]
  return (
    <View className="mb-2 gap-2">
      {benefits.map(({ icon, text }) => (
        <View key={icon} className="flex-row items-center gap-3">
          <View className="size-8 items-center justify-center rounded-chip bg-warning/15">
            <Icon name={icon} size={16} tone="warning" />
          </View>
          <Text className="flex-1 font-medium">{text}</Text>
        </View>
      ))}
    </View>
  )
}
