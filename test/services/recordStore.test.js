import { z } from 'zod'

import { getStorageKey, serializeRecord } from '../../services/recordFormat.js'
import { openRecordStore } from '../../services/recordStore.js'
import { createMemoryStorage } from '../support/createMemoryStorage.js'

const createRecord = (key) => ({ key, version: 1, schema: z.number(), defaultData: 0 })
const FIRST = createRecord('first')
const SECOND = createRecord('second')
const REPLACEMENTS = [
  { record: FIRST, data: 10 },
  { record: SECOND, data: 20 },
]

function createStorage(firstText = serializeRecord(FIRST, 1)) {
  return createMemoryStorage([
    [getStorageKey(FIRST), firstText],
    [getStorageKey(SECOND), serializeRecord(SECOND, 2)],
  ])
}

async function readAfterRestart(storage) {
  const store = await openRecordStore(createMemoryStorage(storage.textsByKey))
  return [store.getData(FIRST), store.getData(SECOND)]
}

function failAfterWrites(storage, writeCount) {
  const { setItem } = storage
  let remainingCount = writeCount
  storage.setItem = async (key, text) => {
    await setItem(key, text)
    if (--remainingCount === 0) storage.isFailing = true
  }
}

test('updates made without waiting are all saved, in order', async () => {
  const storage = createStorage()
  const store = await openRecordStore(storage)

  store.updateRecord(FIRST, (value) => value + 1)
  await store.updateRecord(FIRST, (value) => value * 10)

  expect(await readAfterRestart(storage)).toEqual([20, 2])
})

test('an older version is migrated one step at a time', async () => {
  const migrations = { 1: (value) => value + 1, 2: (value) => value * 10 }
  const store = await openRecordStore(createStorage())

  expect(store.getData({ ...FIRST, version: 3, migrations })).toBe(20)
})

describe.each([
  ['truncated JSON', '{"version":1,"da', 'damaged'],
  ['data of the wrong shape', '{"version":1,"data":"text"}', 'damaged'],
  ['a newer version', '{"version":2,"data":1}', 'newer'],
])('a record with %s', (_, text, cause) => {
  test('is copied before it is overwritten', async () => {
    const storage = createStorage(text)

    await (await openRecordStore(storage)).updateRecord(FIRST, () => 5)

    expect([...storage.textsByKey.values()]).toContain(text)
    expect(await readAfterRestart(storage)).toEqual([5, 2])
  })

  test('is reported at the first launch only', async () => {
    const storage = createStorage(text)
    async function listLaunchProblems() {
      const store = await openRecordStore(storage)
      store.getData(FIRST)
      await store.saveChanges()
      return store.getStatus().problems
    }

    expect(await listLaunchProblems()).toEqual([{ key: 'first', cause }])
    expect(await listLaunchProblems()).toEqual([])
  })
})

test('a record that the device fails to read is never overwritten', async () => {
  const storage = createStorage()
  const getItem = (key) =>
    key === getStorageKey(FIRST) ? Promise.reject(new Error('I/O')) : storage.getItem(key)
  const store = await openRecordStore({ ...storage, getItem })

  expect(await store.updateRecord(FIRST, () => 5)).toBe(false)
  expect(await readAfterRestart(storage)).toEqual([1, 2])
})

test('a failed write is reported, and saved by the next attempt', async () => {
  const storage = createStorage()
  const store = await openRecordStore(storage)
  storage.isFailing = true
  await store.updateRecord(FIRST, () => 5)
  expect(store.getStatus().hasUnsavedChanges).toBe(true)

  storage.isFailing = false
  await store.saveChanges()

  expect(store.getStatus().hasUnsavedChanges).toBe(false)
  expect(await readAfterRestart(storage)).toEqual([5, 2])
})

test('replaceRecords changes nothing when its first write fails', async () => {
  const storage = createStorage()
  const store = await openRecordStore(storage)
  storage.isFailing = true

  await expect(store.replaceRecords(REPLACEMENTS)).rejects.toThrow('Simulated write failure')

  expect(store.getData(FIRST)).toBe(1)
  expect(await readAfterRestart(storage)).toEqual([1, 2])
})

test.each([1, 2, 3])('replaceRecords is whole after a crash at write %i', async (writeCount) => {
  const storage = createStorage()
  const store = await openRecordStore(storage)
  failAfterWrites(storage, writeCount)

  await store.replaceRecords(REPLACEMENTS)

  expect(await readAfterRestart(storage)).toEqual([10, 20])
})

test('an interrupted replacement does not undo a later update', async () => {
  const storage = createStorage()
  const store = await openRecordStore(storage)
  failAfterWrites(storage, 2)
  await store.replaceRecords(REPLACEMENTS)
  storage.isFailing = false

  await store.updateRecord(FIRST, () => 11)

  expect(await readAfterRestart(storage)).toEqual([11, 20])
})
