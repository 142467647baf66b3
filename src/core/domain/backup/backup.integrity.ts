import { getCategoryNameKey } from '../category/category.schema'
import type { Backup } from './backup.schema'

/** Checks the rules between records. Returns the first broken one as text for the screen. */
export function findIntegrityError(backup: Backup): string | null {
  return findDuplicateError(backup) ?? findReferenceError(backup)
}

function findDuplicateError({ items, reviews, categories, badges }: Backup): string | null {
  for (const [name, records] of Object.entries({ items, reviews, categories, badges })) {
    if (hasDuplicates(records.map(({ id }) => id))) return `Two ${name} have the same id`
  }
  if (hasDuplicates(reviews.map(({ itemId, month }) => `${month} ${itemId}`))) {
    return 'An item has two reviews for the same month'
  }
  if (hasDuplicates(badges.map(({ itemId, kind }) => `${kind} ${itemId}`))) {
    return 'An item has the same badge twice'
  }
  if (hasDuplicates(categories.map(({ name }) => getCategoryNameKey(name)))) {
    return 'Two categories have the same name'
  }
  return null
}

function findReferenceError({ items, reviews, categories, badges }: Backup): string | null {
  const itemIds = new Set(items.map(({ id }) => id))
  const categoryIds = new Set([null, ...categories.map(({ id }) => id)])

  if (items.some(({ categoryId }) => !categoryIds.has(categoryId))) {
    return 'An item belongs to a category that is not in the file'
  }
  if (reviews.some(({ itemId }) => !itemIds.has(itemId))) {
    return 'A review belongs to an item that is not in the file'
  }
  if (badges.some(({ itemId }) => !itemIds.has(itemId))) {
    return 'A badge belongs to an item that is not in the file'
  }
  return null
}

function hasDuplicates(keys: readonly string[]): boolean {
  return new Set(keys).size < keys.length
}
