import { createDefaultOptions, type CsvImportOptions } from '@/core/domain/csv/csv.options'
import { findOpenQuestion, planCsvImport } from '@/core/domain/csv/csv.plan'
import { parseCsvTable } from '@/core/domain/csv/csv.table'
import type { Item } from '@/core/domain/item/item.schema'
import { CURRENT_DATE, CURRENT_MONTH } from './builders'
import { unwrapResult } from './results'

export function planCsv(
  text: string,
  overrides: Partial<CsvImportOptions> = {},
  storedItems: Item[] = [],
) {
  const table = unwrapResult(parseCsvTable(text))
  const options = { ...createDefaultOptions(table, CURRENT_MONTH, '.'), ...overrides }
  const plan = planCsvImport(table, options, storedItems, CURRENT_DATE)
  return { ...plan, openQuestion: findOpenQuestion(options, plan.formats) }
}

/** The items that a file would add, each with its category's name. */
export function readCsvItems(text: string, overrides?: Partial<CsvImportOptions>) {
  return planCsv(text, overrides).items.map(({ fields, categoryName }) => ({
    ...fields,
    categoryName,
  }))
}
