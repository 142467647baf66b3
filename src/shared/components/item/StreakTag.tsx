import type { ReactNode } from 'react'
import { formatCount } from '@/shared/format/phrases'
import type { ColorRole } from '@/shared/theme/colors'
import { LabelTag } from './LabelTag'

interface StreakTagProps {
  streak: number
  /** The tag's colour while the streak is 0. */
  background?: ColorRole
}

export function StreakTag({ streak, background }: StreakTagProps): ReactNode {
  return (
    <LabelTag
      icon="fire"
      label={String(streak)}
      accessibilityLabel={`Current streak: ${formatCount(streak, 'month')}`}
      color={streak > 0 ? 'warning' : 'secondaryText'}
      background={streak > 0 ? 'warningContainer' : background}
    />
  )
}
