import type { Category } from './category.schema'

/** Sets each category's `sortOrder` to its index. */
export function assignSortOrders(categories: readonly Omit<Category, 'sortOrder'>[]): Category[] {
  return categories.map((category, sortOrder) => ({ ...category, sortOrder }))
}
