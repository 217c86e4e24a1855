import { useTranslation } from 'react-i18next'
import { Platform } from 'react-native'

import ExternalLinkRow from '../../components/ExternalLinkRow.js'
import RowGroup from '../../components/RowGroup.js'
import PolicyScreen from './PolicyScreen.js'

const SECTION_IDS = ['use', 'subscriptions', 'lifetime', 'refunds', 'accuracy', 'safety']

const STORE_TERMS_URL =
  Platform.OS === 'ios'
    ? 'https://www.apple.com/legal/internet-services/itunes/dev/stdeula/'
    : 'https://play.google.com/about/play-terms/'

export default function TermsScreen() {
  const { t } = useTranslation()
  return (
    <PolicyScreen
      title={t('legal:terms.title')}
      summary={t('legal:terms.summary')}
      sections={SECTION_IDS.map((id) => ({
        title: t(`legal:terms.sections.${id}.title`),
        text: t(`legal:terms.sections.${id}.text`),
      }))}
    >
      <RowGroup>
        <ExternalLinkRow title={t('legal:terms.storeTerms')} url={STORE_TERMS_URL} />
      </RowGroup>
    </PolicyScreen>
  )
}
