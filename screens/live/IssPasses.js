import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import Card from '../../components/Card.js'
import LocationButton from '../../components/location/LocationButton.js'
import LocationPrompt from '../../components/location/LocationPrompt.js'
import Section from '../../components/Section.js'
import StateMessage from '../../components/StateMessage.js'
import Text from '../../components/Text.js'
import { MAXIMUM_OBSERVER_LATITUDE } from '../../domain/orbit/forecast.js'
import { useClock } from '../../state/clock.js'
import { useIssPasses } from '../../state/iss.js'
import { useLocation, useLocationName } from '../../state/location.js'
import { getUtcOffsetMs } from '../../utils/timeZone.js'
import IssPassList from './IssPassList.js'

function PassForecast({ location }) {
  const { t } = useTranslation()
  const { timeZone: deviceTimeZone } = useClock()
  const name = useLocationName(location)
  const passes = useIssPasses()

  if (passes.length === 0) {
    const cause = Math.abs(location.latitude) > MAXIMUM_OBSERVER_LATITUDE ? 'latitude' : 'lighting'
    return (
      <Card isPadded={false}>
        <StateMessage
          icon="eye-off-outline"
          title={t('iss:noPass.title')}
          message={t(`iss:noPass.${cause}`)}
        />
      </Card>
    )
  }

  const getOffsetMs = (timeZone) => getUtcOffsetMs(passes[0].startTimeMs, timeZone)
  return (
    <>
      {getOffsetMs(location.timeZone) !== getOffsetMs(deviceTimeZone) && (
        <Text variant="caption" tone="secondary">
          {t('iss:localTimes', { name })}
        </Text>
      )}
      <IssPassList passes={passes} timeZone={location.timeZone} />
      <Text variant="caption" tone="muted">
        {t('iss:tip')}
      </Text>
    </>
  )
}

export default function IssPasses() {
  const { t } = useTranslation()
  const { location } = useLocation()
  if (!location) {
    return (
      <Section title={t('iss:passes')}>
        <LocationPrompt message={t('iss:prompt')} />
      </Section>
    )
  }
  return (
    <>
      <View className="flex-row items-center justify-between gap-3">
        <Text variant="label" role="heading" className="shrink">
          {t('iss:passes')}
        </Text>
        <LocationButton />
      </View>
      <PassForecast location={location} />
    </>
  )
}
