import { listBillingHistory } from '../billing/billing.periods'
import type { Result } from '../common/result'
import type { Item, ItemFields } from '../item/item.schema'
import { getYear, type LocalDate } from '../month/month'
import { buildCsvItem, type CsvItem } from './csv.item'
import {
  type ColumnFormats,
  type CsvImportOptions,
  detectColumnFormats,
  getCell,
} from './csv.options'
import { readRowValues } from './csv.row'
import type { CsvRow, CsvTable } from './csv.table'

const TOTAL_LABEL_PATTERN =
  /^((grand |sub[ -]?)?totals?|sum)( (spent|cost|price|paid|per \w+))?[^a-z]*(\(.*\))?$/i

export interface PlannedItem extends CsvItem {
  rowNumber: number
}

export interface SkippedRow {
  rowNumber: number
  name: string
  reason: string
}

/** Every non-empty row of the table is either in `items` or in `skippedRows`. */
export interface CsvImportPlan {
  items: PlannedItem[]
  skippedRows: SkippedRow[]
  formats: ColumnFormats
}

export function planCsvImport(
  table: CsvTable,
  options: CsvImportOptions,
  storedItems: readonly Item[],
  currentDate: LocalDate,
): CsvImportPlan {
  const formats = detectColumnFormats(table, options)
  const storedKeys = new Set(storedItems.flatMap(listIdentityKeys))

  function planRow(row: CsvRow): Result<CsvItem> {
    if (isTotalRow(row, options)) return { success: false, error: 'It is a total' }
    if (row.hasExtraCells) return { success: false, error: 'It has more cells than the header' }

    const values = readRowValues(row.cells, options, formats, getYear(currentDate))
    if (!values.success) return values

    const item = buildCsvItem(values.data, options, currentDate)
    const isStored =
      item.success && listIdentityKeys(item.data.fields).some((key) => storedKeys.has(key))
    return isStored ? { success: false, error: 'You already have this item' } : item
  }

  const plan: CsvImportPlan = { items: [], skippedRows: [], formats }
  for (const row of table.rows) {
    const { rowNumber, cells } = row
    const result = planRow(row)
    if (result.success) plan.items.push({ rowNumber, ...result.data })
    else {
      plan.skippedRows.push({
        rowNumber,
        name: getCell(cells, options.columns.name),
        reason: result.error,
      })
    }
  }
  return plan
}

/** What the user has to settle before the import, as text for the screen, or `null`. */
export function findOpenQuestion(
  { columns }: CsvImportOptions,
  formats: ColumnFormats,
): string | null {
  if (columns.name === undefined) return 'No name column was found. Choose it under Columns.'
  if (columns.price === undefined) return 'No price column was found. Choose it under Columns.'

  const isOrderUnknown = formats.ambiguousDateFields.some((field) => !formats.dateOrders[field])
  return isOrderUnknown ? 'Some dates can be read in two ways. Choose the right one below.' : null
}

/** One key per price that the item has had, so that a price change does not make it look new. */
function listIdentityKeys(item: ItemFields): string[] {
  return listBillingHistory(item)
    .filter((entry) => entry.kind === 'price')
    .map(({ priceMinor }) => `${item.type} ${priceMinor} ${item.name.normalize().toLowerCase()}`)
}

// An item can be called "Total", but a total row has no type and no start date.
function isTotalRow({ cells }: CsvRow, { columns }: CsvImportOptions): boolean {
  const label = cells.find((cell) => TOTAL_LABEL_PATTERN.test(cell))
  if (label === undefined) return false
  return [columns.name, columns.type, columns.startDate].every((index) =>
    ['', label].includes(getCell(cells, index)),
  )
}
