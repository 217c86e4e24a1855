import { View } from 'react-native'

import Photo from '../../components/Photo.js'

const THUMBNAILS = {
  sun: require('../../assets/planets/sun.png'),
  mercury: require('../../assets/planets/mercury.png'),
  venus: require('../../assets/planets/venus.png'),
  earth: require('../../assets/planets/earth.png'),
  mars: require('../../assets/planets/mars.png'),
  jupiter: require('../../assets/planets/jupiter.png'),
  saturn: require('../../assets/planets/saturn.png'),
  uranus: require('../../assets/planets/uranus.png'),
  neptune: require('../../assets/planets/neptune.png'),
}

export default function BodyThumbnail({ bodyId }) {
  // Saturn's picture overflows its cell, so that its globe is nearly as large as the others.
  const inset = bodyId === 'saturn' ? '-inset-2' : 'inset-0'
  return (
    <View className="size-8">
      <View className={`absolute ${inset}`}>
        <Photo source={THUMBNAILS[bodyId]} fit="contain" />
      </View>
    </View>
  )
}
