import { findNextChargeMonth } from '../billing/billing.periods'
import { type Month, type MonthIndex, toMonthIndex } from '../month/month'
import { findMonthRangeError, getEndMonth, type ItemFields } from './item.schema'

export type OwnershipStatus = 'current' | 'paused' | 'ending' | 'ended' | 'sold' | 'retired'

/** An item owns the months from its start to its end, except the paused ones. */
export function isMonthOwned(item: ItemFields, month: Month): boolean {
  return findMonthRangeError(item, month) === null && !isMonthPaused(item, month)
}

/** The current month, or the item's end month if that is earlier. */
export function getLatestMonth(item: ItemFields, currentMonth: Month): Month {
  const endMonth = getEndMonth(item)
  return endMonth !== null && endMonth < currentMonth ? endMonth : currentMonth
}

/** The month up to which costs count. The start month counts even if the clock is set before it. */
export function getCostIndex(item: ItemFields, currentMonth: Month): MonthIndex {
  return Math.max(toMonthIndex(currentMonth), toMonthIndex(item.startDate))
}

/** An `ending` subscription has had its last charge, but is reviewed through its end month. */
export function getOwnershipStatus(item: ItemFields, currentMonth: Month): OwnershipStatus {
  if (item.disposal) return item.disposal.kind
  if (getLatestMonth(item, currentMonth) < currentMonth) return 'ended'
  if (isMonthPaused(item, currentMonth)) return 'paused'

  const isEnding = item.endDate !== null && findNextChargeMonth(item, currentMonth) === null
  return isEnding ? 'ending' : 'current'
}

function isMonthPaused(item: ItemFields, month: Month): boolean {
  return item.billingChanges.findLast((change) => change.month <= month)?.kind === 'pause'
}
