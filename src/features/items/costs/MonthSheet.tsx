import { type ReactNode, useState } from 'react'
import type { ItemPatch } from '@/core/domain/item/item.schema'
import type { Month } from '@/core/domain/month/month'
import { MonthField } from '@/shared/components/form/MonthField'
import { FormSheet } from '@/shared/components/sheet/FormSheet'
import { HintText } from '@/shared/components/text/HintText'
import type { ItemSheetProps } from '../components/itemSheet.props'
import { useSaveItemEdit } from '../hooks/useSaveItemEdit'

interface MonthSheetProps extends ItemSheetProps {
  title: string
  explanation: string
  label: string
  submitLabel: string
  defaultMonth: Month
  findError: (month: Month) => string | null
  buildPatch: (month: Month) => ItemPatch
}

/** An item action whose only input is a month. */
export function MonthSheet({
  summary,
  explanation,
  label,
  defaultMonth,
  findError,
  buildPatch,
  ...sheetProps
}: MonthSheetProps): ReactNode {
  const savePatch = useSaveItemEdit(summary, sheetProps.onClose)
  const [month, setMonth] = useState(defaultMonth)
  const [error, setError] = useState<string | null>(null)

  function changeMonth(newMonth: Month): void {
    setMonth(newMonth)
    setError(findError(newMonth))
  }

  async function saveMonth(): Promise<void> {
    const monthError = findError(month)
    setError(monthError)
    if (monthError === null) await savePatch(buildPatch(month))
  }

  return (
    <FormSheet {...sheetProps} isDirty={false} onSubmit={saveMonth}>
      <HintText>{explanation}</HintText>
      <MonthField label={label} value={month} onChange={changeMonth} error={error ?? undefined} />
    </FormSheet>
  )
}
