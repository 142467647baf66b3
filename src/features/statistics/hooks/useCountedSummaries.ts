import { useMemo } from 'react'
import type { ItemSummary } from '@/core/domain/item/item.summary'
import { useFocusedSummaries } from '@/shared/hooks/useFocusedSummaries'

export function useCountedSummaries(includesArchived: boolean): readonly ItemSummary[] {
  const summaries = useFocusedSummaries()
  return useMemo(
    () => summaries.filter(({ item }) => includesArchived || !item.archived),
    [summaries, includesArchived],
  )
}
