import { readFileSync } from 'node:fs'

import { buildFeedsRecord } from '../../../dev/feedScenarios.js'
import { alertsRecord } from '../../../state/records/alertsRecord.js'

const BACKUP_TEXT = readFileSync(
  new URL('../../../test/fixtures/backup-format-1.json', import.meta.url),
  'utf8'
)

const pressKeys =
  (...keys) =>
  async ({ pressControl, t }) => {
    for (const key of keys) await pressControl(t(key))
  }

const createPurchaseScene = (name, purchaseOutcome) => ({
  name,
  path: 'pro',
  options: { purchaseOutcome },
  run: pressKeys('paywall:purchase'),
})

const createImportScene = (name, backupFileText) => ({
  name,
  path: 'settings',
  options: { backupFileText },
  async run(driver) {
    await driver.scrollToText(driver.t('backup:title'))
    await driver.pressControl(driver.t('backup:import'))
  },
})

function getAlertRecords({ timeMs }) {
  const feeds = buildFeedsRecord(timeMs)
  const launches = feeds.data.launches.payload.slice(0, 3)
  return [feeds, { record: alertsRecord, data: launches.map(({ id }) => ({ kind: 'launch', id })) }]
}

const scrollToReminders = ({ scrollToText, t }) => scrollToText(t('alerts:title'))
const pressPassAlert = ({ page, t }) =>
  page
    .getByLabel(t('alerts:add', { minutes: 10 }))
    .first()
    .click()

export default [
  { name: 'paywall', path: 'pro' },
  { name: 'paywall-loading', path: 'pro', options: { storeMode: 'slow' } },
  { name: 'paywall-unavailable', path: 'pro', options: { storeMode: 'unavailable' } },
  createPurchaseScene('paywall-purchasing', 'hanging'),
  createPurchaseScene('paywall-pending', 'pending'),
  createPurchaseScene('paywall-failed', 'failed'),
  {
    name: 'paywall-success',
    path: 'pro',
    async run({ page, pressControl, t }) {
      // The welcome closes on a timer, but only while the app is in the foreground.
      await pressControl(t('paywall:purchase'))
      await page.evaluate(() => {
        Object.defineProperty(document, 'visibilityState', { value: 'hidden' })
        document.dispatchEvent(new Event('visibilitychange'))
      })
    },
  },
  { name: 'paywall-nothing-to-restore', path: 'pro', run: pressKeys('paywall:restore.action') },
  { name: 'paywall-member', path: 'pro', isPro: true },
  { name: 'settings-pro', path: 'settings', isPro: true, run: pressKeys('paywall:restore.action') },
  {
    name: 'reminders',
    path: 'settings',
    settings: { reminderTime: '19:00' },
    getRecords: getAlertRecords,
    run: scrollToReminders,
  },
  {
    name: 'reminders-denied',
    path: 'settings',
    options: { notificationMode: 'denied' },
    async run(driver) {
      await driver.pressControl(driver.t('alerts:daily.name'))
      await scrollToReminders(driver)
    },
  },
  {
    name: 'alert-permission',
    path: 'iss',
    options: { notificationMode: 'undetermined' },
    run: pressPassAlert,
  },
  { name: 'alert-set', path: 'iss', run: pressPassAlert },
  {
    name: 'alert-denied',
    path: 'iss',
    options: { notificationMode: 'denied' },
    run: pressPassAlert,
  },
  createImportScene('backup-import', BACKUP_TEXT),
  {
    // Imports its own export, because another file would change the scene's language and theme.
    name: 'backup-imported',
    path: 'settings',
    run: pressKeys('backup:export', 'backup:import', 'backup:confirmImport.action'),
  },
  createImportScene('backup-damaged', BACKUP_TEXT.slice(0, 500)),
  { name: 'backup-erase', path: 'settings', run: pressKeys('backup:erase') },
  { name: 'legal-privacy', path: 'privacy' },
  { name: 'legal-terms', path: 'terms' },
  { name: 'legal-credits', path: 'credits' },
  { name: 'legal-licence', path: 'credits', run: pressKeys('legal:credits.subjects.stars') },
]
