import { openSettings } from 'expo-linking'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { findAlertEvent, isSameAlert, LEAD_MINUTES } from '../domain/alerts/alerts.js'
import { useAlerts } from '../state/alerts.js'
import { useClockValue } from '../state/clock.js'
import Button from './Button.js'
import ConfirmSheet from './ConfirmSheet.js'
import IconButton from './IconButton.js'
import { useToast } from './Toast.js'

/**
 * Turns the alert for one event on or off, and renders nothing once it is too late for one.
 * The props are an alert: `kind="issPass"` with `timeMs`, or `kind` "launch" or "plan" with `id`.
 */
export default function AlertButton(alert) {
  const { t } = useTranslation()
  const showToast = useToast()
  const { alerts, sources, permission, addAlert, removeAlert, requestPermission } = useAlerts()
  const [isExplaining, setIsExplaining] = useState(false)
  const isAvailable = useClockValue((timeMs) => findAlertEvent(alert, sources, timeMs) !== null)
  if (!isAvailable) return null

  const isSet = alerts.some((savedAlert) => isSameAlert(savedAlert, alert))
  const minutes = LEAD_MINUTES[alert.kind]

  async function setAlert() {
    setIsExplaining(false)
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

  function toggleAlert() {
    if (isSet) removeAlert(alert)
    else if (permission === 'undetermined') setIsExplaining(true)
    else setAlert()
  }

  const buttonProps = {
    icon: isSet ? 'notifications' : 'notifications-outline',
    label: isSet ? t('alerts:remove') : t('alerts:add', { minutes }),
    onPress: toggleAlert,
  }
  return (
    <>
      {/* A launch's screen has room for a label; the others are in a row or a header. */}
      {alert.kind === 'launch' ? (
        <Button variant={isSet ? 'secondary' : 'primary'} {...buttonProps} />
      ) : (
        <IconButton tone={isSet ? 'accentText' : 'primary'} {...buttonProps} />
      )}
      {isExplaining && (
        <ConfirmSheet
          isDestructive={false}
          title={t('alerts:add', { minutes })}
          message={t('alerts:permission.reason')}
          confirmLabel={t('common:continue')}
          onConfirm={setAlert}
          onCancel={() => setIsExplaining(false)}
        />
      )}
    </>
  )
}
