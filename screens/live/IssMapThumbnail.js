import { StyleSheet, View } from 'react-native'
import Svg, { Circle } from 'react-native-svg'

import earthImage from '../../assets/map/earth.jpg'
import Photo from '../../components/Photo.js'
import { useTheme } from '../../components/ThemeProvider.js'
import { MAP_VIEW_BOX, projectToMap } from './issMapPaths.js'

/** A small world map, with the station on it when `position` is known. */
export default function IssMapThumbnail({ position }) {
  const { colors } = useTheme()
  return (
    <View aria-hidden className="h-16 w-32 overflow-hidden rounded-chip">
      <Photo source={earthImage} fit="fill" />
      {position && (
        <Svg viewBox={MAP_VIEW_BOX} style={StyleSheet.absoluteFill}>
          <Circle
            {...projectToMap(position)}
            r={11}
            fill={colors.accentText}
            stroke={colors.background}
            strokeWidth={5}
          />
        </Svg>
      )}
    </View>
  )
}
