export const CACHE_DIRECTORIES = ['exports', 'snapshots'] as const

/** A directory in the app's cache, which no cloud backup includes and the phone may clear. */
type CacheDirectory = (typeof CACHE_DIRECTORIES)[number]

export interface TextFile {
  name: string
  text: string
}

export interface ExportFile extends TextFile {
  mimeType: string
}

/** A temporary copy of the file that the user picked. */
export interface PickedFile {
  name: string
  sizeBytes: number
  readBytes: () => Promise<Uint8Array>
  deleteCopy: () => void
}

export interface FileSystem {
  /** The file appears under its name only once it is complete. */
  writeCacheFile: (directory: CacheDirectory, file: TextFile) => Promise<void>
  readCacheFile: (directory: CacheDirectory, name: string) => Promise<string>
  listCacheFiles: (directory: CacheDirectory) => string[]
  deleteCacheFile: (directory: CacheDirectory, name: string) => void
  /** Deletes every cached file that can hold the user's data. */
  clearCache: () => void
  /** `opened` does not mean saved: the share sheet reports success and cancellation alike. */
  shareCacheFile: (directory: CacheDirectory, file: ExportFile) => Promise<'opened' | 'unavailable'>
  saveToPickedDirectory: (file: ExportFile) => Promise<'saved' | 'cancelled'>
  /** Resolves to `null` when the user cancels. */
  pickFile: () => Promise<PickedFile | null>
}
