import { useRef } from 'react'
import { AccessibilityInfo } from 'react-native'
import { MONTH_STATE_LABELS } from '@/core/domain/item/item.labels'
import type { Month } from '@/core/domain/month/month'
import type { ReviewChange } from '@/core/domain/review/review.change'
import { cycleReviewStatus } from '@/core/services/review.service'
import { useHaptics } from '@/shared/hooks/useHaptics'
import { useRunAction } from '@/shared/hooks/useRunAction'

export function useCycleMonth(itemId: string): (month: Month) => void {
  const runAction = useRunAction()
  const playHaptics = useHaptics()
  // Read and written inside the action queue, so that fast taps each see the one before.
  const previousChangeRef = useRef<ReviewChange | null>(null)

  return (month) => {
    playHaptics('light')
    void runAction(async (context) => {
      const change = await cycleReviewStatus(context, { itemId, month }, previousChangeRef.current)
      previousChangeRef.current = change
      const state = change.transitions[0]?.after?.status ?? 'unreviewed'
      AccessibilityInfo.announceForAccessibility(MONTH_STATE_LABELS[state])
    })
  }
}
