import type { Category } from '@/core/domain/category/category.schema'
import { useAppStore } from '../store/stores'

export function useCategory(categoryId: string | null): Category | null {
  return useAppStore((state) => state.data.categories.find(({ id }) => id === categoryId) ?? null)
}
