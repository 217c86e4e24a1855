import { imageStore } from '../../services/imageStore.js'

const mockFileUris = new Set()
const mockDownload = jest.fn()

jest.mock('expo-file-system', () => {
  class Entry {
    constructor(...parts) {
      this.uri = parts.map((part) => part.uri ?? part).join('/')
    }
  }
  class File extends Entry {
    static async downloadFileAsync(url, file) {
      mockFileUris.add(file.uri)
      await mockDownload(url)
    }
    get exists() {
      return mockFileUris.has(this.uri)
    }
    delete() {
      mockFileUris.delete(this.uri)
    }
    async move(destination) {
      this.delete()
      mockFileUris.add(destination.uri)
    }
  }
  class Directory extends Entry {
    create() {}
    list() {
      return [...mockFileUris].filter((uri) => uri.startsWith(this.uri)).map((uri) => new File(uri))
    }
  }
  return { Directory, File, Paths: { cache: 'file:///cache', document: 'file:///document' } }
})

beforeEach(async () => {
  mockFileUris.clear()
  await imageStore.saveImage('2027-01-09', 'https://images.test/old.jpg')
})

test('saveImage keeps only the newest image', async () => {
  await imageStore.saveImage('2027-01-10', 'https://images.test/new.jpg')
  expect([...mockFileUris]).toEqual(['file:///document/daily-image/2027-01-10.jpg'])
})

test('an interrupted download keeps the previous image and exposes no partial file', async () => {
  mockDownload.mockRejectedValueOnce(new Error('Connection lost'))
  await expect(imageStore.saveImage('2027-01-10', 'https://images.test/new.jpg')).rejects.toThrow()
  expect(imageStore.getImageUri('2027-01-09')).not.toBeNull()
  expect(imageStore.getImageUri('2027-01-10')).toBeNull()
})
