// storage-format-1.json is what version 1.0.0 stored. Every later version must open it whole.
import { screen } from '@testing-library/react-native'

import { getStorageKey, parseEnvelope } from '../../services/recordFormat.js'
import { alertsRecord } from '../../state/records/alertsRecord.js'
import { BACKUP_RECORDS } from '../../state/records/backupRecords.js'
import { dailyImagesRecord } from '../../state/records/dailyImagesRecord.js'
import { entitlementRecord } from '../../state/records/entitlementRecord.js'
import { feedsRecord } from '../../state/records/feedsRecord.js'
import envelopesByKey from '../fixtures/storage-format-1.json'
import { openTab, pressControl, renderApp } from '../support/renderApp.js'

const RECORDS = [...BACKUP_RECORDS, alertsRecord, entitlementRecord, feedsRecord, dailyImagesRecord]
const RECORD_CASES = RECORDS.map((record) => [record.key, record])

const getEnvelope = (record) => envelopesByKey[getStorageKey(record)]

function renderWithFixture(damagedRecord) {
  const records = RECORDS.map((record) => {
    const text = JSON.stringify(getEnvelope(record))
    return { record, text: record === damagedRecord ? text.slice(0, -10) : text }
  })
  return renderApp({ records, isOnline: false })
}

test.each(RECORD_CASES)('the %s record of format 1 loses no field', (_, record) => {
  expect(parseEnvelope(record, getEnvelope(record))).toMatchObject(getEnvelope(record).data)
})

test('the app shows the progress and the plan of format 1', async () => {
  await renderWithFixture()

  expect(screen.getByText('80 XP · 420 to Explorer')).toBeOnTheScreen()
  expect(screen.getByText('10 Jan · 2 of 5 answered')).toBeOnTheScreen()
  await openTab('Tonight')
  await pressControl(/^Sessions/)
  expect(screen.getByText('Campo Felice')).toBeOnTheScreen()
})

test.each(RECORD_CASES)(
  'with %s damaged, the app says so and keeps the rest',
  async (_, damagedRecord) => {
    const app = await renderWithFixture(damagedRecord)

    expect(screen.getByText(/the saved data is damaged/)).toBeOnTheScreen()
    await pressControl('Continue')
    expect(screen.getByText('Daily challenge')).toBeOnTheScreen()
    for (const record of RECORDS.filter((candidate) => candidate !== damagedRecord)) {
      expect(app.getSavedData(record)).toMatchObject(getEnvelope(record).data)
    }
  }
)
