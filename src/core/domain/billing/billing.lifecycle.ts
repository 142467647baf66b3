import { getCostIndex } from '../item/item.ownership'
import type { BillingChange, ItemFields, ItemPatch, PriceChange } from '../item/item.schema'
import { addMonths, fromMonthIndex, getLastDateOfMonth, type Month } from '../month/month'
import { addBillingChanges, findNewChangeError } from './billing.changes'
import {
  findNextChargeMonth,
  getBillingPlan,
  getLastPaidIndex,
  listBillingPeriods,
} from './billing.periods'

export function isChargeMonth(item: ItemFields, month: Month): boolean {
  return findNextChargeMonth(item, addMonths(month, -1)) === month
}

/** The last month that the charges up to `currentMonth` pay for. */
export function getLastPaidMonth(item: ItemFields, currentMonth: Month): Month {
  const monthIndex = getCostIndex(item, currentMonth)
  const period = listBillingPeriods(item).findLast(({ startIndex }) => startIndex <= monthIndex)
  return fromMonthIndex(period ? getLastPaidIndex(period, monthIndex) : monthIndex)
}

/** The pause that is in force in `currentMonth`, or else a planned one that nothing ends. */
export function findResumablePause(
  item: ItemFields,
  currentMonth: Month,
): BillingChange | undefined {
  const currentChange = item.billingChanges.findLast(({ month }) => month <= currentMonth)
  return [currentChange, item.billingChanges.at(-1)].find((change) => change?.kind === 'pause')
}

export function findResumeError(
  item: ItemFields,
  pauseMonth: Month,
  resumeMonth: Month,
): string | null {
  if (resumeMonth <= pauseMonth) return 'Choose a month after the pause starts'
  const hasChangeBetween = item.billingChanges.some(
    ({ month }) => month > pauseMonth && month < resumeMonth,
  )
  if (hasChangeBetween) return 'Another change in the price history comes before this month'
  return findNewChangeError(item, resumeMonth)
}

export function pauseSubscription(
  item: ItemFields,
  month: Month,
  resumeMonth: Month | null,
): ItemPatch {
  const resumption = resumeMonth === null ? [] : [buildResumption(item, resumeMonth)]
  return addBillingChanges(item, [{ kind: 'pause', month }, ...resumption])
}

export function resumeSubscription(item: ItemFields, month: Month): ItemPatch {
  return addBillingChanges(item, [buildResumption(item, month)])
}

export function cancelSubscription(lastMonth: Month): ItemPatch {
  return { endDate: getLastDateOfMonth(lastMonth) }
}

/** Bills again from `month`. The months since `endMonth` become a pause, so they cost nothing. */
export function restartSubscription(item: ItemFields, endMonth: Month, month: Month): ItemPatch {
  const endedDuringPause = item.billingChanges.at(-1)?.kind === 'pause'
  if (endedDuringPause) return { endDate: null, ...resumeSubscription(item, month) }

  const gapMonth = addMonths(endMonth, 1)
  if (month === gapMonth) return { endDate: null }
  return { endDate: null, ...pauseSubscription(item, gapMonth, month) }
}

function buildResumption(item: ItemFields, month: Month): PriceChange {
  return { kind: 'price', month, ...getBillingPlan(item, month) }
}
