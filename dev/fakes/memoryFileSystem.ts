import type { FileSystem } from '@/core/domain/device/fileSystem.types'

/** A cache in memory, on a device whose pickers are cancelled and which has no share sheet. */
export function createMemoryFileSystem(): FileSystem {
  const directories = { exports: new Map<string, string>(), snapshots: new Map<string, string>() }

  return {
    writeCacheFile(directory, { name, text }) {
      directories[directory].set(name, text)
      return Promise.resolve()
    },
    readCacheFile(directory, name) {
      const text = directories[directory].get(name)
      if (text === undefined) {
        return Promise.reject(new Error(`File ${directory}/${name} does not exist`))
      }
      return Promise.resolve(text)
    },
    listCacheFiles: (directory) => [...directories[directory].keys()],
    deleteCacheFile(directory, name) {
      directories[directory].delete(name)
    },
    clearCache() {
      for (const files of Object.values(directories)) files.clear()
    },
    shareCacheFile: () => Promise.resolve('unavailable'),
    saveToPickedDirectory: () => Promise.resolve('cancelled'),
    pickFile: () => Promise.resolve(null),
  }
}
