import Slider from '@react-native-community/slider'
import { useDeferredValue, useMemo, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useWindowDimensions, View } from 'react-native'

import Card from '../../components/Card.js'
import LocationPrompt from '../../components/location/LocationPrompt.js'
import NightModeButton from '../../components/NightModeButton.js'
import Screen from '../../components/Screen.js'
import Text from '../../components/Text.js'
import { useTheme } from '../../components/ThemeProvider.js'
import { getPlanStartMs } from '../../domain/plans/plans.js'
import { getNightSpan, getObservingStartMs } from '../../domain/sky/conditions.js'
import { clampToInterval, containsTime, getDurationMs } from '../../domain/sky/intervals.js'
import { useClock } from '../../state/clock.js'
import { useLocale } from '../../state/language.js'
import { usePlans } from '../../state/plans.js'
import { MINUTE_MS } from '../../utils/time.js'
import SkyChart from './SkyChart.js'
import TimeZoneNote from './TimeZoneNote.js'
import { useNightTargets } from './useNightTargets.js'
import { useSelectedNight } from './useSelectedNight.js'

// On a smaller screen, or with larger text, the hint would leave too little room for the chart.
const MINIMUM_HEIGHT_FOR_HINT = 700

function getStage({ sunBelow }, timeMs) {
  if (containsTime(sunBelow.astronomical, timeMs)) return 'dark'
  return containsTime(sunBelow.horizon, timeMs) ? 'twilight' : 'day'
}

/** The plan's targets, which are ringed, and the planets. */
function useChartTargets(conditions, plan) {
  const targets = useNightTargets(conditions)
  return useMemo(
    () =>
      targets
        .map((target) => ({ ...target, isPlanned: plan?.targets.includes(target.id) ?? false }))
        .filter(({ vector, type, isPlanned }) => vector && (isPlanned || type === 'planet')),
    [targets, plan]
  )
}

function TimeControl({ conditions, span, timeMs, onChange }) {
  const { t } = useTranslation()
  const { colors } = useTheme()
  const { formatTime } = useLocale()
  const timeText = formatTime(timeMs, conditions.location.timeZone)
  // The slider counts minutes, because its native value is too imprecise for epoch milliseconds.
  const [initialMinutes] = useState(Math.round((timeMs - span.startMs) / MINUTE_MS))
  return (
    <Card isPadded={false} className="px-4 pt-3">
      <View className="flex-row items-center justify-between gap-3">
        <Text variant="value" isNumeric>
          {timeText}
        </Text>
        <Text variant="label">{t(`planner:chart.stages.${getStage(conditions, timeMs)}`)}</Text>
      </View>
      <Slider
        aria-label={t('planner:chart.time')}
        // The native slider does not read the aria-* props.
        accessibilityLabel={t('planner:chart.time')}
        accessibilityValue={{ text: timeText }}
        style={{ height: 44 }}
        minimumValue={0}
        maximumValue={Math.floor(getDurationMs(span) / MINUTE_MS)}
        step={1}
        value={initialMinutes}
        onValueChange={(minutes) => onChange(span.startMs + minutes * MINUTE_MS)}
        minimumTrackTintColor={colors.accentText}
        maximumTrackTintColor={colors.track}
        thumbTintColor={colors.primary}
      />
    </Card>
  )
}

function NightChart({ night, plan }) {
  const { t } = useTranslation()
  const { formatDate } = useLocale()
  const { getTimeMs } = useClock()
  const { height, fontScale } = useWindowDimensions()
  const { conditions } = night
  const span = getNightSpan(conditions)
  const targets = useChartTargets(conditions, plan)
  const [selectedTimeMs, setSelectedTimeMs] = useState(() => {
    const nowMs = getTimeMs()
    if (containsTime(conditions.sunBelow.horizon, nowMs)) return nowMs
    return plan ? getPlanStartMs(plan) : getObservingStartMs(conditions, nowMs)
  })
  const timeMs = clampToInterval(selectedTimeMs, span)
  // The slider stays responsive when a redraw takes longer than a frame.
  const chartTimeMs = useDeferredValue(timeMs)

  const footer = (
    <>
      {height / fontScale >= MINIMUM_HEIGHT_FOR_HINT && (
        <Text variant="caption" tone="muted" className="text-center">
          {t('planner:chart.hint')}
        </Text>
      )}
      <TimeZoneNote timeZone={night.timeZone} timeMs={span.startMs} />
      <TimeControl
        conditions={conditions}
        span={span}
        timeMs={timeMs}
        onChange={setSelectedTimeMs}
      />
    </>
  )

  return (
    <Screen
      title={t('planner:chart.title')}
      overline={`${formatDate(night.nightDate, 'dayMonth')} · ${night.siteName}`}
      actions={<NightModeButton />}
      isScrollable={false}
      footer={footer}
    >
      <SkyChart conditions={conditions} targets={targets} timeMs={chartTimeMs} />
    </Screen>
  )
}

export default function SkyChartScreen({ route }) {
  const { t } = useTranslation()
  const night = useSelectedNight()
  const plan = usePlans().plans.find(({ id }) => id === route.params?.planId)
  if (night.conditions) return <NightChart key={night.nightDate} night={night} plan={plan} />
  return (
    <Screen title={t('planner:chart.title')}>
      <LocationPrompt message={t('planner:prompt.message')} />
    </Screen>
  )
}
