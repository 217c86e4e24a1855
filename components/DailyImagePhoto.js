import { View } from 'react-native'

import Icon from './Icon.js'
import Photo from './Photo.js'

/** Fills its parent. The icon shows until the photo covers it, and stays if the photo fails. */
export default function DailyImagePhoto({ imageUri, isVideo }) {
  return (
    <View className="pointer-events-none absolute inset-0 items-center justify-center">
      <Icon name="telescope-outline" size={48} tone="track" />
      {imageUri && <Photo source={{ uri: imageUri }} />}
      {isVideo && (
        <View className="absolute size-16 items-center justify-center rounded-full border border-primary/40 bg-background/80 pl-1">
          <Icon name="play" size={28} />
        </View>
      )}
    </View>
  )
}
