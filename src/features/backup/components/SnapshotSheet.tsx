import type { ReactNode } from 'react'
import type { BackupSnapshot, SnapshotReason } from '@/core/domain/backup/backup.snapshot'
import { readSnapshot } from '@/core/services/snapshot.service'
import { ActionRow } from '@/shared/components/controls/ActionRow'
import { RowGroup } from '@/shared/components/layout/RowGroup'
import { AppSheet } from '@/shared/components/sheet/AppSheet'
import { AppText } from '@/shared/components/text/AppText'
import { HintText } from '@/shared/components/text/HintText'
import { formatCount } from '@/shared/format/phrases'
import { useExclusiveCallback } from '@/shared/hooks/useExclusiveCallback'
import { useRunAction } from '@/shared/hooks/useRunAction'
import { useFormatter } from '@/shared/providers/FormatterProvider'
import { useBackupRestore } from '../hooks/useBackupRestore'

const REASON_SUFFIXES: Record<SnapshotReason, string> = {
  daily: '',
  import: ', before an import',
  restore: ', before a restore',
}

interface SnapshotSheetProps {
  snapshots: readonly BackupSnapshot[]
  onClose: () => void
}

export function SnapshotSheet({ snapshots, onClose }: SnapshotSheetProps): ReactNode {
  const { formatDateTime } = useFormatter()
  const runAction = useRunAction()
  const restoreBackup = useBackupRestore('restore')

  const restoreSnapshot = useExclusiveCallback(async (snapshot: BackupSnapshot) => {
    const text = await runAction(
      (context) => readSnapshot(context, snapshot),
      'Could not read this copy',
    )
    if (text.success && (await restoreBackup(text.data))) onClose()
  })

  return (
    <AppSheet title="Restore an earlier copy" onClose={onClose}>
      {snapshots.length === 0 ? (
        <AppText>There are no earlier copies yet.</AppText>
      ) : (
        <RowGroup>
          {snapshots.map((snapshot) => (
            <ActionRow
              key={snapshot.sequenceNumber}
              icon="history"
              label={formatDateTime(snapshot.createdAt)}
              value={formatCount(snapshot.itemCount, 'item') + REASON_SUFFIXES[snapshot.reason]}
              onPress={() => restoreSnapshot(snapshot)}
            />
          ))}
        </RowGroup>
      )}
      <HintText>
        Wellused keeps the last five copies, made when you leave the app after a change and before
        each import. Your phone may clear them to free up space, so export a backup too.
      </HintText>
    </AppSheet>
  )
}
