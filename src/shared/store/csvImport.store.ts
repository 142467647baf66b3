import { createStore, type StoreApi } from 'zustand'
import type { TextFile } from '@/core/domain/device/fileSystem.types'

/** Passes the picked file to the preview screen. It is too large for a route parameter. */
export interface CsvImportState {
  file: TextFile | null
}

export function createCsvImportStore(): StoreApi<CsvImportState> {
  return createStore<CsvImportState>(() => ({ file: null }))
}
