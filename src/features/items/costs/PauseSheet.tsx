import { zodResolver } from '@hookform/resolvers/zod'
import type { ReactNode } from 'react'
import { Controller, useForm } from 'react-hook-form'
import { removeHistoryEntry } from '@/core/domain/billing/billing.changes'
import { createPauseFormSchema } from '@/core/domain/billing/billing.form'
import { isChargeMonth, pauseSubscription } from '@/core/domain/billing/billing.lifecycle'
import { findNextChargeMonth } from '@/core/domain/billing/billing.periods'
import type { Month } from '@/core/domain/month/month'
import { toFieldProps } from '@/shared/components/form/field.props'
import { MonthField } from '@/shared/components/form/MonthField'
import { FormSheet } from '@/shared/components/sheet/FormSheet'
import { HintText } from '@/shared/components/text/HintText'
import type { ItemSheetProps } from '../components/itemSheet.props'
import { useSaveItemEdit } from '../hooks/useSaveItemEdit'

interface PauseSheetProps extends ItemSheetProps {
  /** The month of the pause to edit. Without it, the sheet adds a pause. */
  pauseMonth?: Month
}

export function PauseSheet({ summary, pauseMonth, onClose }: PauseSheetProps): ReactNode {
  const { currentMonth } = summary
  const savePatch = useSaveItemEdit(summary, onClose)
  const removalPatch =
    pauseMonth === undefined ? null : removeHistoryEntry(summary.item, pauseMonth)
  const item = { ...summary.item, ...removalPatch }
  const { control, handleSubmit, formState } = useForm({
    defaultValues: {
      month: pauseMonth ?? findNextChargeMonth(item, currentMonth) ?? currentMonth,
      resumeMonth: null,
    },
    resolver: zodResolver(createPauseFormSchema(item)),
  })

  return (
    <FormSheet
      title={removalPatch ? 'Edit pause' : 'Pause'}
      isDirty={formState.isDirty}
      onSubmit={handleSubmit(({ month, resumeMonth }) =>
        savePatch(pauseSubscription(item, month, resumeMonth)),
      )}
      onDelete={removalPatch ? () => savePatch(removalPatch) : undefined}
      onClose={onClose}
    >
      <HintText>Paused months cost nothing, need no review and keep your streak.</HintText>
      <Controller
        control={control}
        name="month"
        render={(field) => (
          <MonthField
            label="Paused from"
            isMonthEnabled={(month) => isChargeMonth(item, month)}
            {...toFieldProps(field)}
          />
        )}
      />
      {!removalPatch && (
        <Controller
          control={control}
          name="resumeMonth"
          render={(field) => (
            <MonthField
              label="Resumes in (optional)"
              placeholder="Not decided"
              onClear={() => field.field.onChange(null)}
              {...toFieldProps(field)}
            />
          )}
        />
      )}
    </FormSheet>
  )
}
