import type { Result } from '../domain/common/result'
import { NOT_CSV_MESSAGE } from '../domain/csv/csv.table'
import { BYTES_PER_MEGABYTE, MAX_FILE_MEGABYTES } from '../domain/data/data.limits'
import type { ExportFile, PickedFile } from '../domain/device/fileSystem.types'
import { toFileTimestamp } from '../domain/month/month'
import type { ServiceContext } from './service.context'

export type ImportKind = 'backup' | 'csv'
export type ExportDestination = 'shareSheet' | 'directory'
export type ExportOutcome = 'saved' | 'cancelled' | 'opened' | 'unavailable'

export interface ImportFile {
  kind: ImportKind
  name: string
  content: Result<string>
}

const SPREADSHEET_NAME_PATTERN = /\.(csv|tsv|txt|xls[xm]?|ods|numbers)$/i

const ENCODING_MESSAGES = { backup: 'It is not a text file in UTF-8', csv: NOT_CSV_MESSAGE }

/** Includes the time, because iOS rejects a file name that the picked directory already holds. */
export function buildExportName(
  { clock }: ServiceContext,
  subject: string,
  extension: string,
): string {
  return `wellused-${subject}-${toFileTimestamp(clock.getCurrentTime())}.${extension}`
}

export async function exportFile(
  { fileSystem }: ServiceContext,
  file: ExportFile,
  destination: ExportDestination,
): Promise<ExportOutcome> {
  if (destination === 'directory') return fileSystem.saveToPickedDirectory(file)

  await fileSystem.writeCacheFile('exports', file)
  return fileSystem.shareCacheFile('exports', file)
}

/** Resolves to `null` when the user cancels. Without `expectedKind`, the file's name decides. */
export async function pickImportFile(
  { fileSystem }: ServiceContext,
  expectedKind?: ImportKind,
): Promise<ImportFile | null> {
  const file = await fileSystem.pickFile()
  if (!file) return null

  const kind = expectedKind ?? (SPREADSHEET_NAME_PATTERN.test(file.name) ? 'csv' : 'backup')
  try {
    return { kind, name: file.name, content: await readText(file, kind) }
  } finally {
    file.deleteCopy()
  }
}

async function readText(file: PickedFile, kind: ImportKind): Promise<Result<string>> {
  const maxMegabytes = MAX_FILE_MEGABYTES[kind]
  if (file.sizeBytes > maxMegabytes * BYTES_PER_MEGABYTE) {
    return { success: false, error: `The file is larger than the limit of ${maxMegabytes} MB` }
  }

  const bytes = await file.readBytes()
  try {
    return { success: true, data: new TextDecoder('utf-8', { fatal: true }).decode(bytes) }
  } catch {
    return { success: false, error: ENCODING_MESSAGES[kind] }
  }
}
