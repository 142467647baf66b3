import { useMemo } from 'react'
import type { ItemFilter } from '@/core/domain/item/item.filter'
import { useAppStore, useItemListStore } from '@/shared/store/stores'

/** The active filter, without the categories that were deleted after they were selected. */
export function useItemFilter(): ItemFilter {
  const filter = useItemListStore((state) => state.filter)
  const categories = useAppStore((state) => state.data.categories)

  return useMemo(() => {
    const categoryIds = filter.categoryIds.filter(
      (categoryId) => categoryId === null || categories.some(({ id }) => id === categoryId),
    )
    return { ...filter, categoryIds }
  }, [filter, categories])
}
