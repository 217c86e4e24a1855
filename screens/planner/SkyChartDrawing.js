import { View } from 'react-native'
import Svg, { Circle, G, Path } from 'react-native-svg'

import MoonPhase from '../../components/MoonPhase.js'
import { useTheme } from '../../components/ThemeProvider.js'
import { CHART_RADIUS } from '../../domain/sky/skyChart.js'
import SkyChartLabels from './SkyChartLabels.js'
import { TARGET_STYLES } from './targetStyles.js'

// In points, for each of STAR_MAGNITUDE_CLASSES.
const STAR_DIAMETERS = [5, 4, 3, 2.2, 1.5, 1]
// The stereographic radii of the altitudes 30° and 60°, as fractions of the horizon's.
const ALTITUDE_RING_RADII = [0.577, 0.268]
const MOON_SIZE = 18

/** Draws `sky`, a result of `projectSky`, in a view of `size` at `viewport`. */
export default function SkyChartDrawing({ sky, size, viewport, daylight, moonPhase, latitude }) {
  const { colors } = useTheme()
  const pointsPerUnit = (size.radius * viewport.scale) / CHART_RADIUS
  const toUnits = (points) => points / pointsPerUnit
  const [centerX, centerY] = [size.width / 2 + viewport.x, size.height / 2 + viewport.y]
  const toScreen = ({ x, y }) => ({
    x: centerX + x * pointsPerUnit,
    y: centerY + y * pointsPerUnit,
  })
  const moonPoint = sky.moon && toScreen(sky.moon)

  return (
    <>
      <Svg width={size.width} height={size.height}>
        <G transform={`translate(${centerX} ${centerY}) scale(${pointsPerUnit})`} fill="none">
          <Circle
            r={CHART_RADIUS}
            fill={colors.midnight}
            stroke={colors.track}
            strokeWidth={toUnits(1.5)}
          />
          <Circle r={CHART_RADIUS} fill={colors.navy} fillOpacity={daylight} />
          {ALTITUDE_RING_RADII.map((fraction) => (
            <Circle
              key={fraction}
              r={CHART_RADIUS * fraction}
              stroke={colors.white}
              strokeOpacity={0.08}
              strokeWidth={toUnits(1)}
            />
          ))}
          <Path
            d={sky.linePath}
            stroke={colors.sky}
            strokeOpacity={0.3}
            strokeWidth={toUnits(0.8)}
          />
          {sky.starPaths.map((path, classIndex) => (
            <Path
              key={classIndex}
              d={path}
              stroke={colors.white}
              strokeLinecap="round"
              strokeWidth={toUnits(STAR_DIAMETERS[classIndex] * viewport.scale ** 0.35)}
            />
          ))}
          {sky.targets.map(({ object, x, y }) => {
            const color = colors[TARGET_STYLES[object.type].tone]
            return (
              <G key={object.id}>
                {object.type === 'planet' && <Circle cx={x} cy={y} r={toUnits(3.5)} fill={color} />}
                {object.isPlanned && (
                  <Circle cx={x} cy={y} r={toUnits(7)} stroke={color} strokeWidth={toUnits(1.5)} />
                )}
              </G>
            )
          })}
          {sky.sun && <Circle cx={sky.sun.x} cy={sky.sun.y} r={toUnits(9)} fill={colors.gold} />}
        </G>
      </Svg>
      <View className="absolute inset-0">
        {moonPoint && (
          <View
            className="absolute"
            style={{ left: moonPoint.x - MOON_SIZE / 2, top: moonPoint.y - MOON_SIZE / 2 }}
          >
            <MoonPhase phase={moonPhase} latitude={latitude} size={MOON_SIZE} />
          </View>
        )}
        <SkyChartLabels sky={sky} size={size} scale={viewport.scale} toScreen={toScreen} />
      </View>
    </>
  )
}
