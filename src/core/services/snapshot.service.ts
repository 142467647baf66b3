import { serializeBackup } from '../domain/backup/backup.mapper'
import {
  type BackupSnapshot,
  getSnapshotFileName,
  parseSnapshotFileName,
  type SnapshotReason,
} from '../domain/backup/backup.snapshot'
import { toLocalDate } from '../domain/month/month'
import { getCurrentDate, type ServiceContext } from './service.context'

const MAX_SNAPSHOT_COUNT = 5

/** Newest first. */
export function listSnapshots({ fileSystem }: ServiceContext): BackupSnapshot[] {
  return fileSystem
    .listCacheFiles('snapshots')
    .map(parseSnapshotFileName)
    .filter((snapshot) => snapshot !== null)
    .sort((first, second) => second.sequenceNumber - first.sequenceNumber)
}

export function readSnapshot(
  { fileSystem }: ServiceContext,
  snapshot: BackupSnapshot,
): Promise<string> {
  return fileSystem.readCacheFile('snapshots', getSnapshotFileName(snapshot))
}

/** Writes nothing without items. Deletes nothing, so a restore that fails keeps its source. */
export async function createSnapshot(
  context: ServiceContext,
  reason: SnapshotReason,
): Promise<void> {
  const data = context.repository.exportAll()
  if (data.items.length === 0) return

  const createdAt = context.clock.getCurrentTime()
  const sequenceNumber = (listSnapshots(context)[0]?.sequenceNumber ?? 0) + 1
  await context.fileSystem.writeCacheFile('snapshots', {
    name: getSnapshotFileName({ sequenceNumber, createdAt, reason, itemCount: data.items.length }),
    text: serializeBackup(data, createdAt.toISOString()),
  })
}

/** Replaces today's daily snapshot. Those from before an import or a restore are kept. */
export async function saveDailySnapshot(context: ServiceContext): Promise<void> {
  if (context.repository.listItems().length === 0) return

  const supersededSnapshots = listSnapshots(context).filter(
    ({ reason, createdAt }) =>
      reason === 'daily' && toLocalDate(createdAt) === getCurrentDate(context),
  )
  await createSnapshot(context, 'daily')
  deleteSnapshots(context, supersededSnapshots)
  pruneSnapshots(context)
}

export function pruneSnapshots(context: ServiceContext): void {
  try {
    deleteSnapshots(context, listSnapshots(context).slice(MAX_SNAPSHOT_COUNT))
  } catch (error) {
    // The action before this clean-up has been committed, so it must not be reported as failed.
    console.warn('pruneSnapshots failed; the next snapshot retries it', error)
  }
}

function deleteSnapshots(
  { fileSystem }: ServiceContext,
  snapshots: readonly BackupSnapshot[],
): void {
  for (const snapshot of snapshots) {
    fileSystem.deleteCacheFile('snapshots', getSnapshotFileName(snapshot))
  }
}
