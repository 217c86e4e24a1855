import fc from 'fast-check'
import { readFileSync } from 'node:fs'
import path from 'node:path'

import { ROME_SETTINGS } from '../../../dev/scenarios.js'
import { simulateLearner } from '../../../dev/simulateLearner.js'
import { assertBackupSize, MAX_BACKUP_BYTES } from '../../../domain/backup/backupFile.js'
import { LANGUAGES } from '../../../domain/learn/taxonomy.js'
import { openRecordStore } from '../../../services/recordStore.js'
import {
  BACKUP_RECORDS,
  mapBackupRecords,
  parseBackup,
  serializeBackup,
} from '../../../state/records/backupRecords.js'
import { NIGHT_MODES, settingsRecord } from '../../../state/records/settingsRecord.js'
import { createMemoryStorage } from '../../support/createMemoryStorage.js'
import { buildPlan } from '../../../dev/buildPlan.js'

const TIME_MS = Date.parse('2027-01-10T12:00:00Z')
const FIXTURE_TEXT = readFileSync(path.resolve('test/fixtures/backup-format-1.json'), 'utf8')
const DEFAULT_DATA = mapBackupRecords(({ defaultData }) => defaultData)

const textArbitrary = fc.string({ unit: 'binary', maxLength: 50 }).map((text) => text.trim())
const planArbitrary = fc
  .record({
    id: fc.uuid(),
    site: textArbitrary.filter(Boolean),
    notes: textArbitrary,
    lat: fc.integer({ min: -9000, max: 9000 }).map((hundredths) => hundredths / 100),
  })
  .map(buildPlan)
const dataArbitrary = fc
  .record({
    daysAgo: fc.subarray([40, 9, 8, 7, 3, 2, 1, 0]),
    readCount: fc.nat(40),
    isPro: fc.boolean(),
    plans: fc.array(planArbitrary, { maxLength: 5 }),
    location: fc.constantFrom({}, ROME_SETTINGS),
    preferences: fc.record({
      language: fc.constantFrom(null, ...LANGUAGES),
      nightMode: fc.constantFrom(...NIGHT_MODES),
      reminderTime: fc.constantFrom(null, '00:00', '19:30'),
    }),
  })
  .map(({ plans, location, preferences, ...learner }) => ({
    ...simulateLearner({ ...learner, timeMs: TIME_MS, timeZone: 'Europe/Rome' }),
    plans,
    settings: { ...settingsRecord.defaultData, ...location, ...preferences },
  }))

async function importText(storage, text) {
  const { dataByKey } = parseBackup(text)
  const store = await openRecordStore(storage)
  await store.replaceRecords(
    BACKUP_RECORDS.map((record) => ({ record, data: dataByKey[record.key] }))
  )
}

async function readDataAfterRestart(storage) {
  return mapBackupRecords((await openRecordStore(storage)).getData)
}

function editFixture(editFile) {
  const file = JSON.parse(FIXTURE_TEXT)
  editFile(file)
  return JSON.stringify(file)
}

function expectRefusal(text, code) {
  expect(() => parseBackup(text)).toThrow(expect.objectContaining({ code }))
}

test('an export imported on a fresh install reproduces the state', async () => {
  const property = fc.asyncProperty(dataArbitrary, async (dataByKey) => {
    const storage = createMemoryStorage()

    await importText(storage, serializeBackup(dataByKey, TIME_MS))

    expect(await readDataAfterRestart(storage)).toEqual(dataByKey)
  })
  await fc.assert(property, { seed: 8, numRuns: 40 })
})

test('a file of format 1 still imports', () => {
  expect(parseBackup(FIXTURE_TEXT)).toMatchObject({
    exportedAt: '2027-01-09T20:00:00.000Z',
    dataByKey: {
      progress: { xp: 80, streak: 2 },
      plans: [{ site: 'Campo Felice', notes: 'Thermos ☕\nRed torch' }],
      settings: { reminderTime: '20:30', timeZone: 'Europe/Rome' },
    },
  })
})

test.each([0, 1, 2, 3, 4, 5])(
  'an import killed after %i writes is all or nothing',
  async (writeCount) => {
    const storage = createMemoryStorage()
    const { setItem } = storage
    let remainingCount = writeCount
    storage.setItem = (key, text) => {
      storage.isFailing = remainingCount-- <= 0
      return setItem(key, text)
    }

    const isImported = await importText(storage, FIXTURE_TEXT).then(
      () => true,
      () => false
    )

    expect(await readDataAfterRestart(createMemoryStorage(storage.textsByKey))).toEqual(
      isImported ? parseBackup(FIXTURE_TEXT).dataByKey : DEFAULT_DATA
    )
  }
)

test.each([
  ['a byte order mark', `\uFEFF${FIXTURE_TEXT}`],
  ['CRLF line endings', FIXTURE_TEXT.replaceAll('\n', '\r\n')],
  ['minified JSON', editFixture(() => {})],
  ['an added entitlement', editFixture(({ records }) => (records.entitlement = { isPro: true }))],
])('%s does not change the result', (_, text) => {
  expect(parseBackup(text)).toEqual(parseBackup(FIXTURE_TEXT))
})

test.each(['', 'Shopping list', 'null', '[]', '{"name":"other-app"}'])(
  'the text %j is refused as notBackup',
  (text) => expectRefusal(text, 'notBackup')
)

test.each([
  ['a truncated file', FIXTURE_TEXT.slice(0, 2000)],
  ['a missing record', editFixture(({ records }) => delete records.plans)],
  ['negative XP', editFixture(({ records }) => (records.progress.data.xp = -5))],
  ['a latitude of 91', editFixture(({ records }) => (records.plans.data[0].lat = 91))],
  ['a text formatVersion', editFixture((file) => (file.formatVersion = 'two'))],
])('%s is refused as damaged', (_, text) => expectRefusal(text, 'damaged'))

test.each([
  ['formatVersion', editFixture((file) => Object.assign(file, { formatVersion: 99, records: 0 }))],
  ['record version', editFixture(({ records }) => (records.settings.version = 99))],
])('a higher %s is refused as newer', (_, text) => expectRefusal(text, 'newer'))

test('data that Android could not read back is refused as tooMuchData', () => {
  const text = editFixture(({ records }) => (records.progress.data.lastSeen['x'.repeat(2e6)] = 1))

  expectRefusal(text, 'tooMuchData')
})

test('assertBackupSize accepts MAX_BACKUP_BYTES and refuses one byte more', () => {
  expect(() => assertBackupSize(MAX_BACKUP_BYTES)).not.toThrow()
  expect(() => assertBackupSize(MAX_BACKUP_BYTES + 1)).toThrow('exceeds')
})
