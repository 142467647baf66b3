import type { BadgeKind } from '@/core/domain/badge/badge.schema'
import type { IconName } from '../text/AppIcon'

interface BadgeAppearance {
  icon: IconName
  name: string
  shortName: string
}

export const BADGE_APPEARANCES: Record<BadgeKind, BadgeAppearance> = {
  streak_3: { icon: 'medal-outline', name: '3-month streak', shortName: '3 months' },
  streak_6: { icon: 'medal', name: '6-month streak', shortName: '6 months' },
  streak_12: { icon: 'crown', name: '12-month streak', shortName: '12 months' },
  goal_reached: { icon: 'trophy', name: 'Goal reached', shortName: 'Goal' },
}
