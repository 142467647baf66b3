import { type ReactNode, useState } from 'react'
import { AccessibilityInfo } from 'react-native'
import { Gesture } from 'react-native-gesture-handler'
import ReorderableList, {
  reorderItems,
  type ReorderableListReorderEvent,
} from 'react-native-reorderable-list'
import type { Category } from '@/core/domain/category/category.schema'
import { reorderCategories } from '@/core/services/category.service'
import { useRunAction } from '@/shared/hooks/useRunAction'
import { useAppStore } from '@/shared/store/stores'
import { CategoryRow } from './CategoryRow'

export function CategoryList({ onEdit }: { onEdit: (category: Category) => void }): ReactNode {
  const storedCategories = useAppStore((state) => state.data.categories)
  const runAction = useRunAction()
  // Vertical only, so that the list does not capture the back gesture on iOS.
  const [panGesture] = useState(() => Gesture.Pan().activeOffsetY([-5, 5]).failOffsetX([-20, 20]))
  // Shown during the write, so that a dropped row does not jump back to its old index first.
  const [pendingCategories, setPendingCategories] = useState<Category[] | null>(null)
  const categories = pendingCategories ?? [...storedCategories]

  async function moveCategory({ from, to }: ReorderableListReorderEvent): Promise<void> {
    const reorderedCategories = reorderItems(categories, from, to)
    const orderedIds = reorderedCategories.map(({ id }) => id)
    setPendingCategories(reorderedCategories)
    const result = await runAction((context) => reorderCategories(context, orderedIds))
    setPendingCategories(null)
    if (result.success) AccessibilityInfo.announceForAccessibility(`Moved to position ${to + 1}`)
  }

  return (
    <ReorderableList
      data={categories}
      keyExtractor={({ id }) => id}
      panGesture={panGesture}
      onReorder={moveCategory}
      renderItem={({ item, index }) => (
        <CategoryRow
          category={item}
          canMoveUp={index > 0}
          canMoveDown={index < categories.length - 1}
          onMove={(offset) => moveCategory({ from: index, to: index + offset })}
          onEdit={() => onEdit(item)}
        />
      )}
    />
  )
}
