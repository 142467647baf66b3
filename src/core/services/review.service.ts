import type { Badge } from '../domain/badge/badge.schema'
import type { DataChanges } from '../domain/data/data.changes'
import { RejectedChangeError } from '../domain/data/data.errors'
import { findReview } from '../domain/data/data.model'
import { isMonthOwned } from '../domain/item/item.ownership'
import type { Item } from '../domain/item/item.schema'
import type { MonthUsage } from '../domain/item/item.timeline'
import {
  canUndoReviewChange,
  getNextReviewStatus,
  type ReviewChange,
  type ReviewInput,
  type ReviewTransition,
} from '../domain/review/review.change'
import type { MonthReview, ReviewKey } from '../domain/review/review.schema'
import { createEarnedBadges } from './badge.service'
import { getTimestamp, type ServiceContext } from './service.context'

export function createReview(
  context: ServiceContext,
  itemId: string,
  { month, status }: MonthUsage,
): MonthReview {
  return { id: context.generateId(), itemId, month, status, reviewedAt: getTimestamp(context) }
}

/** Records one month of one item. `deletedBadges` are removed before badges are evaluated. */
export async function saveReview(
  context: ServiceContext,
  input: ReviewInput,
  deletedBadges: readonly Badge[] = [],
): Promise<ReviewChange> {
  const change = planReviewChange(context, [input], deletedBadges)
  const badgeChanges = { addedBadges: change.awardedBadges, deletedBadges }
  const review = change.transitions[0]?.after

  if (review) await context.repository.upsertReview(review, badgeChanges)
  else await context.repository.deleteReview(input, badgeChanges)
  return change
}

/** Records any number of items and months in one commit. */
export async function saveReviewBatch(
  context: ServiceContext,
  inputs: readonly ReviewInput[],
): Promise<ReviewChange> {
  const change = planReviewChange(context, inputs, [])
  await context.repository.saveChanges({
    ...toReviewWrites(change.transitions),
    addedBadges: change.awardedBadges,
  })
  return change
}

/**
 * Moves a month to its next status. When `previousChange` was a tap on the same month, its badges
 * are removed, so that passing through "used" awards none.
 */
export function cycleReviewStatus(
  context: ServiceContext,
  key: ReviewKey,
  previousChange: ReviewChange | null,
): Promise<ReviewChange> {
  const review = findReview(context.repository.exportAll(), key)
  const isRepeatedTap = review !== null && previousChange?.transitions[0]?.after === review
  const status = getNextReviewStatus(review?.status ?? null)
  return saveReview(context, { ...key, status }, isRepeatedTap ? previousChange.awardedBadges : [])
}

/** Restores the records from before `change` and removes the badges that it awarded. */
export async function undoReviewChange(
  context: ServiceContext,
  change: ReviewChange,
): Promise<void> {
  if (!canUndoReviewChange(context.repository.exportAll(), change)) {
    throw new RejectedChangeError('This can no longer be undone, because the item has changed')
  }
  const reversedTransitions = change.transitions.map((transition) => ({
    ...transition,
    before: transition.after,
    after: transition.before,
  }))
  const changes = { ...toReviewWrites(reversedTransitions), deletedBadges: change.awardedBadges }
  // A badge that other months have earned since `change` is awarded again.
  const addedBadges = createEarnedBadges(context, changes)
  await context.repository.saveChanges({ ...changes, addedBadges })
}

function planReviewChange(
  context: ServiceContext,
  inputs: readonly ReviewInput[],
  deletedBadges: readonly Badge[],
): ReviewChange {
  const data = context.repository.exportAll()
  const items = getReviewedItems(data.items, inputs)
  const transitions = inputs.map(({ itemId, month, status }) => ({
    itemId,
    month,
    before: findReview(data, { itemId, month }),
    after: status === null ? null : createReview(context, itemId, { month, status }),
  }))
  const awardedBadges = createEarnedBadges(context, {
    ...toReviewWrites(transitions),
    deletedBadges,
  })
  return { items, transitions, awardedBadges }
}

// An earlier action in the queue can have deleted or shortened an item since the screen showed it.
function getReviewedItems(storedItems: readonly Item[], keys: readonly ReviewKey[]): Item[] {
  const itemIds = new Set(keys.map((key) => key.itemId))
  const items = storedItems.filter((item) => itemIds.has(item.id))
  const itemsById = new Map(items.map((item) => [item.id, item]))

  for (const { itemId, month } of keys) {
    const item = itemsById.get(itemId)
    if (!item || !isMonthOwned(item, month)) {
      throw new RejectedChangeError('This item can no longer be reviewed for that month')
    }
  }
  return items
}

function toReviewWrites(transitions: readonly ReviewTransition[]): DataChanges {
  return {
    savedReviews: transitions.map(({ after }) => after).filter((review) => review !== null),
    deletedReviews: transitions.filter(({ after }) => after === null),
  }
}
