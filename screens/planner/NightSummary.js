import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import Card from '../../components/Card.js'
import Text from '../../components/Text.js'
import { useNightText } from '../../components/useNightText.js'
import ValueStrip from '../../components/ValueStrip.js'
import { KP_INTERVAL_MS } from '../../contracts/feeds.js'
import { getViewingScore } from '../../domain/sky/conditions.js'
import { listGuidanceNotes } from '../../domain/sky/guidance.js'
import { intersectIntervals } from '../../domain/sky/intervals.js'
import { useClockValue, useNow } from '../../state/clock.js'
import { useFeed } from '../../state/feeds.js'
import { useLocale } from '../../state/language.js'
import { useTonightDate } from '../../state/night.js'
import MoonSummary from './MoonSummary.js'
import TimeZoneNote from './TimeZoneNote.js'

function findMaximumKp(series, intervals) {
  const values = series
    .filter(({ time }) => {
      const startMs = Date.parse(time)
      return (
        intersectIntervals([{ startMs, endMs: startMs + KP_INTERVAL_MS }], intervals).length > 0
      )
    })
    .map(({ kp }) => kp)
  return values.length > 0 ? Math.max(...values) : null
}

/** The current Kp for tonight, the forecast for another night, or `null` if neither is known. */
function useKpText(conditions, isTonight) {
  const { t } = useTranslation()
  const { formatAge, formatNumber } = useLocale()
  const { data, fetchedAtMs, isStale } = useFeed('kp')
  const nowMs = useNow()
  if (!data) return null
  if (isTonight) {
    const text = t('planner:kp', { kp: formatNumber(data.current.kp, 1) })
    return isStale ? `${text} (${formatAge(nowMs - fetchedAtMs)})` : text
  }
  const maximumKp = findMaximumKp(data.series, conditions.sunBelow.horizon)
  return maximumKp === null ? null : t('planner:kpForecast', { kp: formatNumber(maximumKp, 1) })
}

function NightScore({ conditions }) {
  const { t } = useTranslation()
  const { describeBestWindow } = useNightText()
  const isTonight = useTonightDate(conditions.location) === conditions.localDate
  const currentScore = useClockValue((timeMs) => Math.round(getViewingScore(conditions, timeMs)))
  const kpText = useKpText(conditions, isTonight)
  const liveValues = [
    isTonight && t('planner:currentScore', { score: currentScore }),
    kpText,
  ].filter(Boolean)
  const { score } = conditions
  return (
    <>
      <Text variant="hero" tone="accentText" isNumeric aria-label={t('sky:score', { score })}>
        {score}
        <Text variant="strong" tone="muted">
          {' / 100'}
        </Text>
      </Text>
      <Text tone="secondary">{describeBestWindow(conditions)}</Text>
      {liveValues.length > 0 && (
        <Text variant="caption" tone="muted">
          {liveValues.join(' · ')}
        </Text>
      )}
      <Text variant="caption" tone="muted">
        {t('planner:cloudsExcluded')}
      </Text>
    </>
  )
}

/** The headline values of a night and the advice that follows from them. */
export default function NightSummary({ conditions }) {
  const { t } = useTranslation()
  const { formatTime } = useLocale()
  const { location, moonriseMs, moonsetMs } = conditions
  const formatSiteTime = (timeMs) => (timeMs ? formatTime(timeMs, location.timeZone) : '—')
  const setsFirst = moonriseMs !== null && moonsetMs !== null && moonsetMs < moonriseMs
  const eventNames = [
    'sunset',
    'dusk',
    ...(setsFirst ? ['moonset', 'moonrise'] : ['moonrise', 'moonset']),
  ]

  return (
    <View className="gap-3">
      <MoonSummary phase={conditions.moonPhase} latitude={location.latitude}>
        <NightScore conditions={conditions} />
      </MoonSummary>
      <ValueStrip
        items={eventNames.map((name) => ({
          label: t(`planner:events.${name}`),
          value: formatSiteTime(conditions[`${name}Ms`]),
        }))}
      />
      <TimeZoneNote timeZone={location.timeZone} timeMs={conditions.bounds.startMs} />
      <Card className="gap-1">
        <Text variant="heading">{t(`sky:ratings.${conditions.rating}`)}</Text>
        {listGuidanceNotes(conditions).map(({ code, timeMs }) => (
          <Text key={code} tone="secondary">
            {t(`sky:guidance.${code}`, { time: formatSiteTime(timeMs) })}
          </Text>
        ))}
      </Card>
    </View>
  )
}
