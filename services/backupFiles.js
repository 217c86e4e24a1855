import { getDocumentAsync } from 'expo-document-picker'
import { Directory, File, Paths } from 'expo-file-system'
import { shareAsync } from 'expo-sharing'

// Mail and cloud drives often relabel a JSON file as one of the last two types.
const PICKER_MIME_TYPES = ['application/json', 'text/plain', 'application/octet-stream']

function getExportDirectory() {
  return new Directory(Paths.cache, 'backup')
}

function removeSharedFiles() {
  const directory = getExportDirectory()
  if (directory.exists) directory.delete()
}

export const backupFiles = {
  removeSharedFiles,

  /** The file stays until the next call, because Android apps read it after the sheet closes. */
  async shareFile(fileName, text) {
    removeSharedFiles()
    const file = new File(getExportDirectory(), fileName)
    file.create({ intermediates: true })
    file.write(text)
    await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' })
  },

  /** Null when the user cancels. `assertSize(byteCount)` may throw before the file is read. */
  async pickFileText(assertSize) {
    const { canceled, assets } = await getDocumentAsync({ type: PICKER_MIME_TYPES })
    if (canceled) return null
    // The picker returns a copy in the cache directory.
    const file = new File(assets[0].uri)
    try {
      assertSize(file.size)
      return await file.text()
    } finally {
      file.delete()
    }
  },
}
