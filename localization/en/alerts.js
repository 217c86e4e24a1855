export default {
  title: 'Reminders and alerts',
  footnote:
    'Tap the bell on a space station pass, a launch or a session plan to get an alert before it starts.',
  upcoming: 'Passes, launches and sessions',
  add: 'Alert me {{minutes}} min before',
  remove: 'Turn off the alert',
  removeNamed: 'Turn off the alert: {{title}}',
  confirmation: 'We’ll alert you {{minutes}} minutes before.',
  scheduleFailed:
    'We couldn’t update your reminders. We’ll try again the next time you open the app.',
  permission: {
    denied: 'Notifications are off for Space Guide, so it can’t remind you.',
    openSettings: 'Open settings',
    allow: 'Allow',
    reason:
      'To alert you, Space Guide needs your permission to show notifications. It only sends the ones you ask for.',
  },
  daily: {
    name: 'Daily reminder',
    hint: 'Helps you keep your streak',
    time: 'Time',
    title: 'Your daily challenge',
    body: 'Five new questions about the universe, every day.',
  },
  issPass: {
    title: 'Space station pass',
    body: 'The station appears {{direction}} at {{time}}.',
    bodyWithoutDirection: 'The station appears at about {{time}}.',
  },
  launch: {
    body: '{{vehicle}} is due to lift off at {{time}}.',
  },
  plan: {
    body: 'Your stargazing session starts at {{time}}.',
  },
}
