import { View } from 'react-native'

import Text from '../../components/Text.js'

export default function LegendItem({ swatchClasses, label }) {
  return (
    <View className="flex-row items-center gap-1.5">
      <View className={swatchClasses} />
      <Text variant="caption" tone="muted">
        {label}
      </Text>
    </View>
  )
}
