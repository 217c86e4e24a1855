import { createJournaledStorage } from './journaledStorage.js'
import {
  getStorageKey,
  NewerVersionError,
  parseEnvelope,
  serializeRecord,
  STORAGE_KEY_PREFIX,
} from './recordFormat.js'

const COPY_KEY_PREFIX = `${STORAGE_KEY_PREFIX}unreadable/`

/**
 * Reads everything from `storage` (AsyncStorage) and returns the store through which all state is
 * loaded and saved. A record is parsed at its first use.
 */
export async function openRecordStore(storage) {
  const disk = createJournaledStorage(storage)
  const { textsByKey, failedKeys } = await disk.readAll()
  const entriesByKey = new Map()
  const listeners = new Set()
  let status = { problems: [], hasUnsavedChanges: false }
  let queue = Promise.resolve()

  function enqueueTask(task) {
    const result = queue.then(task)
    queue = result.catch(() => {})
    return result
  }

  function notifyListeners() {
    listeners.forEach((listener) => listener())
  }

  function updateStatus(changes) {
    status = { ...status, ...changes }
    notifyListeners()
  }

  // Queued, because a record is first read while React renders.
  function reportProblem(record, cause) {
    enqueueTask(() => updateStatus({ problems: [...status.problems, { key: record.key, cause }] }))
  }

  function listCopyKeys() {
    return [...textsByKey.keys()].filter((key) => key.startsWith(COPY_KEY_PREFIX))
  }

  function preserveUnreadableText(entry, text, error) {
    const copyKeys = listCopyKeys()
    const keyPrefix = `${COPY_KEY_PREFIX}${entry.record.key}/`
    const hasCopy = copyKeys.some(
      (key) => key.startsWith(keyPrefix) && textsByKey.get(key) === text
    )
    if (hasCopy) return
    entry.pendingCopyKey = keyPrefix + copyKeys.filter((key) => key.startsWith(keyPrefix)).length
    textsByKey.set(entry.pendingCopyKey, text)
    reportProblem(entry.record, error instanceof NewerVersionError ? 'newer' : 'damaged')
    saveChanges()
  }

  function getEntry(record) {
    const key = getStorageKey(record)
    if (entriesByKey.has(key)) return entriesByKey.get(key)
    const { defaultData } = record
    const entry = { record, key, data: defaultData, savedData: defaultData, pendingCopyKey: null }
    entriesByKey.set(key, entry)
    const text = textsByKey.get(key)
    if (failedKeys.has(key)) reportProblem(record, 'inaccessible')
    if (typeof text !== 'string') return entry
    try {
      entry.data = entry.savedData = parseEnvelope(record, JSON.parse(text))
    } catch (error) {
      preserveUnreadableText(entry, text, error)
    }
    return entry
  }

  async function saveCopy(entry) {
    if (!entry.pendingCopyKey) return
    await disk.write(entry.pendingCopyKey, textsByKey.get(entry.pendingCopyKey))
    entry.pendingCopyKey = null
  }

  async function saveEntry(entry) {
    await saveCopy(entry)
    const { record, key, data } = entry
    if (data === entry.savedData) return
    if (failedKeys.has(key)) throw new Error(`"${key}" was not read, so it is not overwritten`)
    await disk.write(key, serializeRecord(record, data))
    entry.savedData = data
  }

  /** Resolves to whether everything is saved. What fails stays in memory for the next call. */
  function saveChanges() {
    return enqueueTask(async () => {
      let hasUnsavedChanges = false
      const recordFailure = () => (hasUnsavedChanges = true)
      await disk.applyJournal().catch(recordFailure)
      for (const entry of entriesByKey.values()) await saveEntry(entry).catch(recordFailure)
      if (hasUnsavedChanges !== status.hasUnsavedChanges) updateStatus({ hasUnsavedChanges })
      return !hasUnsavedChanges
    })
  }

  return {
    saveChanges,
    getData: (record) => getEntry(record).data,
    /** Whether the device failed to read `record`, whose data is then only the default. */
    isInaccessible: (record) => failedKeys.has(getStorageKey(record)),
    /** `{ problems: [{ key, cause }], hasUnsavedChanges }` */
    getStatus: () => status,
    dismissProblems: () => updateStatus({ problems: [] }),

    subscribe(listener) {
      listeners.add(listener)
      return () => listeners.delete(listener)
    },

    /** Applies `getNextData(data)` at once, and resolves like `saveChanges`. */
    updateRecord(record, getNextData) {
      const entry = getEntry(record)
      const nextData = getNextData(entry.data)
      if (nextData !== entry.data) {
        entry.data = nextData
        notifyListeners()
      }
      return saveChanges()
    },

    /** Replaces every `{ record, data }`, even across a crash, or rejects and replaces none. */
    async replaceRecords(replacements) {
      const entries = replacements.map(({ record }) => getEntry(record))
      await enqueueTask(async () => {
        for (const entry of entries) await saveCopy(entry)
        await disk.commit(
          replacements.map(({ record, data }) => [
            getStorageKey(record),
            serializeRecord(record, data),
          ])
        )
        entries.forEach((entry, index) => {
          entry.data = entry.savedData = replacements[index].data
          failedKeys.delete(entry.key)
        })
        notifyListeners()
      })
      await saveChanges()
    },

    removeUnreadableCopies() {
      return enqueueTask(async () => {
        for (const key of listCopyKeys()) {
          await disk.remove(key)
          textsByKey.delete(key)
        }
      })
    },
  }
}
