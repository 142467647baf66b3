import { getDocumentAsync } from 'expo-document-picker'
import { Directory, File, Paths } from 'expo-file-system'
import { isAvailableAsync, shareAsync } from 'expo-sharing'
import { CACHE_DIRECTORIES, type FileSystem } from '@/core/domain/device/fileSystem.types'

const PARTIAL_FILE_NAME = '.partial'
const PICKER_CACHE_DIRECTORY = 'DocumentPicker'
// Android and iOS respectively.
const CANCELLATION_CODES: unknown[] = ['ERR_PICKER_CANCELLED', 'ERR_FILE_PICKING_CANCELLED']

async function pickDirectory(): Promise<Directory | null> {
  try {
    return await Directory.pickDirectoryAsync()
  } catch (error) {
    const hasCode = typeof error === 'object' && error !== null && 'code' in error
    if (hasCode && CANCELLATION_CODES.includes(error.code)) return null
    throw error
  }
}

export const deviceFileSystem: FileSystem = {
  async writeCacheFile(directory, { name, text }) {
    // `write` is not atomic, so the file gets its name by a move once it is complete.
    const partialFile = new File(Paths.cache, directory, PARTIAL_FILE_NAME)
    partialFile.create({ intermediates: true, overwrite: true })
    partialFile.write(text)
    await partialFile.move(new File(Paths.cache, directory, name), { overwrite: true })
  },

  readCacheFile: (directory, name) => new File(Paths.cache, directory, name).text(),

  listCacheFiles(directoryName) {
    const directory = new Directory(Paths.cache, directoryName)
    const names = directory.exists ? directory.list().map((entry) => entry.name) : []
    return names.filter((name) => name !== PARTIAL_FILE_NAME)
  },

  deleteCacheFile: (directory, name) => new File(Paths.cache, directory, name).delete(),

  clearCache() {
    for (const directoryName of [...CACHE_DIRECTORIES, PICKER_CACHE_DIRECTORY]) {
      const directory = new Directory(Paths.cache, directoryName)
      if (directory.exists) directory.delete()
    }
  },

  async shareCacheFile(directory, { name, mimeType }) {
    if (!(await isAvailableAsync())) return 'unavailable'
    await shareAsync(new File(Paths.cache, directory, name).uri, { mimeType })
    return 'opened'
  },

  async saveToPickedDirectory({ name, mimeType, text }) {
    const directory = await pickDirectory()
    if (!directory) return 'cancelled'
    directory.createFile(name, mimeType).write(text)
    return 'saved'
  },

  async pickFile() {
    // Any type, because Android can report JSON and CSV as application/octet-stream.
    const asset = (await getDocumentAsync({ type: '*/*' })).assets?.[0]
    if (!asset) return null

    // `asset.size` can be null, whereas the size of the cached copy is always known.
    const copy = new File(asset.uri)
    return {
      name: asset.name,
      sizeBytes: copy.size,
      readBytes: () => copy.bytes(),
      deleteCopy: () => copy.delete(),
    }
  },
}
