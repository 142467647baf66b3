import type { Result } from '../common/result'
import { buildMonth, getYear, type LocalDate, type Month, MONTHS_PER_YEAR } from '../month/month'
import { localDateSchema, MIN_MONTH } from '../month/month.schema'

export type DateOrder = 'dayFirst' | 'monthFirst'

export interface CsvDate {
  month: Month
  /** `null` when the cell gives only a month. */
  date: LocalDate | null
}

const MAX_YEARS_AHEAD = 50
const MAX_SHORT_YEARS_AHEAD = 10

const ENGLISH_MONTHS = [
  'january',
  'february',
  'march',
  'april',
  'may',
  'june',
  'july',
  'august',
  'september',
  'october',
  'november',
  'december',
]

const TIME_SUFFIX_PATTERN = /(t|,? )\d{1,2}:\d{2}.*$/
const DAY_AND_MONTH_PATTERN = /^(\d{1,2})[./-](\d{1,2})[./-](\d{4}|\d{2})$/

// `order` names the pattern's groups: year, month and day.
const UNAMBIGUOUS_FORMATS = [
  { order: 'ymd', pattern: /^(\d{4})[./-](\d{1,2})(?:[./-](\d{1,2}))?$/ },
  { order: 'ymd', pattern: /^(\d{4})(\d{2})(\d{2})$/ },
  { order: 'my', pattern: /^(\d{1,2})[./-](\d{4})$/ },
  { order: 'dmy', pattern: /^(\d{1,2})(?:st|nd|rd|th|\.)?[ -]([a-z]+)[.,]?[ -](\d{4}|\d{2})$/ },
  { order: 'mdy', pattern: /^([a-z]+)\.? (\d{1,2})(?:st|nd|rd|th)?,? (\d{4})$/ },
  { order: 'my', pattern: /^([a-z]+)[.,]?[ -](\d{4})$/ },
  { order: 'my', pattern: /^([a-z]+)-(\d{2})$/ },
]

/** Infers a column's order from its days above 12. Returns `null` when only the user can tell. */
export function detectDateOrder(cells: readonly string[]): DateOrder | null {
  const pairs = cells
    .map((cell) => DAY_AND_MONTH_PATTERN.exec(toDateText(cell)))
    .filter((match) => match !== null)
    .map(([, first, second]) => ({ first: Number(first), second: Number(second) }))

  if (pairs.every(({ first, second }) => first === second)) return 'dayFirst'
  const hasDayFirst = pairs.some(({ first }) => first > MONTHS_PER_YEAR)
  const hasMonthFirst = pairs.some(({ second }) => second > MONTHS_PER_YEAR)
  if (hasDayFirst === hasMonthFirst) return null
  return hasDayFirst ? 'dayFirst' : 'monthFirst'
}

export function parseCsvDate(
  cell: string,
  dateOrder: DateOrder | undefined,
  currentYear: number,
): Result<CsvDate> {
  const text = toDateText(cell)
  if (!dateOrder && DAY_AND_MONTH_PATTERN.test(text)) {
    return { success: false, error: 'Choose whether the day or the month comes first' }
  }
  const numericFormat = {
    order: dateOrder === 'dayFirst' ? 'dmy' : 'mdy',
    pattern: DAY_AND_MONTH_PATTERN,
  }

  for (const { order, pattern } of [...UNAMBIGUOUS_FORMATS, numericFormat]) {
    const groups = pattern.exec(text)?.slice(1)
    if (!groups) continue
    const year = parseYear(groups[order.indexOf('y')] ?? '', currentYear)
    if (year < getYear(MIN_MONTH) || year > currentYear + MAX_YEARS_AHEAD) {
      return { success: false, error: `The year ${year} is not plausible` }
    }
    return buildDate(
      year,
      parseMonthNumber(groups[order.indexOf('m')] ?? ''),
      groups[order.indexOf('d')],
    )
  }
  return { success: false, error: 'Write the date like 2024-03-31' }
}

function toDateText(cell: string): string {
  return cell.toLowerCase().replace(/\s+/g, ' ').replace(TIME_SUFFIX_PATTERN, '')
}

function parseYear(text: string, currentYear: number): number {
  if (text.length > 2) return Number(text)
  const year = 2000 + Number(text)
  return year > currentYear + MAX_SHORT_YEARS_AHEAD ? year - 100 : year
}

/** Returns 0 for an unknown name. */
function parseMonthNumber(text: string): number {
  if (/^\d+$/.test(text)) return Number(text)
  return ENGLISH_MONTHS.findIndex((name) => text.length >= 3 && name.startsWith(text)) + 1
}

function buildDate(
  year: number,
  monthNumber: number,
  dayText: string | undefined,
): Result<CsvDate> {
  const month = buildMonth(year, monthNumber)
  const date = `${month}-${(dayText ?? '1').padStart(2, '0')}`
  if (!localDateSchema.safeParse(date).success) {
    return { success: false, error: 'There is no such date' }
  }
  return { success: true, data: { month, date: dayText === undefined ? null : date } }
}
