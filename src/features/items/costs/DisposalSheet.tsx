import { zodResolver } from '@hookform/resolvers/zod'
import type { ReactNode } from 'react'
import { Controller, useForm, useWatch } from 'react-hook-form'
import { createDisposalFormSchema } from '@/core/domain/item/disposal.form'
import { SegmentedChoice } from '@/shared/components/controls/SegmentedChoice'
import { AmountField } from '@/shared/components/form/AmountField'
import { toFieldProps } from '@/shared/components/form/field.props'
import { MonthField } from '@/shared/components/form/MonthField'
import { FormSheet } from '@/shared/components/sheet/FormSheet'
import { HintText } from '@/shared/components/text/HintText'
import { useFormatter } from '@/shared/providers/FormatterProvider'
import type { ItemSheetProps } from '../components/itemSheet.props'
import { useSaveItemEdit } from '../hooks/useSaveItemEdit'

const KIND_OPTIONS = [
  { value: 'sold', label: 'Sold' },
  { value: 'retired', label: 'Gone' },
] as const

export function DisposalSheet({ summary, onClose }: ItemSheetProps): ReactNode {
  const { item, currentMonth } = summary
  const { disposal } = item
  const { decimalSeparator, formatAmountInput } = useFormatter()
  const savePatch = useSaveItemEdit(summary, onClose)
  const { control, handleSubmit, formState } = useForm({
    defaultValues: {
      kind: disposal?.kind ?? 'sold',
      month: disposal?.month ?? currentMonth,
      proceedsMinor: disposal?.kind === 'sold' ? formatAmountInput(disposal.proceedsMinor) : '',
    },
    resolver: zodResolver(createDisposalFormSchema(item, currentMonth, decimalSeparator)),
  })
  const isSold = useWatch({ control, name: 'kind' }) === 'sold'

  return (
    <FormSheet
      title="Sold or gone"
      isDirty={formState.isDirty}
      onSubmit={handleSubmit((values) => savePatch({ disposal: values }))}
      onClose={onClose}
    >
      <Controller
        control={control}
        name="kind"
        render={(field) => <SegmentedChoice options={KIND_OPTIONS} {...toFieldProps(field)} />}
      />
      <HintText>
        {isSold ? 'What you got back is taken off its cost.' : 'Worn out, lost or given away.'} It
        leaves Review after its last month and stays in Statistics.
      </HintText>
      {isSold && (
        <Controller
          control={control}
          name="proceedsMinor"
          render={(field) => <AmountField label="Sold for" {...toFieldProps(field)} />}
        />
      )}
      <Controller
        control={control}
        name="month"
        render={(field) => <MonthField label="Last month" {...toFieldProps(field)} />}
      />
    </FormSheet>
  )
}
