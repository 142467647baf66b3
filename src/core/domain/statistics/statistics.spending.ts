import { sumBy } from '../common/collection'
import { calculateItemCost } from '../item/item.cost'
import type { ItemSummary } from '../item/item.summary'
import { addMonths, listMonths, type Month, MONTHS_PER_YEAR, toMonthIndex } from '../month/month'

export interface MonthSpending {
  month: Month
  purchasesMinor: number
  subscriptionsMinor: number
}

/** What was paid in each of the last 12 months, oldest first. Extra costs count with their item. */
export function calculateMonthlySpending(
  summaries: readonly ItemSummary[],
  currentMonth: Month,
): MonthSpending[] {
  const purchases = summaries.filter(({ item }) => item.type === 'purchase')
  const subscriptions = summaries.filter(({ item }) => item.type === 'subscription')

  return listMonths(addMonths(currentMonth, 1 - MONTHS_PER_YEAR), currentMonth).map((month) => ({
    month,
    purchasesMinor: sumPayments(purchases, month),
    subscriptionsMinor: sumPayments(subscriptions, month),
  }))
}

function sumPayments(summaries: readonly ItemSummary[], month: Month): number {
  const monthIndex = toMonthIndex(month)
  return sumBy(
    summaries,
    ({ item }) =>
      calculateItemCost(item, monthIndex).totalPaidMinor -
      calculateItemCost(item, monthIndex - 1).totalPaidMinor,
  )
}
