import type { GoalForecast } from '../forecast/forecast.goal'
import { getEndMonth } from '../item/item.schema'
import type { ItemSummary } from '../item/item.summary'
import { getNextReviewIndex } from '../item/item.timeline'
import { toMonthIndex } from '../month/month'
import { STREAK_BADGE_LENGTHS } from './badge.rules'
import type { BadgeKind } from './badge.schema'

/** The further used months that an unearned badge needs, or `null` if it is out of reach. */
export function countMonthsToBadge(
  kind: BadgeKind,
  summary: ItemSummary,
  forecast: GoalForecast,
): number | null {
  if (kind === 'goal_reached') {
    return forecast.kind === 'reachable' ? forecast.remainingUsedMonthCount : null
  }

  const monthCount = Math.max(1, STREAK_BADGE_LENGTHS[kind] - summary.metrics.currentStreak)
  return monthCount <= countRemainingMonths(summary) ? monthCount : null
}

function countRemainingMonths({ item, timeline, currentMonth }: ItemSummary): number {
  const endMonth = getEndMonth(item)
  if (endMonth === null) return Infinity
  return toMonthIndex(endMonth) - getNextReviewIndex(timeline, toMonthIndex(currentMonth)) + 1
}
