import { View } from 'react-native'
import Svg, {
  Circle,
  Defs,
  LinearGradient,
  Path,
  RadialGradient,
  Rect,
  Stop,
} from 'react-native-svg'

import { useTheme } from '../../components/ThemeProvider.js'
import { useSvgId } from '../../components/useSvgId.js'

const STAR_POSITIONS = [
  [150, 22],
  [196, 58],
  [232, 16],
  [262, 44],
  [338, 70],
  [300, 12],
  [324, 112],
]

/** A long-exposure launch arc that fills the top of its parent. */
export default function LaunchArtwork() {
  const { colors } = useTheme()
  const id = useSvgId()
  return (
    <View aria-hidden className="pointer-events-none absolute inset-0">
      <Svg width="100%" height="100%" viewBox="0 0 360 220" preserveAspectRatio="xMaxYMin slice">
        <Defs>
          <RadialGradient id={`sky${id}`} cx="85%" cy="55%" r="75%">
            <Stop offset="0" stopColor={colors.navy} stopOpacity={0.7} />
            <Stop offset="1" stopColor={colors.navy} stopOpacity={0} />
          </RadialGradient>
          <LinearGradient id={`trail${id}`} x1="0" y1="1" x2="0" y2="0">
            <Stop offset="0" stopColor={colors.orange} stopOpacity={0} />
            <Stop offset="0.6" stopColor={colors.orange} stopOpacity={0.7} />
            <Stop offset="1" stopColor={colors.gold} />
          </LinearGradient>
        </Defs>
        <Rect width={360} height={220} fill={`url(#sky${id})`} />
        {STAR_POSITIONS.map(([x, y]) => (
          <Circle key={x} cx={x} cy={y} r={0.8} fill={colors.white} opacity={0.5} />
        ))}
        <Path d="M292 150Q296 66 340 24" stroke={`url(#trail${id})`} strokeWidth={2} fill="none" />
        <Circle cx={340} cy={24} r={7} fill={colors.gold} opacity={0.2} />
        <Circle cx={340} cy={24} r={2.5} fill={colors.white} />
      </Svg>
    </View>
  )
}
