import type { ReactNode } from 'react'
import { calculateGoalProgress } from '@/core/domain/item/item.goal'
import type { ItemSummary } from '@/core/domain/item/item.summary'
import { ProgressTrack } from '@/shared/components/feedback/ProgressTrack'
import type { ColorRole } from '@/shared/theme/colors'

interface GoalProgressProps {
  summary: ItemSummary
  trackColor?: ColorRole
}

export function GoalProgress({
  summary: { item, metrics },
  trackColor,
}: GoalProgressProps): ReactNode {
  const progress = calculateGoalProgress(metrics.actualMonthlyMinor, item.targetMonthlyMinor)
  return (
    <ProgressTrack
      key={item.id}
      label="Progress toward the goal"
      progress={progress}
      trackColor={trackColor}
    />
  )
}
