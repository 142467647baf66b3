import { z } from 'zod'
import { idSchema, timestampSchema } from '../common/common.schema'
import { nonNegativeAmountSchema, positiveAmountSchema } from '../money/money.schema'
import { getMonthOfDate, type Month } from '../month/month'
import { localDateSchema, monthSchema } from '../month/month.schema'

const MAX_NAME_LENGTH = 60
const MAX_NOTE_LENGTH = 500
const MAX_INTERVAL_MONTHS = 120
const MAX_COST_RECORD_COUNT = 200

export const END_DATE_MESSAGE = 'The end date cannot be before the start date'
const INTERVAL_MESSAGE = `Enter a whole number of months from 1 to ${MAX_INTERVAL_MONTHS}`

export const intervalMonthsSchema = z
  .int(INTERVAL_MESSAGE)
  .min(1, INTERVAL_MESSAGE)
  .max(MAX_INTERVAL_MONTHS, INTERVAL_MESSAGE)

const shortTextSchema = z
  .string()
  .trim()
  .max(MAX_NAME_LENGTH, `Use at most ${MAX_NAME_LENGTH} characters`)

const billingChangeSchema = z.discriminatedUnion('kind', [
  z.object({
    kind: z.literal('price'),
    month: monthSchema,
    priceMinor: positiveAmountSchema,
    intervalMonths: intervalMonthsSchema,
  }),
  z.object({ kind: z.literal('pause'), month: monthSchema }),
])

export const extraCostSchema = z.object({
  id: idSchema,
  month: monthSchema,
  amountMinor: positiveAmountSchema,
  label: shortTextSchema,
})

const disposalSchema = z.object({
  kind: z.enum(['sold', 'retired']),
  month: monthSchema,
  proceedsMinor: nonNegativeAmountSchema,
})

/** The rules of each field that a user can set. `itemSchema` adds the rules between fields. */
export const itemFieldsSchema = z.object({
  name: shortTextSchema.min(1, 'Enter a name'),
  type: z.enum(['purchase', 'subscription']),
  categoryId: idSchema.nullable(),
  priceMinor: positiveAmountSchema,
  startDate: localDateSchema,
  endDate: localDateSchema.nullable(),
  targetMonthlyMinor: positiveAmountSchema,
  note: z.string().max(MAX_NOTE_LENGTH, `Use at most ${MAX_NOTE_LENGTH} characters`).nullable(),
  archived: z.boolean(),
  billingIntervalMonths: intervalMonthsSchema.default(1),
  billingChanges: z
    .array(billingChangeSchema)
    .max(MAX_COST_RECORD_COUNT, `An item can have at most ${MAX_COST_RECORD_COUNT} billing changes`)
    .default([]),
  extraCosts: z
    .array(extraCostSchema)
    .max(MAX_COST_RECORD_COUNT, `An item can have at most ${MAX_COST_RECORD_COUNT} extra costs`)
    .default([]),
  disposal: disposalSchema.nullable().default(null),
})

export const itemSchema = z
  .object({
    id: idSchema,
    ...itemFieldsSchema.shape,
    createdAt: timestampSchema,
    updatedAt: timestampSchema,
  })
  .superRefine(checkFieldRelations)

/** An item that has no id and timestamps yet. */
export const newItemSchema = itemFieldsSchema.superRefine(checkFieldRelations)

export type Item = z.infer<typeof itemSchema>
export type ItemFields = z.infer<typeof itemFieldsSchema>
export type ItemPatch = Partial<ItemFields>
export type ItemType = ItemFields['type']
export type BillingChange = z.infer<typeof billingChangeSchema>
export type PriceChange = Extract<BillingChange, { kind: 'price' }>
export type ExtraCost = z.infer<typeof extraCostSchema>
export type Disposal = z.infer<typeof disposalSchema>

type ReportIssue = (path: (string | number)[], message: string) => void

export function getStartMonth(item: ItemFields): Month {
  return getMonthOfDate(item.startDate)
}

/** The month of the end date or of the disposal, which can be in the future. */
export function getEndMonth(item: ItemFields): Month | null {
  if (item.type === 'purchase') return item.disposal?.month ?? null
  return item.endDate === null ? null : getMonthOfDate(item.endDate)
}

/** Returns the field error for a month before the item's start or after its end. */
export function findMonthRangeError(item: ItemFields, month: Month): string | null {
  const endMonth = getEndMonth(item)
  if (month < getStartMonth(item)) return 'The month cannot be before the start'
  if (endMonth !== null && month > endMonth) return 'The month cannot be after the end'
  return null
}

export function hasValidEndDate({
  startDate,
  endDate,
}: Pick<ItemFields, 'startDate' | 'endDate'>): boolean {
  return endDate === null || endDate >= startDate
}

function checkFieldRelations(item: ItemFields, context: z.RefinementCtx): void {
  const reportIssue: ReportIssue = (path, message) =>
    context.addIssue({ code: 'custom', path, message })
  checkTypeFields(item, reportIssue)
  checkOwnershipRange(item, reportIssue)
  checkBillingChanges(item, reportIssue)
  checkExtraCosts(item, reportIssue)
}

function checkTypeFields(item: ItemFields, reportIssue: ReportIssue): void {
  if (item.type === 'subscription') {
    if (item.disposal) reportIssue(['disposal'], 'Only a purchase can be sold or gone')
    return
  }
  if (item.endDate !== null) reportIssue(['endDate'], 'Only a subscription has an end date')
  if (item.billingIntervalMonths !== 1) {
    reportIssue(['billingIntervalMonths'], 'Only a subscription has a billing interval')
  }
  if (item.billingChanges.length > 0) {
    reportIssue(['billingChanges'], 'Only a subscription has billing changes')
  }
}

function checkOwnershipRange(item: ItemFields, reportIssue: ReportIssue): void {
  if (!hasValidEndDate(item)) reportIssue(['endDate'], END_DATE_MESSAGE)
  const disposalError = item.disposal && findMonthRangeError(item, item.disposal.month)
  if (disposalError) reportIssue(['disposal', 'month'], disposalError)
}

function checkBillingChanges(item: ItemFields, reportIssue: ReportIssue): void {
  item.billingChanges.forEach(({ month }, index) => {
    const previousMonth = item.billingChanges[index - 1]?.month
    const error = findBillingChangeError(item, month, previousMonth)
    if (error) reportIssue(['billingChanges', index, 'month'], error)
  })
}

/** `previousMonth` is the month of the change that precedes this one. */
export function findBillingChangeError(
  item: ItemFields,
  month: Month,
  previousMonth: Month | undefined,
): string | null {
  if (month === getStartMonth(item)) return 'A change must come after the first month'
  if (month === previousMonth) return 'There is already a change in this month'
  if (previousMonth && month < previousMonth) return 'Changes must be in month order'
  return findMonthRangeError(item, month)
}

function checkExtraCosts(item: ItemFields, reportIssue: ReportIssue): void {
  item.extraCosts.forEach(({ id, month }, index) => {
    const error = findMonthRangeError(item, month)
    if (error) reportIssue(['extraCosts', index, 'month'], error)
    const isDuplicate = item.extraCosts.findIndex((cost) => cost.id === id) < index
    if (isDuplicate) reportIssue(['extraCosts', index, 'id'], 'Two extra costs have the same id')
  })
}
