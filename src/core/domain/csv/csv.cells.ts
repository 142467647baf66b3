import type { Result } from '../common/result'
import type { ItemType } from '../item/item.schema'
import { parseAmount } from '../money/money.parser'
import { nonNegativeAmountSchema } from '../money/money.schema'

/**
 * Text that a spreadsheet would run as a formula, which an export prefixes with an apostrophe.
 * It also matches text that already has one, so that removing one apostrophe always restores it.
 */
export const FORMULA_PATTERN = /^['\s]*[=+\-@]/

export function parseTextCell(cell: string): string {
  return cell.startsWith("'") && FORMULA_PATTERN.test(cell) ? cell.slice(1) : cell
}

/** Whether a cell that should hold an amount, a date or a choice says that it has none. */
export function isBlankCell(cell: string): boolean {
  // Homebox writes a missing date as one in the year 1.
  return /^(|[-–—]+|n\/?a|null|none|0001-\d\d-\d\d.*)$/i.test(cell)
}

export function parseAmountCell(cell: string, decimalSeparator: string): Result<number> {
  const amount = parseAmount(cell, decimalSeparator)
  const rangeError =
    amount.success && nonNegativeAmountSchema.safeParse(amount.data).error?.issues[0]
  return rangeError ? { success: false, error: rangeError.message } : amount
}

/** Infers a column's decimal separator. Returns `null` if no cell shows it, or cells disagree. */
export function detectDecimalSeparator(cells: readonly string[]): string | null {
  const showsPoint = cells.some((cell) => /\.\d{1,2}\D*$|,\d{3},/.test(cell))
  const showsComma = cells.some((cell) => /,\d{1,2}\D*$|\.\d{3}\./.test(cell))
  if (showsPoint === showsComma) return null
  return showsPoint ? '.' : ','
}

/** `1,200` and `1.200`: only the decimal separator decides whether they are valid. */
export function isAmbiguousAmount(cell: string): boolean {
  return /^\D*\d{1,3}[.,]\d{3}\D*$/.test(cell)
}

export function parseTypeCell(cell: string): Result<ItemType> {
  if (/^(purchase|one[ -]?(time|off))$/i.test(cell)) return { success: true, data: 'purchase' }
  if (/^(subscription|recurring)$/i.test(cell)) return { success: true, data: 'subscription' }
  return { success: false, error: 'Write Purchase or Subscription' }
}

export function parseBooleanCell(cell: string): Result<boolean> {
  if (/^(yes|y|true|1|x)$/i.test(cell)) return { success: true, data: true }
  if (/^(no|n|false|0)$/i.test(cell)) return { success: true, data: false }
  return { success: false, error: 'Write Yes or No' }
}

/** The distinct currency symbols and codes around the valid amounts among `cells`. */
export function listCurrencyMarks(cells: readonly string[]): string[] {
  const marks = new Set(cells.map((cell) => cell.replace(/[\d\s.,'’]/g, '')))
  return [...marks].filter((mark) => mark !== '' && parseAmount(`${mark} 1`, '.').success)
}
