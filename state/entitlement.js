import { useCallback, useEffect, useMemo, useRef, useState } from 'react'

import { useIsForeground } from './appState.js'
import { createStateContext } from './createStateContext.js'
import { entitlementRecord } from './records/entitlementRecord.js'
import { useServices } from './services.js'
import { useRecord } from './storage.js'

/** `{ isPro, entitlement, hasPendingPurchase, purchasePro(productId), restorePro() }` */
export const [EntitlementProvider, useEntitlement] = createStateContext(
  'Entitlement',
  function useValue() {
    const { billing, clock } = useServices()
    const [entitlement, updateData] = useRecord(entitlementRecord)
    const isForeground = useIsForeground()
    const [hasPendingPurchase, setHasPendingPurchase] = useState(false)
    const revisionRef = useRef(0)

    const saveEntitlement = useCallback(
      ({ isPro, productId, expiresAt, isPending }) => {
        revisionRef.current++
        setHasPendingPurchase(isPending)
        const checkedAt = new Date(clock.getTimeMs()).toISOString()
        updateData(() => ({ isPro, productId, expiresAt, checkedAt }))
      },
      [clock, updateData]
    )

    useEffect(() => {
      if (!isForeground) return
      async function refreshEntitlement() {
        const revision = ++revisionRef.current
        // A failed query keeps the cached entitlement, so Pro works offline.
        const result = await billing.getEntitlement().catch(() => null)
        // A query that started before a purchase must not undo it.
        if (result && revision === revisionRef.current) saveEntitlement(result)
      }
      refreshEntitlement()
      return billing.subscribe(refreshEntitlement)
    }, [billing, isForeground, saveEntitlement])

    return useMemo(
      () => ({
        isPro: entitlement.isPro,
        entitlement,
        hasPendingPurchase,

        /** Resolves to `purchased`, `pending`, `cancelled` or `failed`. */
        async purchasePro(productId) {
          const result = await billing.purchase(productId)
          if (result.outcome === 'purchased') saveEntitlement(result.entitlement)
          return result.outcome
        },

        /** Resolves to whether the store holds Pro; rejects when the store is unreachable. */
        async restorePro() {
          const result = await billing.restore()
          saveEntitlement(result)
          return result.isPro
        },
      }),
      [billing, entitlement, hasPendingPurchase, saveEntitlement]
    )
  }
)
