import { z } from 'zod'
import { badgeSchema } from '@/core/domain/badge/badge.schema'
import { categorySchema } from '@/core/domain/category/category.schema'
import { RejectedChangeError } from '@/core/domain/data/data.errors'
import { findSizeError } from '@/core/domain/data/data.limits'
import type { AppData } from '@/core/domain/data/data.model'
import { itemSchema } from '@/core/domain/item/item.schema'
import { isMonthReview, type MonthReview } from '@/core/domain/review/review.schema'
import { settingsSchema } from '@/core/domain/settings/settings.schema'
import type { CollectionValues, RevisionStore } from './revisionStore'

const singleKeyCollectionsSchema = z.object({
  items: z.array(itemSchema),
  categories: z.array(categorySchema),
  badges: z.array(badgeSchema),
  settings: settingsSchema,
})

const SINGLE_KEY_NAMES = singleKeyCollectionsSchema.keyof().options

/** Each item's reviews are one collection, which keeps values and a swipe's write small. */
export function getReviewsName(itemId: string): string {
  return `reviews/${itemId}`
}

export function listCollectionNames(data: AppData): string[] {
  return [...SINGLE_KEY_NAMES, ...data.items.map((item) => getReviewsName(item.id))]
}

/** Rejects when a collection is missing or invalid. */
export async function readCollections(store: RevisionStore): Promise<AppData> {
  const [items, categories, badges, settings] = (await store.read(SINGLE_KEY_NAMES)).map(parseJson)
  const collections = singleKeyCollectionsSchema.parse({ items, categories, badges, settings })

  const itemIds = collections.items.map((item) => item.id)
  const reviewLists = (await store.read(itemIds.map(getReviewsName))).map(parseJson)
  const reviewsByItemId = new Map(
    itemIds.map((itemId, index) => [itemId, validateReviews(itemId, reviewLists[index])]),
  )
  return { ...collections, reviewsByItemId }
}

/** Serialises the collections that differ from `previousData`, or all of them if it is `null`. */
export function serializeCollections(
  data: AppData,
  previousData: AppData | null,
): CollectionValues {
  const values = new Map<string, string>()
  for (const name of SINGLE_KEY_NAMES) {
    if (data[name] !== previousData?.[name]) values.set(name, serializeValue(data[name]))
  }
  data.reviewsByItemId.forEach((reviews, itemId) => {
    if (reviews !== previousData?.reviewsByItemId.get(itemId)) {
      values.set(getReviewsName(itemId), serializeValue(reviews))
    }
  })
  return values
}

function parseJson(text: string): unknown {
  return JSON.parse(text)
}

function validateReviews(itemId: string, value: unknown): MonthReview[] {
  if (Array.isArray(value) && value.every(isMonthReview)) return value
  throw new Error(`Collection "${getReviewsName(itemId)}" is not an array of reviews`)
}

function serializeValue(value: unknown): string {
  const text = JSON.stringify(value)
  const sizeError = findSizeError(text)
  if (sizeError) throw new RejectedChangeError(sizeError)
  return text
}
