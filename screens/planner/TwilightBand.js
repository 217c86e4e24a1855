import { View } from 'react-native'
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg'

import { useTheme } from '../../components/ThemeProvider.js'
import { useSvgId } from '../../components/useSvgId.js'
import { getDurationMs, intersectIntervals } from '../../domain/sky/intervals.js'

const TONES_BY_SUN_LIMIT = {
  horizon: 'orange',
  civil: 'navy',
  nautical: 'midnight',
  astronomical: 'background',
}
const DAYLIGHT_STOPS = [0, 1].map((offset) => ({ offset, tone: 'blue' }))

/** One gradient stop wherever the Sun crosses a limit. */
function listStops(sunBelow, span) {
  const createStop = (timeMs, tone) => ({
    offset: (timeMs - span.startMs) / getDurationMs(span),
    tone,
  })
  const stages = Object.entries(TONES_BY_SUN_LIMIT).flatMap(([limitName, tone]) =>
    intersectIntervals(sunBelow[limitName], [span]).map((interval) => ({ ...interval, tone }))
  )
  // In this order, stages that share an edge of `span` stay nested after the stable sort.
  return [
    ...stages.map(({ startMs, tone }) => createStop(startMs, tone)),
    ...stages.map(({ endMs, tone }) => createStop(endMs, tone)).reverse(),
  ].sort((first, second) => first.offset - second.offset)
}

/** The colour of the sky from the start to the end of `span`. */
export default function TwilightBand({ sunBelow, span, height }) {
  const { colors } = useTheme()
  const gradientId = useSvgId()
  const stops = sunBelow.horizon.length > 0 ? listStops(sunBelow, span) : DAYLIGHT_STOPS
  return (
    <View aria-hidden className="overflow-hidden rounded-md" style={{ height }}>
      <Svg width="100%" height={height}>
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="0">
            {stops.map(({ offset, tone }, index) => (
              <Stop key={index} offset={offset} stopColor={colors[tone]} />
            ))}
          </LinearGradient>
        </Defs>
        <Rect width="100%" height={height} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  )
}
