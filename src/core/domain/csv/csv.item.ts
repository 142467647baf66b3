import type { BillingPlan } from '../billing/billing.periods'
import { categoryFieldsSchema } from '../category/category.schema'
import type { Result } from '../common/result'
import { suggestPurchaseTarget, suggestSubscriptionTarget } from '../forecast/forecast.target'
import { type Disposal, type ItemFields, newItemSchema } from '../item/item.schema'
import { getLastDateOfMonth, getMonthOfDate, type LocalDate, type Month } from '../month/month'
import { CSV_FIELD_LABELS } from './csv.columns'
import {
  type BillingCycle,
  isConvertedToMonthly,
  MONTHLY_CYCLE,
  type RecurringCycle,
  toBillingPlan,
} from './csv.cycle'
import type { CsvImportOptions } from './csv.options'
import type { RowValues } from './csv.row'

const NO_CATEGORY_PATTERN = /^(|none|no category)$/i

const ITEM_FIELD_LABELS: Partial<Record<PropertyKey, string>> = {
  name: CSV_FIELD_LABELS.name,
  priceMinor: CSV_FIELD_LABELS.price,
  billingIntervalMonths: CSV_FIELD_LABELS.interval,
  endDate: CSV_FIELD_LABELS.endDate,
  targetMonthlyMinor: CSV_FIELD_LABELS.target,
  note: CSV_FIELD_LABELS.note,
  disposal: CSV_FIELD_LABELS.saleDate,
}

export interface CsvItem {
  /** `categoryId` is `null` until the import resolves `categoryName`. */
  fields: ItemFields
  categoryName: string | null
  /** The row as it was read, which tells the preview what was defaulted or left out. */
  source: RowValues
  /** The cycle of days or weeks from which the monthly price was calculated. */
  convertedCycle: RecurringCycle | null
}

/** Fills in the defaults and validates the result with the same schema as every other item. */
export function buildCsvItem(
  source: RowValues,
  options: CsvImportOptions,
  currentDate: LocalDate,
): Result<CsvItem> {
  if (source.name === '') return { success: false, error: 'It has no name' }
  if (!source.priceMinor) return { success: false, error: 'It has no price' }

  const categoryName = NO_CATEGORY_PATTERN.test(source.categoryName) ? null : source.categoryName
  const categoryIssue =
    categoryName && categoryFieldsSchema.shape.name.safeParse(categoryName).error?.issues[0]
  if (categoryIssue) {
    return { success: false, error: `${CSV_FIELD_LABELS.category}: ${categoryIssue.message}` }
  }

  const cycle = resolveCycle(source, options.defaultCycle)
  const { data: fields, error } = newItemSchema.safeParse(
    buildFields(source, source.priceMinor, cycle, options, currentDate),
  )
  if (error) {
    const [issue] = error.issues
    return {
      success: false,
      error: [ITEM_FIELD_LABELS[issue?.path[0] ?? ''], issue?.message].filter(Boolean).join(': '),
    }
  }
  if (fields.startDate > currentDate) {
    return { success: false, error: 'Its start date is in the future' }
  }

  const convertedCycle = cycle && isConvertedToMonthly(cycle) ? cycle : null
  return { success: true, data: { fields, categoryName, source, convertedCycle } }
}

/** Returns `null` for a purchase. An explicit type takes priority over the billing interval. */
function resolveCycle(
  { type, cycle }: RowValues,
  defaultCycle: BillingCycle,
): RecurringCycle | null {
  if (type === 'purchase') return null
  const resolvedCycle = cycle ?? defaultCycle
  if (resolvedCycle !== 'once') return resolvedCycle
  return type === 'subscription' ? MONTHLY_CYCLE : null
}

function buildFields(
  source: RowValues,
  priceMinor: number,
  cycle: RecurringCycle | null,
  options: CsvImportOptions,
  currentDate: LocalDate,
): ItemFields {
  const plan: BillingPlan = cycle
    ? toBillingPlan(priceMinor, cycle)
    : { priceMinor, intervalMonths: 1 }
  const endDate = cycle ? resolveEndDate(source, currentDate) : null
  const disposal = resolveSale(source, getMonthOfDate(currentDate))
  const lastMonth = endDate === null ? disposal?.month : getMonthOfDate(endDate)
  const defaultStartMonth =
    lastMonth && lastMonth < options.defaultStartMonth ? lastMonth : options.defaultStartMonth
  const defaultTargetMinor = cycle
    ? suggestSubscriptionTarget(plan, options.usedMonthsPerYear)
    : suggestPurchaseTarget(priceMinor, options.targetYearCount)

  return {
    name: source.name,
    type: cycle ? 'subscription' : 'purchase',
    categoryId: null,
    priceMinor: plan.priceMinor,
    billingIntervalMonths: plan.intervalMonths,
    startDate: source.start?.date ?? `${source.start?.month ?? defaultStartMonth}-01`,
    endDate,
    targetMonthlyMinor: source.targetMinor ?? defaultTargetMinor,
    note: source.note || null,
    archived: source.archived ?? source.active === false,
    billingChanges: [],
    extraCosts: [],
    disposal,
  }
}

function resolveEndDate({ end, active }: RowValues, currentDate: LocalDate): LocalDate | null {
  if (end) return end.date ?? getLastDateOfMonth(end.month)
  // Without an end, an inactive subscription would go on being billed.
  return active === false ? currentDate : null
}

function resolveSale(
  { salePriceMinor, saleDate }: RowValues,
  currentMonth: Month,
): Disposal | null {
  if (!salePriceMinor) return null
  return { kind: 'sold', month: saleDate?.month ?? currentMonth, proceedsMinor: salePriceMinor }
}
