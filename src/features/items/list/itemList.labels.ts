import type { ItemSort } from '@/core/domain/settings/settings.schema'

export const GOAL_LABELS = { reached: 'Reached', notReached: 'Not reached' }

type SortLabels = Record<'name' | ItemSort['direction'], string>

export const SORT_LABELS: Record<ItemSort['key'], SortLabels> = {
  name: { name: 'Name', ascending: 'A to Z', descending: 'Z to A' },
  price: { name: 'Price', ascending: 'Lowest first', descending: 'Highest first' },
  cost: { name: 'Cost per month', ascending: 'Lowest first', descending: 'Highest first' },
  streak: { name: 'Streak', ascending: 'Shortest first', descending: 'Longest first' },
  startDate: { name: 'Start date', ascending: 'Oldest first', descending: 'Newest first' },
}
