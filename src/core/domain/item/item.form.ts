import { z } from 'zod'
import { intervalTextSchema } from '../billing/billing.form'
import { getBillingPlan } from '../billing/billing.periods'
import { addRule } from '../common/common.schema'
import { toDecimalText } from '../money/money'
import { createAmountTextSchema } from '../money/money.schema'
import { getMonthOfDate, type LocalDate, type Month } from '../month/month'
import { localDateSchema } from '../month/month.schema'
import { NO_USAGE_PATTERN, type UsagePattern, usagePatternSchema } from '../review/review.backfill'
import {
  END_DATE_MESSAGE,
  hasValidEndDate,
  type Item,
  type ItemFields,
  itemFieldsSchema,
} from './item.schema'

export type EditorFields = Omit<
  ItemFields,
  'archived' | 'billingChanges' | 'extraCosts' | 'disposal'
>

type TextFieldName = 'priceMinor' | 'billingIntervalMonths' | 'targetMonthlyMinor' | 'note'

/** The validated form. For a stored subscription, its price and interval are the current plan. */
export interface ItemFormOutput extends EditorFields {
  usagePattern: UsagePattern
}

/** The form while it is edited: amounts, the interval and the note are the typed text. */
export type ItemFormValues = Omit<ItemFormOutput, TextFieldName> & Record<TextFieldName, string>

export type ItemFormSchema = z.ZodType<ItemFormOutput, ItemFormValues>

export function createItemFormSchema(
  decimalSeparator: string,
  currentDate: LocalDate,
  storedItem?: Item,
): ItemFormSchema {
  const amountSchema = createAmountTextSchema(decimalSeparator)
  const fieldsSchema = itemFieldsSchema
    .pick({ name: true, type: true, categoryId: true, endDate: true })
    .extend({
      priceMinor: amountSchema,
      billingIntervalMonths: intervalTextSchema,
      targetMonthlyMinor: amountSchema,
      startDate: addRule(localDateSchema, (date) =>
        findStartDateError(date, currentDate, storedItem),
      ),
      note: z
        .string()
        .trim()
        .transform((text) => text || null)
        .pipe(itemFieldsSchema.shape.note),
      usagePattern: usagePatternSchema.refine(
        ({ mode, monthNumbers }) => mode !== 'someMonths' || monthNumbers.length > 0,
        'Choose at least one month',
      ),
    })
    // `when` runs the rule although other fields are invalid, so Save shows every error at once.
    .refine(hasValidEndDate, { path: ['endDate'], error: END_DATE_MESSAGE, when: () => true })

  return z
    .custom<ItemFormValues>()
    .transform((values) => clearHiddenFields(values, currentDate))
    .pipe(fieldsSchema)
}

export function createEmptyFormValues(currentDate: LocalDate): ItemFormValues {
  return {
    name: '',
    type: 'purchase',
    categoryId: null,
    priceMinor: '',
    billingIntervalMonths: '1',
    startDate: currentDate,
    endDate: null,
    targetMonthlyMinor: '',
    note: '',
    usagePattern: NO_USAGE_PATTERN,
  }
}

export function toFormValues(
  item: Item,
  currentMonth: Month,
  decimalSeparator: string,
): ItemFormValues {
  const plan = getBillingPlan(item, currentMonth)
  return {
    name: item.name,
    type: item.type,
    categoryId: item.categoryId,
    priceMinor: toDecimalText(plan.priceMinor, decimalSeparator),
    billingIntervalMonths: String(plan.intervalMonths),
    startDate: item.startDate,
    endDate: item.endDate,
    targetMonthlyMinor: toDecimalText(item.targetMonthlyMinor, decimalSeparator),
    note: item.note ?? '',
    usagePattern: NO_USAGE_PATTERN,
  }
}

export function toNewItemFields(fields: EditorFields): ItemFields {
  return { ...fields, archived: false, billingChanges: [], extraCosts: [], disposal: null }
}

// The form keeps the values of hidden fields, in case the user makes them visible again.
function clearHiddenFields(values: ItemFormValues, currentDate: LocalDate): ItemFormValues {
  const isSubscription = values.type === 'subscription'
  const hasPastMonths = getMonthOfDate(values.startDate) < getMonthOfDate(currentDate)
  return {
    ...values,
    endDate: isSubscription ? values.endDate : null,
    billingIntervalMonths: isSubscription ? values.billingIntervalMonths : '1',
    usagePattern: hasPastMonths ? values.usagePattern : NO_USAGE_PATTERN,
  }
}

function findStartDateError(
  date: LocalDate,
  currentDate: LocalDate,
  storedItem?: Item,
): string | null {
  // An unchanged date stays valid after the clock has moved backwards.
  if (date === storedItem?.startDate) return null
  if (date > currentDate) return 'The date cannot be in the future'

  const isAfterDisposal = storedItem?.disposal && getMonthOfDate(date) > storedItem.disposal.month
  return isAfterDisposal ? 'The date cannot be after the item was sold or gone' : null
}
