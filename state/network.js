import { useEffect, useState } from 'react'

import { useIsForeground } from './appState.js'
import { createStateContext } from './createStateContext.js'
import { useServices } from './services.js'

export const [NetworkProvider, useIsConnected] = createStateContext('Network', function useValue() {
  const { network } = useServices()
  const isForeground = useIsForeground()
  const [isConnected, setIsConnected] = useState(true)

  useEffect(() => network.subscribe(setIsConnected), [network])

  // Android can drop a change that occurs while the app is frozen in the background.
  useEffect(() => {
    if (isForeground) network.getIsConnected().then(setIsConnected, () => setIsConnected(true))
  }, [network, isForeground])

  return isConnected
})
