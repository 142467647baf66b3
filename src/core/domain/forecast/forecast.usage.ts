import { sumBy } from '../common/collection'
import type { ItemSummary } from '../item/item.summary'
import { countMonthStates, type Timeline } from '../item/item.timeline'
import { MONTHS_PER_YEAR } from '../month/month'

const MIN_RATE_REVIEW_COUNT = 3

/** Kept as a fraction, so that dividing by it is exact. */
export interface UsageRate {
  usedCount: number
  reviewedCount: number
}

/** Pools the last 12 owned months of each timeline. Returns `null` for too few reviews. */
export function calculateUsageRate(timelines: readonly Timeline[]): UsageRate | null {
  const counts = timelines.map(({ states }) =>
    countMonthStates(states.filter((state) => state !== 'paused').slice(-MONTHS_PER_YEAR)),
  )
  const usedCount = sumBy(counts, ({ used }) => used)
  const reviewedCount = usedCount + sumBy(counts, ({ unused }) => unused)
  return reviewedCount < MIN_RATE_REVIEW_COUNT ? null : { usedCount, reviewedCount }
}

/** The calendar months that `usedMonthCount` used months take. `Infinity` at a rate of 0. */
export function countCalendarMonths(usedMonthCount: number, rate: UsageRate): number {
  return Math.ceil((usedMonthCount * rate.reviewedCount) / rate.usedCount)
}

/** The months a year in which a category's items are used, or `null` for too few reviews. */
export function estimateCategoryUsage(
  summaries: readonly ItemSummary[],
  categoryId: string,
): number | null {
  const categorySummaries = summaries.filter(({ item }) => item.categoryId === categoryId)
  const rate = calculateUsageRate(categorySummaries.map(({ timeline }) => timeline))
  return rate && Math.round((rate.usedCount * MONTHS_PER_YEAR) / rate.reviewedCount)
}
