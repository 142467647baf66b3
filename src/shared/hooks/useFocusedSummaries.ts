import { useIsFocused } from 'expo-router'
import { useState } from 'react'
import type { ItemSummary } from '@/core/domain/item/item.summary'
import { useAppStore, useStores } from '../store/stores'

/** The item summaries, updated only while the screen is focused: a hidden tab does no work. */
export function useFocusedSummaries(): readonly ItemSummary[] {
  const { app } = useStores()
  const isFocused = useIsFocused()
  const currentSummaries = useAppStore((state) => (isFocused ? state.summaries : null))
  const [lastSummaries, setLastSummaries] = useState(app.getState().summaries)

  if (currentSummaries && currentSummaries !== lastSummaries) setLastSummaries(currentSummaries)
  return currentSummaries ?? lastSummaries
}
