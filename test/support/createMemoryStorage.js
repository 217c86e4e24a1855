/** The part of AsyncStorage that the app uses. While `isFailing` is true, every write rejects. */
export function createMemoryStorage(entries = []) {
  const textsByKey = new Map(entries)

  function assertWritable(key) {
    if (storage.isFailing) throw new Error(`Simulated write failure for "${key}"`)
  }

  const storage = {
    textsByKey,
    isFailing: false,
    getAllKeys: async () => [...textsByKey.keys()],
    getItem: async (key) => textsByKey.get(key) ?? null,
    async setItem(key, text) {
      assertWritable(key)
      textsByKey.set(key, text)
    },
    async removeItem(key) {
      assertWritable(key)
      textsByKey.delete(key)
    },
  }
  return storage
}
