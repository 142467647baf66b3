import { zodResolver } from '@hookform/resolvers/zod'
import type { ReactNode } from 'react'
import { Controller, useForm } from 'react-hook-form'
import {
  canRemovePrice,
  editBillingEvents,
  findNewChangeError,
} from '@/core/domain/billing/billing.changes'
import { createPriceFormSchema, type PriceValues } from '@/core/domain/billing/billing.form'
import { getStartMonth, type PriceChange } from '@/core/domain/item/item.schema'
import { AmountField } from '@/shared/components/form/AmountField'
import { toFieldProps } from '@/shared/components/form/field.props'
import { MonthField } from '@/shared/components/form/MonthField'
import { FormSheet } from '@/shared/components/sheet/FormSheet'
import { useFormatter } from '@/shared/providers/FormatterProvider'
import { IntervalField } from '../components/IntervalField'
import type { ItemSheetProps } from '../components/itemSheet.props'
import { useSaveItemEdit } from '../hooks/useSaveItemEdit'

interface PriceSheetProps extends ItemSheetProps {
  entry: PriceChange
}

/** Edits one price of the history. The first price has no month of its own: it follows the start. */
export function PriceSheet({ summary, entry, onClose }: PriceSheetProps): ReactNode {
  const { decimalSeparator, formatAmountInput } = useFormatter()
  const savePatch = useSaveItemEdit(summary, onClose)
  const isFirstPrice = entry.month === getStartMonth(summary.item)
  const removePrice = (): Promise<void> =>
    savePatch(editBillingEvents(summary.item, [], [entry.month]))
  const schema = createPriceFormSchema(decimalSeparator, (month) =>
    month === entry.month ? null : findNewChangeError(summary.item, month),
  )
  const { control, handleSubmit, formState } = useForm({
    defaultValues: {
      priceMinor: formatAmountInput(entry.priceMinor),
      intervalMonths: String(entry.intervalMonths),
      month: entry.month,
    },
    resolver: zodResolver(schema),
  })

  function savePrice(price: PriceValues): Promise<void> {
    return savePatch(editBillingEvents(summary.item, [{ kind: 'price', ...price }], [entry.month]))
  }

  return (
    <FormSheet
      title={isFirstPrice ? 'Edit first price' : 'Edit price change'}
      isDirty={formState.isDirty}
      onSubmit={handleSubmit(savePrice)}
      onDelete={canRemovePrice(summary.item, entry.month) ? removePrice : undefined}
      onClose={onClose}
    >
      <Controller
        control={control}
        name="priceMinor"
        render={(field) => <AmountField label="Fee" {...toFieldProps(field)} />}
      />
      <Controller
        control={control}
        name="intervalMonths"
        render={(field) => <IntervalField {...toFieldProps(field)} />}
      />
      {!isFirstPrice && (
        <Controller
          control={control}
          name="month"
          render={(field) => <MonthField label="From" {...toFieldProps(field)} />}
        />
      )}
    </FormSheet>
  )
}
