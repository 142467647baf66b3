import { calculateCostPerUsedMonth, calculateItemCost } from '../item/item.cost'
import type { ItemSummary } from '../item/item.summary'
import { countMonthStates, truncateTimeline } from '../item/item.timeline'
import { type Month, type MonthIndex, toMonthIndex } from '../month/month'
import { getReviewState } from './review.queue'

export interface CostChange {
  summary: ItemSummary
  costMinor: number
  /** Negative when the cost per used month fell. */
  differenceMinor: number
}

/** How `month` moved the cost per used month of each reviewed item, largest change first. */
export function listCostChanges(summaries: readonly ItemSummary[], month: Month): CostChange[] {
  const monthIndex = toMonthIndex(month)
  const changes: CostChange[] = []

  for (const summary of summaries) {
    const state = getReviewState(summary, monthIndex)
    if (state !== 'used' && state !== 'unused') continue
    const previousCostMinor = calculateCostAt(summary, monthIndex - 1)
    const costMinor = calculateCostAt(summary, monthIndex)
    if (previousCostMinor === null || costMinor === null || costMinor === previousCostMinor) {
      continue
    }
    changes.push({ summary, costMinor, differenceMinor: costMinor - previousCostMinor })
  }
  return changes.sort(
    (first, second) => Math.abs(second.differenceMinor) - Math.abs(first.differenceMinor),
  )
}

function calculateCostAt({ item, timeline }: ItemSummary, monthIndex: MonthIndex): number | null {
  const { used } = countMonthStates(truncateTimeline(timeline, monthIndex).states)
  return calculateCostPerUsedMonth(calculateItemCost(item, monthIndex).netCostMinor, used)
}
