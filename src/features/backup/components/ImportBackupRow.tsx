import type { ReactNode } from 'react'
import { ActionRow } from '@/shared/components/controls/ActionRow'
import { useFilePicker } from '@/shared/hooks/useFilePicker'
import { useBackupRestore } from '../hooks/useBackupRestore'

export function ImportBackupRow(): ReactNode {
  const pickFile = useFilePicker(useBackupRestore('import'))
  return <ActionRow icon="import" label="Import backup" onPress={() => pickFile('backup')} />
}
