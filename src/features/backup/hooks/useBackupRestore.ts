import { parseBackup } from '@/core/domain/backup/backup.parser'
import type { Backup } from '@/core/domain/backup/backup.schema'
import { restoreBackup } from '@/core/services/backup.service'
import { formatCount } from '@/shared/format/phrases'
import { useConfirm } from '@/shared/hooks/useConfirm'
import { IMPORT_ERROR_TITLES } from '@/shared/hooks/useFilePicker'
import { useSnapshotGuard } from '@/shared/hooks/useSnapshotGuard'
import { useFormatter } from '@/shared/providers/FormatterProvider'
import { useAppStore, useOverlayStore } from '@/shared/store/stores'
import { useReplaceData } from './useReplaceData'

/** Validates a backup's text, asks, keeps a snapshot and replaces all data. Resolves to success. */
export function useBackupRestore(reason: 'import' | 'restore'): (text: string) => Promise<boolean> {
  const { formatDateTime } = useFormatter()
  const storedItemCount = useAppStore(({ status, data }) =>
    status === 'ready' ? data.items.length : null,
  )
  const showDialog = useOverlayStore((state) => state.showDialog)
  const showMessage = useOverlayStore((state) => state.showMessage)
  const confirm = useConfirm()
  const guardWithSnapshot = useSnapshotGuard()
  const replaceData = useReplaceData()

  function confirmReplacement({ exportedAt, items }: Backup): Promise<boolean> {
    const storedText =
      storedItemCount === null ? '' : `, and this phone has ${formatCount(storedItemCount, 'item')}`
    return confirm({
      title: 'Replace all data?',
      message: `The copy from ${formatDateTime(new Date(exportedAt))} has ${formatCount(items.length, 'item')}${storedText}. The copy replaces everything in Wellused, settings included.`,
      confirmLabel: 'Replace',
      isDestructive: true,
    })
  }

  return async (text) => {
    const backup = parseBackup(text)
    if (!backup.success) {
      await showDialog({ title: IMPORT_ERROR_TITLES.backup, message: `${backup.error}.` })
      return false
    }
    if (!(await confirmReplacement(backup.data))) return false
    if (!(await guardWithSnapshot(reason))) return false

    const isRestored = await replaceData((context) => restoreBackup(context, backup.data))
    if (isRestored) showMessage(`${formatCount(backup.data.items.length, 'item')} restored`)
    return isRestored
  }
}
