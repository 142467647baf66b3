import { z } from 'zod'
import { idSchema, timestampSchema } from '../common/common.schema'
import { MONTH_PATTERN, monthSchema } from '../month/month.schema'

export const monthReviewSchema = z.object({
  id: idSchema,
  itemId: idSchema,
  month: monthSchema,
  status: z.enum(['used', 'unused']),
  reviewedAt: timestampSchema,
})

export type MonthReview = z.infer<typeof monthReviewSchema>
export type ReviewStatus = MonthReview['status']

/** Identifies a review: an item has at most one per month. */
export type ReviewKey = Pick<MonthReview, 'itemId' | 'month'>

/** Checks stored reviews at launch, where `monthReviewSchema` would take ten times the parse time. */
export function isMonthReview(value: unknown): value is MonthReview {
  if (typeof value !== 'object' || value === null) return false
  const review: Partial<Record<keyof MonthReview, unknown>> = value
  return (
    typeof review.id === 'string' &&
    typeof review.itemId === 'string' &&
    typeof review.month === 'string' &&
    MONTH_PATTERN.test(review.month) &&
    (review.status === 'used' || review.status === 'unused') &&
    typeof review.reviewedAt === 'string'
  )
}
