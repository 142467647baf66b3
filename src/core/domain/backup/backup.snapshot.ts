const SNAPSHOT_REASONS = ['daily', 'import', 'restore'] as const

export type SnapshotReason = (typeof SNAPSHOT_REASONS)[number]

/** A backup file in the cache. Its name holds these fields, so listing needs to read no file. */
export interface BackupSnapshot {
  /** Orders the snapshots, also after the clock has moved backwards. */
  sequenceNumber: number
  createdAt: Date
  reason: SnapshotReason
  itemCount: number
}

const FILE_NAME_PATTERN = /^(\d+)_(\d+)_([a-z]+)_(\d+)\.json$/

export function getSnapshotFileName({
  sequenceNumber,
  createdAt,
  reason,
  itemCount,
}: BackupSnapshot): string {
  return `${sequenceNumber}_${createdAt.getTime()}_${reason}_${itemCount}.json`
}

export function parseSnapshotFileName(fileName: string): BackupSnapshot | null {
  const [, sequenceNumber, time, reasonText, itemCount] = FILE_NAME_PATTERN.exec(fileName) ?? []
  const reason = SNAPSHOT_REASONS.find((candidate) => candidate === reasonText)
  if (!reason) return null
  return {
    sequenceNumber: Number(sequenceNumber),
    createdAt: new Date(Number(time)),
    reason,
    itemCount: Number(itemCount),
  }
}
