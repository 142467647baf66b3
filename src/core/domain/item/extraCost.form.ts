import type { z } from 'zod'
import { addRule } from '../common/common.schema'
import { createAmountTextSchema } from '../money/money.schema'
import { monthSchema } from '../month/month.schema'
import {
  type ExtraCost,
  extraCostSchema,
  findMonthRangeError,
  type ItemFields,
} from './item.schema'

export type ExtraCostFields = Omit<ExtraCost, 'id'>

export function createExtraCostFormSchema(
  item: ItemFields,
  decimalSeparator: string,
): z.ZodType<ExtraCostFields, Record<keyof ExtraCostFields, string>> {
  return extraCostSchema.pick({ label: true }).extend({
    amountMinor: createAmountTextSchema(decimalSeparator),
    month: addRule(monthSchema, (month) => findMonthRangeError(item, month)),
  })
}
