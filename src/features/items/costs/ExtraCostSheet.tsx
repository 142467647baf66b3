import { zodResolver } from '@hookform/resolvers/zod'
import type { ReactNode } from 'react'
import { Controller, useForm } from 'react-hook-form'
import { createExtraCostFormSchema, type ExtraCostFields } from '@/core/domain/item/extraCost.form'
import { getLatestMonth } from '@/core/domain/item/item.ownership'
import type { ExtraCost } from '@/core/domain/item/item.schema'
import { AmountField } from '@/shared/components/form/AmountField'
import { toFieldProps } from '@/shared/components/form/field.props'
import { MonthField } from '@/shared/components/form/MonthField'
import { TextField } from '@/shared/components/form/TextField'
import { FormSheet } from '@/shared/components/sheet/FormSheet'
import { useDependencies } from '@/shared/providers/dependencies'
import { useFormatter } from '@/shared/providers/FormatterProvider'
import type { ItemSheetProps } from '../components/itemSheet.props'
import { useSaveItemEdit } from '../hooks/useSaveItemEdit'

interface ExtraCostSheetProps extends ItemSheetProps {
  /** The cost to edit. Without it, the sheet adds a cost. */
  cost?: ExtraCost
}

export function ExtraCostSheet({ summary, cost, onClose }: ExtraCostSheetProps): ReactNode {
  const { item, currentMonth } = summary
  const { generateId } = useDependencies()
  const { decimalSeparator, formatAmountInput } = useFormatter()
  const savePatch = useSaveItemEdit(summary, onClose)
  const otherCosts = item.extraCosts.filter(({ id }) => id !== cost?.id)
  const { control, handleSubmit, formState } = useForm({
    defaultValues: {
      amountMinor: cost ? formatAmountInput(cost.amountMinor) : '',
      label: cost?.label ?? '',
      month: cost?.month ?? getLatestMonth(item, currentMonth),
    },
    resolver: zodResolver(createExtraCostFormSchema(item, decimalSeparator)),
  })

  function saveCost(fields: ExtraCostFields): Promise<void> {
    return savePatch({ extraCosts: [...otherCosts, { id: cost?.id ?? generateId(), ...fields }] })
  }

  return (
    <FormSheet
      title={cost ? 'Edit cost' : 'Add a cost'}
      isDirty={formState.isDirty}
      onSubmit={handleSubmit(saveCost)}
      onDelete={cost && (() => savePatch({ extraCosts: otherCosts }))}
      onClose={onClose}
    >
      <Controller
        control={control}
        name="amountMinor"
        render={(field) => <AmountField label="Amount" {...toFieldProps(field)} />}
      />
      <Controller
        control={control}
        name="label"
        render={(field) => (
          <TextField
            label="What for (optional)"
            placeholder="A repair or a fee"
            {...toFieldProps(field)}
          />
        )}
      />
      <Controller
        control={control}
        name="month"
        render={(field) => <MonthField label="Month" {...toFieldProps(field)} />}
      />
    </FormSheet>
  )
}
