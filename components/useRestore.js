import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { useEntitlement } from '../state/entitlement.js'

/** Restores purchases. `notice` is null, or the props of a `Notice` that gives the result. */
export function useRestore() {
  const { t } = useTranslation()
  const { restorePro } = useEntitlement()
  const [status, setStatus] = useState('idle')

  async function restorePurchases() {
    setStatus('restoring')
    try {
      setStatus((await restorePro()) ? 'restored' : 'empty')
    } catch {
      setStatus('failed')
    }
  }

  const noticesByStatus = {
    restored: { tone: 'accentText', icon: 'checkmark-circle', message: t('paywall:restore.done') },
    empty: { tone: 'warning', icon: 'information-circle', message: t('paywall:restore.empty') },
    failed: { tone: 'error', message: t('paywall:restore.failed') },
  }
  return {
    restorePurchases,
    isRestoring: status === 'restoring',
    notice: noticesByStatus[status] ?? null,
    clearNotice: () => setStatus('idle'),
  }
}
