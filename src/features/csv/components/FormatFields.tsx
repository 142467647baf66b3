import type { ReactNode } from 'react'
import { CSV_FIELD_LABELS } from '@/core/domain/csv/csv.columns'
import { NoticeCard } from '@/shared/components/feedback/NoticeCard'
import { ChoiceField } from '@/shared/components/form/ChoiceField'
import { formatList } from '@/shared/format/phrases'
import type { CsvPreview } from '../hooks/useCsvPreview'

const DATE_ORDER_OPTIONS = [
  { value: 'dayFirst', label: '03/04 is 3 April' },
  { value: 'monthFirst', label: '03/04 is March 4' },
] as const

const SEPARATOR_OPTIONS = [
  { value: '.', label: '1,200.00' },
  { value: ',', label: '1.200,00' },
]

/** Asks about the formats that the file's own cells leave open. */
export function FormatFields({
  preview: { options, plan, updateOptions },
}: {
  preview: CsvPreview
}): ReactNode {
  return (
    <>
      {plan.formats.ambiguousDateFields.map((field) => (
        <ChoiceField
          key={field}
          label={`${CSV_FIELD_LABELS[field]}: day or month first?`}
          options={DATE_ORDER_OPTIONS}
          value={options.dateOrders[field]}
          onChange={(order) =>
            updateOptions({ dateOrders: { ...options.dateOrders, [field]: order } })
          }
        />
      ))}
      {plan.formats.hasAmbiguousAmounts && (
        <ChoiceField
          label="Amounts are written like"
          options={SEPARATOR_OPTIONS}
          value={options.decimalSeparator}
          onChange={(decimalSeparator) => updateOptions({ decimalSeparator })}
        />
      )}
      {plan.formats.priceCurrencyMarks.length > 1 && (
        <NoticeCard
          icon="alert-outline"
          text={`The prices are in ${formatList(plan.formats.priceCurrencyMarks)}. They are imported as written, not converted.`}
        />
      )}
    </>
  )
}
