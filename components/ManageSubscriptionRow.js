import { useTranslation } from 'react-i18next'
import { Platform } from 'react-native'

import ExternalLinkRow from './ExternalLinkRow.js'

const SUBSCRIPTIONS_URL =
  Platform.OS === 'ios'
    ? 'https://apps.apple.com/account/subscriptions'
    : 'https://play.google.com/store/account/subscriptions'

export default function ManageSubscriptionRow() {
  const { t } = useTranslation()
  return <ExternalLinkRow icon="card-outline" title={t('paywall:manage')} url={SUBSCRIPTIONS_URL} />
}
