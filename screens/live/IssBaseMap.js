import { memo } from 'react'
import { StyleSheet } from 'react-native'
import Svg, { ClipPath, Image, Path } from 'react-native-svg'

import cityLightsImage from '../../assets/map/city-lights.png'
import earthImage from '../../assets/map/earth.jpg'
import Photo from '../../components/Photo.js'
import Scrim from '../../components/Scrim.js'
import { useTheme } from '../../components/ThemeProvider.js'
import { useSvgId } from '../../components/useSvgId.js'
import { getNightPolygons } from '../../domain/orbit/mapShapes.js'
import { useNow } from '../../state/clock.js'
import { MINUTE_MS } from '../../utils/time.js'
import { createMapPath, MAP_BOUNDS, MAP_VIEW_BOX } from './issMapPaths.js'

// The terminator moves about half a point in this time.
const SHADING_INTERVAL_MS = 2 * MINUTE_MS

// Translucent layers, one for each of these Sun altitudes, add up to a twilight gradient.
const SHADING_SUN_ALTITUDES = [-1, -3, -5, -7, -9, -11]
const SHADING_LAYER_OPACITY = 0.2

/** The world with its day and night shading. */
function IssBaseMap() {
  const { colors, isNight } = useTheme()
  const clipId = useSvgId()
  const timeMs = useNow(SHADING_INTERVAL_MS)
  const paths = SHADING_SUN_ALTITUDES.map((altitude) =>
    createMapPath(getNightPolygons(timeMs, altitude))
  )
  return (
    <>
      <Photo source={earthImage} fit="fill" />
      {/* Ice and desert would otherwise be as bright as the track. */}
      {isNight && <Scrim opacities={[0.5, 0.5]} />}
      <Svg aria-hidden viewBox={MAP_VIEW_BOX} style={StyleSheet.absoluteFill}>
        {paths.map((path, index) => (
          <Path key={index} d={path} fill={colors.background} fillOpacity={SHADING_LAYER_OPACITY} />
        ))}
        <ClipPath id={clipId}>
          <Path d={paths.at(-2)} />
        </ClipPath>
        {!isNight && <Image href={cityLightsImage} {...MAP_BOUNDS} clipPath={`url(#${clipId})`} />}
      </Svg>
    </>
  )
}

export default memo(IssBaseMap)
