import { useMemo, useState } from 'react'
import { I18nextProvider } from 'react-i18next'
import { Pressable } from 'react-native'
import { SafeAreaInsetsContext, initialWindowMetrics } from 'react-native-safe-area-context'

import Icon from '../../components/Icon.js'
import Sheet from '../../components/Sheet.js'
import { createI18n } from '../../localization/i18n.js'
import DevControls from './DevControls.js'

const INSETS = initialWindowMetrics?.insets ?? { top: 0, right: 0, bottom: 0, left: 0 }
const HANDLE_STYLE = { position: 'absolute', right: 0, top: '45%', padding: 8, opacity: 0.6 }

/** Stands outside `App`, so that it survives the relaunch that a clock or scenario change needs. */
export default function DevPanel(props) {
  const [isOpen, setIsOpen] = useState(false)
  const i18n = useMemo(() => createI18n('en'), [])

  if (!isOpen) {
    return (
      <Pressable
        role="button"
        aria-label="Dev panel"
        style={HANDLE_STYLE}
        onPress={() => setIsOpen(true)}
      >
        <Icon name="construct" size={18} tone="warning" />
      </Pressable>
    )
  }
  return (
    <I18nextProvider i18n={i18n}>
      <SafeAreaInsetsContext value={INSETS}>
        <Sheet title="Dev panel" onClose={() => setIsOpen(false)}>
          <DevControls {...props} />
        </Sheet>
      </SafeAreaInsetsContext>
    </I18nextProvider>
  )
}
