import { openURL } from 'expo-linking'
import { useTranslation } from 'react-i18next'

import Icon from './Icon.js'
import Row from './Row.js'
import { useToast } from './Toast.js'

/** A `Row` that opens `url` outside the app. */
export default function ExternalLinkRow({ url, ...props }) {
  const { t } = useTranslation()
  const showToast = useToast()
  const showFailure = () =>
    showToast({ icon: 'alert-circle', tone: 'error', message: t('legal:linkFailed', { url }) })
  return (
    <Row
      role="link"
      trailing={<Icon name="open-outline" size={16} tone="muted" />}
      onPress={() => openURL(url).catch(showFailure)}
      {...props}
    />
  )
}
