import { useNavigation } from '@react-navigation/native'
import { useCallback, useEffect, useEffectEvent, useRef } from 'react'

import { hasAccess } from '../domain/access.js'
import { useEntitlement } from './entitlement.js'

/**
 * For a screen that lists Pro items. `openItem(kind, item, open)` calls `open` at once when the
 * item is unlocked. Otherwise it shows the Paywall and calls `open` if the user returns with Pro.
 */
export function useAccess() {
  const navigation = useNavigation()
  const { isPro } = useEntitlement()
  const pendingOpenRef = useRef(null)

  const resumePendingOpen = useEffectEvent(() => {
    const open = pendingOpenRef.current
    pendingOpenRef.current = null
    if (isPro) open?.()
  })
  useEffect(() => navigation.addListener('focus', () => resumePendingOpen()), [navigation])

  const isLocked = useCallback((kind, item) => !hasAccess(isPro, kind, item), [isPro])

  const openItem = useCallback(
    (kind, item, open) => {
      if (!isLocked(kind, item)) return open()
      pendingOpenRef.current = open
      navigation.navigate('Paywall')
    },
    [isLocked, navigation]
  )

  return { isLocked, openItem }
}
