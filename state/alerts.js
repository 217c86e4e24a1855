import { useEffect, useMemo, useState } from 'react'

import { isSameAlert, pruneAlerts } from '../domain/alerts/alerts.js'
import { findForecastPasses } from '../domain/orbit/forecast.js'
import { useIsForeground } from './appState.js'
import { createStateContext } from './createStateContext.js'
import { useFeed } from './feeds.js'
import { useIssOrbit } from './iss.js'
import { useLocation } from './location.js'
import { useNotificationSchedule } from './notificationSchedule.js'
import { usePlans } from './plans.js'
import { alertsRecord } from './records/alertsRecord.js'
import { useServices } from './services.js'
import { useRecord } from './storage.js'

function useAlertSources(needsPasses) {
  const { plans } = usePlans()
  const launches = useFeed('launches').data
  const { orbit, expiryMs } = useIssOrbit()
  const { location } = useLocation()
  const passes = useMemo(
    () => (needsPasses && orbit && location ? findForecastPasses(orbit, location, expiryMs) : null),
    [needsPasses, orbit, location, expiryMs]
  )
  return useMemo(() => ({ plans, launches, passes }), [plans, launches, passes])
}

/** `permission` is that of `Reminders.getPermission`, or null until it has been read. */
export const [AlertsProvider, useAlerts] = createStateContext('Alerts', function useValue() {
  const { clock, reminders } = useServices()
  const [alerts, updateAlerts] = useRecord(alertsRecord)
  const [permission, setPermission] = useState(null)
  const isForeground = useIsForeground()

  // The user can change the permission in the system's settings.
  useEffect(() => {
    if (isForeground) reminders.getPermission().then(setPermission)
  }, [reminders, isForeground])

  // The permission arrives after the first render, which keeps the pass search out of start-up.
  const needsPasses = permission !== null && alerts.some(({ timeMs }) => timeMs > clock.getTimeMs())
  const sources = useAlertSources(needsPasses)
  useNotificationSchedule({ alerts, sources, permission })

  return useMemo(() => {
    const omitAlert = (savedAlerts, alert) =>
      pruneAlerts(savedAlerts, sources, clock.getTimeMs()).filter(
        (savedAlert) => !isSameAlert(savedAlert, alert)
      )
    return {
      alerts,
      sources,
      permission,
      addAlert: (alert) => updateAlerts((savedAlerts) => [...omitAlert(savedAlerts, alert), alert]),
      removeAlert: (alert) => updateAlerts((savedAlerts) => omitAlert(savedAlerts, alert)),

      /** Prompts if the system still allows it, and resolves to whether it is granted. */
      async requestPermission() {
        const nextPermission = await reminders.permission()
        setPermission(nextPermission)
        return nextPermission === 'granted'
      },
    }
  }, [alerts, sources, permission, clock, reminders, updateAlerts])
})
