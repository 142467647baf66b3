import { type ReactNode, useState } from 'react'
import type { BackupSnapshot } from '@/core/domain/backup/backup.snapshot'
import { listSnapshots } from '@/core/services/snapshot.service'
import { ActionRow } from '@/shared/components/controls/ActionRow'
import { useRunAction } from '@/shared/hooks/useRunAction'
import { SnapshotSheet } from './SnapshotSheet'

export function RestoreSnapshotRow(): ReactNode {
  const runAction = useRunAction()
  const [snapshots, setSnapshots] = useState<BackupSnapshot[] | null>(null)

  async function openSheet(): Promise<void> {
    const result = await runAction(listSnapshots, 'Could not list the copies, try again')
    if (result.success) setSnapshots(result.data)
  }

  return (
    <>
      <ActionRow icon="history" label="Restore an earlier copy" onPress={openSheet} />
      {snapshots && <SnapshotSheet snapshots={snapshots} onClose={() => setSnapshots(null)} />}
    </>
  )
}
