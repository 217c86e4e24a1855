import { View } from 'react-native'

import Pulse from './Pulse.js'

export default function LiveDot() {
  return (
    <Pulse>
      <View className="size-3.5 items-center justify-center rounded-full bg-accent-text/25">
        <View className="size-2 rounded-full bg-accent-text" />
      </View>
    </Pulse>
  )
}
