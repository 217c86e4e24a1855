import { memo } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import Card from '../../components/Card.js'
import Chip from '../../components/Chip.js'
import Text from '../../components/Text.js'
import {
  getAsteroidName,
  getSizeComparison,
  LUNAR_DISTANCE_KM,
} from '../../domain/live/asteroids.js'
import { useLocale } from '../../state/language.js'

// The track is logarithmic between these lunar distances; NeoWs lists approaches up to about 195.
const MIN_TRACK_DISTANCE = 0.2
const MAX_TRACK_DISTANCE = 200

function getTrackPosition(lunarDistance) {
  const fraction =
    Math.log(lunarDistance / MIN_TRACK_DISTANCE) / Math.log(MAX_TRACK_DISTANCE / MIN_TRACK_DISTANCE)
  return `${100 * Math.min(1, Math.max(0.05, fraction))}%`
}

/** Earth, the Moon and the asteroid on one line. */
function DistanceTrack({ lunarDistance, isHazardous }) {
  return (
    <View aria-hidden className="mr-2.5 h-3.5 justify-center">
      <View className="h-px bg-track" />
      <View className="absolute size-3.5 rounded-full bg-blue" />
      <View
        className="absolute size-1.5 rounded-full bg-secondary"
        style={{ left: getTrackPosition(1) }}
      />
      <View
        className={`absolute size-2.5 rotate-45 rounded-sm ${isHazardous ? 'bg-warning' : 'bg-accent-text'}`}
        style={{ left: getTrackPosition(lunarDistance) }}
      />
    </View>
  )
}

function Measure({ label, value, detail }) {
  return (
    <View className="flex-1">
      <Text variant="label">{label}</Text>
      <Text variant="strong">{value}</Text>
      <Text variant="caption" tone="muted">
        {detail}
      </Text>
    </View>
  )
}

function AsteroidCard({ asteroid }) {
  const { t } = useTranslation()
  const { formatNumber, formatTime } = useLocale()
  const { diameterMinM, diameterMaxM, missKm, speedKps, hazardous, date } = asteroid
  const lunarDistance = missKm / LUNAR_DISTANCE_KM
  return (
    <Card accessible className="gap-3">
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <View className="shrink">
          <Text variant="heading">{getAsteroidName(asteroid)}</Text>
          <Text variant="caption" tone="secondary">
            {t('live:asteroids.timeAndSpeed', {
              time: formatTime(Date.parse(date)),
              speed: formatNumber(speedKps, 1),
            })}
          </Text>
        </View>
        {hazardous && <Chip tone="warning" icon="warning" label={t('live:asteroids.hazardous')} />}
      </View>
      <DistanceTrack lunarDistance={lunarDistance} isHazardous={hazardous} />
      <View className="flex-row gap-3">
        <Measure
          label={t('live:asteroids.size')}
          value={t('live:asteroids.diameterRange', {
            min: formatNumber(diameterMinM, diameterMinM < 1 ? 1 : 0),
            max: formatNumber(diameterMaxM),
          })}
          detail={t(`live:asteroids.comparisons.${getSizeComparison(asteroid)}`)}
        />
        <Measure
          label={t('live:asteroids.missDistance')}
          value={t('live:asteroids.kilometres', { distance: formatNumber(missKm) })}
          detail={t('live:asteroids.lunarDistance', {
            distance: formatNumber(lunarDistance, lunarDistance < 1 ? 2 : 1),
          })}
        />
      </View>
    </Card>
  )
}

export default memo(AsteroidCard)
