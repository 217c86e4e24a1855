import { View } from 'react-native'
import Svg, { Defs, LinearGradient, Polygon, Stop } from 'react-native-svg'

import Icon from './Icon.js'
import { useTheme } from './ThemeProvider.js'
import { useSvgId } from './useSvgId.js'

const HEXAGON_POINTS = '50,4 90,27 90,73 50,96 10,73 10,27'
const INNER_HEXAGON_POINTS = '50,13 82,31.5 82,68.5 50,87 18,68.5 18,31.5'

const LOCKED_GRADIENT = ['raised', 'panel']
const GRADIENTS_BY_METRIC = {
  quizCount: ['mint', 'accentText'],
  perfectCount: ['sky', 'blue'],
  expertQuizCount: ['sky', 'blue'],
  bestStreak: ['gold', 'orange'],
  challengeCount: ['gold', 'rose'],
  playedCategoryCount: ['mint', 'blue'],
  readCount: ['sky', 'violet'],
  correctCount: ['rose', 'violet'],
  masteredCount: ['mint', 'sky'],
  xp: ['white', 'warning'],
}

const ICONS_BY_BADGE_ID = {
  liftOff: 'rocket',
  inOrbit: 'planet',
  deepSpace: 'radio',
  interstellar: 'infinite',
  flawless: 'star',
  constellation: 'share-social',
  supernova: 'sparkles',
  expertEye: 'eye',
  ignition: 'flame',
  sevenNights: 'bonfire',
  lunarMonth: 'moon',
  fullOrbit: 'earth',
  firstLight: 'flash',
  pulsar: 'pulse',
  beacon: 'sunny',
  grandTour: 'map',
  firstPage: 'book',
  avidReader: 'glasses',
  scholar: 'school',
  librarian: 'library',
  onTarget: 'locate',
  starCluster: 'apps',
  courseCorrection: 'return-up-forward',
  secondLook: 'bulb',
  explorer: 'footsteps',
  navigator: 'compass',
  astronomer: 'telescope',
  expert: 'trophy',
}

export default function BadgeEmblem({ badge, isUnlocked = true, size = 68 }) {
  const { colors } = useTheme()
  const gradientId = useSvgId()
  const [startColor, endColor] = isUnlocked ? GRADIENTS_BY_METRIC[badge.metric] : LOCKED_GRADIENT
  const fill = `url(#${gradientId})`
  return (
    <View aria-hidden className="items-center justify-center" style={{ width: size, height: size }}>
      <View className="absolute inset-0">
        <Svg width={size} height={size} viewBox="0 0 100 100">
          <Defs>
            <LinearGradient id={gradientId} x1="0" y1="0" x2="0.8" y2="1">
              <Stop offset="0" stopColor={colors[startColor]} />
              <Stop offset="1" stopColor={colors[endColor]} />
            </LinearGradient>
          </Defs>
          <Polygon
            points={HEXAGON_POINTS}
            fill={fill}
            stroke={fill}
            strokeWidth={7}
            strokeLinejoin="round"
          />
          <Polygon
            points={INNER_HEXAGON_POINTS}
            fill="none"
            stroke={isUnlocked ? colors.background : colors.primary}
            strokeOpacity={isUnlocked ? 0.22 : 0.08}
            strokeWidth={2}
            strokeLinejoin="round"
          />
        </Svg>
      </View>
      <Icon
        name={ICONS_BY_BADGE_ID[badge.id]}
        size={size * 0.38}
        tone={isUnlocked ? 'panel' : 'muted'}
      />
    </View>
  )
}
