import { View } from 'react-native'

import Card from '../../components/Card.js'
import Icon from '../../components/Icon.js'
import Text from '../../components/Text.js'
import { useLaunchDateFormatter } from '../../components/useLaunchText.js'
import { hasPreciseTime } from '../../domain/live/launches.js'
import { useLocale } from '../../state/language.js'
import LaunchArtwork from './LaunchArtwork.js'
import LaunchCountdown from './LaunchCountdown.js'
import LaunchStatusChip from './LaunchStatusChip.js'

/** `isFeatured` adds the artwork and the countdown. */
export default function LaunchCard({ launch, isFeatured = false, onPress }) {
  const { formatTime } = useLocale()
  const formatLaunchDate = useLaunchDateFormatter()
  const date = formatLaunchDate(launch)
  const time = hasPreciseTime(launch) && formatTime(Date.parse(launch.liftoffTime))
  return (
    <Card onPress={onPress} className="gap-3">
      {isFeatured && <LaunchArtwork />}
      <View className={isFeatured ? 'gap-0.5 pr-12' : 'gap-0.5'}>
        <Text variant="label" tone="accentText">
          {launch.vehicle}
        </Text>
        <Text variant={isFeatured ? 'value' : 'heading'}>{launch.mission}</Text>
        <Text variant="caption" tone={isFeatured ? 'secondary' : 'muted'}>
          {launch.site}
        </Text>
      </View>
      {isFeatured && <LaunchCountdown launch={launch} />}
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <View className="shrink flex-row items-center gap-1.5">
          <Icon name={time ? 'time-outline' : 'calendar-outline'} size={16} tone="muted" />
          <Text variant="strong" className="shrink">
            {time ? `${date} · ${time}` : date}
          </Text>
        </View>
        <LaunchStatusChip status={launch.status} />
      </View>
    </Card>
  )
}
