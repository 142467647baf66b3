import type { ReactNode } from 'react'
import { Controller, useWatch } from 'react-hook-form'
import { toNewItemFields } from '@/core/domain/item/item.form'
import { calculateItemMetrics } from '@/core/domain/item/item.metrics'
import { getMonthOfDate } from '@/core/domain/month/month'
import { listPastUsage } from '@/core/domain/review/review.backfill'
import { toFieldProps } from '@/shared/components/form/field.props'
import { useAppStore } from '@/shared/store/stores'
import { UsagePatternField } from '../../components/UsagePatternField'
import { UsagePreview } from '../../components/UsagePreview'
import { type ItemControlProps, useItemFormSchema } from '../hooks/useItemForm'

// Valid values for the fields that do not affect the cost, so that the preview need not wait for them.
const COST_NEUTRAL_VALUES = { name: 'Preview', targetMonthlyMinor: '1', note: '' }

export function PastUsageField({ control }: ItemControlProps): ReactNode {
  const currentMonth = useAppStore((state) => state.currentMonth)
  const [startDate, pattern] = useWatch({ control, name: ['startDate', 'usagePattern'] })
  if (getMonthOfDate(startDate) >= currentMonth) return null

  return (
    <>
      <Controller
        control={control}
        name="usagePattern"
        render={(field) => (
          <UsagePatternField label="Used so far (optional)" isOptional {...toFieldProps(field)} />
        )}
      />
      {pattern.mode !== 'none' && <PastUsagePreview control={control} />}
    </>
  )
}

function PastUsagePreview({ control }: ItemControlProps): ReactNode {
  const currentMonth = useAppStore((state) => state.currentMonth)
  const values = useWatch({ control })
  const output = useItemFormSchema().safeParse({ ...values, ...COST_NEUTRAL_VALUES }).data
  if (!output) return null

  const fields = toNewItemFields(output)
  const usage = listPastUsage(fields, output.usagePattern, currentMonth)
  return <UsagePreview metrics={calculateItemMetrics(fields, usage, currentMonth)} />
}
