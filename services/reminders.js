// Local notifications only: nothing here requests a push token.
import * as Notifications from 'expo-notifications'

const DAILY_ID = 'daily'
const ALERT_CHANNEL_ID = 'alerts'

// On Android 13 and later, `status` is "denied" even before the first prompt.
function getPermissionState({ granted, canAskAgain }) {
  if (granted) return 'granted'
  return canAskAgain ? 'undetermined' : 'denied'
}

function createContent({ title, body, path, timeMs }) {
  return { title, body, data: { path, timeMs }, sound: true }
}

function scheduleDailyReminder(time, content) {
  const [hour, minute] = time.split(':').map(Number)
  return Notifications.scheduleNotificationAsync({
    identifier: DAILY_ID,
    content: createContent(content),
    trigger: {
      type: Notifications.SchedulableTriggerInputTypes.DAILY,
      hour,
      minute,
      channelId: DAILY_ID,
    },
  })
}

async function replaceScheduledAlerts(alerts, nowMs) {
  for (const { identifier, content } of await Notifications.getAllScheduledNotificationsAsync()) {
    // Android may deliver late, and an overdue alert would not be scheduled again.
    const isOverdue = content.data.timeMs <= nowMs
    if (identifier === DAILY_ID || isOverdue) continue
    await Notifications.cancelScheduledNotificationAsync(identifier)
  }
  for (const alert of alerts) {
    await Notifications.scheduleNotificationAsync({
      content: createContent(alert),
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        date: alert.timeMs,
        channelId: ALERT_CHANNEL_ID,
      },
    })
  }
}

async function createChannels({ daily, alerts }) {
  const { DEFAULT, HIGH } = Notifications.AndroidImportance
  await Notifications.setNotificationChannelAsync(DAILY_ID, { name: daily, importance: DEFAULT })
  await Notifications.setNotificationChannelAsync(ALERT_CHANNEL_ID, {
    name: alerts,
    importance: HIGH,
  })
}

/** The `Reminders` interface. A notification's content is `{ title, body, path }`. */
export function createReminders() {
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  })

  // Each change takes several native calls, which must not interleave with those of the next.
  let queue = Promise.resolve()
  function enqueueTask(task) {
    const result = queue.then(task)
    queue = result.catch(() => {})
    return result
  }

  const cancelDailyReminder = () => Notifications.cancelScheduledNotificationAsync(DAILY_ID)

  return {
    /** `granted`, `denied` or `undetermined`, without a prompt. */
    getPermission: async () => getPermissionState(await Notifications.getPermissionsAsync()),

    /** `granted` or `denied`, after the system's prompt if it may still show one. */
    async permission() {
      return (await Notifications.requestPermissionsAsync()).granted ? 'granted' : 'denied'
    },

    /** Creates or renames the Android channels, `{ daily, alerts }`. */
    setChannelNames: (names) => enqueueTask(() => createChannels(names)),

    /** Replaces the daily reminder. `time` is `HH:mm`. */
    schedule: (time, content) =>
      enqueueTask(async () => {
        await cancelDailyReminder()
        await scheduleDailyReminder(time, content)
      }),

    cancel: () => enqueueTask(cancelDailyReminder),

    /** Replaces the one-time notifications due after `nowMs`. Each is a content with a `timeMs`. */
    replaceAlerts: (alerts, nowMs) => enqueueTask(() => replaceScheduledAlerts(alerts, nowMs)),

    /** Calls `listener(path)` for each tap, including the one that launched the app. */
    subscribeToTaps(listener) {
      function handleResponse({ notification }) {
        Notifications.clearLastNotificationResponse()
        listener(notification.request.content.data.path)
      }
      const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse)
      const launchResponse = Notifications.getLastNotificationResponse()
      if (launchResponse) handleResponse(launchResponse)
      return () => subscription.remove()
    },
  }
}
