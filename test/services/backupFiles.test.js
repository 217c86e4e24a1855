import { getDocumentAsync } from 'expo-document-picker'
import { File, Paths } from 'expo-file-system'
import { shareAsync } from 'expo-sharing'

import { assertBackupSize, MAX_BACKUP_BYTES } from '../../domain/backup/backupFile.js'
import { backupFiles } from '../../services/backupFiles.js'

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }))
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }))

function createPickedFile(text) {
  const file = new File(Paths.cache, 'picked.json')
  file.create()
  file.write(text)
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ uri: file.uri }] })
  return file
}

test('shareFile shares a file with the given name and text', async () => {
  await backupFiles.shareFile('backup.json', '{"notes":"é"}')

  const file = new File(shareAsync.mock.lastCall[0])
  expect(file.name).toBe('backup.json')
  expect(await file.text()).toBe('{"notes":"é"}')
})

test('removeSharedFiles deletes the exported file', async () => {
  await backupFiles.shareFile('backup.json', '{}')

  backupFiles.removeSharedFiles()

  expect(new File(shareAsync.mock.lastCall[0]).exists).toBe(false)
})

test('pickFileText returns the text and deletes the picker’s copy', async () => {
  const file = createPickedFile('{}')

  expect(await backupFiles.pickFileText(assertBackupSize)).toBe('{}')
  expect(file.exists).toBe(false)
})

test('pickFileText rejects and deletes a file over the size limit', async () => {
  const file = createPickedFile(' '.repeat(MAX_BACKUP_BYTES + 1))

  await expect(backupFiles.pickFileText(assertBackupSize)).rejects.toMatchObject({
    code: 'tooLarge',
  })
  expect(file.exists).toBe(false)
})

test('pickFileText returns null when the user cancels', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null })

  expect(await backupFiles.pickFileText(assertBackupSize)).toBeNull()
})
