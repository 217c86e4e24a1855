import { openSettings } from 'expo-linking'
import { useTranslation } from 'react-i18next'

import { findAlertEvent, isSameAlert, LEAD_MINUTES } from '../domain/alerts/alerts.js'
import { useAlerts } from '../state/alerts.js'
import { useClockValue } from '../state/clock.js'
import Button from './Button.js'
import IconButton from './IconButton.js'
import { useToast } from './Toast.js'

/**
 * Turns the alert for one event on or off, and renders nothing once it is too late for one.
 * The props are an alert: `kind="issPass"` with `timeMs`, or `kind` "launch" or "plan" with `id`.
 */
export default function AlertButton(alert) {
  const { t } = useTranslation()
  const showToast = useToast()
  const { alerts, sources, addAlert, removeAlert, requestPermission } = useAlerts()
  const isAvailable = useClockValue((timeMs) => findAlertEvent(alert, sources, timeMs) !== null)
  if (!isAvailable) return null

  const isSet = alerts.some((savedAlert) => isSameAlert(savedAlert, alert))
  const minutes = LEAD_MINUTES[alert.kind]

  async function setAlert() {
    if (await requestPermission()) {
      addAlert(alert)
      showToast({ icon: 'notifications', message: t('alerts:confirmation', { minutes }) })
      return
    }
    showToast({
      icon: 'notifications-off',
      tone: 'warning',
      message: t('alerts:permission.denied'),
      action: { label: t('alerts:permission.openSettings'), onPress: () => openSettings() },
    })
  }

  const buttonProps = {
    icon: isSet ? 'notifications' : 'notifications-outline',
    label: isSet ? t('alerts:remove') : t('alerts:add', { minutes }),
    onPress: isSet ? () => removeAlert(alert) : setAlert,
  }
  // A launch's screen has room for a label; the others are in a row or a header.
  if (alert.kind === 'launch') {
    return <Button variant={isSet ? 'secondary' : 'primary'} {...buttonProps} />
  }
  return <IconButton tone={isSet ? 'accentText' : 'primary'} {...buttonProps} />
}
