import { useTranslation } from 'react-i18next'

import IconButton from '../../components/IconButton.js'
import LocationPicker from '../../components/location/LocationPicker.js'
import Row from '../../components/Row.js'
import RowGroup from '../../components/RowGroup.js'
import Screen from '../../components/Screen.js'
import Section from '../../components/Section.js'
import Text from '../../components/Text.js'
import { useCoordinateFormatter, useLocation, useLocationName } from '../../state/location.js'

export default function LocationScreen({ navigation, route }) {
  const { t } = useTranslation()
  const { location, source, setLocation, clearLocation } = useLocation()
  const name = useLocationName(location)
  const formatCoordinates = useCoordinateFormatter()

  function selectLocation(nextLocation, nextSource) {
    setLocation(nextLocation, nextSource)
    // A device position can arrive after the user has switched to another tab.
    if (navigation.isFocused()) navigation.goBack()
  }

  return (
    <Screen title={t('location:title')}>
      <Text variant="caption" tone="muted">
        {t('location:purpose')} {t('location:privacy')}
      </Text>
      <LocationPicker
        initialLocation={location}
        initialMethod={route.params?.method}
        onSelect={selectLocation}
      />
      {location && (
        <Section title={t('location:current')}>
          <RowGroup>
            <Row
              icon={source === 'device' ? 'navigate' : 'location'}
              title={name}
              subtitle={`${formatCoordinates(location)}\n${location.timeZone.replaceAll('_', ' ')}`}
              trailing={
                <IconButton
                  isPlain
                  icon="trash-outline"
                  tone="muted"
                  label={t('location:remove')}
                  onPress={clearLocation}
                />
              }
            />
          </RowGroup>
        </Section>
      )}
    </Screen>
  )
}
