import { useLinkTo } from '@react-navigation/native'
import { useEffect, useEffectEvent } from 'react'

import { useServices } from '../state/services.js'

/** Opens the screen of a tapped notification. */
export default function NotificationRouter() {
  const { reminders } = useServices()
  const openPath = useEffectEvent(useLinkTo())
  useEffect(() => reminders.subscribeToTaps((path) => openPath(path)), [reminders])
  return null
}
