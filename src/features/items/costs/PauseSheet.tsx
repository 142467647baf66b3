import { zodResolver } from '@hookform/resolvers/zod'
import type { ReactNode } from 'react'
import { Controller, useForm } from 'react-hook-form'
import { createPauseFormSchema } from '@/core/domain/billing/billing.form'
import { isChargeMonth } from '@/core/domain/billing/billing.lifecycle'
import { addPause, type Pause, removePause } from '@/core/domain/billing/billing.pause'
import { findNextChargeMonth } from '@/core/domain/billing/billing.periods'
import { toFieldProps } from '@/shared/components/form/field.props'
import { MonthField } from '@/shared/components/form/MonthField'
import { FormSheet } from '@/shared/components/sheet/FormSheet'
import { HintText } from '@/shared/components/text/HintText'
import type { ItemSheetProps } from '../components/itemSheet.props'
import { useSaveItemEdit } from '../hooks/useSaveItemEdit'

interface PauseSheetProps extends ItemSheetProps {
  /** The pause to edit. Without it, the sheet adds a pause. */
  pause?: Pause
}

export function PauseSheet({ summary, pause, onClose }: PauseSheetProps): ReactNode {
  const { currentMonth } = summary
  const savePatch = useSaveItemEdit(summary, onClose)
  const removalPatch = pause && removePause(summary.item, pause)
  const item = { ...summary.item, ...removalPatch }
  const { control, handleSubmit, formState } = useForm({
    defaultValues: pause ?? {
      month: findNextChargeMonth(item, currentMonth) ?? currentMonth,
      resumeMonth: null,
    },
    resolver: zodResolver(createPauseFormSchema(item)),
  })

  return (
    <FormSheet
      title={pause ? 'Edit pause' : 'Pause'}
      isDirty={formState.isDirty}
      onSubmit={handleSubmit((values) => savePatch(addPause(item, values)))}
      onDelete={removalPatch ? () => savePatch(removalPatch) : undefined}
      onClose={onClose}
    >
      <HintText>
        Paused months cost nothing, need no review and keep your streak. A price change also ends a
        pause.
      </HintText>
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
    </FormSheet>
  )
}
