import type { ReactNode } from 'react'
import { type Category, NO_CATEGORY_NAME } from '@/core/domain/category/category.schema'
import { deleteCategory } from '@/core/services/category.service'
import { CategorySheet } from '@/shared/components/category/CategorySheet'
import { formatCount } from '@/shared/format/phrases'
import { useConfirm } from '@/shared/hooks/useConfirm'
import { useRunAction } from '@/shared/hooks/useRunAction'
import { useCategoryItemCount } from '../hooks/useCategoryItemCount'

interface EditCategorySheetProps {
  category: Category
  onClose: () => void
}

export function EditCategorySheet({ category, onClose }: EditCategorySheetProps): ReactNode {
  const itemCount = useCategoryItemCount(category.id)
  const confirm = useConfirm()
  const runAction = useRunAction()

  async function deleteIfConfirmed(): Promise<void> {
    const isConfirmed = await confirm({
      title: `Delete ${category.name}?`,
      message:
        itemCount === 0
          ? 'No items are in this category.'
          : `${formatCount(itemCount, 'item')} will move to “${NO_CATEGORY_NAME}”.`,
      confirmLabel: 'Delete',
      isDestructive: true,
    })
    if (!isConfirmed) return
    const result = await runAction((context) => deleteCategory(context, category.id))
    if (result.success) onClose()
  }

  return <CategorySheet category={category} onDelete={deleteIfConfirmed} onClose={onClose} />
}
