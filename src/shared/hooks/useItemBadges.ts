import { useMemo } from 'react'
import type { Badge } from '@/core/domain/badge/badge.schema'
import { useAppStore } from '../store/stores'

export function useItemBadges(itemId: string): readonly Badge[] {
  const badges = useAppStore((state) => state.data.badges)
  return useMemo(() => badges.filter((badge) => badge.itemId === itemId), [badges, itemId])
}
