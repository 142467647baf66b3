import { router } from 'expo-router'
import { type ReactNode, useMemo } from 'react'
import type { Month } from '@/core/domain/month/month'
import { listUnreviewedMonths } from '@/core/domain/review/review.backlog'
import { StatusView } from '@/shared/components/feedback/StatusView'
import { RowList } from '@/shared/components/layout/RowList'
import { ScreenHeader } from '@/shared/components/layout/ScreenHeader'
import { ScreenLayout } from '@/shared/components/layout/ScreenLayout'
import { ValueRow } from '@/shared/components/layout/ValueRow'
import { HintText } from '@/shared/components/text/HintText'
import { formatCount } from '@/shared/format/phrases'
import { useFormatter } from '@/shared/providers/FormatterProvider'
import { useAppStore, useReviewSessionStore } from '@/shared/store/stores'

export function PreviousMonthsScreen(): ReactNode {
  const { formatMonth } = useFormatter()
  const summaries = useAppStore((state) => state.summaries)
  const currentMonth = useAppStore((state) => state.currentMonth)
  const setScope = useReviewSessionStore((state) => state.setScope)
  const months = useMemo(
    () => listUnreviewedMonths(summaries, currentMonth),
    [summaries, currentMonth],
  )

  function reviewMonth(month: Month): void {
    setScope({ kind: 'month', month })
    router.dismissTo('/review')
  }

  return (
    <ScreenLayout header={<ScreenHeader title="Previous months" leading="back" />}>
      {months.length === 0 ? (
        <StatusView
          icon="calendar-check-outline"
          title="Nothing left to review"
          message="Every item has an answer for every previous month."
        />
      ) : (
        <RowList
          rows={months}
          getKey={({ month }) => month}
          header={
            <HintText>
              To answer many months of one item at once, open it and choose “Fill in months”.
            </HintText>
          }
          renderRow={({ month, itemCount }) => (
            <ValueRow
              label={formatMonth(month)}
              value={`${formatCount(itemCount, 'item')} left`}
              onPress={() => reviewMonth(month)}
            />
          )}
        />
      )}
    </ScreenLayout>
  )
}
