import { foldText } from '../common/text'
import type { ItemType } from './item.schema'
import type { ItemSummary } from './item.summary'

export interface ItemFilter {
  /** Empty for every category. `null` selects the items without one. */
  categoryIds: readonly (string | null)[]
  type: ItemType | null
  goalReached: boolean | null
  includesArchived: boolean
  searchText: string
}

export const EMPTY_ITEM_FILTER: ItemFilter = {
  categoryIds: [],
  type: null,
  goalReached: null,
  includesArchived: false,
  searchText: '',
}

export function filterItems(summaries: readonly ItemSummary[], filter: ItemFilter): ItemSummary[] {
  const searchWords = foldText(filter.searchText).match(/\S+/g) ?? []
  return summaries.filter(
    (summary) => matchesCriteria(summary, filter) && matchesSearch(summary, searchWords),
  )
}

function matchesCriteria({ item, metrics }: ItemSummary, filter: ItemFilter): boolean {
  return (
    (filter.includesArchived || !item.archived) &&
    (filter.type === null || filter.type === item.type) &&
    (filter.goalReached === null || filter.goalReached === metrics.goalReached) &&
    (filter.categoryIds.length === 0 || filter.categoryIds.includes(item.categoryId))
  )
}

function matchesSearch({ item }: ItemSummary, searchWords: readonly string[]): boolean {
  if (searchWords.length === 0) return true
  const itemText = foldText(`${item.name} ${item.note ?? ''}`)
  return searchWords.every((word) => itemText.includes(word))
}
