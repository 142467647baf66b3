import { calculateMonthlyFee, getBillingPlan } from '../billing/billing.periods'
import { calculateItemCost } from '../item/item.cost'
import { isGoalReached } from '../item/item.goal'
import { isMonthOwned } from '../item/item.ownership'
import { getEndMonth } from '../item/item.schema'
import type { ItemSummary } from '../item/item.summary'
import { getNextReviewIndex } from '../item/item.timeline'
import { divideAmount } from '../money/money'
import {
  fromMonthIndex,
  type Month,
  type MonthIndex,
  MONTHS_PER_YEAR,
  toMonthIndex,
} from '../month/month'
import { calculateUsageRate, countCalendarMonths, type UsageRate } from './forecast.usage'

export const FORECAST_YEAR_COUNT = 100

const EVERY_MONTH: UsageRate = { usedCount: 1, reviewedCount: 1 }

export interface CostPoint {
  monthIndex: MonthIndex
  costMinor: number
}

export type UnreachableReason = 'ownershipEnds' | 'paused' | 'feeTooHigh' | 'tooDistant'

export type GoalForecast =
  | { kind: 'reached' }
  | { kind: 'unreachable'; reason: UnreachableReason }
  | {
      kind: 'reachable'
      remainingUsedMonthCount: number
      /** Only for a purchase with a known usage rate above 0. */
      goalMonth: Month | null
      /** The cost per used month after each further used month, ending at the goal. */
      points: readonly CostPoint[]
    }

export function forecastGoal(summary: ItemSummary): GoalForecast {
  if (summary.metrics.goalReached) return { kind: 'reached' }

  const fullUsePoints = projectToGoal(summary, EVERY_MONTH)
  if (!fullUsePoints) return { kind: 'unreachable', reason: findUnreachableReason(summary) }

  const usageRate = summary.item.type === 'purchase' ? calculateUsageRate([summary.timeline]) : null
  const usualUsePoints = usageRate && projectToGoal(summary, usageRate)
  const goalPoint = usualUsePoints?.at(-1)
  return {
    kind: 'reachable',
    remainingUsedMonthCount: fullUsePoints.length,
    goalMonth: goalPoint ? fromMonthIndex(goalPoint.monthIndex) : null,
    points: usualUsePoints ?? fullUsePoints,
  }
}

/** Adds used months at `rate` until the goal is reached. Returns `null` if it never is. */
function projectToGoal(summary: ItemSummary, rate: UsageRate): CostPoint[] | null {
  const { item, timeline, metrics } = summary
  const firstIndex = getNextReviewIndex(timeline, toMonthIndex(summary.currentMonth))
  const points: CostPoint[] = []

  for (let useCount = 1; ; useCount += 1) {
    const monthCount = countCalendarMonths(useCount, rate)
    if (monthCount > FORECAST_YEAR_COUNT * MONTHS_PER_YEAR) return null
    const monthIndex = firstIndex + monthCount - 1
    if (!isMonthOwned(item, fromMonthIndex(monthIndex))) continue

    const { netCostMinor } = calculateItemCost(item, monthIndex)
    const costMinor = divideAmount(netCostMinor, metrics.monthsUsed + points.length + 1)
    points.push({ monthIndex, costMinor })
    if (isGoalReached(costMinor, item.targetMonthlyMinor)) return points
  }
}

function findUnreachableReason({ item, currentMonth }: ItemSummary): UnreachableReason {
  const lastChange = item.billingChanges.at(-1)
  if (getEndMonth(item) !== null) return 'ownershipEnds'
  if (lastChange?.kind === 'pause') return 'paused'

  const finalFeeMinor = calculateMonthlyFee(getBillingPlan(item, lastChange?.month ?? currentMonth))
  const isFeeTooHigh = item.type === 'subscription' && finalFeeMinor >= item.targetMonthlyMinor
  return isFeeTooHigh ? 'feeTooHigh' : 'tooDistant'
}
