import { type ReactNode, useState } from 'react'
import { buildCsvFile, type CsvSubject } from '@/core/services/csv.service'
import { ActionRow } from '@/shared/components/controls/ActionRow'
import { RowGroup } from '@/shared/components/layout/RowGroup'
import { AppSheet } from '@/shared/components/sheet/AppSheet'
import { HintText } from '@/shared/components/text/HintText'
import { useFileExport } from '@/shared/hooks/useFileExport'
import { useFilePicker } from '@/shared/hooks/useFilePicker'
import { useFormatter } from '@/shared/providers/FormatterProvider'
import { useAppStore } from '@/shared/store/stores'

const EXPORT_TEXTS = {
  items: { title: 'Export items', message: 'One row for each item, with its current figures.' },
  history: { title: 'Export monthly history', message: 'One row for each item and month.' },
}

export function SpreadsheetRow(): ReactNode {
  const { decimalSeparator } = useFormatter()
  const hasItems = useAppStore((state) => state.data.items.length > 0)
  const pickFile = useFilePicker()
  const exportFile = useFileExport()
  const [isSheetOpen, setIsSheetOpen] = useState(false)

  function importCsv(): void {
    setIsSheetOpen(false)
    void pickFile('csv')
  }

  function exportCsv(subject: CsvSubject): void {
    setIsSheetOpen(false)
    void exportFile({
      ...EXPORT_TEXTS[subject],
      buildFile: (context) => buildCsvFile(context, subject, decimalSeparator),
    })
  }

  return (
    <>
      <ActionRow icon="table" label="Spreadsheet (CSV)" onPress={() => setIsSheetOpen(true)} />
      {isSheetOpen && (
        <AppSheet title="Spreadsheet (CSV)" onClose={() => setIsSheetOpen(false)}>
          <RowGroup>
            <ActionRow icon="import" label="Import items" onPress={importCsv} />
            {hasItems && (
              <ActionRow
                icon="export-variant"
                label={EXPORT_TEXTS.items.title}
                onPress={() => exportCsv('items')}
              />
            )}
            {hasItems && (
              <ActionRow
                icon="calendar-export"
                label={EXPORT_TEXTS.history.title}
                onPress={() => exportCsv('history')}
              />
            )}
          </RowGroup>
          <HintText>
            Import a list with a name and a price column, or an export from Wallos or Homebox. It
            adds items and replaces none. For a complete copy of your data, export a backup.
          </HintText>
        </AppSheet>
      )}
    </>
  )
}
