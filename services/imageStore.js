// Keeps one daily image as a file. Night mode draws through react-native-svg, which does not share
// expo-image's cache, and the system may clear that cache at any time.
import { Directory, File, Paths } from 'expo-file-system'

// The path of the app's directory changes when iOS updates the app, so no URI is persisted.
function getDirectory() {
  return new Directory(Paths.document, 'daily-image')
}

// The decoders detect the format from the content; iOS only requires an image extension.
function getImageFile(date) {
  return new File(getDirectory(), `${date}.jpg`)
}

export const imageStore = {
  /** Null unless the image of `date` is the saved one. */
  getImageUri(date) {
    const file = getImageFile(date)
    return file.exists ? file.uri : null
  },

  /** Replaces the saved image once the download is complete. */
  async saveImage(date, url) {
    const partialFile = new File(Paths.cache, `daily-image-${date}.partial`)
    await File.downloadFileAsync(url, partialFile, { idempotent: true })
    const directory = getDirectory()
    directory.create({ idempotent: true })
    directory.list().forEach((file) => file.delete())
    await partialFile.move(getImageFile(date))
  },
}
