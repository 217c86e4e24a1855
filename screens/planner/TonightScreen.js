import { useTranslation } from 'react-i18next'

import Screen from '../../components/Screen.js'

export default function TonightScreen() {
  const { t } = useTranslation()
  return <Screen isTopLevel title={t('common:tabs.Tonight')} />
}
