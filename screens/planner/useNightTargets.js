import { useMemo } from 'react'

import messierObjects from '../../assets/sky/messier.json'
import { createIssTarget, listNightTargets } from '../../domain/sky/targets.js'
import { useNightPasses } from '../../state/night.js'

/** Every target that the app knows, with its visibility; empty when `conditions` is `null`. */
export function useNightTargets(conditions) {
  const passes = useNightPasses(conditions)
  return useMemo(
    () =>
      conditions ? [createIssTarget(passes), ...listNightTargets(conditions, messierObjects)] : [],
    [conditions, passes]
  )
}
