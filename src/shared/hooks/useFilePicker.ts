import { router } from 'expo-router'
import { type ImportFile, type ImportKind, pickImportFile } from '@/core/services/file.service'
import { useDependencies } from '../providers/dependencies'
import { useOverlayStore, useStores } from '../store/stores'
import { useExclusiveCallback } from './useExclusiveCallback'

export const IMPORT_ERROR_TITLES: Record<ImportKind, string> = {
  backup: 'Backup file not recognised',
  csv: 'Could not read this spreadsheet',
}

/** Opens the system's file picker. A spreadsheet goes to its preview, and a backup to `onBackup`. */
export function useFilePicker(
  onBackup?: (text: string) => Promise<unknown>,
): (expectedKind?: ImportKind) => Promise<void> {
  const dependencies = useDependencies()
  const { csvImport } = useStores()
  const showDialog = useOverlayStore((state) => state.showDialog)
  const showMessage = useOverlayStore((state) => state.showMessage)

  async function openFile({ kind, name, content }: ImportFile): Promise<void> {
    if (!content.success) {
      await showDialog({ title: IMPORT_ERROR_TITLES[kind], message: `${content.error}.` })
    } else if (kind === 'backup') {
      await onBackup?.(content.data)
    } else {
      csvImport.setState({ file: { name, text: content.data } })
      router.navigate('/import-spreadsheet')
    }
  }

  return useExclusiveCallback(async (expectedKind) => {
    try {
      const file = await pickImportFile(dependencies, expectedKind)
      if (file) await openFile(file)
    } catch {
      showMessage('Could not open the file, try again')
    }
  })
}
