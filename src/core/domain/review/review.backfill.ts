import { z } from 'zod'
import { getStartMonth, type ItemFields } from '../item/item.schema'
import { buildTimeline, getMonthState, type MonthUsage, type Timeline } from '../item/item.timeline'
import { addMonths, getMonthNumber, listMonths, type Month, toMonthIndex } from '../month/month'
import { monthSchema } from '../month/month.schema'

export const usagePatternSchema = z.object({
  mode: z.enum(['none', 'everyMonth', 'someMonths']),
  /** For `someMonths`: the used months of each year, where 1 is January. */
  monthNumbers: z.array(z.int()),
  /** For `someMonths`: the last month of use, or `null` if use continues. */
  untilMonth: monthSchema.nullable(),
})

export type UsagePattern = z.infer<typeof usagePatternSchema>

export const NO_USAGE_PATTERN: UsagePattern = { mode: 'none', monthNumbers: [], untilMonth: null }

export const backfillSchema = z
  .object({
    pattern: usagePatternSchema,
    firstMonth: monthSchema,
    lastMonth: monthSchema,
    overwritesReviews: z.boolean(),
  })
  .refine(({ firstMonth, lastMonth }) => firstMonth <= lastMonth, {
    path: ['lastMonth'],
    error: 'The last month cannot be before the first',
  })

export type Backfill = z.infer<typeof backfillSchema>

/** Applies a pattern to the owned months of a range, and lists those whose status it changes. */
export function listBackfillUsage(timeline: Timeline, backfill: Backfill): MonthUsage[] {
  const { pattern, firstMonth, lastMonth, overwritesReviews } = backfill
  if (pattern.mode === 'none') return []

  const usage: MonthUsage[] = []
  for (const month of listMonths(firstMonth, lastMonth)) {
    const state = getMonthState(timeline, toMonthIndex(month))
    const status = isUsedInMonth(pattern, month) ? 'used' : 'unused'
    if (state === null || state === 'paused' || state === status) continue
    if (state === 'unreviewed' || overwritesReviews) usage.push({ month, status })
  }
  return usage
}

function isUsedInMonth({ mode, monthNumbers, untilMonth }: UsagePattern, month: Month): boolean {
  if (mode === 'everyMonth') return true
  return (
    monthNumbers.includes(getMonthNumber(month)) && (untilMonth === null || month <= untilMonth)
  )
}

/** Applies a pattern to a new item's past months. The current month is left for Review. */
export function listPastUsage(
  item: ItemFields,
  pattern: UsagePattern,
  currentMonth: Month,
): MonthUsage[] {
  return listBackfillUsage(buildTimeline(item, [], currentMonth), {
    pattern,
    firstMonth: getStartMonth(item),
    lastMonth: addMonths(currentMonth, -1),
    overwritesReviews: false,
  })
}
