import { getMonthIndexOfTime, type Month, type MonthIndex, toMonthIndex } from '../month/month'
import type { Item } from './item.schema'
import { listUnreviewedIndexes, type Timeline } from './item.timeline'

const MAX_OVERDUE_MONTH_COUNT = 12

/**
 * The months of the past year in which the item's review was missed. Months before the item was
 * added are blank history, not missed.
 */
export function listOverdueIndexes(
  item: Item,
  timeline: Timeline,
  currentMonth: Month,
): MonthIndex[] {
  if (item.archived) return []

  const currentIndex = toMonthIndex(currentMonth)
  const createdIndex = getMonthIndexOfTime(new Date(item.createdAt))
  const firstIndex = Math.max(createdIndex, currentIndex - MAX_OVERDUE_MONTH_COUNT)
  return listUnreviewedIndexes(timeline, firstIndex, currentIndex - 1)
}
