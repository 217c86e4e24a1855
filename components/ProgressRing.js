import { View } from 'react-native'
import Svg, { Circle } from 'react-native-svg'

import { useTheme } from './ThemeProvider.js'

/** A ring filled clockwise to `fraction` (0 to 1), around its children. */
export default function ProgressRing({ fraction, size, strokeWidth = 8, children }) {
  const { colors } = useTheme()
  const center = size / 2
  const radius = center - strokeWidth / 2
  const circumference = 2 * Math.PI * radius
  const circle = { cx: center, cy: center, r: radius, strokeWidth, fill: 'none' }
  return (
    <View className="items-center justify-center" style={{ width: size, height: size }}>
      <View aria-hidden className="absolute" style={{ transform: [{ rotate: '-90deg' }] }}>
        <Svg width={size} height={size}>
          <Circle {...circle} stroke={colors.raised} />
          {fraction > 0 && (
            <Circle
              {...circle}
              stroke={colors.accentText}
              strokeLinecap="round"
              strokeDasharray={[circumference * fraction, circumference]}
            />
          )}
        </Svg>
      </View>
      {children}
    </View>
  )
}
