import { getCostIndex } from '../item/item.ownership'
import type { ItemFields, ItemPatch } from '../item/item.schema'
import { addMonths, fromMonthIndex, getLastDateOfMonth, type Month } from '../month/month'
import { type BillingEvent, editBillingEvents } from './billing.changes'
import { findNextChargeMonth, getLastPaidIndex, listBillingPeriods } from './billing.periods'

export function isChargeMonth(item: ItemFields, month: Month): boolean {
  return findNextChargeMonth(item, addMonths(month, -1)) === month
}

/** The last month that the charges up to `currentMonth` pay for. */
export function getLastPaidMonth(item: ItemFields, currentMonth: Month): Month {
  const monthIndex = getCostIndex(item, currentMonth)
  const period = listBillingPeriods(item).findLast(({ startIndex }) => startIndex <= monthIndex)
  return fromMonthIndex(period ? getLastPaidIndex(period, monthIndex) : monthIndex)
}

export function cancelSubscription(lastMonth: Month): ItemPatch {
  return { endDate: getLastDateOfMonth(lastMonth) }
}

/** Bills again from `month`. The months since `endMonth` become a pause, so they cost nothing. */
export function restartSubscription(item: ItemFields, endMonth: Month, month: Month): ItemPatch {
  const gapMonth = addMonths(endMonth, 1)
  const events: BillingEvent[] = [{ kind: 'resume', month }]
  if (gapMonth < month) events.push({ kind: 'pause', month: gapMonth })
  return { endDate: null, ...editBillingEvents(item, events) }
}
