import {
  type BillingChange,
  findBillingChangeError,
  type ItemFields,
  type ItemPatch,
} from '../item/item.schema'
import { type Month, toMonthIndex } from '../month/month'
import {
  arePlansEqual,
  type BillingPlan,
  getBillingPlan,
  listBillingHistory,
} from './billing.periods'

export function addBillingChanges(item: ItemFields, changes: readonly BillingChange[]): ItemPatch {
  const billingChanges = [...item.billingChanges, ...changes].sort(
    (first, second) => toMonthIndex(first.month) - toMonthIndex(second.month),
  )
  return { billingChanges }
}

/** Returns the field error for a new billing change in `month`. */
export function findNewChangeError(item: ItemFields, month: Month): string | null {
  const previousChange = item.billingChanges.findLast((change) => change.month <= month)
  return findBillingChangeError(item, month, previousChange?.month)
}

/**
 * Removes the history entry of `month`. Returns `null` for the initial price unless a price change
 * follows it directly, which then applies from the start.
 */
export function removeHistoryEntry(item: ItemFields, month: Month): ItemPatch | null {
  return toBillingPatch(listBillingHistory(item).filter((entry) => entry.month !== month))
}

/** Replaces the plan in force in `month`, also where it only continues before or after a pause. */
export function correctPlan(item: ItemFields, month: Month, plan: BillingPlan): ItemPatch {
  const history = listBillingHistory(item)
  const wrongPlan = getBillingPlan(item, month)
  const otherPrices = history.filter(
    (entry) => entry.kind === 'price' && !arePlansEqual(entry, wrongPlan),
  )
  const earlierPrice = otherPrices.findLast((entry) => entry.month < month)
  const laterPrice = otherPrices.find((entry) => entry.month > month)

  const correctedHistory = history.map((entry) => {
    const isInRange =
      (!earlierPrice || entry.month > earlierPrice.month) &&
      (!laterPrice || entry.month < laterPrice.month)
    return entry.kind === 'price' && isInRange ? { ...entry, ...plan } : entry
  })
  return { ...toBillingPatch(correctedHistory) }
}

function toBillingPatch([
  firstEntry,
  ...billingChanges
]: readonly BillingChange[]): ItemPatch | null {
  if (firstEntry?.kind !== 'price') return null
  return {
    priceMinor: firstEntry.priceMinor,
    billingIntervalMonths: firstEntry.intervalMonths,
    billingChanges,
  }
}
