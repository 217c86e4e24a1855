/** Downloads nothing: a saved image's URI is its URL with the fragment `#saved`. */
export function createFakeImageStore(options) {
  let savedImage = null
  return {
    getImageUri: (date) => (savedImage?.date === date ? `${savedImage.url}#saved` : null),
    async saveImage(date, url) {
      if (!options.get().isOnline) throw new Error(`Simulated download failure for ${url}`)
      savedImage = { date, url }
    },
  }
}
