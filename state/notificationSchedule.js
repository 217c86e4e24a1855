import { useEffect, useEffectEvent } from 'react'
import { useTranslation } from 'react-i18next'

import { useToast } from '../components/Toast.js'
import { listAlertEvents } from '../domain/alerts/alerts.js'
import { createAlertContent, createReminderContent } from './alertContent.js'
import { useIsForeground } from './appState.js'
import { useClock } from './clock.js'
import { useLocale } from './language.js'
import { useServices } from './services.js'
import { useSettings } from './settings.js'

/**
 * Keeps the system's scheduled notifications equal to the reminder setting and `alerts`. The text
 * is fixed when scheduled, so a new language or time zone schedules them again, and each return to
 * the foreground retries a failure. It waits while `permission` is null.
 */
export function useNotificationSchedule({ alerts, sources, permission }) {
  const { t } = useTranslation()
  const { formatTime } = useLocale()
  const { reminders } = useServices()
  const { timeZone, getTimeMs } = useClock()
  const { reminderTime } = useSettings().settings
  const showToast = useToast()
  const isReady = useIsForeground() && permission !== null
  const isGranted = permission === 'granted'

  const showFailure = useEffectEvent(() =>
    showToast({ icon: 'alert-circle', tone: 'error', message: t('alerts:scheduleFailed') })
  )

  useEffect(() => {
    if (!isReady) return
    const channelNames = { daily: t('alerts:daily.name'), alerts: t('alerts:upcoming') }
    Promise.all([
      reminders.setChannelNames(channelNames),
      isGranted && reminderTime
        ? reminders.schedule(reminderTime, createReminderContent(t))
        : reminders.cancel(),
    ]).catch(() => showFailure())
  }, [reminders, isReady, isGranted, reminderTime, timeZone, t])

  useEffect(() => {
    if (!isReady) return
    const events = isGranted ? listAlertEvents(alerts, sources, getTimeMs()) : []
    const notifications = events.map((event) => ({
      timeMs: event.deliveryTimeMs,
      ...createAlertContent(event, { t, formatTime }),
    }))
    reminders.replaceAlerts(notifications, getTimeMs()).catch(() => showFailure())
  }, [reminders, isReady, isGranted, alerts, sources, getTimeMs, t, formatTime])
}
