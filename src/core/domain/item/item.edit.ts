import { getBillingPlan } from '../billing/billing.periods'
import { addMonths, type Month } from '../month/month'
import type { MonthReview } from '../review/review.schema'
import { getLatestMonth, isMonthOwned } from './item.ownership'
import { findMonthRangeError, getStartMonth, type Item, type ItemPatch } from './item.schema'

/** The item that an edit produces, and the records that no longer fit it. */
export interface ItemEditPlan {
  item: Item
  droppedReviews: MonthReview[]
  droppedBillingChangeCount: number
  droppedExtraCostCount: number
}

export function planItemEdit(
  storedItem: Item,
  reviews: readonly MonthReview[],
  patch: ItemPatch,
): ItemEditPlan {
  const patchedItem = { ...storedItem, ...patch }
  const item = dropRecordsOutOfRange(clearOtherTypeFields(patchedItem))
  return {
    item,
    droppedReviews: reviews.filter(
      ({ month }) => isMonthOwned(storedItem, month) && !isMonthOwned(item, month),
    ),
    droppedBillingChangeCount: patchedItem.billingChanges.length - item.billingChanges.length,
    droppedExtraCostCount: patchedItem.extraCosts.length - item.extraCosts.length,
  }
}

/** Whether new dates move a billing cycle against its changes, or bill past months after the end. */
export function shiftsCharges(storedItem: Item, item: Item, currentMonth: Month): boolean {
  const movesCycle =
    item.billingChanges.length > 0 && getStartMonth(item) !== getStartMonth(storedItem)
  const gapMonth = addMonths(getLatestMonth(storedItem, currentMonth), 1)
  return movesCycle || (gapMonth < currentMonth && isMonthOwned(item, gapMonth))
}

function clearOtherTypeFields(item: Item): Item {
  if (item.type === 'subscription') return { ...item, disposal: null }
  return { ...item, endDate: null, billingIntervalMonths: 1, billingChanges: [] }
}

function dropRecordsOutOfRange(item: Item): Item {
  const startMonth = getStartMonth(item)
  // When the start moves past price changes, the last of them becomes the initial plan.
  const initialPlan = getBillingPlan(item, startMonth)
  return {
    ...item,
    priceMinor: initialPlan.priceMinor,
    billingIntervalMonths: initialPlan.intervalMonths,
    billingChanges: item.billingChanges.filter(
      ({ month }) => month > startMonth && findMonthRangeError(item, month) === null,
    ),
    extraCosts: item.extraCosts.filter(({ month }) => findMonthRangeError(item, month) === null),
  }
}
