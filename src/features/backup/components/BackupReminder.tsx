import type { ReactNode } from 'react'
import { isExportDue } from '@/core/domain/backup/backup.reminder'
import { TextButton } from '@/shared/components/controls/TextButton'
import { NoticeCard } from '@/shared/components/feedback/NoticeCard'
import { useAppStore } from '@/shared/store/stores'
import { useBackupExport } from '../hooks/useBackupExport'

export function BackupReminder(): ReactNode {
  const isDue = useAppStore(({ data, currentDate }) => isExportDue(data, currentDate))
  const exportBackup = useBackupExport()
  if (!isDue) return null

  return (
    <NoticeCard
      icon="shield-alert-outline"
      text="You have no recent backup. A new phone needs one to get your history."
      action={<TextButton label="Export backup" onPress={exportBackup} />}
    />
  )
}
