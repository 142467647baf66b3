import type { Month } from '../month/month'
import { detectDecimalSeparator, isAmbiguousAmount, listCurrencyMarks } from './csv.cells'
import { type ColumnMapping, type CsvField, matchColumns } from './csv.columns'
import { type BillingCycle, inferCycleFromHeader } from './csv.cycle'
import { type DateOrder, detectDateOrder } from './csv.dates'
import type { CsvTable } from './csv.table'

const DATE_FIELDS = ['startDate', 'endDate', 'saleDate'] as const
const AMOUNT_FIELDS = ['price', 'target', 'salePrice'] as const
const DEFAULT_TARGET_YEAR_COUNT = 3
const DEFAULT_USED_MONTHS_PER_YEAR = 12

/** Everything that the user can change in the preview. */
export interface CsvImportOptions {
  columns: ColumnMapping
  /** The answers for date columns whose cells do not show their order. */
  dateOrders: Partial<Record<CsvField, DateOrder>>
  /** For amount columns whose cells do not show their decimal separator. */
  decimalSeparator: string
  /** For rows with neither a type nor a billing interval. */
  defaultCycle: BillingCycle
  defaultStartMonth: Month
  /** A purchase without a target reaches it after this many years of use. */
  targetYearCount: number
  /** A subscription without a target meets it at this many used months a year. */
  usedMonthsPerYear: number
}

export interface ColumnFormats {
  dateOrders: Partial<Record<CsvField, DateOrder>>
  decimalSeparators: Partial<Record<CsvField, string>>
  /** The date columns whose order only the user can tell, whether answered or not. */
  ambiguousDateFields: CsvField[]
  hasAmbiguousAmounts: boolean
  priceCurrencyMarks: string[]
}

export function createDefaultOptions(
  { headers }: CsvTable,
  currentMonth: Month,
  decimalSeparator: string,
): CsvImportOptions {
  const columns = matchColumns(headers)
  return {
    columns,
    dateOrders: {},
    decimalSeparator,
    defaultCycle: inferCycleFromHeader(getCell(headers, columns.price)),
    defaultStartMonth: currentMonth,
    targetYearCount: DEFAULT_TARGET_YEAR_COUNT,
    usedMonthsPerYear: DEFAULT_USED_MONTHS_PER_YEAR,
  }
}

/** Returns an empty string for an unmatched field or a short row. */
export function getCell(cells: readonly string[], columnIndex: number | undefined): string {
  return columnIndex === undefined ? '' : (cells[columnIndex] ?? '')
}

/** Decides each column's format from all of its cells, so that no cell is guessed on its own. */
export function detectColumnFormats({ rows }: CsvTable, options: CsvImportOptions): ColumnFormats {
  const listCells = (field: CsvField): string[] =>
    rows.map(({ cells }) => getCell(cells, options.columns[field])).filter(Boolean)
  const formats: ColumnFormats = {
    dateOrders: {},
    decimalSeparators: {},
    ambiguousDateFields: [],
    hasAmbiguousAmounts: false,
    priceCurrencyMarks: listCurrencyMarks(listCells('price')),
  }

  for (const field of DATE_FIELDS) {
    const order = detectDateOrder(listCells(field))
    formats.dateOrders[field] = order ?? options.dateOrders[field]
    if (order === null) formats.ambiguousDateFields.push(field)
  }
  for (const field of AMOUNT_FIELDS) {
    const cells = listCells(field)
    const separator = detectDecimalSeparator(cells)
    if (separator !== null) formats.decimalSeparators[field] = separator
    else if (cells.some(isAmbiguousAmount)) formats.hasAmbiguousAmounts = true
  }
  return formats
}
