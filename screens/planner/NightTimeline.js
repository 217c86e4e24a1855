import { useTranslation } from 'react-i18next'
import { useWindowDimensions, View } from 'react-native'

import Card from '../../components/Card.js'
import Text from '../../components/Text.js'
import { useTheme } from '../../components/ThemeProvider.js'
import { getNightSpan } from '../../domain/sky/conditions.js'
import { containsTime, getDurationMs, intersectIntervals } from '../../domain/sky/intervals.js'
import { useNow } from '../../state/clock.js'
import { useLocale } from '../../state/language.js'
import { HOUR_MS } from '../../utils/time.js'
import { getUtcOffsetMs } from '../../utils/timeZone.js'
import { TARGET_STYLES } from './targetStyles.js'
import TwilightBand from './TwilightBand.js'
import { useTargetName } from './useTargetName.js'

const TICK_STEPS_HOURS = [1, 2, 3, 4, 6, 8, 12]
const TICK_WIDTH = 72
// A tick nearer to either end would overflow the card.
const TICK_EDGE_FRACTION = 0.05

function getFraction(span, timeMs) {
  return (timeMs - span.startMs) / getDurationMs(span)
}

function toPercent(fraction) {
  return `${(100 * fraction).toFixed(2)}%`
}

function getIntervalStyle(span, interval) {
  return {
    left: toPercent(getFraction(span, interval.startMs)),
    width: toPercent(getDurationMs(interval) / getDurationMs(span)),
  }
}

function listTickTimesMs(span, timeZone, maxCount) {
  const stepMs =
    HOUR_MS *
    (TICK_STEPS_HOURS.find((hours) => getDurationMs(span) / (hours * HOUR_MS) <= maxCount) ?? 12)
  const offsetMs = getUtcOffsetMs(span.startMs, timeZone)
  const firstTickMs = Math.ceil((span.startMs + offsetMs) / stepMs) * stepMs - offsetMs
  return Array.from({ length: maxCount + 1 }, (_, index) => firstTickMs + index * stepMs).filter(
    (timeMs) => Math.abs(getFraction(span, timeMs) - 0.5) <= 0.5 - TICK_EDGE_FRACTION
  )
}

function TimeAxis({ span, timeZone }) {
  const { formatTime, uses24HourClock } = useLocale()
  const { width } = useWindowDimensions()
  const maxCount = Math.min(8, Math.floor(width / (uses24HourClock ? 60 : 84)))
  return (
    <View aria-hidden className="h-5">
      {listTickTimesMs(span, timeZone, maxCount).map((timeMs) => (
        <Text
          key={timeMs}
          variant="caption"
          tone="muted"
          isNumeric
          maxFontSizeMultiplier={1.1}
          className="absolute text-center"
          style={{
            left: toPercent(getFraction(span, timeMs)),
            width: TICK_WIDTH,
            marginLeft: -TICK_WIDTH / 2,
          }}
        >
          {formatTime(timeMs, timeZone)}
        </Text>
      ))}
    </View>
  )
}

function TimelineRow({ span, timeZone, name, tone, intervals }) {
  const { colors } = useTheme()
  const { formatTime } = useLocale()
  const startFraction = getFraction(span, intervals[0].startMs)
  const labelStyle =
    startFraction < 0.5
      ? { marginLeft: toPercent(startFraction) }
      : { marginRight: toPercent(1 - getFraction(span, intervals[0].endMs)), textAlign: 'right' }
  const ranges = intervals.map(
    ({ startMs, endMs }) => `${formatTime(startMs, timeZone)} – ${formatTime(endMs, timeZone)}`
  )
  return (
    <View accessible role="img" aria-label={`${name}, ${ranges.join(', ')}`} className="gap-0.5">
      <Text variant="caption" tone="secondary" numberOfLines={1} style={labelStyle}>
        {name}
      </Text>
      <View className="h-[7px]">
        {intervals.map((interval) => (
          <View
            key={interval.startMs}
            className="absolute h-full min-w-[7px] rounded-full"
            style={{ ...getIntervalStyle(span, interval), backgroundColor: colors[tone] }}
          />
        ))}
      </View>
    </View>
  )
}

function NowMarker({ span }) {
  const nowMs = useNow()
  if (!containsTime([span], nowMs)) return null
  const left = toPercent(getFraction(span, nowMs))
  return <View className="absolute inset-y-0 w-px bg-primary/70" style={{ left }} />
}

/** Twilight, the best window, and when the Moon and each of `targets` can be seen. */
export default function NightTimeline({ conditions, targets }) {
  const { t } = useTranslation()
  const { formatTime } = useLocale()
  const getTargetName = useTargetName()
  const { location, bestWindow, moonUpIntervals } = conditions
  const span = getNightSpan(conditions)
  const rows = [
    { id: 'moon:moon', type: 'moon', visibility: { intervals: moonUpIntervals } },
    ...targets.filter(({ type, visibility }) => visibility && type !== 'moon'),
  ]
    .map(({ id, type, visibility }) => ({
      id,
      name: getTargetName(id),
      tone: TARGET_STYLES[type].tone,
      intervals: intersectIntervals(visibility.intervals, [span]),
    }))
    .filter(({ intervals }) => intervals.length > 0)
  const morningEvents = ['dawn', 'sunrise']
    .filter((name) => conditions[`${name}Ms`] !== null)
    .map((name) =>
      t(`planner:timeline.${name}`, {
        time: formatTime(conditions[`${name}Ms`], location.timeZone),
      })
    )

  return (
    <Card className="gap-2" role="group" aria-label={t('planner:timeline.title')}>
      <View className="gap-1.5 pb-1.5">
        <TwilightBand sunBelow={conditions.sunBelow} span={span} height={20} />
        {bestWindow && (
          <View
            className="absolute inset-y-0 rounded-md border border-accent-text/40 bg-accent-text/10"
            style={getIntervalStyle(span, bestWindow)}
          />
        )}
        {rows.map(({ id, ...row }) => (
          <TimelineRow key={id} span={span} timeZone={location.timeZone} {...row} />
        ))}
        <NowMarker span={span} />
      </View>
      <TimeAxis span={span} timeZone={location.timeZone} />
      {bestWindow && (
        <View className="flex-row flex-wrap items-center justify-between gap-x-4 gap-y-1 border-t border-divider pt-3">
          <View className="flex-row items-center gap-1.5">
            <View className="size-3 rounded-sm border border-accent-text/60 bg-accent-text/15" />
            <Text variant="caption" tone="accentText">
              {t('planner:timeline.bestWindow')}
            </Text>
          </View>
          <Text variant="caption" tone="muted" className="shrink">
            {morningEvents.join(' · ')}
          </Text>
        </View>
      )}
    </Card>
  )
}
