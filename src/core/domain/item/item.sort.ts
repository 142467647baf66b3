import { calculateMonthlyFee, getBillingPlan } from '../billing/billing.periods'
import type { ItemSort } from '../settings/settings.schema'
import type { ItemSummary } from './item.summary'

export type NameComparator = (first: string, second: string) => number

type SortValue = number | string | null

const SORT_VALUE_GETTERS = {
  price: ({ item, currentMonth }) => calculateMonthlyFee(getBillingPlan(item, currentMonth)),
  cost: ({ metrics }) => metrics.actualMonthlyMinor,
  streak: ({ metrics }) => metrics.currentStreak,
  startDate: ({ item }) => item.startDate,
} satisfies Record<string, (summary: ItemSummary) => SortValue>

/** Items without a value come last in both directions, and ties are in name order. */
export function sortItems(
  summaries: readonly ItemSummary[],
  { key, direction }: ItemSort,
  compareNames: NameComparator,
): ItemSummary[] {
  const sign = direction === 'ascending' ? 1 : -1
  if (key === 'name') {
    return [...summaries].sort(
      (first, second) => sign * compareNames(first.item.name, second.item.name),
    )
  }

  const getSortValue = SORT_VALUE_GETTERS[key]
  return summaries
    .map((summary) => ({ summary, name: summary.item.name, value: getSortValue(summary) }))
    .sort((first, second) => {
      if (first.value === second.value) return compareNames(first.name, second.name)
      if (first.value === null) return 1
      if (second.value === null) return -1
      return first.value < second.value ? -sign : sign
    })
    .map(({ summary }) => summary)
}
