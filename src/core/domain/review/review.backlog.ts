import type { ItemSummary } from '../item/item.summary'
import { listUnreviewedIndexes } from '../item/item.timeline'
import {
  fromMonthIndex,
  getMonthIndexOfTime,
  type Month,
  type MonthIndex,
  toMonthIndex,
} from '../month/month'
import { getReviewState } from './review.queue'

const MAX_OVERDUE_MONTH_COUNT = 12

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

/**
 * The months of the past year in which an item's review was missed, oldest first. Months before
 * the item was added are blank history, not missed.
 */
export function listOverdueMonths(summaries: readonly ItemSummary[], currentMonth: Month): Month[] {
  const currentIndex = toMonthIndex(currentMonth)
  const overdueIndexes = new Set(
    summaries.flatMap((summary) => listOverdueIndexes(summary, currentIndex)),
  )
  return [...overdueIndexes].map(fromMonthIndex).sort()
}

function listOverdueIndexes(
  { item, timeline }: ItemSummary,
  currentIndex: MonthIndex,
): MonthIndex[] {
  const monthIndexes = listUnreviewedIndexes(
    timeline,
    currentIndex - MAX_OVERDUE_MONTH_COUNT,
    currentIndex - 1,
  )
  if (item.archived || monthIndexes.length === 0) return []

  const createdIndex = getMonthIndexOfTime(new Date(item.createdAt))
  return monthIndexes.filter((monthIndex) => monthIndex >= createdIndex)
}
