import {
  calculateMonthlyFee,
  calculateYearlyFee,
  findNextChargeMonth,
  getBillingPlan,
} from '../billing/billing.periods'
import { sumBy } from '../common/collection'
import { calculateItemCost } from '../item/item.cost'
import { getOwnershipStatus } from '../item/item.ownership'
import type { Item } from '../item/item.schema'
import type { ItemSummary } from '../item/item.summary'
import { listTrailingUnusedIndexes } from '../item/item.timeline'
import { addMonths, type Month, type MonthIndex, toMonthIndex } from '../month/month'

const MIN_UNUSED_MONTH_COUNT = 2
const RENEWAL_WINDOW_MONTH_COUNT = 3

export interface UnusedSubscription {
  item: Item
  unusedMonthCount: number
  /** The fees of the unused months. */
  paidMinor: number
  yearlySavingMinor: number
}

interface Renewal {
  item: Item
  month: Month
  priceMinor: number
}

export interface SubscriptionStatistics {
  runningCount: number
  monthlyTotalMinor: number
  yearlyTotalMinor: number
  /** Largest saving first. */
  unusedSubscriptions: UnusedSubscription[]
  /** The non-monthly charges of the next three months, earliest first. */
  renewals: Renewal[]
}

export function calculateSubscriptionStatistics(
  summaries: readonly ItemSummary[],
): SubscriptionStatistics {
  const subscriptions = summaries.filter(({ item }) => item.type === 'subscription')
  const plans = subscriptions
    .filter(isRunning)
    .map(({ item, currentMonth }) => getBillingPlan(item, currentMonth))

  return {
    runningCount: plans.length,
    monthlyTotalMinor: sumBy(plans, calculateMonthlyFee),
    yearlyTotalMinor: sumBy(plans, calculateYearlyFee),
    unusedSubscriptions: subscriptions
      .map(findUnusedSubscription)
      .filter((unused) => unused !== null)
      .sort((first, second) => second.yearlySavingMinor - first.yearlySavingMinor),
    renewals: subscriptions
      .map(findRenewal)
      .filter((renewal) => renewal !== null)
      .sort((first, second) => toMonthIndex(first.month) - toMonthIndex(second.month)),
  }
}

export function findUnusedSubscription(summary: ItemSummary): UnusedSubscription | null {
  const { item, timeline, currentMonth } = summary
  const unusedIndexes = listTrailingUnusedIndexes(timeline)
  if (unusedIndexes.length < MIN_UNUSED_MONTH_COUNT || !isRunning(summary)) return null
  // Without a further charge, cancelling saves nothing. This also excludes purchases.
  if (findNextChargeMonth(item, currentMonth) === null) return null

  return {
    item,
    unusedMonthCount: unusedIndexes.length,
    paidMinor: sumBy(
      unusedIndexes,
      (index) => calculateElapsedFees(item, index) - calculateElapsedFees(item, index - 1),
    ),
    yearlySavingMinor: calculateYearlyFee(getBillingPlan(item, currentMonth)),
  }
}

function isRunning({ item, currentMonth }: ItemSummary): boolean {
  return getOwnershipStatus(item, currentMonth) === 'current'
}

function calculateElapsedFees(item: Item, monthIndex: MonthIndex): number {
  const { chargesMinor, prepaidMinor } = calculateItemCost(item, monthIndex)
  return chargesMinor - prepaidMinor
}

function findRenewal({ item, currentMonth }: ItemSummary): Renewal | null {
  const lastMonth = addMonths(currentMonth, RENEWAL_WINDOW_MONTH_COUNT)
  let month = findNextChargeMonth(item, currentMonth)
  while (month !== null && month <= lastMonth) {
    const { priceMinor, intervalMonths } = getBillingPlan(item, month)
    if (intervalMonths > 1) return { item, month, priceMinor }
    month = findNextChargeMonth(item, month)
  }
  return null
}
