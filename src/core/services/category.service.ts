import { createCategoryFormSchema } from '../domain/category/category.form'
import { assignSortOrders } from '../domain/category/category.order'
import type { CategoryFields } from '../domain/category/category.schema'
import { getTimestamp, type ServiceContext } from './service.context'
import { validateChange } from './validateChange'

/** Updates the category with `categoryId`, or appends one if it is `null`. Returns its id. */
export async function saveCategory(
  { repository, generateId }: ServiceContext,
  categoryId: string | null,
  fields: CategoryFields,
): Promise<string> {
  const storedCategories = repository.listCategories()
  const validFields = validateChange(createCategoryFormSchema(storedCategories, categoryId), fields)
  const category = { id: categoryId ?? generateId(), ...validFields }
  const categories =
    categoryId === null
      ? [...storedCategories, category]
      : storedCategories.map((stored) => (stored.id === categoryId ? category : stored))

  await repository.saveChanges({ categories: assignSortOrders(categories) })
  return category.id
}

export async function reorderCategories(
  { repository }: ServiceContext,
  orderedIds: readonly string[],
): Promise<void> {
  const categories = [...repository.listCategories()].sort(
    (first, second) => orderedIds.indexOf(first.id) - orderedIds.indexOf(second.id),
  )
  await repository.saveChanges({ categories: assignSortOrders(categories) })
}

/** Deletes a category and, in the same commit, removes it from its items. */
export async function deleteCategory(context: ServiceContext, categoryId: string): Promise<void> {
  const { repository } = context
  const updatedAt = getTimestamp(context)
  await repository.saveChanges({
    categories: repository.listCategories().filter(({ id }) => id !== categoryId),
    savedItems: repository
      .listItems()
      .filter((item) => item.categoryId === categoryId)
      .map((item) => ({ ...item, categoryId: null, updatedAt })),
  })
}
