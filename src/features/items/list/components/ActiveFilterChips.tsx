import type { ReactNode } from 'react'
import type { Category } from '@/core/domain/category/category.schema'
import { toggleValue } from '@/core/domain/common/collection'
import type { ItemFilter } from '@/core/domain/item/item.filter'
import { ITEM_TYPE_LABELS } from '@/core/domain/item/item.labels'
import { ChipRow } from '@/shared/components/controls/ChipRow'
import { PillChip } from '@/shared/components/controls/PillChip'
import { useAppStore, useItemListStore } from '@/shared/store/stores'
import { useItemFilter } from '../hooks/useItemFilter'
import { GOAL_LABELS } from '../itemList.labels'

interface Criterion {
  label: string
  removalPatch: Partial<ItemFilter>
}

export function ActiveFilterChips(): ReactNode {
  const categories = useAppStore((state) => state.data.categories)
  const updateFilter = useItemListStore((state) => state.updateFilter)
  const criteria = listCriteria(useItemFilter(), categories)
  if (criteria.length === 0) return null

  return (
    <ChipRow isScrollable>
      {criteria.map(({ label, removalPatch }, index) => (
        <PillChip
          key={index}
          isSelected
          label={label}
          accessibilityLabel={`Remove filter: ${label}`}
          trailingIcon="close"
          onPress={() => updateFilter(removalPatch)}
        />
      ))}
    </ChipRow>
  )
}

function listCriteria(filter: ItemFilter, categories: readonly Category[]): Criterion[] {
  const criteria = filter.categoryIds.map<Criterion>((categoryId) => ({
    label: categories.find(({ id }) => id === categoryId)?.name ?? 'No category',
    removalPatch: { categoryIds: toggleValue(filter.categoryIds, categoryId) },
  }))
  if (filter.type !== null) {
    criteria.push({ label: ITEM_TYPE_LABELS[filter.type], removalPatch: { type: null } })
  }
  if (filter.goalReached !== null) {
    const label = filter.goalReached ? GOAL_LABELS.reached : GOAL_LABELS.notReached
    criteria.push({ label, removalPatch: { goalReached: null } })
  }
  if (filter.includesArchived) {
    criteria.push({ label: 'Archived shown', removalPatch: { includesArchived: false } })
  }
  return criteria
}
