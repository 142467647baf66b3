import { type NameComparator, sortItems } from '../item/item.sort'
import type { ItemSummary } from '../item/item.summary'
import type { Month } from '../month/month'
import { type IdlePurchase, listIdlePurchases } from './statistics.idle'
import {
  calculateCategoryTotals,
  calculateGoalStatistics,
  calculateOverview,
  type CategoryTotal,
  type GoalStatistics,
  type Overview,
} from './statistics.overview'
import { calculateMonthlySpending, type MonthSpending } from './statistics.spending'
import {
  calculateSubscriptionStatistics,
  type SubscriptionStatistics,
} from './statistics.subscriptions'

const TOP_STREAK_COUNT = 4

interface Totals {
  overview: Overview
  goals: GoalStatistics
  topStreaks: ItemSummary[]
  categoryTotals: CategoryTotal[]
}

/** Everything on the Statistics screen. */
export interface StatisticsReport extends Totals {
  subscriptions: SubscriptionStatistics
  idlePurchases: IdlePurchase[]
  monthlySpending: MonthSpending[]
}

export function rankByStreak(
  summaries: readonly ItemSummary[],
  compareNames: NameComparator,
): ItemSummary[] {
  return sortItems(summaries, { key: 'streak', direction: 'descending' }, compareNames)
}

export function calculateTotals(
  summaries: readonly ItemSummary[],
  compareNames: NameComparator,
): Totals {
  return {
    overview: calculateOverview(summaries),
    goals: calculateGoalStatistics(summaries),
    topStreaks: rankByStreak(summaries, compareNames).slice(0, TOP_STREAK_COUNT),
    categoryTotals: calculateCategoryTotals(summaries),
  }
}

export function buildStatisticsReport(
  summaries: readonly ItemSummary[],
  currentMonth: Month,
  compareNames: NameComparator,
): StatisticsReport {
  return {
    ...calculateTotals(summaries, compareNames),
    subscriptions: calculateSubscriptionStatistics(summaries),
    idlePurchases: listIdlePurchases(summaries),
    monthlySpending: calculateMonthlySpending(summaries, currentMonth),
  }
}
