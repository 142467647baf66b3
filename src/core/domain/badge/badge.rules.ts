import { groupByItemId } from '../common/collection'
import { applyChanges, type DataChanges, listChangedItemIds } from '../data/data.changes'
import { type AppData, selectItems } from '../data/data.model'
import { isGoalReached } from '../item/item.goal'
import { listCostsPerUsedMonth } from '../item/item.metrics'
import { listStreakLengths } from '../item/item.streak'
import { type ItemSummary, summarizeItems } from '../item/item.summary'
import { fromMonthIndex, type Month } from '../month/month'
import { type Badge, BADGE_KINDS, type BadgeKind } from './badge.schema'

export const STREAK_BADGE_LENGTHS = { streak_3: 3, streak_6: 6, streak_12: 12 } as const

export type BadgeAward = Omit<Badge, 'id'>

/** Lists the badges that the item qualifies for and that `heldBadges` lacks. */
export function listDueBadges(summary: ItemSummary, heldBadges: readonly Badge[]): BadgeAward[] {
  const awards: BadgeAward[] = []
  for (const kind of BADGE_KINDS) {
    if (heldBadges.some((badge) => badge.kind === kind)) continue
    const offset = findEarnedOffset(summary, kind)
    if (offset === -1) continue
    const earnedMonth = fromMonthIndex(summary.timeline.startIndex + offset)
    awards.push({ itemId: summary.item.id, kind, earnedMonth })
  }
  return awards
}

/** Lists the badges that are due once `changes` are applied, for the items that they affect. */
export function listDueBadgesAfterChanges(
  data: AppData,
  changes: DataChanges,
  currentMonth: Month,
): BadgeAward[] {
  const changedData = applyChanges(selectItems(data, listChangedItemIds(changes)), changes)
  const badgesByItemId = groupByItemId(changedData.badges)

  return summarizeItems(changedData, currentMonth).flatMap((summary) =>
    listDueBadges(summary, badgesByItemId.get(summary.item.id) ?? []),
  )
}

/** The first timeline offset at which the badge's condition held, or -1 if it is not earned. */
function findEarnedOffset({ item, timeline, metrics }: ItemSummary, kind: BadgeKind): number {
  if (kind !== 'goal_reached') {
    return listStreakLengths(timeline).indexOf(STREAK_BADGE_LENGTHS[kind])
  }
  if (!metrics.goalReached) return -1
  return listCostsPerUsedMonth(item, timeline).findIndex((costMinor) =>
    isGoalReached(costMinor, item.targetMonthlyMinor),
  )
}
