import { type ReactNode, useState } from 'react'
import { CSV_FIELD_LABELS, CSV_FIELDS, type CsvField } from '@/core/domain/csv/csv.columns'
import { ChipRow } from '@/shared/components/controls/ChipRow'
import { PillChip } from '@/shared/components/controls/PillChip'
import { FieldRow } from '@/shared/components/form/FieldRow'
import { OptionSheet } from '@/shared/components/sheet/OptionSheet'
import type { CsvPreview } from '../hooks/useCsvPreview'

const REQUIRED_FIELDS: readonly CsvField[] = ['name', 'price']
const MAX_LISTED_COLUMN_COUNT = 200

export function ColumnFields({
  preview: { table, options, updateOptions },
}: {
  preview: CsvPreview
}): ReactNode {
  const { columns, dateOrders } = options
  const [editedField, setEditedField] = useState<CsvField | null>(null)
  const [showsAllFields, setShowsAllFields] = useState(false)
  const visibleFields = CSV_FIELDS.filter(
    (field) => showsAllFields || columns[field] !== undefined || REQUIRED_FIELDS.includes(field),
  )

  function getColumnName(columnIndex: number | undefined): string {
    if (columnIndex === undefined) return 'None'
    return table.headers[columnIndex] || `Column ${columnIndex + 1}`
  }

  function matchColumn(field: CsvField, columnIndex: number | undefined): void {
    updateOptions({
      columns: { ...columns, [field]: columnIndex },
      dateOrders: { ...dateOrders, [field]: undefined },
    })
  }

  return (
    <FieldRow label="Columns">
      <ChipRow>
        {visibleFields.map((field) => (
          <PillChip
            key={field}
            label={`${CSV_FIELD_LABELS[field]}: ${getColumnName(columns[field])}`}
            trailingIcon="chevron-down"
            onPress={() => setEditedField(field)}
          />
        ))}
        {visibleFields.length < CSV_FIELDS.length && (
          <PillChip icon="plus" label="More" onPress={() => setShowsAllFields(true)} />
        )}
      </ChipRow>
      {editedField && (
        <OptionSheet
          title={CSV_FIELD_LABELS[editedField]}
          hint="Choose the column of your file that holds it."
          options={[
            { value: undefined, label: getColumnName(undefined) },
            ...table.headers.slice(0, MAX_LISTED_COLUMN_COUNT).map((_, columnIndex) => ({
              value: columnIndex,
              label: getColumnName(columnIndex),
              detail: table.rows.find(({ cells }) => cells[columnIndex])?.cells[columnIndex],
            })),
          ]}
          value={columns[editedField]}
          onChange={(columnIndex) => matchColumn(editedField, columnIndex)}
          onClose={() => setEditedField(null)}
        />
      )}
    </FieldRow>
  )
}
