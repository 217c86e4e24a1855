import { useTranslation } from 'react-i18next'

import PolicyScreen from './PolicyScreen.js'

const SECTION_IDS = ['device', 'location', 'network', 'purchases', 'notifications', 'control']

export default function PrivacyScreen() {
  const { t } = useTranslation()
  return (
    <PolicyScreen
      title={t('legal:privacy.title')}
      summary={t('legal:privacy.summary')}
      sections={SECTION_IDS.map((id) => ({
        title: t(`legal:privacy.sections.${id}.title`),
        text: t(`legal:privacy.sections.${id}.text`),
      }))}
    />
  )
}
