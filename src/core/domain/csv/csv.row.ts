import type { Result } from '../common/result'
import type { ItemType } from '../item/item.schema'
import {
  isBlankCell,
  parseAmountCell,
  parseBooleanCell,
  parseTextCell,
  parseTypeCell,
} from './csv.cells'
import { CSV_FIELD_LABELS, type CsvField } from './csv.columns'
import { type BillingCycle, parseBillingCycle } from './csv.cycle'
import { type CsvDate, parseCsvDate } from './csv.dates'
import { type ColumnFormats, type CsvImportOptions, getCell } from './csv.options'

const MAX_QUOTED_LENGTH = 40

/** A row's cells as typed values. `null` and the empty string stand for a blank cell. */
export interface RowValues {
  name: string
  categoryName: string
  note: string
  type: ItemType | null
  cycle: BillingCycle | null
  priceMinor: number | null
  targetMinor: number | null
  salePriceMinor: number | null
  start: CsvDate | null
  end: CsvDate | null
  saleDate: CsvDate | null
  archived: boolean | null
  active: boolean | null
}

/** Fails with the first unreadable cell, naming its column and its text. */
export function readRowValues(
  cells: readonly string[],
  options: CsvImportOptions,
  formats: ColumnFormats,
  currentYear: number,
): Result<RowValues> {
  const errors: string[] = []

  function readValue<Value>(
    field: CsvField,
    parseCell: (cell: string) => Result<Value>,
  ): Value | null {
    const cell = getCell(cells, options.columns[field])
    if (isBlankCell(cell)) return null
    const result = parseCell(cell)
    if (result.success) return result.data
    errors.push(`${CSV_FIELD_LABELS[field]} “${cell.slice(0, MAX_QUOTED_LENGTH)}”: ${result.error}`)
    return null
  }

  const readText = (field: CsvField): string =>
    parseTextCell(getCell(cells, options.columns[field]))
  const readAmount = (field: CsvField): number | null =>
    readValue(field, (cell) =>
      parseAmountCell(cell, formats.decimalSeparators[field] ?? options.decimalSeparator),
    )
  const readDate = (field: CsvField): CsvDate | null =>
    readValue(field, (cell) => parseCsvDate(cell, formats.dateOrders[field], currentYear))

  const [firstTag = ''] = readText('tags').split(/[;,]/)
  const salePriceMinor = readAmount('salePrice')
  const values: RowValues = {
    name: readText('name'),
    categoryName: readText('category') || firstTag.trim(),
    note: readText('note'),
    priceMinor: readAmount('price'),
    type: readValue('type', parseTypeCell),
    cycle: readValue('interval', parseBillingCycle),
    targetMinor: readAmount('target'),
    start: readDate('startDate'),
    end: readDate('endDate'),
    salePriceMinor,
    // Homebox fills in a sale date for unsold items too.
    saleDate: salePriceMinor ? readDate('saleDate') : null,
    archived: readValue('archived', parseBooleanCell),
    active: readValue('active', parseBooleanCell),
  }
  return errors[0] === undefined
    ? { success: true, data: values }
    : { success: false, error: errors[0] }
}
