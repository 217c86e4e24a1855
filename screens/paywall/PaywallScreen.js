import { useTranslation } from 'react-i18next'

import Screen from '../../components/Screen.js'

export default function PaywallScreen() {
  const { t } = useTranslation()
  return <Screen isModal title={t('common:pro')} />
}
