import { z } from 'zod'
import { addRule } from '../common/common.schema'
import { intervalMonthsSchema, type ItemFields } from '../item/item.schema'
import { createAmountTextSchema } from '../money/money.schema'
import type { Month } from '../month/month'
import { monthSchema } from '../month/month.schema'
import { findNewChangeError } from './billing.changes'
import { findResumeError, type Pause } from './billing.pause'
import type { BillingPlan } from './billing.periods'

export const intervalTextSchema = z
  .string()
  .trim()
  .transform((text) => (/^\d+$/.test(text) ? Number(text) : NaN))
  .pipe(intervalMonthsSchema)

export interface PriceValues extends BillingPlan {
  month: Month
}

export function createPriceFormSchema(
  decimalSeparator: string,
  findMonthError: (month: Month) => string | null,
): z.ZodType<PriceValues, Record<keyof PriceValues, string>> {
  return z.object({
    priceMinor: createAmountTextSchema(decimalSeparator),
    intervalMonths: intervalTextSchema,
    month: addRule(monthSchema, findMonthError),
  })
}

export function createPauseFormSchema(item: ItemFields): z.ZodType<Pause, Pause> {
  return z
    .object({
      month: addRule(monthSchema, (month) => findNewChangeError(item, month)),
      resumeMonth: monthSchema.nullable(),
    })
    .superRefine((pause, context) => {
      const message = findResumeError(item, pause)
      if (message !== null) context.addIssue({ code: 'custom', path: ['resumeMonth'], message })
    })
}
