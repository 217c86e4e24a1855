import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import Card from '../../components/Card.js'
import Icon from '../../components/Icon.js'
import MoonPhase from '../../components/MoonPhase.js'
import Text from '../../components/Text.js'
import { useNightText } from '../../components/useNightText.js'
import { getNightMoonPhase } from '../../domain/sky/conditions.js'
import { useClock, useClockValue } from '../../state/clock.js'
import { useLocale } from '../../state/language.js'
import { useLocation } from '../../state/location.js'
import { useNightConditions, useNightPasses, useTonightDate } from '../../state/night.js'

export default function TonightCard() {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { timeZone } = useClock()
  const { formatTime } = useLocale()
  const { describeBestWindow } = useNightText()
  const { location } = useLocation()
  const nightDate = useTonightDate(location)
  const conditions = useNightConditions(nightDate, location)
  const passes = useNightPasses(conditions)
  const nextPassMs = useClockValue(
    (timeMs) => passes.find(({ endTimeMs }) => endTimeMs > timeMs)?.startTimeMs
  )

  const moonPhase = conditions?.moonPhase ?? getNightMoonPhase(nightDate, timeZone)
  const details = [
    conditions ? describeBestWindow(conditions) : t('planner:prompt.short'),
    nextPassMs && t('sky:issAt', { time: formatTime(nextPassMs, location.timeZone) }),
  ]

  return (
    <Card
      className="flex-row items-center gap-3"
      onPress={() =>
        navigation.navigate('TonightTab', { screen: 'Tonight', params: {}, pop: true })
      }
    >
      <MoonPhase phase={moonPhase} latitude={location?.latitude} size={44} />
      <View className="flex-1 gap-0.5">
        <Text variant="heading">
          {conditions ? t(`sky:ratings.${conditions.rating}`) : t(`sky:phases.${moonPhase.name}`)}
        </Text>
        <Text variant="caption" tone="muted">
          {details.filter(Boolean).join(' · ')}
        </Text>
      </View>
      {conditions ? (
        <Text
          variant="value"
          tone="accentText"
          isNumeric
          aria-label={t('sky:score', { score: conditions.score })}
        >
          {conditions.score}
        </Text>
      ) : (
        <Icon name="chevron-forward" size={16} tone="muted" />
      )}
    </Card>
  )
}
