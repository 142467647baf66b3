import type { ItemSummary } from '../item/item.summary'
import { fromMonthIndex, type Month, toMonthIndex } from '../month/month'
import { getReviewState } from './review.queue'

export interface UnreviewedMonth {
  month: Month
  itemCount: number
}

/** Every past month in which an active item is unreviewed, newest first. */
export function listUnreviewedMonths(
  summaries: readonly ItemSummary[],
  currentMonth: Month,
): UnreviewedMonth[] {
  const currentIndex = toMonthIndex(currentMonth)
  const earliestIndex = Math.min(...summaries.map(({ timeline }) => timeline.startIndex))
  const months: UnreviewedMonth[] = []

  for (let monthIndex = currentIndex - 1; monthIndex >= earliestIndex; monthIndex -= 1) {
    const itemCount = summaries.filter(
      (summary) => getReviewState(summary, monthIndex) === 'unreviewed',
    ).length
    if (itemCount > 0) months.push({ month: fromMonthIndex(monthIndex), itemCount })
  }
  return months
}

/** The months in which any item's review is overdue, oldest first. */
export function listOverdueMonths(summaries: readonly ItemSummary[]): Month[] {
  const monthIndexes = new Set(summaries.flatMap((summary) => summary.overdueIndexes))
  return [...monthIndexes].map(fromMonthIndex).sort()
}
