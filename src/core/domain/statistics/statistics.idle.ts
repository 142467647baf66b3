import type { Item } from '../item/item.schema'
import type { ItemSummary } from '../item/item.summary'
import { findLastUsedIndex, listTrailingUnusedIndexes } from '../item/item.timeline'
import { fromMonthIndex, type Month } from '../month/month'

const MIN_IDLE_MONTH_COUNT = 6

export interface IdlePurchase {
  item: Item
  /** `null` if it was never used. */
  lastUsedMonth: Month | null
  totalPaidMinor: number
}

/** The purchases that are still owned and whose last six or more reviews are unused, dearest first. */
export function listIdlePurchases(summaries: readonly ItemSummary[]): IdlePurchase[] {
  return summaries
    .filter(isIdlePurchase)
    .map(({ item, timeline, metrics }) => {
      const lastUsedIndex = findLastUsedIndex(timeline)
      const lastUsedMonth = lastUsedIndex === null ? null : fromMonthIndex(lastUsedIndex)
      return { item, lastUsedMonth, totalPaidMinor: metrics.totalPaidMinor }
    })
    .sort((first, second) => second.totalPaidMinor - first.totalPaidMinor)
}

function isIdlePurchase({ item, timeline }: ItemSummary): boolean {
  if (item.type !== 'purchase' || item.disposal) return false
  return listTrailingUnusedIndexes(timeline).length >= MIN_IDLE_MONTH_COUNT
}
