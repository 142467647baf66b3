import { zodResolver } from '@hookform/resolvers/zod'
import type { ReactNode } from 'react'
import { Controller, useForm, useWatch } from 'react-hook-form'
import { calculateItemMetrics } from '@/core/domain/item/item.metrics'
import { getLatestMonth } from '@/core/domain/item/item.ownership'
import { getStartMonth } from '@/core/domain/item/item.schema'
import { getMonthState } from '@/core/domain/item/item.timeline'
import { addMonths, type Month, toMonthIndex } from '@/core/domain/month/month'
import {
  type Backfill,
  backfillSchema,
  listBackfillUsage,
  NO_USAGE_PATTERN,
} from '@/core/domain/review/review.backfill'
import { saveReviewBatch, undoReviewChange } from '@/core/services/review.service'
import { SwitchRow } from '@/shared/components/controls/SwitchRow'
import { toFieldProps } from '@/shared/components/form/field.props'
import { MonthField } from '@/shared/components/form/MonthField'
import { FormSheet } from '@/shared/components/sheet/FormSheet'
import { formatCount } from '@/shared/format/phrases'
import { useRunAction } from '@/shared/hooks/useRunAction'
import { useOverlayStore } from '@/shared/store/stores'
import type { ItemSheetProps } from '../../components/itemSheet.props'
import { UsagePatternField } from '../../components/UsagePatternField'
import { UsagePreview } from '../../components/UsagePreview'

export function BackfillSheet({ summary, onClose }: ItemSheetProps): ReactNode {
  const { item, reviews, timeline, currentMonth } = summary
  const runAction = useRunAction()
  const showMessage = useOverlayStore((state) => state.showMessage)
  const firstMonth = getStartMonth(item)
  const { control, handleSubmit, formState } = useForm<Backfill>({
    defaultValues: {
      pattern: { ...NO_USAGE_PATTERN, mode: 'everyMonth' },
      firstMonth,
      lastMonth:
        firstMonth < currentMonth ? getLatestMonth(item, addMonths(currentMonth, -1)) : firstMonth,
      overwritesReviews: false,
    },
    resolver: zodResolver(backfillSchema),
  })
  const usage = useWatch({ control, compute: (backfill) => listBackfillUsage(timeline, backfill) })
  const keptReviews = reviews.filter((review) => !usage.some(({ month }) => month === review.month))
  const monthCountText = formatCount(usage.length, 'month')
  const isInTimeline = (month: Month): boolean =>
    getMonthState(timeline, toMonthIndex(month)) !== null

  async function backfillReviews(): Promise<void> {
    if (usage.length === 0) {
      showMessage('These months already have answers')
      return
    }
    const inputs = usage.map((entry) => ({ itemId: item.id, ...entry }))
    const result = await runAction((context) => saveReviewBatch(context, inputs))
    if (!result.success) return
    onClose()
    showMessage(`${monthCountText} filled in`, {
      label: 'Undo',
      onPress: () => void runAction((context) => undoReviewChange(context, result.data)),
    })
  }

  return (
    <FormSheet
      title="Fill in months"
      submitLabel={`Fill in ${monthCountText}`}
      isDirty={formState.isDirty}
      onSubmit={handleSubmit(backfillReviews)}
      onClose={onClose}
    >
      <Controller
        control={control}
        name="firstMonth"
        render={(field) => (
          <MonthField label="From" isMonthEnabled={isInTimeline} {...toFieldProps(field)} />
        )}
      />
      <Controller
        control={control}
        name="lastMonth"
        render={(field) => (
          <MonthField label="To" isMonthEnabled={isInTimeline} {...toFieldProps(field)} />
        )}
      />
      <Controller
        control={control}
        name="pattern"
        render={(field) => <UsagePatternField label="Used" {...toFieldProps(field)} />}
      />
      {reviews.length > 0 && (
        <Controller
          control={control}
          name="overwritesReviews"
          render={(field) => (
            <SwitchRow label="Also change months already reviewed" {...toFieldProps(field)} />
          )}
        />
      )}
      <UsagePreview
        metrics={calculateItemMetrics(item, [...keptReviews, ...usage], currentMonth)}
      />
    </FormSheet>
  )
}
