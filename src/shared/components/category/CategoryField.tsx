import { type ReactNode, useState } from 'react'
import { useAppStore } from '@/shared/store/stores'
import { ChipRow } from '../controls/ChipRow'
import { PillChip } from '../controls/PillChip'
import type { FieldProps } from '../form/field.props'
import { FieldRow } from '../form/FieldRow'
import { CategoryChip } from './CategoryChip'
import { CategorySheet } from './CategorySheet'

export function CategoryField({ value, onChange }: FieldProps<string | null>): ReactNode {
  const categories = useAppStore((state) => state.data.categories)
  const [isSheetOpen, setIsSheetOpen] = useState(false)
  // The initial or newly created category comes first, so the selection is never out of view.
  const [leadingId, setLeadingId] = useState(value)
  const orderedCategories = [
    null,
    ...categories.filter(({ id }) => id === leadingId),
    ...categories.filter(({ id }) => id !== leadingId),
  ]

  function selectCreatedCategory(categoryId: string): void {
    setLeadingId(categoryId)
    onChange(categoryId)
  }

  return (
    <FieldRow label="Category (optional)">
      <ChipRow key={leadingId} isScrollable>
        {orderedCategories.map((category) => {
          const categoryId = category?.id ?? null
          return (
            <CategoryChip
              key={String(categoryId)}
              role="radio"
              category={category}
              isSelected={categoryId === value}
              onPress={() => onChange(categoryId)}
            />
          )
        })}
        <PillChip icon="plus" label="New category" onPress={() => setIsSheetOpen(true)} />
      </ChipRow>
      {isSheetOpen && (
        <CategorySheet onSaved={selectCreatedCategory} onClose={() => setIsSheetOpen(false)} />
      )}
    </FieldRow>
  )
}
