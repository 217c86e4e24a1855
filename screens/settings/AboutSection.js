import { useNavigation } from '@react-navigation/native'
import Constants from 'expo-constants'
import { useTranslation } from 'react-i18next'

import Row from '../../components/Row.js'
import RowGroup from '../../components/RowGroup.js'
import Section from '../../components/Section.js'

export default function AboutSection() {
  const { t } = useTranslation()
  const navigation = useNavigation()
  return (
    <Section
      title={t('legal:about')}
      footnote={t('legal:version', { version: Constants.expoConfig.version })}
    >
      <RowGroup>
        <Row
          icon="shield-checkmark-outline"
          title={t('legal:privacy.title')}
          onPress={() => navigation.navigate('Privacy')}
        />
        <Row
          icon="document-text-outline"
          title={t('legal:terms.title')}
          onPress={() => navigation.navigate('Terms')}
        />
        <Row
          icon="heart-outline"
          title={t('legal:credits.title')}
          onPress={() => navigation.navigate('Credits')}
        />
      </RowGroup>
    </Section>
  )
}
