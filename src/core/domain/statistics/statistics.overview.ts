import { sumBy } from '../common/collection'
import type { ItemSummary } from '../item/item.summary'
import { divideAmount } from '../money/money'

export interface Overview {
  totalPaidMinor: number
  /** `null` without items. */
  averagePerItemMinor: number | null
  /** Over the items with a used month, or `null` if there are none. */
  averageMonthlyMinor: number | null
  recoveredMinor: number
}

export interface GoalStatistics {
  reachedCount: number
  notReachedCount: number
  /** Items without a used month, which are in neither of the other counts. */
  notUsedCount: number
  /** From 0 to 1, or `null` if no item has a used month. */
  reachedRate: number | null
}

export interface CategoryTotal {
  categoryId: string | null
  totalPaidMinor: number
}

export function calculateOverview(summaries: readonly ItemSummary[]): Overview {
  const totalPaidMinor = sumBy(summaries, ({ metrics }) => metrics.totalPaidMinor)
  const monthlyCosts = summaries
    .map(({ metrics }) => metrics.actualMonthlyMinor)
    .filter((costMinor) => costMinor !== null)

  return {
    totalPaidMinor,
    averagePerItemMinor: calculateAverage(totalPaidMinor, summaries.length),
    averageMonthlyMinor: calculateAverage(
      sumBy(monthlyCosts, (costMinor) => costMinor),
      monthlyCosts.length,
    ),
    recoveredMinor: sumBy(summaries, ({ item }) => item.disposal?.proceedsMinor ?? 0),
  }
}

export function calculateGoalStatistics(summaries: readonly ItemSummary[]): GoalStatistics {
  const usedCount = summaries.filter(({ metrics }) => metrics.monthsUsed > 0).length
  const reachedCount = summaries.filter(({ metrics }) => metrics.goalReached).length
  return {
    reachedCount,
    notReachedCount: usedCount - reachedCount,
    notUsedCount: summaries.length - usedCount,
    reachedRate: usedCount === 0 ? null : reachedCount / usedCount,
  }
}

/** One total per category that has items, largest first. They add up to the overview's total. */
export function calculateCategoryTotals(summaries: readonly ItemSummary[]): CategoryTotal[] {
  const totals = new Map<string | null, number>()
  for (const { item, metrics } of summaries) {
    totals.set(item.categoryId, (totals.get(item.categoryId) ?? 0) + metrics.totalPaidMinor)
  }
  return [...totals]
    .map(([categoryId, totalPaidMinor]) => ({ categoryId, totalPaidMinor }))
    .sort((first, second) => second.totalPaidMinor - first.totalPaidMinor)
}

function calculateAverage(totalMinor: number, count: number): number | null {
  return count === 0 ? null : divideAmount(totalMinor, count)
}
