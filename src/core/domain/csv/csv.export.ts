import { unparse } from 'papaparse'
import { getBillingPlan } from '../billing/billing.periods'
import type { Category } from '../category/category.schema'
import { ITEM_TYPE_LABELS, MONTH_STATE_LABELS, OWNERSHIP_STATUS_LABELS } from '../item/item.labels'
import { getOwnershipStatus } from '../item/item.ownership'
import type { ItemSummary } from '../item/item.summary'
import { toDecimalText } from '../money/money'
import { fromMonthIndex } from '../month/month'
import { FORMULA_PATTERN } from './csv.cells'
import { CSV_FIELD_LABELS } from './csv.columns'

// Without it, Excel reads the file in the system's legacy encoding.
const BYTE_ORDER_MARK = '\ufeff'

type CsvRecord = Record<string, string | number | null | undefined>

/** One row per item: the fields that an import reads, followed by the current figures. */
export function serializeItemsCsv(
  summaries: readonly ItemSummary[],
  categories: readonly Category[],
  decimalSeparator: string,
): string {
  const formatAmount = (amountMinor: number | null): string | null =>
    amountMinor === null ? null : toDecimalText(amountMinor, decimalSeparator)

  const records = summaries.map(({ item, metrics, currentMonth }) => {
    const plan = getBillingPlan(item, currentMonth)
    const sale = item.disposal?.kind === 'sold' ? item.disposal : null
    return {
      [CSV_FIELD_LABELS.name]: item.name,
      [CSV_FIELD_LABELS.type]: ITEM_TYPE_LABELS[item.type],
      [CSV_FIELD_LABELS.category]: categories.find(({ id }) => id === item.categoryId)?.name,
      [CSV_FIELD_LABELS.price]: formatAmount(plan.priceMinor),
      [CSV_FIELD_LABELS.interval]:
        item.type === 'subscription' ? formatInterval(plan.intervalMonths) : null,
      [CSV_FIELD_LABELS.startDate]: item.startDate,
      [CSV_FIELD_LABELS.endDate]: item.endDate,
      [CSV_FIELD_LABELS.target]: formatAmount(item.targetMonthlyMinor),
      [CSV_FIELD_LABELS.note]: item.note,
      [CSV_FIELD_LABELS.archived]: formatBoolean(item.archived),
      [CSV_FIELD_LABELS.salePrice]: sale && formatAmount(sale.proceedsMinor),
      [CSV_FIELD_LABELS.saleDate]: sale?.month,
      Status: OWNERSHIP_STATUS_LABELS[getOwnershipStatus(item, currentMonth)],
      'Months owned': metrics.monthsOwned,
      'Months used': metrics.monthsUsed,
      'Months unused': metrics.monthsUnused,
      'Total paid': formatAmount(metrics.totalPaidMinor),
      'Cost so far': formatAmount(metrics.netCostMinor),
      'Cost per used month': formatAmount(metrics.actualMonthlyMinor),
      'Goal reached': formatBoolean(metrics.goalReached),
      'Current streak': metrics.currentStreak,
      'Longest streak': metrics.longestStreak,
    }
  })
  return serializeRecords(records, decimalSeparator)
}

/** One row per item and month of its timeline. */
export function serializeHistoryCsv(
  summaries: readonly ItemSummary[],
  decimalSeparator: string,
): string {
  const records = summaries.flatMap(({ item, timeline }) =>
    timeline.states.map((state, offset) => ({
      Name: item.name,
      Month: fromMonthIndex(timeline.startIndex + offset),
      Status: MONTH_STATE_LABELS[state],
    })),
  )
  return serializeRecords(records, decimalSeparator)
}

function serializeRecords(records: CsvRecord[], decimalSeparator: string): string {
  // Where the decimal separator is a comma, spreadsheet apps expect semicolons between cells.
  const delimiter = decimalSeparator === ',' ? ';' : ','
  return (
    BYTE_ORDER_MARK + unparse(records, { delimiter, quotes: true, escapeFormulae: FORMULA_PATTERN })
  )
}

function formatInterval(intervalMonths: number): string {
  return intervalMonths === 1 ? 'Monthly' : `Every ${intervalMonths} months`
}

function formatBoolean(value: boolean): string {
  return value ? 'Yes' : 'No'
}
