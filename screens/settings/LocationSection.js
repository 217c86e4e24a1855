import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'

import Row from '../../components/Row.js'
import RowGroup from '../../components/RowGroup.js'
import Section from '../../components/Section.js'
import { useLocation, useLocationName } from '../../state/location.js'

export default function LocationSection() {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { location, source } = useLocation()
  const name = useLocationName(location)
  return (
    <Section title={t('location:title')} footnote={t('location:privacy')}>
      <RowGroup>
        <Row
          icon={source === 'device' ? 'navigate-outline' : 'location-outline'}
          title={name ?? t('location:set')}
          subtitle={location ? t(`location:sources.${source}`) : t('location:purpose')}
          onPress={() => navigation.navigate('Location')}
        />
      </RowGroup>
    </Section>
  )
}
