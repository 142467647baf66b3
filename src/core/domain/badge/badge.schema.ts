import { z } from 'zod'
import { idSchema } from '../common/common.schema'
import { monthSchema } from '../month/month.schema'

/** In display order. */
export const BADGE_KINDS = ['streak_3', 'streak_6', 'streak_12', 'goal_reached'] as const

export const badgeSchema = z.object({
  id: idSchema,
  itemId: idSchema,
  kind: z.enum(BADGE_KINDS),
  earnedMonth: monthSchema,
})

export type Badge = z.infer<typeof badgeSchema>
export type BadgeKind = Badge['kind']
