import type { ItemSummary } from '../item/item.summary'
import { getMonthState, type MonthState, truncateTimeline } from '../item/item.timeline'
import { type Month, type MonthIndex, toMonthIndex } from '../month/month'
import type { ReviewStatus } from './review.schema'

export interface ReviewProgress {
  usedCount: number
  unusedCount: number
  remainingCount: number
  /** The number of items that are active in the month. */
  totalCount: number
}

/** The item's state in a month as Review sees it: an archived item has none. */
export function getReviewState(
  { item, timeline }: ItemSummary,
  monthIndex: MonthIndex,
): MonthState | null {
  return item.archived ? null : getMonthState(timeline, monthIndex)
}

/** The items that are active in `month` and have no review for it. */
export function buildReviewQueue(summaries: readonly ItemSummary[], month: Month): ItemSummary[] {
  const monthIndex = toMonthIndex(month)
  return summaries.filter((summary) => getReviewState(summary, monthIndex) === 'unreviewed')
}

export function countReviewProgress(
  summaries: readonly ItemSummary[],
  month: Month,
): ReviewProgress {
  const monthIndex = toMonthIndex(month)
  let usedCount = 0
  let unusedCount = 0
  let remainingCount = 0
  for (const summary of summaries) {
    const state = getReviewState(summary, monthIndex)
    if (state === 'used') usedCount += 1
    if (state === 'unused') unusedCount += 1
    if (state === 'unreviewed') remainingCount += 1
  }
  return {
    usedCount,
    unusedCount,
    remainingCount,
    totalCount: usedCount + unusedCount + remainingCount,
  }
}

/** Moves `firstItemId` to the front, and `deferredItemIds` to the back in their given order. */
export function orderReviewQueue(
  queue: readonly ItemSummary[],
  firstItemId: string | undefined,
  deferredItemIds: readonly string[],
): readonly ItemSummary[] {
  if (firstItemId === undefined && deferredItemIds.length === 0) return queue

  const selectItem = (itemId?: string): ItemSummary[] =>
    queue.filter(({ item }) => item.id === itemId)
  const lastItemIds = deferredItemIds.filter((itemId) => itemId !== firstItemId)
  return [
    ...selectItem(firstItemId),
    ...queue.filter(({ item }) => item.id !== firstItemId && !lastItemIds.includes(item.id)),
    ...lastItemIds.flatMap((itemId) => selectItem(itemId)),
  ]
}

/** The status of the item's last review before `month`, or `null` if it has none. */
export function findPreviousStatus({ timeline }: ItemSummary, month: Month): ReviewStatus | null {
  const earlierStates = truncateTimeline(timeline, toMonthIndex(month) - 1).states
  return earlierStates.findLast((state) => state === 'used' || state === 'unused') ?? null
}
