import { getDocumentAsync } from 'expo-document-picker'
import { Directory, File, Paths } from 'expo-file-system'
import { isAvailableAsync, shareAsync } from 'expo-sharing'
import { deviceFileSystem } from '@/infrastructure/device/fileSystem'

// expo-file-system runs on the in-memory native module that it ships for Jest.
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }))
jest.mock('expo-sharing', () => ({ isAvailableAsync: jest.fn(), shareAsync: jest.fn() }))

const file = { name: 'backup.json', mimeType: 'application/json', text: '{"name":"Vélo"}' }

function createPickedCopy() {
  const copy = new File(Paths.cache, 'DocumentPicker', 'copy.json')
  copy.create({ intermediates: true })
  copy.write('12345')
  jest.mocked(getDocumentAsync).mockResolvedValueOnce({
    canceled: false,
    assets: [{ uri: copy.uri, name: 'backup.json', lastModified: 0 }],
  })
  return copy
}

afterEach(() => deviceFileSystem.clearCache())

describe('the cache', () => {
  it('returns the last text written under a name', async () => {
    await deviceFileSystem.writeCacheFile('snapshots', { ...file, text: 'old' })
    await deviceFileSystem.writeCacheFile('snapshots', file)

    expect(await deviceFileSystem.readCacheFile('snapshots', file.name)).toBe(file.text)
  })

  it('does not list a file whose write was interrupted', async () => {
    jest.spyOn(File.prototype, 'write').mockImplementationOnce(() => {
      throw new Error('ENOSPC')
    })

    await expect(deviceFileSystem.writeCacheFile('snapshots', file)).rejects.toThrow('ENOSPC')

    expect(deviceFileSystem.listCacheFiles('snapshots')).toEqual([])
  })

  it('lists no files in a directory that the phone has cleared', () => {
    expect(deviceFileSystem.listCacheFiles('snapshots')).toEqual([])
  })

  it("loses the picker's leftover copies in clearCache", async () => {
    const copy = createPickedCopy()
    await deviceFileSystem.pickFile()

    deviceFileSystem.clearCache()

    expect(copy.exists).toBe(false)
  })
})

describe('shareCacheFile', () => {
  it('hands the cached file to the share sheet', async () => {
    jest.mocked(isAvailableAsync).mockResolvedValueOnce(true)

    await deviceFileSystem.shareCacheFile('exports', file)

    expect(shareAsync).toHaveBeenCalledWith(`${Paths.cache.uri}exports/backup.json`, {
      mimeType: 'application/json',
    })
  })

  it('reports an unavailable share sheet', async () => {
    jest.mocked(isAvailableAsync).mockResolvedValueOnce(false)

    expect(await deviceFileSystem.shareCacheFile('exports', file)).toBe('unavailable')
  })
})

describe('saveToPickedDirectory', () => {
  it('writes the file into the picked directory', async () => {
    jest.spyOn(Directory, 'pickDirectoryAsync').mockResolvedValueOnce(Paths.document)

    await deviceFileSystem.saveToPickedDirectory(file)

    expect(await new File(Paths.document, file.name).text()).toBe(file.text)
  })

  it.each(['ERR_PICKER_CANCELLED', 'ERR_FILE_PICKING_CANCELLED'])(
    'treats %s as a cancellation',
    async (code) => {
      jest
        .spyOn(Directory, 'pickDirectoryAsync')
        .mockRejectedValueOnce(Object.assign(new Error(), { code }))

      expect(await deviceFileSystem.saveToPickedDirectory(file)).toBe('cancelled')
    },
  )

  it('rejects with any other error', async () => {
    jest.spyOn(Directory, 'pickDirectoryAsync').mockRejectedValueOnce(new Error('No activity'))

    await expect(deviceFileSystem.saveToPickedDirectory(file)).rejects.toThrow('No activity')
  })
})

describe('pickFile', () => {
  it('returns the size of the copy when the picker reports none', async () => {
    createPickedCopy()

    expect(await deviceFileSystem.pickFile()).toMatchObject({ name: 'backup.json', sizeBytes: 5 })
  })

  it('returns null when the user cancels', async () => {
    jest.mocked(getDocumentAsync).mockResolvedValueOnce({ canceled: true, assets: null })

    expect(await deviceFileSystem.pickFile()).toBeNull()
  })
})
