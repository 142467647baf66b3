import type { z } from 'zod'
import {
  type Category,
  type CategoryFields,
  categoryFieldsSchema,
  getCategoryNameKey,
} from './category.schema'

/** The fields of a new category, or of the one with `categoryId`, with a name that is not taken. */
export function createCategoryFormSchema(
  categories: readonly Category[],
  categoryId: string | null,
): z.ZodType<CategoryFields, CategoryFields> {
  const takenKeys = categories
    .filter(({ id }) => id !== categoryId)
    .map(({ name }) => getCategoryNameKey(name))

  return categoryFieldsSchema.extend({
    name: categoryFieldsSchema.shape.name.refine(
      (name) => !takenKeys.includes(getCategoryNameKey(name)),
      'There is already a category with this name',
    ),
  })
}
