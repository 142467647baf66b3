import type { BillingPlan } from '@/core/domain/billing/billing.periods'
import {
  assertIntegerAmount,
  MINOR_UNITS_PER_MAJOR,
  toDecimalText,
} from '@/core/domain/money/money'
import { findCurrency } from '@/core/domain/money/money.currencies'
import { getYear, type LocalDate, type Month, toNoonDate } from '@/core/domain/month/month'
import { formatInterval } from './phrases'

export const NO_VALUE = '—'

export interface Formatter {
  locale: string
  decimalSeparator: string
  /** `$1,200.00`, or a dash for `null`. */
  formatAmount: (amountMinor: number | null) => string
  /** `$1,200` or `$9.99`: decimals only when they are not zero. */
  formatShortAmount: (amountMinor: number) => string
  /** `1200.00`: the text of an amount field. */
  formatAmountInput: (amountMinor: number) => string
  /** `$9.99 a month`, `$29.00 every 3 months`, `$89.90 a year` */
  formatPlan: (plan: BillingPlan) => string
  /** `67%`, or a dash for `null`. */
  formatPercent: (fraction: number | null) => string
  /** `Nov 9, 2024` */
  formatDate: (date: LocalDate) => string
  /** `Nov 9, 2024, 9:30 AM` */
  formatDateTime: (time: Date) => string
  /** `November 2024` */
  formatMonth: (month: Month) => string
  /** `Nov 2024` */
  formatShortMonth: (month: Month) => string
  /** `November` */
  formatMonthName: (month: Month) => string
  /** `Nov` */
  formatShortMonthName: (month: Month) => string
  /** The month's name, with its year only when that differs from the year of `currentMonth`. */
  formatRelativeMonth: (month: Month, currentMonth: Month) => string
  compareNames: (first: string, second: string) => number
}

/** Intl objects are slow to construct on Hermes, so one formatter serves the whole app. */
export function createFormatter(locale: string, currency: string): Formatter {
  const createAmountFormat = (decimalCount: number): Intl.NumberFormat =>
    new Intl.NumberFormat(locale, {
      style: 'currency',
      currency,
      minimumFractionDigits: decimalCount,
      maximumFractionDigits: decimalCount,
    })
  // Stored months are Gregorian, also where the locale defaults to another calendar.
  const createTimeFormat = (options: Intl.DateTimeFormatOptions): Intl.DateTimeFormat =>
    new Intl.DateTimeFormat(locale, { ...options, calendar: 'gregory' })
  const createDateFormatter = (options: Intl.DateTimeFormatOptions): ((date: string) => string) => {
    const format = createTimeFormat(options)
    return (date) => format.format(toNoonDate(date))
  }

  const decimalFormat = createAmountFormat(2)
  const wholeFormat = createAmountFormat(0)
  const percentFormat = new Intl.NumberFormat(locale, { style: 'percent' })
  const dateOptions = { year: 'numeric', month: 'short', day: 'numeric' } as const
  const dateTimeFormat = createTimeFormat({ ...dateOptions, hour: 'numeric', minute: '2-digit' })
  const collator = new Intl.Collator(locale, { numeric: true })
  const decimalSeparator = new Intl.NumberFormat(locale).format(1.5).includes(',') ? ',' : '.'
  const hasDecimals = findCurrency(currency)?.hasDecimals ?? true
  const formatMonth = createDateFormatter({ year: 'numeric', month: 'long' })
  const formatMonthName = createDateFormatter({ month: 'long' })

  function formatMinorUnits(amountMinor: number, showsZeroDecimals: boolean): string {
    assertIntegerAmount(amountMinor)
    const showsDecimals = showsZeroDecimals || amountMinor % MINOR_UNITS_PER_MAJOR !== 0
    return (showsDecimals ? decimalFormat : wholeFormat).format(amountMinor / MINOR_UNITS_PER_MAJOR)
  }

  return {
    locale,
    decimalSeparator,
    formatAmount: (amountMinor) =>
      amountMinor === null ? NO_VALUE : formatMinorUnits(amountMinor, hasDecimals),
    formatShortAmount: (amountMinor) => formatMinorUnits(amountMinor, false),
    formatAmountInput: (amountMinor) => toDecimalText(amountMinor, decimalSeparator),
    formatPlan: ({ priceMinor, intervalMonths }) =>
      `${formatMinorUnits(priceMinor, hasDecimals)} ${formatInterval(intervalMonths)}`,
    formatPercent: (fraction) => (fraction === null ? NO_VALUE : percentFormat.format(fraction)),
    formatDate: createDateFormatter(dateOptions),
    formatDateTime: (time) => dateTimeFormat.format(time),
    formatMonth,
    formatShortMonth: createDateFormatter({ year: 'numeric', month: 'short' }),
    formatMonthName,
    formatShortMonthName: createDateFormatter({ month: 'short' }),
    formatRelativeMonth: (month, currentMonth) =>
      getYear(month) === getYear(currentMonth) ? formatMonthName(month) : formatMonth(month),
    compareNames: (first, second) => collator.compare(first, second),
  }
}
