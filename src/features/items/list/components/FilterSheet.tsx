import type { ReactNode } from 'react'
import { toggleValue } from '@/core/domain/common/collection'
import { ITEM_TYPE_OPTIONS } from '@/core/domain/item/item.labels'
import { CategoryChip } from '@/shared/components/category/CategoryChip'
import { AppButton } from '@/shared/components/controls/AppButton'
import { ChipRow } from '@/shared/components/controls/ChipRow'
import { TextButton } from '@/shared/components/controls/TextButton'
import { ChoiceField } from '@/shared/components/form/ChoiceField'
import { FieldRow } from '@/shared/components/form/FieldRow'
import { AppSheet } from '@/shared/components/sheet/AppSheet'
import { formatCount } from '@/shared/format/phrases'
import { useAppStore, useItemListStore } from '@/shared/store/stores'
import { useItemFilter } from '../hooks/useItemFilter'
import { GOAL_LABELS } from '../itemList.labels'

const TYPE_OPTIONS = [{ value: null, label: 'All' }, ...ITEM_TYPE_OPTIONS]

const GOAL_OPTIONS = [
  { value: null, label: 'All' },
  { value: true, label: GOAL_LABELS.reached },
  { value: false, label: GOAL_LABELS.notReached },
]

const ARCHIVED_OPTIONS = [
  { value: false, label: 'Hidden' },
  { value: true, label: 'Shown' },
]

interface FilterSheetProps {
  matchCount: number
  onClose: () => void
}

export function FilterSheet({ matchCount, onClose }: FilterSheetProps): ReactNode {
  const filter = useItemFilter()
  const categories = useAppStore((state) => state.data.categories)
  const updateFilter = useItemListStore((state) => state.updateFilter)
  const resetFilter = useItemListStore((state) => state.resetFilter)

  return (
    <AppSheet
      title="Filter"
      action={<TextButton label="Clear filters" onPress={resetFilter} />}
      footer={<AppButton label={`Show ${formatCount(matchCount, 'item')}`} onPress={onClose} />}
      onClose={onClose}
    >
      <FieldRow label="Category" hasUnderline={false}>
        <ChipRow>
          {[...categories, null].map((category) => {
            const categoryId = category?.id ?? null
            return (
              <CategoryChip
                key={String(categoryId)}
                role="checkbox"
                category={category}
                isSelected={filter.categoryIds.includes(categoryId)}
                onPress={() =>
                  updateFilter({ categoryIds: toggleValue(filter.categoryIds, categoryId) })
                }
              />
            )
          })}
        </ChipRow>
      </FieldRow>
      <ChoiceField
        label="Type"
        hasUnderline={false}
        options={TYPE_OPTIONS}
        value={filter.type}
        onChange={(type) => updateFilter({ type })}
      />
      <ChoiceField
        label="Goal"
        hasUnderline={false}
        options={GOAL_OPTIONS}
        value={filter.goalReached}
        onChange={(goalReached) => updateFilter({ goalReached })}
      />
      <ChoiceField
        label="Archived items"
        hasUnderline={false}
        options={ARCHIVED_OPTIONS}
        value={filter.includesArchived}
        onChange={(includesArchived) => updateFilter({ includesArchived })}
      />
    </AppSheet>
  )
}
