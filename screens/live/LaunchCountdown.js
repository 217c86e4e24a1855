import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import Text from '../../components/Text.js'
import { hasCountdown, splitCountdown } from '../../domain/live/launches.js'
import { useNow } from '../../state/clock.js'
import { SECOND_MS } from '../../utils/time.js'

export default function LaunchCountdown({ launch }) {
  const { t } = useTranslation()
  const timeMs = useNow(SECOND_MS)
  if (!hasCountdown(launch, timeMs)) return null
  const countsByUnit = splitCountdown(Date.parse(launch.liftoffTime) - timeMs)
  return (
    <View
      accessible
      role="timer"
      aria-label={t('live:launches.countdownLabel', countsByUnit)}
      className="flex-row gap-2"
    >
      {Object.entries(countsByUnit).map(([unit, count]) => (
        <View
          key={unit}
          className="flex-1 items-center rounded-button border border-divider bg-background/70 py-2"
        >
          <Text variant="value" isNumeric>
            {String(count).padStart(2, '0')}
          </Text>
          <Text variant="label" maxFontSizeMultiplier={1.2}>
            {t(`live:launches.units.${unit}`)}
          </Text>
        </View>
      ))}
    </View>
  )
}
