import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import Svg, { Circle, Path, Polygon, Polyline } from 'react-native-svg'

import Text from '../../components/Text.js'
import { useTheme } from '../../components/ThemeProvider.js'
import { toDegrees, toRadians } from '../../utils/angles.js'

const SIZE = 132
const HORIZON_RADIUS = 50
const RING_ALTITUDES = [30, 60]

// East is on the left, as it is when the chart is held overhead.
const COMPASS_LABEL_CLASSES = {
  n: 'inset-x-0 top-0 items-center',
  s: 'inset-x-0 bottom-0 items-center',
  e: 'inset-y-0 left-0 justify-center',
  w: 'inset-y-0 right-0 justify-center',
}

function getPlotRadius(altitude) {
  return HORIZON_RADIUS * (1 - altitude / 90)
}

function projectToPlot({ azimuth, altitude }) {
  const radius = getPlotRadius(altitude)
  return { x: -radius * Math.sin(toRadians(azimuth)), y: -radius * Math.cos(toRadians(azimuth)) }
}

/** The path of a pass across the sky, from a dot to an arrow. `timeMs` marks a pass in progress. */
export default function IssSkyPlot({ skyPath, timeMs }) {
  const { t } = useTranslation()
  const { colors } = useTheme()
  const points = skyPath.map(projectToPlot)
  const [previous, end] = points.slice(-2)
  const heading = toDegrees(Math.atan2(end.y - previous.y, end.x - previous.x))
  const current = points[skyPath.findLastIndex((point) => point.timeMs <= timeMs)]
  const grid = { stroke: colors.track, strokeWidth: 0.75 }

  return (
    <View aria-hidden style={{ width: SIZE, height: SIZE }}>
      <Svg width={SIZE} height={SIZE} viewBox={`${-SIZE / 2} ${-SIZE / 2} ${SIZE} ${SIZE}`}>
        <Circle r={HORIZON_RADIUS} fill={colors.background} stroke={colors.track} />
        {RING_ALTITUDES.map((altitude) => (
          <Circle key={altitude} r={getPlotRadius(altitude)} fill="none" {...grid} />
        ))}
        <Path d="M-3 0H3M0 -3V3" {...grid} />
        <Polyline
          points={points.map(({ x, y }) => `${x},${y}`).join(' ')}
          fill="none"
          stroke={colors.accentText}
          strokeWidth={2}
        />
        <Circle cx={points[0].x} cy={points[0].y} r={3.5} fill={colors.accentText} />
        <Polygon
          points="5,0 -3,4.5 -3,-4.5"
          fill={colors.accentText}
          transform={`translate(${end.x} ${end.y}) rotate(${heading})`}
        />
        {current && (
          <Circle
            cx={current.x}
            cy={current.y}
            r={5}
            fill={colors.primary}
            stroke={colors.background}
            strokeWidth={1.5}
          />
        )}
      </Svg>
      {Object.entries(COMPASS_LABEL_CLASSES).map(([compassPoint, classes]) => (
        <View key={compassPoint} className={`absolute ${classes}`}>
          <Text variant="label" maxFontSizeMultiplier={1}>
            {t(`common:compassLetters.${compassPoint}`)}
          </Text>
        </View>
      ))}
    </View>
  )
}
