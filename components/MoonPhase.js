import { View } from 'react-native'
import Svg, { Circle, G, Path } from 'react-native-svg'

import nearSideImage from '../assets/moon/near-side.jpg'
import Photo from './Photo.js'
import { useTheme } from './ThemeProvider.js'

// Below this size the texture shows no detail, and a plain disc is cheaper to draw.
const MINIMUM_TEXTURED_SIZE = 40
// Stacked shadows, each offset in illumination, blur the terminator.
const SOFT_SHADOW_OFFSETS = [-0.03, -0.02, -0.01, 0, 0.01, 0.02, 0.03]
const SHADOW_OPACITY = 0.87

/** The unlit part of a waxing Moon of radius 100, whose terminator is half an ellipse. */
function buildShadowPath(illumination) {
  const terminatorRadius = Math.min(100, Math.abs(100 - 200 * illumination))
  const sweepFlag = illumination < 0.5 ? 0 : 1
  return `M0 -100H-100V100H0A${terminatorRadius.toFixed(1)} 100 0 0 ${sweepFlag} 0 -100Z`
}

/** The Moon in `phase` (from `getMoonPhase`), inverted south of the equator. It is decorative. */
export default function MoonPhase({ phase, latitude = 0, size }) {
  const { colors } = useTheme()
  const isTextured = size >= MINIMUM_TEXTURED_SIZE
  const offsets = isTextured ? SOFT_SHADOW_OFFSETS : [0]
  const layerOpacity = 1 - (1 - SHADOW_OPACITY) ** (1 / offsets.length)
  return (
    <View
      aria-hidden
      className="overflow-hidden rounded-full"
      style={{
        width: size,
        height: size,
        transform: [{ rotate: latitude < 0 ? '180deg' : '0deg' }],
      }}
    >
      {isTextured && <Photo source={nearSideImage} />}
      <View className="absolute inset-0">
        <Svg width={size} height={size} viewBox="-100 -100 200 200">
          {!isTextured && <Circle r={98} fill={colors.secondary} />}
          <G
            transform={phase.isWaxing ? 'scale(1 1)' : 'scale(-1 1)'}
            fill={isTextured ? colors.background : colors.raised}
            fillOpacity={layerOpacity}
          >
            {offsets.map((offset) => (
              <Path key={offset} d={buildShadowPath(phase.illumination + offset)} />
            ))}
          </G>
        </Svg>
      </View>
    </View>
  )
}
