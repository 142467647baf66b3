import { z } from 'zod'
import { addRule } from '../common/common.schema'
import { createAmountTextSchema } from '../money/money.schema'
import type { Month } from '../month/month'
import { monthSchema } from '../month/month.schema'
import { type Disposal, findMonthRangeError, type ItemFields } from './item.schema'

interface DisposalFormValues extends Omit<Disposal, 'proceedsMinor'> {
  proceedsMinor: string
}

export function createDisposalFormSchema(
  item: ItemFields,
  currentMonth: Month,
  decimalSeparator: string,
): z.ZodType<Disposal, DisposalFormValues> {
  const month = addRule(monthSchema, (value) =>
    value > currentMonth
      ? 'The month cannot be in the future'
      : findMonthRangeError({ ...item, disposal: null }, value),
  )
  return z.discriminatedUnion('kind', [
    z.object({
      kind: z.literal('sold'),
      month,
      proceedsMinor: createAmountTextSchema(decimalSeparator),
    }),
    z.object({ kind: z.literal('retired'), month, proceedsMinor: z.string().transform(() => 0) }),
  ])
}
