import type { ReactNode } from 'react'
import { EraseDataRow } from '@/features/backup/components/EraseDataRow'
import { ExportBackupRow } from '@/features/backup/components/ExportBackupRow'
import { ImportBackupRow } from '@/features/backup/components/ImportBackupRow'
import { RestoreSnapshotRow } from '@/features/backup/components/RestoreSnapshotRow'
import { SpreadsheetRow } from '@/features/csv/components/SpreadsheetRow'
import { SettingsScreen } from '@/features/settings/SettingsScreen'

export default function SettingsRoute(): ReactNode {
  return (
    <SettingsScreen>
      <ExportBackupRow />
      <ImportBackupRow />
      <SpreadsheetRow />
      <RestoreSnapshotRow />
      <EraseDataRow />
    </SettingsScreen>
  )
}
