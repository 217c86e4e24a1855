/**
 * The `Reminders` interface in memory. The option `notificationMode` is `granted`, `denied`, or
 * `undetermined`, which a request turns into `granted`. `daily` and `alerts` are what is scheduled.
 */
export function createFakeReminders(options) {
  let tapListener = null
  let launchPath = null

  const reminders = {
    daily: null,
    alerts: [],
    getPermission: async () => options.get().notificationMode,
    async permission() {
      if (options.get().notificationMode === 'denied') return 'denied'
      options.set({ notificationMode: 'granted' })
      return 'granted'
    },
    async setChannelNames() {},
    async schedule(time, content) {
      reminders.daily = { time, ...content }
    },
    async cancel() {
      reminders.daily = null
    },
    async replaceAlerts(alerts) {
      reminders.alerts = alerts
    },
    subscribeToTaps(listener) {
      tapListener = listener
      if (launchPath) listener(launchPath)
      launchPath = null
      return () => (tapListener = null)
    },
    /** Taps a notification. While the app is closed, its next launch receives the tap. */
    tapNotification({ path }) {
      if (tapListener) tapListener(path)
      else launchPath = path
    },
  }
  return reminders
}
