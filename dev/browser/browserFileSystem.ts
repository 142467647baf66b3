import type { ExportFile, FileSystem, PickedFile } from '@/core/domain/device/fileSystem.types'
import { createMemoryFileSystem } from '../fakes/memoryFileSystem'

/** Sharing and saving become downloads. The cache is in memory, so a reload clears it. */
export function createBrowserFileSystem(): FileSystem {
  return {
    ...createMemoryFileSystem(),
    shareCacheFile(_directory, file) {
      downloadFile(file)
      return Promise.resolve('opened')
    },
    saveToPickedDirectory(file) {
      downloadFile(file)
      return Promise.resolve('saved')
    },
    pickFile,
  }
}

function downloadFile({ name, mimeType, text }: ExportFile): void {
  const link = document.createElement('a')
  link.href = URL.createObjectURL(new Blob([text], { type: mimeType }))
  link.download = name
  link.click()
  URL.revokeObjectURL(link.href)
}

function pickFile(): Promise<PickedFile | null> {
  return new Promise((resolve) => {
    const input = document.createElement('input')
    input.type = 'file'
    input.addEventListener('cancel', () => resolve(null))
    input.addEventListener('change', () => {
      const file = input.files?.[0]
      resolve(file ? toPickedFile(file) : null)
    })
    input.click()
  })
}

function toPickedFile(file: File): PickedFile {
  return {
    name: file.name,
    sizeBytes: file.size,
    readBytes: async () => new Uint8Array(await file.arrayBuffer()),
    deleteCopy: () => undefined,
  }
}
