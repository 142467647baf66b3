import { buildBackupFile, recordExport } from '@/core/services/backup.service'
import { useConfirm } from '@/shared/hooks/useConfirm'
import { useExclusiveCallback } from '@/shared/hooks/useExclusiveCallback'
import { useFileExport } from '@/shared/hooks/useFileExport'
import { useRunAction } from '@/shared/hooks/useRunAction'
import { useOverlayStore } from '@/shared/store/stores'

export function useBackupExport(): () => Promise<void> {
  const showMessage = useOverlayStore((state) => state.showMessage)
  const exportFile = useFileExport()
  const confirm = useConfirm()
  const runAction = useRunAction()

  function confirmSaved(): Promise<boolean> {
    return confirm({
      title: 'Did you save the backup?',
      message: 'Wellused cannot see what happens to a shared file.',
      confirmLabel: 'Yes, it is saved',
      dismissLabel: 'No',
    })
  }

  return useExclusiveCallback(async () => {
    const outcome = await exportFile({
      title: 'Export backup',
      message:
        'Your data is not part of your phone’s own backup. To move to a new phone you need this file, so keep it somewhere else.',
      buildFile: buildBackupFile,
    })
    const isSaved = outcome === 'saved' || (outcome === 'opened' && (await confirmSaved()))
    if (isSaved && (await runAction(recordExport)).success) showMessage('Backup saved')
  })
}
