import { type Month, toMonthIndex } from '../month/month'
import { calculateCostPerUsedMonth, calculateItemCost } from './item.cost'
import { isGoalReached } from './item.goal'
import { getCostIndex } from './item.ownership'
import type { ItemFields } from './item.schema'
import { calculateStreaks } from './item.streak'
import { buildTimeline, countMonthStates, type MonthUsage, type Timeline } from './item.timeline'

export interface ItemMetrics {
  monthsOwned: number
  monthsUsed: number
  monthsUnused: number
  totalPaidMinor: number
  netCostMinor: number
  /** `null` until a month is used. */
  actualMonthlyMinor: number | null
  goalReached: boolean
  currentStreak: number
  longestStreak: number
}

export function calculateItemMetrics(
  item: ItemFields,
  reviews: readonly MonthUsage[],
  currentMonth: Month,
): ItemMetrics {
  return calculateTimelineMetrics(item, buildTimeline(item, reviews, currentMonth), currentMonth)
}

export function calculateTimelineMetrics(
  item: ItemFields,
  timeline: Timeline,
  currentMonth: Month,
): ItemMetrics {
  const counts = countMonthStates(timeline.states)
  const cost = calculateItemCost(item, getCostIndex(item, currentMonth))
  const actualMonthlyMinor = calculateCostPerUsedMonth(cost.netCostMinor, counts.used)
  const { currentStreak, longestStreak } = calculateStreaks(timeline, toMonthIndex(currentMonth))

  return {
    monthsOwned: Math.max(1, timeline.states.length - counts.paused),
    monthsUsed: counts.used,
    monthsUnused: counts.unused,
    totalPaidMinor: cost.totalPaidMinor,
    netCostMinor: cost.netCostMinor,
    actualMonthlyMinor,
    goalReached: isGoalReached(actualMonthlyMinor, item.targetMonthlyMinor),
    currentStreak,
    longestStreak,
  }
}

/** The cost per used month as it stood at each month of the timeline. */
export function listCostsPerUsedMonth(item: ItemFields, timeline: Timeline): (number | null)[] {
  let monthsUsed = 0
  return timeline.states.map((state, offset) => {
    if (state === 'used') monthsUsed += 1
    const { netCostMinor } = calculateItemCost(item, timeline.startIndex + offset)
    return calculateCostPerUsedMonth(netCostMinor, monthsUsed)
  })
}
