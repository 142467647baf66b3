import type { Badge } from '../badge/badge.schema'
import { type AppData, findReview } from '../data/data.model'
import type { Item } from '../item/item.schema'
import type { MonthReview, ReviewKey, ReviewStatus } from './review.schema'

/** The status to record for an item and month. `null` makes the month unreviewed. */
export interface ReviewInput extends ReviewKey {
  status: ReviewStatus | null
}

export interface ReviewTransition extends ReviewKey {
  before: MonthReview | null
  after: MonthReview | null
}

/** What one user action did to reviews, with everything needed to undo it. */
export interface ReviewChange {
  /** The affected items as they were at the time of the change. */
  items: readonly Item[]
  transitions: readonly ReviewTransition[]
  awardedBadges: readonly Badge[]
}

/** A tap in the history cycles unreviewed → used → unused → unreviewed. */
export function getNextReviewStatus(status: ReviewStatus | null): ReviewStatus | null {
  if (status === null) return 'used'
  return status === 'used' ? 'unused' : null
}

/**
 * A change can be undone until one of its items or reviews changes elsewhere. Records are
 * immutable, so an edit, an import and an erase all show as a different reference.
 */
export function canUndoReviewChange(data: AppData, change: ReviewChange): boolean {
  return (
    change.items.every((item) => data.items.includes(item)) &&
    change.transitions.every((transition) => findReview(data, transition) === transition.after)
  )
}
