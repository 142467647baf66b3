import type { ItemSummary } from '../item/item.summary'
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
 * The months whose review was missed, oldest first: each item's unreviewed months since its last
 * review, within the past year. Months before the item was added are blank history, not missed.
 */
export function listOverdueMonths(summaries: readonly ItemSummary[], currentMonth: Month): Month[] {
  const currentIndex = toMonthIndex(currentMonth)
  const overdueIndexes = new Set(
    summaries.flatMap((summary) => listOverdueIndexes(summary, currentIndex)),
  )
  return [...overdueIndexes].map(fromMonthIndex).sort()
}

function listOverdueIndexes(summary: ItemSummary, currentIndex: MonthIndex): MonthIndex[] {
  const monthIndexes: MonthIndex[] = []
  for (let age = 1; age <= MAX_OVERDUE_MONTH_COUNT; age += 1) {
    const state = getReviewState(summary, currentIndex - age)
    if (state === 'used' || state === 'unused') break
    if (state === 'unreviewed') monthIndexes.push(currentIndex - age)
  }
  if (monthIndexes.length === 0) return monthIndexes

  const createdIndex = getMonthIndexOfTime(new Date(summary.item.createdAt))
  return monthIndexes.filter((monthIndex) => monthIndex >= createdIndex)
}
