import { useLocalSearchParams } from 'expo-router'
import type { ItemSummary } from '@/core/domain/item/item.summary'
import { useAppStore } from '@/shared/store/stores'

/** The summary of the item in the route's `id` parameter, if that item exists. */
export function useRouteSummary(): ItemSummary | undefined {
  const { id } = useLocalSearchParams<{ id: string }>()
  return useAppStore((state) => state.summaries.find(({ item }) => item.id === id))
}
