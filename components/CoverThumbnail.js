import { View } from 'react-native'

import { COVERS } from './covers.js'
import Photo from './Photo.js'

export default function CoverThumbnail({ category }) {
  return (
    <View className="size-12 overflow-hidden rounded-button bg-background">
      <Photo source={COVERS[category]} />
    </View>
  )
}
