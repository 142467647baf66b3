import type { SnapshotReason } from '@/core/domain/backup/backup.snapshot'
import { createSnapshot } from '@/core/services/snapshot.service'
import { useAppStore } from '../store/stores'
import { useConfirm } from './useConfirm'

/** Writes a snapshot before an import or a restore, and resolves to whether it may go ahead. */
export function useSnapshotGuard(): (reason: SnapshotReason) => Promise<boolean> {
  const hasReadableData = useAppStore((state) => state.status === 'ready')
  const runService = useAppStore((state) => state.runService)
  const confirm = useConfirm()

  return async (reason) => {
    if (!hasReadableData) return true
    try {
      await runService((context) => createSnapshot(context, reason))
      return true
    } catch {
      return confirm({
        title: 'Could not keep a copy',
        message:
          'Your phone may be low on space. If you continue, you cannot go back to the data you have now.',
        confirmLabel: 'Continue anyway',
        isDestructive: true,
      })
    }
  }
}
