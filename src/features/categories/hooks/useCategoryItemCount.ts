import { useAppStore } from '@/shared/store/stores'

export function useCategoryItemCount(categoryId: string): number {
  return useAppStore(
    ({ data }) => data.items.filter((item) => item.categoryId === categoryId).length,
  )
}
