import { useMemo } from 'react'
import type { ItemSummary } from '@/core/domain/item/item.summary'
import type { Month } from '@/core/domain/month/month'
import { listOverdueMonths } from '@/core/domain/review/review.backlog'
import {
  buildReviewQueue,
  countReviewProgress,
  type ReviewProgress,
} from '@/core/domain/review/review.queue'
import { useFocusedSummaries } from '@/shared/hooks/useFocusedSummaries'
import type { ReviewScope } from '@/shared/store/reviewSession.store'
import { useAppStore, useReviewSessionStore } from '@/shared/store/stores'

export interface ReviewQueue {
  /** The month under review. */
  month: Month
  isCurrentMonth: boolean
  summaries: readonly ItemSummary[]
  queue: readonly ItemSummary[]
  progress: ReviewProgress
  overdueMonths: readonly Month[]
}

export function useReviewQueue(): ReviewQueue {
  const summaries = useFocusedSummaries()
  const currentMonth = useAppStore((state) => state.currentMonth)
  const scope = useReviewSessionStore((state) => state.scope)

  return useMemo(() => {
    const overdueMonths = listOverdueMonths(summaries)
    const month = selectMonth(scope, overdueMonths) ?? currentMonth
    return {
      month,
      isCurrentMonth: month === currentMonth,
      summaries,
      queue: buildReviewQueue(summaries, month),
      progress: countReviewProgress(summaries, month),
      overdueMonths,
    }
  }, [summaries, currentMonth, scope])
}

// Catching up needs no state of its own: a completed month leaves the overdue list.
function selectMonth(scope: ReviewScope, overdueMonths: readonly Month[]): Month | undefined {
  if (scope.kind === 'month') return scope.month
  return scope.kind === 'overdue' ? overdueMonths[0] : undefined
}
