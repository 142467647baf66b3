import type { Badge } from '../badge/badge.schema'
import type { Category } from '../category/category.schema'
import type { Item } from '../item/item.schema'
import type { MonthReview, ReviewKey } from '../review/review.schema'
import type { Settings } from '../settings/settings.schema'

/** Everything that the app stores. It is immutable: an unchanged part keeps its reference. */
export interface AppData {
  items: readonly Item[]
  /** In no particular order. An item without reviews needs no entry. */
  reviewsByItemId: ReadonlyMap<string, readonly MonthReview[]>
  /** In display order, which is ascending `sortOrder`. */
  categories: readonly Category[]
  badges: readonly Badge[]
  settings: Settings
}

const NO_REVIEWS: readonly MonthReview[] = []

export function getItemReviews(data: AppData, itemId: string): readonly MonthReview[] {
  return data.reviewsByItemId.get(itemId) ?? NO_REVIEWS
}

export function findReview(data: AppData, { itemId, month }: ReviewKey): MonthReview | null {
  return getItemReviews(data, itemId).find((review) => review.month === month) ?? null
}

/** Keeps only the given items, with their reviews and badges. */
export function selectItems(data: AppData, itemIds: ReadonlySet<string>): AppData {
  const items = data.items.filter((item) => itemIds.has(item.id))
  return {
    ...data,
    items,
    reviewsByItemId: new Map(items.map(({ id }) => [id, getItemReviews(data, id)])),
    badges: data.badges.filter((badge) => itemIds.has(badge.itemId)),
  }
}
