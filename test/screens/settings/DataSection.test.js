import { screen } from '@testing-library/react-native'

import { buildRecord } from '../../../dev/scenarios.js'
import { MAX_BACKUP_BYTES } from '../../../domain/backup/backupFile.js'
import { entitlementRecord } from '../../../state/records/entitlementRecord.js'
import { plansRecord } from '../../../state/records/plansRecord.js'
import { progressRecord } from '../../../state/records/progressRecord.js'
import backupFile from '../../fixtures/backup-format-1.json'
import { pressControl, renderApp } from '../../support/renderApp.js'

const BACKUP_TEXT = JSON.stringify(backupFile)
const CURRENT_XP = 900

function renderSettings(options) {
  const records = [buildRecord(progressRecord, { xp: CURRENT_XP })]
  return renderApp({ path: 'settings', records, backupFileText: BACKUP_TEXT, ...options })
}

const getSavedXp = (app) => app.getSavedData(progressRecord).xp

test('an export has a dated name and holds no entitlement', async () => {
  const app = await renderSettings({ isPro: true })
  const shareFile = jest.spyOn(app.services.backupFiles, 'shareFile')

  await pressControl('Export a backup')

  const [fileName, text] = shareFile.mock.lastCall
  expect(fileName).toBe('space-guide-backup-2027-01-10.json')
  expect(JSON.parse(text).records.progress.data.xp).toBe(CURRENT_XP)
  expect(text).not.toMatch(/isPro|pro_yearly/)
})

test('an export is refused while the device cannot read a record', async () => {
  const app = await renderSettings()
  jest.spyOn(app.services.storage, 'getItem').mockRejectedValue(new Error('Simulated read failure'))
  await app.restartApp('settings')
  await pressControl('Continue')

  await pressControl('Export a backup')

  expect(screen.getByText(/the backup would be incomplete/)).toBeOnTheScreen()
})

test('an import shows a summary and changes nothing when cancelled', async () => {
  const app = await renderSettings()

  await pressControl('Import a backup')
  expect(screen.getByLabelText('XP: 900 now, 80 in the backup')).toBeOnTheScreen()
  await pressControl('Cancel')

  expect(getSavedXp(app)).toBe(CURRENT_XP)
})

test('a confirmed import replaces the data and schedules its reminder', async () => {
  const app = await renderSettings()

  await pressControl('Import a backup')
  await pressControl('Replace my data')

  expect(screen.getByText('Your backup is imported.')).toBeOnTheScreen()
  expect(getSavedXp(app)).toBe(80)
  expect(app.getSavedData(plansRecord)).toHaveLength(1)
  expect(app.services.reminders.daily.time).toBe('20:30')
})

test('an import whose write fails is reported and changes nothing', async () => {
  const app = await renderSettings()
  await pressControl('Import a backup')

  app.services.storage.isFailing = true
  await pressControl('Replace my data')

  expect(screen.getByText(/couldn’t save the backup/)).toBeOnTheScreen()
  expect(getSavedXp(app)).toBe(CURRENT_XP)
})

test.each([
  [/isn’t a Space Guide backup/, '{"name":"other-app"}'],
  [/damaged or incomplete/, BACKUP_TEXT.slice(0, 500)],
  [/newer version/, JSON.stringify({ ...backupFile, formatVersion: 2 })],
  [/over 4 MB/, BACKUP_TEXT.padEnd(MAX_BACKUP_BYTES + 1)],
])('a refused file shows %s and changes nothing', async (expectedMessage, backupFileText) => {
  const app = await renderSettings({ backupFileText })

  await pressControl('Import a backup')

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen()
  expect(getSavedXp(app)).toBe(CURRENT_XP)
})

test('erasing asks first', async () => {
  const app = await renderSettings()

  await pressControl('Erase my data')
  await pressControl('Cancel')

  expect(getSavedXp(app)).toBe(CURRENT_XP)
})

test('erasing resets the data and the reminder, and keeps Pro', async () => {
  const app = await renderSettings({ isPro: true, settings: { reminderTime: '19:00' } })

  await pressControl('Erase my data')
  await pressControl('Erase everything')

  expect(app.getSavedData(progressRecord)).toEqual(progressRecord.defaultData)
  expect(app.services.reminders.daily).toBeNull()
  expect(app.getSavedData(entitlementRecord).isPro).toBe(true)
})
