import { useId } from 'react'
import { View } from 'react-native'
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg'

import { useTheme } from '../../components/ThemeProvider.js'
import { getSunAltitude, SUN_ALTITUDE_LIMITS } from '../../domain/sky/darkness.js'
import { getDurationMs } from '../../domain/sky/intervals.js'

const STOP_COUNT = 48

function getSkyTone(sunAltitude) {
  if (sunAltitude < SUN_ALTITUDE_LIMITS.astronomical) return 'background'
  if (sunAltitude < SUN_ALTITUDE_LIMITS.nautical) return 'midnight'
  if (sunAltitude < SUN_ALTITUDE_LIMITS.civil) return 'navy'
  return sunAltitude < SUN_ALTITUDE_LIMITS.horizon ? 'blue' : 'orange'
}

/** The colour of the sky from the start to the end of `span`. */
export default function TwilightBand({ span, location, height }) {
  const { colors } = useTheme()
  const gradientId = `twilight${useId().replace(/\W/g, '')}`
  const stops = Array.from({ length: STOP_COUNT }, (_, index) => {
    const offset = index / (STOP_COUNT - 1)
    const sunAltitude = getSunAltitude(span.startMs + offset * getDurationMs(span), location)
    return { offset, tone: getSkyTone(sunAltitude) }
  })
  return (
    <View aria-hidden className="overflow-hidden rounded-md" style={{ height }}>
      <Svg width="100%" height={height}>
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="0">
            {stops.map(({ offset, tone }) => (
              <Stop key={offset} offset={offset} stopColor={colors[tone]} />
            ))}
          </LinearGradient>
        </Defs>
        <Rect width="100%" height={height} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  )
}
