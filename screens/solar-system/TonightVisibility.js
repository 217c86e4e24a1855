import { useMemo, useState } from 'react'
import { useTranslation } from 'react-i18next'

import LocationSheet from '../../components/location/LocationSheet.js'
import Row from '../../components/Row.js'
import { getCompassPoint } from '../../domain/sky/direction.js'
import { getTonightDate } from '../../domain/sky/night.js'
import { getPlanetVisibility } from '../../domain/sky/planets.js'
import { useNow } from '../../state/clock.js'
import { useLocale } from '../../state/language.js'
import { useLocation } from '../../state/location.js'

function VisibilityRow({ planetId, location }) {
  const { t } = useTranslation()
  const { formatTime } = useLocale()
  const nowMs = useNow()
  const localDate = getTonightDate(nowMs, location)
  const visibility = useMemo(
    () => getPlanetVisibility(planetId, localDate, location),
    [planetId, localDate, location]
  )

  if (!visibility) {
    return <Row icon="eye-off-outline" tone="muted" title={t('solarSystem:tonight.notVisible')} />
  }
  const [start, end, bestTime] = [visibility.startMs, visibility.endMs, visibility.bestTimeMs].map(
    (timeMs) => formatTime(timeMs, location.timeZone)
  )
  if (visibility.endMs <= nowMs) {
    const title = t('solarSystem:tonight.ended', { end })
    return <Row icon="eye-off-outline" tone="muted" title={title} />
  }
  const direction = t(`common:inDirection.${getCompassPoint(visibility.azimuth)}`)
  const advice = [
    t('solarSystem:tonight.best', { time: bestTime, direction }),
    t(`solarSystem:tonight.equipment.${visibility.equipment}`),
  ]
  return (
    <Row
      icon="telescope-outline"
      tone="accentText"
      title={t('solarSystem:tonight.visible', { start, end })}
      subtitle={advice.join(' · ')}
    />
  )
}

export default function TonightVisibility({ planetId }) {
  const { t } = useTranslation()
  const { location, setLocation } = useLocation()
  const [isChoosingLocation, setIsChoosingLocation] = useState(false)
  if (location) return <VisibilityRow planetId={planetId} location={location} />
  return (
    <>
      <Row
        icon="location-outline"
        title={t('solarSystem:tonight.question')}
        subtitle={t('solarSystem:tonight.setLocation')}
        onPress={() => setIsChoosingLocation(true)}
      />
      {isChoosingLocation && (
        <LocationSheet
          onSelect={(choice) => setLocation(choice.location, choice.source)}
          onClose={() => setIsChoosingLocation(false)}
        />
      )}
    </>
  )
}
