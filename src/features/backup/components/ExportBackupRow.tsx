import type { ReactNode } from 'react'
import { toLocalDate } from '@/core/domain/month/month'
import { ActionRow } from '@/shared/components/controls/ActionRow'
import { useFormatter } from '@/shared/providers/FormatterProvider'
import { useAppStore } from '@/shared/store/stores'
import { useBackupExport } from '../hooks/useBackupExport'

export function ExportBackupRow(): ReactNode {
  const { formatDate } = useFormatter()
  const exportedAt = useAppStore((state) => state.data.settings.lastExportedAt)
  const exportBackup = useBackupExport()
  const status =
    exportedAt === null ? 'None yet' : `Last on ${formatDate(toLocalDate(new Date(exportedAt)))}`

  return (
    <ActionRow icon="export-variant" label="Export backup" value={status} onPress={exportBackup} />
  )
}
