import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import Card from '../../components/Card.js'
import Icon from '../../components/Icon.js'
import LocationPrompt from '../../components/location/LocationPrompt.js'
import Text from '../../components/Text.js'
import { getAuroraLatitudeBand, getAuroraOutlook, getRequiredKp } from '../../domain/sky/aurora.js'
import { useNow } from '../../state/clock.js'
import { useLocale } from '../../state/language.js'
import { useLocation, useLocationName } from '../../state/location.js'

function NoteCard({ icon, tone, title, message }) {
  return (
    <Card accessible className="flex-row gap-3">
      <Icon name={icon} size={22} tone={tone} />
      <View className="flex-1 gap-1">
        <Text variant="heading">{title}</Text>
        <Text tone="secondary">{message}</Text>
      </View>
    </Card>
  )
}

/** Whether aurora may be visible from the user's location at the current `kp`. */
export default function AuroraNote({ kp }) {
  const { t } = useTranslation()
  const { formatTime } = useLocale()
  const { location } = useLocation()
  const name = useLocationName(location)
  const nowMs = useNow()
  if (!location) return <LocationPrompt message={t('iss:aurora.prompt')} />

  const outlook = getAuroraOutlook(kp, location, nowMs)
  if (!outlook) {
    const band = getAuroraLatitudeBand(location.latitude)
    const message = t(`iss:aurora.quiet.${band}`, { requiredKp: getRequiredKp(location.latitude) })
    return (
      <NoteCard
        icon="location-outline"
        tone="muted"
        title={t('iss:aurora.quietTitle', { name })}
        message={message}
      />
    )
  }

  function getAdvice({ horizon, darkFromMs }) {
    const direction = t(`iss:aurora.horizons.${horizon}`)
    if (darkFromMs === null) return t('iss:aurora.neverDark')
    if (darkFromMs === nowMs) return t('iss:aurora.darkNow', { direction })
    return t('iss:aurora.darkLater', { direction, time: formatTime(darkFromMs, location.timeZone) })
  }

  const titleKey = outlook.darkFromMs === null ? 'brightTitle' : 'visibleTitle'
  return (
    <NoteCard
      icon="sparkles"
      tone="accentText"
      title={t(`iss:aurora.${titleKey}`, { name })}
      message={getAdvice(outlook)}
    />
  )
}
