import type { KeyValuePair } from '@/infrastructure/storage/keyValueStore'
import { runNatively, type SimulatedDisk } from './simulatedDisk'

const MAX_INLINE_LENGTH = 1024
const IN_OWN_FILE = null

/**
 * AsyncStorage on iOS: a long value is its own file, and short values are in a manifest that is
 * written last. Memory changes before the disk does, and nothing is rolled back after an error.
 */
export function createIosDisk(): SimulatedDisk {
  const files = new Map<string, string>()
  let persistedManifest = new Map<string, string | typeof IN_OWN_FILE>()

  return {
    openStore(faults) {
      const manifest = new Map(persistedManifest)
      const fileCache = new Map<string, string>()

      function attemptOperation(operation: () => unknown): boolean {
        const isAdmitted = faults.admitOperation()
        if (isAdmitted) operation()
        return isAdmitted
      }

      function deleteFile(key: string): void {
        if (manifest.get(key) === IN_OWN_FILE) attemptOperation(() => files.delete(key))
        fileCache.delete(key)
      }

      function writeEntry([key, value]: KeyValuePair): boolean {
        if (value.length <= MAX_INLINE_LENGTH) {
          deleteFile(key)
          manifest.set(key, value)
          return true
        }
        fileCache.set(key, value)
        return attemptOperation(() => {
          files.set(key, value)
          manifest.set(key, IN_OWN_FILE)
        })
      }

      function readEntry(key: string): [string, string | null] {
        const inlineValue = manifest.get(key)
        if (inlineValue !== IN_OWN_FILE) return [key, inlineValue ?? null]

        const value = fileCache.get(key) ?? (faults.admitOperation() ? files.get(key) : undefined)
        if (value !== undefined) return [key, value]
        manifest.delete(key)
        throw new Error(`Failed to read the file of "${key}"`)
      }

      function writeManifest(): void {
        if (!attemptOperation(() => (persistedManifest = new Map(manifest)))) {
          throw new Error('Failed to write the manifest')
        }
      }

      return {
        getAllKeys: () => runNatively(() => [...manifest.keys()]),
        multiGet: (keys) => runNatively(() => keys.map(readEntry)),
        multiSet: (pairs) =>
          runNatively(() => {
            const results = pairs.map(writeEntry)
            writeManifest()
            if (results.includes(false)) throw new Error('Failed to write a value')
          }),
        multiRemove: (keys) =>
          runNatively(() => {
            for (const key of keys) {
              deleteFile(key)
              manifest.delete(key)
            }
            writeManifest()
          }),
      }
    },
  }
}
