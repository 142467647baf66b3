import type { Category } from '../category/category.schema'
import type { Item } from '../item/item.schema'
import type { MonthReview, ReviewKey } from '../review/review.schema'
import type { Settings } from '../settings/settings.schema'
import type { DataChanges } from './data.changes'
import type { AppData } from './data.model'

type BadgeChanges = Pick<DataChanges, 'addedBadges' | 'deletedBadges'>

/**
 * The app's stored data. `open` loads it once, and reads then return the last committed state.
 *
 * Every write is all-or-nothing. It rejects with `RejectedChangeError` above a limit, or with the
 * storage error. The caller runs one write at a time.
 */
export interface Repository {
  /**
   * Resolves to `empty` when nothing has been committed. Rejects when stored data is unreadable,
   * with `NewerFormatError` if a later version wrote it. In both cases `replaceAll` is the only
   * write that works.
   */
  open: () => Promise<'loaded' | 'empty'>

  listItems: () => readonly Item[]
  listReviews: (itemId: string) => readonly MonthReview[]
  listCategories: () => readonly Category[]
  getSettings: () => Settings
  exportAll: () => AppData

  saveItem: (item: Item, related?: Omit<DataChanges, 'savedItems'>) => Promise<void>
  /** Also deletes the item's reviews and badges. */
  deleteItem: (itemId: string) => Promise<void>
  upsertReview: (review: MonthReview, related?: BadgeChanges) => Promise<void>
  deleteReview: (key: ReviewKey, related?: BadgeChanges) => Promise<void>
  saveChanges: (changes: DataChanges) => Promise<void>
  replaceAll: (data: AppData) => Promise<void>

  /** Every stored key with its unparsed value, or `null` if it cannot be read. Needs no `open`. */
  readRawValues: () => Promise<Record<string, string | null>>
}
