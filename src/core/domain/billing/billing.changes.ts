import {
  type BillingChange,
  findBillingChangeError,
  getStartMonth,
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

/**
 * An entry of the price history as the user edits it. Storage records the end of a pause as a
 * price; here it has no plan of its own, so it follows the price and the pause before it.
 */
export type BillingEvent = BillingChange | { kind: 'resume'; month: Month }

export function listBillingEvents(item: ItemFields): BillingEvent[] {
  return listBillingHistory(item).map((entry, index, history) => {
    const previous = history[index - 1]
    const isResumption =
      previous?.kind === 'pause' &&
      entry.kind === 'price' &&
      arePlansEqual(entry, getBillingPlan(item, previous.month))
    return isResumption ? { kind: 'resume', month: entry.month } : entry
  })
}

/** Removes the events of `removedMonths` and adds `newEvents`, each replacing its month's event. */
export function editBillingEvents(
  item: ItemFields,
  newEvents: readonly BillingEvent[],
  removedMonths: readonly Month[] = [],
): ItemPatch {
  const replacedMonths = [...removedMonths, ...newEvents.map(({ month }) => month)]
  const events = listBillingEvents(item)
    .filter(({ month }) => !replacedMonths.includes(month))
    .concat(newEvents)
    .sort((first, second) => toMonthIndex(first.month) - toMonthIndex(second.month))

  const [firstPrice, ...billingChanges] = toBillingHistory(events)
  if (firstPrice?.kind !== 'price') throw new Error('The billing events must start with a price')
  return {
    priceMinor: firstPrice.priceMinor,
    billingIntervalMonths: firstPrice.intervalMonths,
    billingChanges,
  }
}

/** The first price can be removed only if another follows it, which then applies from the start. */
export function canRemovePrice(item: ItemFields, month: Month): boolean {
  return listBillingEvents(item).find((event) => event.month !== month)?.kind === 'price'
}

/** Replaces the plan that is in force in `month`, for all of its charges. */
export function correctPlan(item: ItemFields, month: Month, plan: BillingPlan): ItemPatch {
  const price = listBillingEvents(item).findLast(
    (event) => event.kind === 'price' && event.month <= month,
  )
  return editBillingEvents(item, [
    { kind: 'price', month: price?.month ?? getStartMonth(item), ...plan },
  ])
}

/** Returns the field error for a new event in `month`. It may replace the end of a pause. */
export function findNewChangeError(item: ItemFields, month: Month): string | null {
  const previous = listBillingEvents(item).findLast(
    (event) => event.kind !== 'resume' && event.month <= month,
  )
  return findBillingChangeError(item, month, previous?.month)
}

function toBillingHistory(events: readonly BillingEvent[]): BillingChange[] {
  const history: BillingChange[] = []
  for (const event of events) {
    const lastPrice = history.findLast(({ kind }) => kind === 'price')
    const isPaused = history.at(-1)?.kind === 'pause'
    if (event.kind === 'price') history.push(event)
    if (event.kind === 'pause' && !isPaused) history.push(event)
    if (event.kind === 'resume' && isPaused && lastPrice) {
      history.push({ ...lastPrice, month: event.month })
    }
  }
  return history
}
