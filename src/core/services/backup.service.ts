import { serializeBackup, toAppData } from '../domain/backup/backup.mapper'
import type { Backup } from '../domain/backup/backup.schema'
import type { ExportFile } from '../domain/device/fileSystem.types'
import { buildExportName } from './file.service'
import { getTimestamp, type ServiceContext } from './service.context'
import { updateSettings } from './settings.service'
import { pruneSnapshots } from './snapshot.service'
import { writeInitialData } from './startup.service'

const JSON_MIME_TYPE = 'application/json'

export function buildBackupFile(context: ServiceContext): ExportFile {
  const data = context.repository.exportAll()
  const exportedAt = getTimestamp(context)
  // For whoever imports this file, it is the last export.
  const settings = { ...data.settings, lastExportedAt: exportedAt }
  return {
    name: buildExportName(context, 'backup', 'json'),
    mimeType: JSON_MIME_TYPE,
    text: serializeBackup({ ...data, settings }, exportedAt),
  }
}

/** The stored values as they are, for data that does not open. It is not an importable backup. */
export async function buildRawDataFile(context: ServiceContext): Promise<ExportFile> {
  return {
    name: buildExportName(context, 'raw-data', 'json'),
    mimeType: JSON_MIME_TYPE,
    text: JSON.stringify(await context.repository.readRawValues(), null, 2),
  }
}

export function recordExport(context: ServiceContext): Promise<void> {
  return updateSettings(context, { lastExportedAt: getTimestamp(context) })
}

export async function restoreBackup(context: ServiceContext, backup: Backup): Promise<void> {
  await context.repository.replaceAll(toAppData(backup))
  pruneSnapshots(context)
}

/** Returns to a first launch, and deletes the snapshots and cached exports. */
export async function eraseAllData(context: ServiceContext): Promise<void> {
  await writeInitialData(context)
  context.fileSystem.clearCache()
}
