import { type ReactNode, useState } from 'react'
import type { PlannedItem, SkippedRow } from '@/core/domain/csv/csv.plan'
import { NoticeCard } from '@/shared/components/feedback/NoticeCard'
import { ChoiceField } from '@/shared/components/form/ChoiceField'
import { RowList } from '@/shared/components/layout/RowList'
import { HintText } from '@/shared/components/text/HintText'
import { formatCount } from '@/shared/format/phrases'
import type { CsvPreview } from '../hooks/useCsvPreview'
import { ColumnFields } from './ColumnFields'
import { DefaultFields } from './DefaultFields'
import { FormatFields } from './FormatFields'
import { PlannedItemRow, SkippedItemRow } from './PreviewRows'

interface PreviewListProps {
  fileName: string
  preview: CsvPreview
}

export function PreviewList({ fileName, preview }: PreviewListProps): ReactNode {
  const { table, plan, openQuestion } = preview
  const [prefersSkipped, setPrefersSkipped] = useState(false)
  const showsSkipped = prefersSkipped || plan.items.length === 0
  const rows = showsSkipped ? plan.skippedRows : plan.items
  const rowOptions = [
    { value: false, label: `${plan.items.length} to import` },
    { value: true, label: `${plan.skippedRows.length} skipped` },
  ]

  return (
    <RowList<PlannedItem | SkippedRow>
      rows={openQuestion === null ? rows : []}
      getKey={({ rowNumber }) => String(rowNumber)}
      renderRow={(row) =>
        'reason' in row ? <SkippedItemRow row={row} /> : <PlannedItemRow item={row} />
      }
      header={
        <>
          <HintText>
            {fileName} has {formatCount(table.rows.length, 'row')}. Your other items stay as they
            are.
          </HintText>
          {openQuestion !== null && <NoticeCard icon="help-circle-outline" text={openQuestion} />}
          <FormatFields preview={preview} />
          <ColumnFields preview={preview} />
          <DefaultFields preview={preview} />
          {openQuestion === null && (
            <ChoiceField
              label="Rows"
              options={rowOptions}
              value={showsSkipped}
              onChange={setPrefersSkipped}
            />
          )}
        </>
      }
    />
  )
}
