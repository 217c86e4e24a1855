import { View } from 'react-native'

import Photo from './Photo.js'
import Scrim from './Scrim.js'

/** A photo that bleeds off the top of a screen and fades into the background. */
export default function Backdrop({ source, height = 300, opacities = [0.45, 0.6, 1] }) {
  return (
    <View className="pointer-events-none absolute inset-x-0 top-0" style={{ height }}>
      <Photo source={source} />
      <Scrim opacities={opacities} />
    </View>
  )
}
