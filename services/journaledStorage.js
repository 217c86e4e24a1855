// Adds all-or-nothing writes of several keys to AsyncStorage, whose multiSet is not atomic on iOS.
// The caller serializes calls.
import { STORAGE_KEY_PREFIX } from './recordFormat.js'

const JOURNAL_KEY = `${STORAGE_KEY_PREFIX}journal`

function parseJournal(text) {
  try {
    return Object.entries(JSON.parse(text)).filter(([, value]) => typeof value === 'string')
  } catch {
    // Each write is atomic, so a malformed journal is not a partly applied one.
    return []
  }
}

export function createJournaledStorage(storage) {
  let journalEntries = null

  // Runs before every other write, which a replayed journal would otherwise undo.
  async function applyJournal() {
    if (!journalEntries) return
    for (const [key, text] of journalEntries) await storage.setItem(key, text)
    await storage.removeItem(JOURNAL_KEY)
    journalEntries = null
  }

  return {
    applyJournal,

    /** Returns the text of each key, and the keys that the device failed to read. */
    async readAll() {
      const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(STORAGE_KEY_PREFIX))
      const results = await Promise.allSettled(keys.map((key) => storage.getItem(key)))
      const textsByKey = new Map(keys.map((key, index) => [key, results[index].value]))
      const failedKeys = new Set(keys.filter((_, index) => results[index].status === 'rejected'))
      if (failedKeys.has(JOURNAL_KEY)) throw new Error(`Failed to read "${JOURNAL_KEY}"`)
      if (textsByKey.has(JOURNAL_KEY)) journalEntries = parseJournal(textsByKey.get(JOURNAL_KEY))
      for (const [key, text] of journalEntries ?? []) {
        textsByKey.set(key, text)
        failedKeys.delete(key)
      }
      return { textsByKey, failedKeys }
    },

    async write(key, text) {
      await applyJournal()
      await storage.setItem(key, text)
    },

    async remove(key) {
      await applyJournal()
      await storage.removeItem(key)
    },

    /** Once this resolves, every `[key, text]` of `entries` survives a restart. */
    async commit(entries) {
      await applyJournal()
      await storage.setItem(JOURNAL_KEY, JSON.stringify(Object.fromEntries(entries)))
      journalEntries = entries
    },
  }
}
