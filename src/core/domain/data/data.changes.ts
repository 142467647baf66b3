import type { Badge } from '../badge/badge.schema'
import type { Category } from '../category/category.schema'
import { groupByItemId } from '../common/collection'
import type { Item } from '../item/item.schema'
import type { MonthReview, ReviewKey } from '../review/review.schema'
import type { Settings } from '../settings/settings.schema'
import { type AppData, getItemReviews, selectItems } from './data.model'

/** The writes of one user action. A saved record is added, or replaces the one with its key. */
export interface DataChanges {
  savedItems?: readonly Item[]
  savedReviews?: readonly MonthReview[]
  deletedReviews?: readonly ReviewKey[]
  addedBadges?: readonly Badge[]
  deletedBadges?: readonly Badge[]
  /** Replaces the whole list. */
  categories?: readonly Category[]
  settings?: Settings
}

export function applyChanges(data: AppData, changes: DataChanges): AppData {
  return {
    items: applyItemChanges(data, changes),
    reviewsByItemId: applyReviewChanges(data, changes),
    badges: applyBadgeChanges(data, changes),
    categories: changes.categories ?? data.categories,
    settings: changes.settings ?? data.settings,
  }
}

/** Removes an item together with its reviews and badges. */
export function removeItem(data: AppData, itemId: string): AppData {
  const otherIds = data.items.map((item) => item.id).filter((id) => id !== itemId)
  return selectItems(data, new Set(otherIds))
}

export function listChangedItemIds(changes: DataChanges): Set<string> {
  const { savedItems = [], savedReviews = [], deletedReviews = [] } = changes
  return new Set([
    ...savedItems.map((item) => item.id),
    ...savedReviews.map((review) => review.itemId),
    ...deletedReviews.map((review) => review.itemId),
  ])
}

function applyItemChanges(data: AppData, { savedItems = [] }: DataChanges): AppData['items'] {
  if (savedItems.length === 0) return data.items

  const itemsById = new Map([...data.items, ...savedItems].map((item) => [item.id, item]))
  return [...itemsById.values()]
}

function applyReviewChanges(data: AppData, changes: DataChanges): AppData['reviewsByItemId'] {
  const { savedReviews = [], deletedReviews = [] } = changes
  if (savedReviews.length === 0 && deletedReviews.length === 0) return data.reviewsByItemId

  const reviewsByItemId = new Map(data.reviewsByItemId)
  const savedByItemId = groupByItemId(savedReviews)
  for (const [itemId, changedKeys] of groupByItemId([...savedReviews, ...deletedReviews])) {
    const changedMonths = new Set(changedKeys.map((key) => key.month))
    const keptReviews = getItemReviews(data, itemId).filter(
      ({ month }) => !changedMonths.has(month),
    )
    reviewsByItemId.set(itemId, keptReviews.concat(savedByItemId.get(itemId) ?? []))
  }
  return reviewsByItemId
}

function applyBadgeChanges(data: AppData, changes: DataChanges): AppData['badges'] {
  const { addedBadges = [], deletedBadges = [] } = changes
  if (addedBadges.length === 0 && deletedBadges.length === 0) return data.badges

  const deletedIds = new Set(deletedBadges.map((badge) => badge.id))
  return data.badges.filter((badge) => !deletedIds.has(badge.id)).concat(addedBadges)
}
