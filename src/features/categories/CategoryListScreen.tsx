import { type ReactNode, useState } from 'react'
import type { Category } from '@/core/domain/category/category.schema'
import { CategorySheet } from '@/shared/components/category/CategorySheet'
import { AppButton } from '@/shared/components/controls/AppButton'
import { IconAction } from '@/shared/components/controls/IconAction'
import { StatusView } from '@/shared/components/feedback/StatusView'
import { ScreenHeader } from '@/shared/components/layout/ScreenHeader'
import { ScreenLayout } from '@/shared/components/layout/ScreenLayout'
import { useAppStore } from '@/shared/store/stores'
import { CategoryList } from './components/CategoryList'
import { EditCategorySheet } from './components/EditCategorySheet'

export function CategoryListScreen(): ReactNode {
  const hasCategories = useAppStore((state) => state.data.categories.length > 0)
  const [isAdding, setIsAdding] = useState(false)
  const [editedCategory, setEditedCategory] = useState<Category | null>(null)

  return (
    <ScreenLayout
      header={
        <ScreenHeader title="Categories" leading="back">
          <IconAction icon="plus" label="Add category" onPress={() => setIsAdding(true)} />
        </ScreenHeader>
      }
    >
      {hasCategories ? (
        <CategoryList onEdit={setEditedCategory} />
      ) : (
        <StatusView
          icon="shape-outline"
          title="No categories yet"
          message="Categories group your items and show where your money goes."
        >
          <AppButton label="Add your first category" onPress={() => setIsAdding(true)} />
        </StatusView>
      )}
      {isAdding && <CategorySheet onClose={() => setIsAdding(false)} />}
      {editedCategory && (
        <EditCategorySheet category={editedCategory} onClose={() => setEditedCategory(null)} />
      )}
    </ScreenLayout>
  )
}
