import { View } from 'react-native'

import ProgressBar from '../../components/ProgressBar.js'
import Text from '../../components/Text.js'

/** A title and its value over a bar. `marker` stands after the value. */
export default function Meter({ title, value, fraction, marker, isMuted }) {
  return (
    <View className="gap-2">
      <View className="flex-row items-center gap-2">
        <Text className="flex-1">{title}</Text>
        <Text variant="caption" tone="muted" isNumeric className="max-w-[45%] text-right">
          {value}
        </Text>
        {marker}
      </View>
      <ProgressBar fraction={fraction} isMuted={isMuted} />
    </View>
  )
}
