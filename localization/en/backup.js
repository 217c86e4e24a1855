export default {
  title: 'Your data',
  footnote: 'Your data is saved only on this device. Export a backup before you change phones.',
  export: 'Export a backup',
  exportHint: 'Progress, reading, plans and settings',
  import: 'Import a backup',
  erase: 'Erase my data',
  confirmImport: {
    title: 'Import this backup?',
    message:
      'This backup from {{date}} will replace the progress, reading, plans and settings on this device.',
    current: 'Now',
    backup: 'Backup',
    comparison: '{{name}}: {{current}} now, {{backup}} in the backup',
    action: 'Replace my data',
  },
  summary: {
    xp: 'XP',
    quizCount: 'Quizzes',
    readCount: 'Articles read',
    planCount: 'Session plans',
  },
  confirmErase: {
    title: 'Erase your data?',
    message:
      'Your progress, bookmarks, plans, alerts and settings will be removed from this device for good. A Pro purchase isn’t affected.',
    action: 'Erase everything',
  },
  results: {
    imported: 'Your backup is imported.',
    erased: 'Your data is erased.',
  },
  errors: {
    notBackup:
      'This file isn’t a Space Guide backup. Look for a name that starts with “space-guide-backup”.',
    damaged:
      'This backup is damaged or incomplete, so nothing was changed. Try exporting it again.',
    newer:
      'This backup comes from a newer version of Space Guide. Update the app, then import it again.',
    tooLarge: 'This file is over {{megabytes}} MB, too large to be a backup. Nothing was changed.',
    tooMuchData:
      'This backup holds more than the app can store. Delete some old session plans and export it again.',
    readFailed: 'We couldn’t read this file. If it’s in a cloud drive, download it first.',
    saveFailed:
      'We couldn’t save the backup, so nothing was changed. Free up some space and try again.',
    exportFailed: 'We couldn’t create the backup. Free up some space and try again.',
    eraseFailed: 'We couldn’t erase your data. Free up some space and try again.',
    exportUnreadable:
      'This device couldn’t read some of your data, so the backup would be incomplete. Close and reopen the app, then try again.',
  },
}
