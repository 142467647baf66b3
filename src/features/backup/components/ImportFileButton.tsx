import type { ReactNode } from 'react'
import { TextButton } from '@/shared/components/controls/TextButton'
import { useFilePicker } from '@/shared/hooks/useFilePicker'
import { useBackupRestore } from '../hooks/useBackupRestore'

export function ImportFileButton(): ReactNode {
  const pickFile = useFilePicker(useBackupRestore('import'))
  return <TextButton label="Import a backup or spreadsheet" onPress={pickFile} />
}
