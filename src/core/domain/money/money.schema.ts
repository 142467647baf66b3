import { z } from 'zod'
import { MAX_AMOUNT_MINOR } from './money'
import { parseAmount } from './money.parser'

const boundedAmountSchema = z.int().max(MAX_AMOUNT_MINOR, 'The amount can be at most 10 million')

export const positiveAmountSchema = boundedAmountSchema.positive('The amount must be above 0')

export const nonNegativeAmountSchema = boundedAmountSchema.nonnegative(
  'The amount cannot be negative',
)

/** The schema of a form's amount field: typed text in, validated minor units out. */
export function createAmountTextSchema(
  decimalSeparator: string,
  amountSchema: z.ZodType<number, number> = positiveAmountSchema,
): z.ZodType<number, string> {
  return z
    .string()
    .transform((text, context) => {
      const result = parseAmount(text, decimalSeparator)
      if (result.success) return result.data
      context.addIssue(result.error)
      // eslint-disable-next-line @typescript-eslint/no-unsafe-never -- zod's marker for "no value"
      return z.NEVER
    })
    .pipe(amountSchema)
}
