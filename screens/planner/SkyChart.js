import { memo, useMemo, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import { GestureDetector } from 'react-native-gesture-handler'
import Animated from 'react-native-reanimated'

import chartData from '../../assets/sky/chart.json'
import IconButton from '../../components/IconButton.js'
import { getSunAltitude, SUN_ALTITUDE_LIMITS } from '../../domain/sky/darkness.js'
import { prepareChartCatalogue, projectSky } from '../../domain/sky/skyChart.js'
import { useLocale } from '../../state/language.js'
import SkyChartDrawing from './SkyChartDrawing.js'
import { MAXIMUM_SCALE, useChartViewport } from './useChartViewport.js'
import { useTargetName } from './useTargetName.js'

const CATALOGUE = prepareChartCatalogue(chartData)
const HORIZON_MARGIN = 20
const ZOOM_STEP = 2

/** 0 in astronomical darkness, rising to 1 at sunrise. */
function getDaylight(timeMs, location) {
  const fraction = 1 - getSunAltitude(timeMs, location) / SUN_ALTITUDE_LIMITS.astronomical
  return Math.min(1, Math.max(0, fraction))
}

function useChartSummary(sky, timeMs, timeZone) {
  const { t } = useTranslation()
  const { formatTime, language } = useLocale()
  const getTargetName = useTargetName()
  const names = [
    sky.moon && t('common:bodies.moon'),
    ...sky.targets.map(({ object }) => getTargetName(object.id)),
    ...sky.constellations.map(({ object }) => object.rank === 1 && object.names[language]),
  ]
  return t('planner:chart.summary', {
    time: formatTime(timeMs, timeZone),
    names: names.filter(Boolean).join(', '),
  })
}

/** The zoomable sky at `timeMs`, filling its parent. Each of `targets` needs a `vector`. */
function SkyChart({ conditions, targets, timeMs }) {
  const { t } = useTranslation()
  const windowWidth = useWindowDimensions().width
  const [{ width, height }, setLayout] = useState({ width: windowWidth, height: windowWidth })
  const size = { width, height, radius: Math.max(1, Math.min(width, height) / 2 - HORIZON_MARGIN) }
  const { viewport, gesture, gestureStyle, zoomBy } = useChartViewport(size)
  const { location, moonPhase } = conditions
  const sky = useMemo(
    () => projectSky(CATALOGUE, targets, timeMs, location),
    [targets, timeMs, location]
  )
  const summary = useChartSummary(sky, timeMs, location.timeZone)

  // The drawing already includes `viewport`, so this cancels that part of `gestureStyle`.
  const inverseTransform = [
    { scale: 1 / viewport.scale },
    { translateX: -viewport.x },
    { translateY: -viewport.y },
  ]

  return (
    <View
      className="flex-1 overflow-hidden"
      onLayout={(event) => setLayout(event.nativeEvent.layout)}
    >
      <GestureDetector gesture={gesture}>
        <View
          accessible
          role="img"
          aria-label={summary}
          collapsable={false}
          style={StyleSheet.absoluteFill}
        >
          <Animated.View style={[StyleSheet.absoluteFill, gestureStyle]}>
            <View className="pointer-events-none flex-1" style={{ transform: inverseTransform }}>
              <SkyChartDrawing
                sky={sky}
                size={size}
                viewport={viewport}
                daylight={getDaylight(timeMs, location)}
                moonPhase={moonPhase}
                latitude={location.latitude}
              />
            </View>
          </Animated.View>
        </View>
      </GestureDetector>
      <View className="absolute bottom-1 left-4">
        <IconButton
          icon="remove"
          label={t('planner:chart.zoomOut')}
          disabled={viewport.scale <= 1}
          onPress={() => zoomBy(1 / ZOOM_STEP)}
        />
      </View>
      <View className="absolute bottom-1 right-4">
        <IconButton
          icon="add"
          label={t('planner:chart.zoomIn')}
          disabled={viewport.scale >= MAXIMUM_SCALE}
          onPress={() => zoomBy(ZOOM_STEP)}
        />
      </View>
    </View>
  )
}

export default memo(SkyChart)
