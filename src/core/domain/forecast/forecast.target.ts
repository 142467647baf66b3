import type { BillingPlan } from '../billing/billing.periods'
import { MONTHS_PER_YEAR } from '../month/month'

export const PURCHASE_TARGET_YEAR_COUNTS = [1, 2, 3, 5]
export const SUBSCRIPTION_TARGET_MONTH_COUNTS = [12, 9, 6]

/** The smallest number of used months over which a fixed cost meets the target. */
export function countUsedMonthsToTarget(netCostMinor: number, targetMonthlyMinor: number): number {
  // The cost per month rounds half up, so it meets the target while it is below target + 0.5.
  return Math.floor(netCostMinor / (targetMonthlyMinor + 0.5)) + 1
}

/** The target that a purchase reaches after `yearCount` years of use in every month. */
export function suggestPurchaseTarget(priceMinor: number, yearCount: number): number {
  return Math.ceil(priceMinor / (yearCount * MONTHS_PER_YEAR))
}

/** The target that a subscription meets when it is used in `usedMonthsPerYear` months a year. */
export function suggestSubscriptionTarget(plan: BillingPlan, usedMonthsPerYear: number): number {
  return Math.ceil((plan.priceMinor * MONTHS_PER_YEAR) / (plan.intervalMonths * usedMonthsPerYear))
}
