import { sumBy } from '../common/collection'
import { type AppData, getItemReviews } from './data.model'

export const BYTES_PER_MEGABYTE = 1024 * 1024

export const MAX_FILE_MEGABYTES = { backup: 32, csv: 2 }

const MAX_ITEM_COUNT = 1_000
const MAX_CATEGORY_COUNT = 100
const MAX_REVIEW_COUNT = 100_000

// Android writes a row above 2 MB but can never read it, so reject the write instead.
const MAX_VALUE_BYTES = 1.5 * BYTES_PER_MEGABYTE
const MAX_UTF8_BYTES_PER_CODE_UNIT = 3

interface RecordCounts {
  itemCount: number
  categoryCount: number
  reviewCount: number
}

export function countRecords(data: AppData): RecordCounts {
  return {
    itemCount: data.items.length,
    categoryCount: data.categories.length,
    reviewCount: sumBy(data.items, (item) => getItemReviews(data, item.id).length),
  }
}

/** Returns the message for the first count above its limit, or `null`. */
export function findCountError({
  itemCount,
  categoryCount,
  reviewCount,
}: RecordCounts): string | null {
  if (itemCount > MAX_ITEM_COUNT) return 'Wellused holds at most 1,000 items'
  if (categoryCount > MAX_CATEGORY_COUNT) return 'Wellused holds at most 100 categories'
  return reviewCount > MAX_REVIEW_COUNT ? 'Wellused holds at most 100,000 reviews' : null
}

/** Returns the message for a serialised collection that is too large to store, or `null`. */
export function findSizeError(collectionText: string): string | null {
  const canExceedLimit = collectionText.length * MAX_UTF8_BYTES_PER_CODE_UNIT > MAX_VALUE_BYTES
  const exceedsLimit =
    canExceedLimit && new TextEncoder().encode(collectionText).length > MAX_VALUE_BYTES
  return exceedsLimit ? 'Wellused holds at most 1.5 MB of item data' : null
}
