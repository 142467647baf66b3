import { RejectedChangeError } from '../domain/data/data.errors'
import { planItemEdit } from '../domain/item/item.edit'
import { type Item, type ItemFields, type ItemPatch, itemSchema } from '../domain/item/item.schema'
import type { MonthUsage } from '../domain/item/item.timeline'
import { createEarnedBadges } from './badge.service'
import { createReview } from './review.service'
import { getTimestamp, type ServiceContext } from './service.context'
import { validateChange } from './validateChange'

/** Adds an item, and in the same commit a review for each month of `pastUsage`. */
export async function createItem(
  context: ServiceContext,
  fields: ItemFields,
  pastUsage: readonly MonthUsage[] = [],
): Promise<Item> {
  const createdAt = getTimestamp(context)
  const item = validateChange(itemSchema, {
    ...fields,
    id: context.generateId(),
    createdAt,
    updatedAt: createdAt,
  })
  const savedReviews = pastUsage.map((usage) => createReview(context, item.id, usage))
  const addedBadges = createEarnedBadges(context, { savedItems: [item], savedReviews })

  await context.repository.saveItem(item, { savedReviews, addedBadges })
  return item
}

/** Applies `patch` and deletes the records that no longer fit the item, as `planItemEdit` lists. */
export async function updateItem(
  context: ServiceContext,
  itemId: string,
  patch: ItemPatch,
): Promise<Item> {
  const { repository } = context
  const storedItem = repository.listItems().find(({ id }) => id === itemId)
  if (!storedItem) throw new RejectedChangeError('This item no longer exists')

  const plan = planItemEdit(storedItem, repository.listReviews(itemId), patch)
  const item = validateChange(itemSchema, { ...plan.item, updatedAt: getTimestamp(context) })
  const deletedReviews = plan.droppedReviews
  const addedBadges = createEarnedBadges(context, { savedItems: [item], deletedReviews })

  await repository.saveItem(item, { deletedReviews, addedBadges })
  return item
}

export function deleteItem({ repository }: ServiceContext, itemId: string): Promise<void> {
  return repository.deleteItem(itemId)
}
