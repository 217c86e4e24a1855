import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import Svg, { Circle, Line, Rect } from 'react-native-svg'

import Card from '../../components/Card.js'
import Text from '../../components/Text.js'
import { useTheme } from '../../components/ThemeProvider.js'
import { KP_INTERVAL_MS, MAX_KP } from '../../contracts/feeds.js'
import { findPeakReading, getFlareTimeMs, STORM_KP } from '../../domain/live/kp.js'
import { useClock, useNow } from '../../state/clock.js'
import { useLocale } from '../../state/language.js'
import { addDays, countDaysBetween } from '../../utils/calendar.js'
import { getLocalDate, getZonedTimeMs } from '../../utils/timeZone.js'
import { getKpTone } from './kpTone.js'
import LegendItem from './LegendItem.js'

const FLARE_ROW_HEIGHT = 16
const BASELINE_Y = 160
const MIN_BAR_HEIGHT = 3
const AXIS_KP_VALUES = [0, 3, STORM_KP, 7, MAX_KP]
const MIN_LABELLED_DAY_PERCENT = 12

function getY(kp) {
  return BASELINE_Y - (kp / MAX_KP) * (BASELINE_Y - FLARE_ROW_HEIGHT)
}

/** Positions are percentages of the width, so the chart needs no layout measurement. */
function createTimeAxis(series, timeZone) {
  const startTimeMs = Date.parse(series[0].time)
  const endTimeMs = Date.parse(series.at(-1).time) + KP_INTERVAL_MS
  const getPercent = (timeMs) => (100 * (timeMs - startTimeMs)) / (endTimeMs - startTimeMs)
  const getDayStart = (date) => getPercent(getZonedTimeMs(date, '00:00', timeZone))
  const firstDate = getLocalDate(startTimeMs, timeZone)
  const dayCount = countDaysBetween(firstDate, getLocalDate(endTimeMs - 1, timeZone)) + 1
  const days = Array.from({ length: dayCount }, (_, index) => {
    const date = addDays(firstDate, index)
    const left = Math.max(0, getDayStart(date))
    return { date, left, width: Math.min(100, getDayStart(addDays(date, 1))) - left }
  })
  return { getPercent, days, intervalPercent: getPercent(startTimeMs + KP_INTERVAL_MS) }
}

function Plot({ series, flares, axis }) {
  const { colors } = useTheme()
  const flarePercents = flares.map((flare) => axis.getPercent(getFlareTimeMs(flare)))
  return (
    <Svg width="100%" height={BASELINE_Y + 1}>
      {AXIS_KP_VALUES.map((kp) => (
        <Line
          key={kp}
          x1="0%"
          x2="100%"
          y1={getY(kp)}
          y2={getY(kp)}
          stroke={kp === STORM_KP ? colors.warning : colors.raised}
          strokeOpacity={kp === STORM_KP ? 0.6 : 1}
          strokeDasharray={kp === STORM_KP ? [3, 4] : undefined}
        />
      ))}
      {axis.days.slice(1).map(({ date, left }) => (
        <Line
          key={date}
          x1={`${left}%`}
          x2={`${left}%`}
          y1={getY(MAX_KP)}
          y2={BASELINE_Y}
          stroke={colors.track}
        />
      ))}
      {series.map(({ kp, time, isForecast }) => {
        const height = Math.max(MIN_BAR_HEIGHT, BASELINE_Y - getY(kp))
        const color = colors[getKpTone(kp)]
        return (
          <Rect
            key={time}
            x={`${axis.getPercent(Date.parse(time)) + 0.17 * axis.intervalPercent}%`}
            y={BASELINE_Y - height}
            width={`${0.66 * axis.intervalPercent}%`}
            height={height}
            rx={2}
            fill={color}
            fillOpacity={isForecast ? 0.1 : 1}
            stroke={color}
          />
        )
      })}
      {flarePercents
        .filter((percent) => percent >= 0 && percent <= 100)
        .map((percent, index) => (
          <Circle key={index} cx={`${percent}%`} cy={5} r={3.5} fill={colors.orange} />
        ))}
    </Svg>
  )
}

function useChartSummary(series) {
  const { t } = useTranslation()
  const { formatDay, formatNumber, formatTime } = useLocale()
  const timeMs = useNow()
  const forecastPeak = findPeakReading(
    series.filter(
      ({ isForecast, time }) => isForecast && Date.parse(time) + KP_INTERVAL_MS > timeMs
    )
  )
  const { kp, time } =
    forecastPeak ?? findPeakReading(series.filter(({ isForecast }) => !isForecast))
  return t(forecastPeak ? 'live:aurora.forecastPeak' : 'live:aurora.observedPeak', {
    kp: formatNumber(kp, 1),
    day: formatDay(Date.parse(time), 'weekday'),
    time: formatTime(Date.parse(time)),
  })
}

export default function KpChart({ series, flares }) {
  const { t } = useTranslation()
  const { timeZone } = useClock()
  const { formatDate } = useLocale()
  const axis = createTimeAxis(series, timeZone)
  return (
    <Card className="gap-3">
      <Text variant="strong">{useChartSummary(series)}</Text>
      <View aria-hidden className="flex-row">
        <View className="w-4">
          {AXIS_KP_VALUES.map((kp) => (
            <Text
              key={kp}
              variant="label"
              allowFontScaling={false}
              className="absolute"
              style={{ top: getY(kp) - 8 }}
            >
              {kp}
            </Text>
          ))}
        </View>
        <View className="flex-1 gap-1.5">
          <Plot series={series} flares={flares} axis={axis} />
          <View className="flex-row">
            {axis.days.map(({ date, width }) => (
              <Text
                key={date}
                variant="label"
                allowFontScaling={false}
                className="text-center"
                style={{ width: `${width}%` }}
              >
                {width >= MIN_LABELLED_DAY_PERCENT ? formatDate(date, 'weekdayShort') : ''}
              </Text>
            ))}
          </View>
        </View>
      </View>
      <View aria-hidden className="flex-row flex-wrap gap-x-4 gap-y-1">
        <LegendItem
          swatchClasses="h-3 w-2 rounded-sm bg-accent-text"
          label={t('live:aurora.observed')}
        />
        <LegendItem
          swatchClasses="h-3 w-2 rounded-sm border border-accent-text"
          label={t('live:aurora.forecast')}
        />
        <LegendItem swatchClasses="size-2 rounded-full bg-orange" label={t('live:aurora.flare')} />
        <LegendItem swatchClasses="h-px w-3 bg-warning" label={t('live:aurora.stormLevel')} />
      </View>
    </Card>
  )
}
