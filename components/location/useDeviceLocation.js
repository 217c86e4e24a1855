import { useEffect, useRef, useState } from 'react'

import { createCoarseLocation } from '../../domain/location/location.js'
import { useIsForeground } from '../../state/appState.js'
import { useServices } from '../../state/services.js'

/**
 * `status` is `idle`, `locating`, `denied`, `unavailable` or `timeout`. `locateDevice()` passes the
 * location to `onLocate`, unless `cancelRequest()` is called or the component unmounts first.
 */
export function useDeviceLocation(onLocate) {
  const { location: locationService } = useServices()
  const isForeground = useIsForeground()
  const [status, setStatus] = useState('idle')
  const activeRequest = useRef(null)

  // The permission can change in the system settings while the app is in the background.
  useEffect(() => {
    if (!isForeground) return
    locationService.getPermission().then((permission) =>
      setStatus((current) => {
        if (permission === 'denied') return current === 'locating' ? current : 'denied'
        return current === 'denied' ? 'idle' : current
      })
    )
  }, [isForeground, locationService])

  useEffect(
    () => () => {
      activeRequest.current = null
    },
    []
  )

  async function requestPosition() {
    const permission = await locationService.requestPermission()
    if (permission !== 'granted') return { errorCode: 'denied' }
    return locationService.getPosition({ mayPrompt: true })
  }

  async function locateDevice() {
    const request = requestPosition()
    activeRequest.current = request
    setStatus('locating')
    const { coordinates, errorCode = 'idle' } = await request
    if (activeRequest.current !== request) return
    setStatus(errorCode)
    if (coordinates) onLocate(createCoarseLocation(coordinates))
  }

  function cancelRequest() {
    activeRequest.current = null
    setStatus((current) => (current === 'locating' ? 'idle' : current))
  }

  return { status, locateDevice, cancelRequest }
}
