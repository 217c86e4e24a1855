import { openSettings } from 'expo-linking'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import IconButton from '../../components/IconButton.js'
import Notice from '../../components/Notice.js'
import Row from '../../components/Row.js'
import RowGroup from '../../components/RowGroup.js'
import Section from '../../components/Section.js'
import SwitchRow from '../../components/SwitchRow.js'
import { listAlertEvents } from '../../domain/alerts/alerts.js'
import { createAlertContent } from '../../state/alertContent.js'
import { useAlerts } from '../../state/alerts.js'
import { useNow } from '../../state/clock.js'
import { useLocale } from '../../state/language.js'
import { useServices } from '../../state/services.js'
import { useSettings } from '../../state/settings.js'

const DEFAULT_REMINDER_TIME = '19:00'
const ALERT_ICONS = { issPass: 'planet-outline', launch: 'rocket-outline', plan: 'moon-outline' }

function PermissionNotice() {
  const { t } = useTranslation()
  const { permission, requestPermission } = useAlerts()
  if (permission === 'granted' || permission === null) return null
  const action =
    permission === 'denied'
      ? { label: t('alerts:permission.openSettings'), onPress: () => openSettings() }
      : { label: t('alerts:permission.allow'), onPress: requestPermission }
  return <Notice icon="notifications-off" message={t('alerts:permission.denied')} action={action} />
}

function AlertRow({ event }) {
  const { t } = useTranslation()
  const { formatDay, formatTime } = useLocale()
  const { removeAlert } = useAlerts()
  const { alert, startTimeMs } = event
  const { title } = createAlertContent(event, { t, formatTime })
  return (
    <Row
      icon={ALERT_ICONS[alert.kind]}
      title={title}
      subtitle={`${formatDay(startTimeMs, 'short')} · ${formatTime(startTimeMs)}`}
      trailing={
        <IconButton
          isPlain
          icon="close"
          tone="muted"
          label={t('alerts:removeNamed', { title })}
          onPress={() => removeAlert(alert)}
        />
      }
    />
  )
}

export default function ReminderSection() {
  const { t } = useTranslation()
  const { formatLocalTime } = useLocale()
  const { DateTimePicker } = useServices()
  const { settings, updateSettings } = useSettings()
  const { alerts, sources, requestPermission } = useAlerts()
  const [isPickingTime, setIsPickingTime] = useState(false)
  const [wasRefused, setWasRefused] = useState(false)
  const events = listAlertEvents(alerts, sources, useNow())
  const { reminderTime } = settings

  async function enableReminder() {
    if (await requestPermission()) updateSettings({ reminderTime: DEFAULT_REMINDER_TIME })
    else setWasRefused(true)
  }

  function saveTime(time) {
    setIsPickingTime(false)
    updateSettings({ reminderTime: time })
  }

  return (
    <Section title={t('alerts:title')} footnote={t('alerts:footnote')}>
      {(wasRefused || reminderTime !== null || events.length > 0) && <PermissionNotice />}
      <RowGroup>
        <SwitchRow
          icon="notifications-outline"
          title={t('alerts:daily.name')}
          subtitle={t('alerts:daily.hint')}
          value={reminderTime !== null}
          onChange={(isOn) => (isOn ? enableReminder() : updateSettings({ reminderTime: null }))}
        />
        {reminderTime && (
          <Row
            icon="time-outline"
            title={t('alerts:daily.time')}
            value={formatLocalTime(reminderTime)}
            onPress={() => setIsPickingTime(true)}
          />
        )}
      </RowGroup>
      {events.length > 0 && (
        <RowGroup>
          {events.map((event) => (
            <AlertRow key={JSON.stringify(event.alert)} event={event} />
          ))}
        </RowGroup>
      )}
      {isPickingTime && (
        <DateTimePicker
          title={t('alerts:daily.name')}
          mode="time"
          value={reminderTime}
          onConfirm={saveTime}
          onCancel={() => setIsPickingTime(false)}
        />
      )}
    </Section>
  )
}
