import { router } from 'expo-router'
import { type ReactNode, useMemo, useState } from 'react'
import { type CsvTable, parseCsvTable } from '@/core/domain/csv/csv.table'
import { assertImportFits, importCsvItems } from '@/core/services/csv.service'
import { AppButton } from '@/shared/components/controls/AppButton'
import { NotFoundScreen } from '@/shared/components/feedback/NotFoundScreen'
import { StatusView } from '@/shared/components/feedback/StatusView'
import { ScreenHeader } from '@/shared/components/layout/ScreenHeader'
import { ScreenLayout } from '@/shared/components/layout/ScreenLayout'
import { formatCount } from '@/shared/format/phrases'
import { useExclusiveCallback } from '@/shared/hooks/useExclusiveCallback'
import { IMPORT_ERROR_TITLES } from '@/shared/hooks/useFilePicker'
import { useRunAction } from '@/shared/hooks/useRunAction'
import { useSnapshotGuard } from '@/shared/hooks/useSnapshotGuard'
import { closeScreen } from '@/shared/navigation'
import { useItemListStore, useOverlayStore, useStores } from '@/shared/store/stores'
import { PreviewList } from './components/PreviewList'
import { useCsvPreview } from './hooks/useCsvPreview'

export function CsvImportScreen(): ReactNode {
  const [{ file }] = useState(useStores().csvImport.getState())
  const table = useMemo(() => file && parseCsvTable(file.text), [file])

  if (!file || !table) {
    return (
      <NotFoundScreen
        title="No spreadsheet chosen"
        message="Choose one in Settings, under Spreadsheet (CSV)."
      />
    )
  }
  if (table.success) return <CsvImportPreview fileName={file.name} table={table.data} />

  return (
    <ScreenLayout>
      <StatusView icon="table-alert" title={IMPORT_ERROR_TITLES.csv} message={`${table.error}.`}>
        <AppButton label="Back" onPress={closeScreen} />
      </StatusView>
    </ScreenLayout>
  )
}

interface CsvImportPreviewProps {
  fileName: string
  table: CsvTable
}

function CsvImportPreview({ fileName, table }: CsvImportPreviewProps): ReactNode {
  const preview = useCsvPreview(table)
  const showMessage = useOverlayStore((state) => state.showMessage)
  const resetFilter = useItemListStore((state) => state.resetFilter)
  const guardWithSnapshot = useSnapshotGuard()
  const runAction = useRunAction()
  const [isImported, setIsImported] = useState(false)
  const { items } = preview.plan
  const itemCountText = formatCount(items.length, 'item')
  const isReady = preview.openQuestion === null

  const importItems = useExclusiveCallback(async () => {
    if (!(await runAction((context) => assertImportFits(context, items))).success) return
    if (!(await guardWithSnapshot('import'))) return
    if (!(await runAction((context) => importCsvItems(context, items))).success) return

    setIsImported(true)
    resetFilter()
    showMessage(`${itemCountText} imported`)
    router.dismissAll()
  })

  return (
    <ScreenLayout
      header={<ScreenHeader title="Import spreadsheet" leading="close" />}
      footer={
        <AppButton
          label={isReady ? `Import ${itemCountText}` : 'Import'}
          disabled={!isReady || items.length === 0 || isImported}
          onPress={importItems}
        />
      }
    >
      <PreviewList fileName={fileName} preview={preview} />
    </ScreenLayout>
  )
}
