import type { BillingPlan } from '../billing/billing.periods'
import type { Result } from '../common/result'
import { divideAmount } from '../money/money'
import { MONTHS_PER_YEAR } from '../month/month'

const UNITS_PER_YEAR = { day: 365, week: 52, month: MONTHS_PER_YEAR, quarter: 4, year: 1 }

type CycleUnit = keyof typeof UNITS_PER_YEAR

/** How often a row's price is paid: once, or every `count` units. */
export type BillingCycle = 'once' | RecurringCycle

export interface RecurringCycle {
  unit: CycleUnit
  count: number
}

export const MONTHLY_CYCLE: RecurringCycle = { unit: 'month', count: 1 }
export const YEARLY_CYCLE: RecurringCycle = { unit: 'year', count: 1 }

// "Biweekly", "bimonthly" and "biannual" are absent, because each has two meanings.
const NAMED_CYCLES: readonly (readonly [RegExp, BillingCycle])[] = [
  [/^(once|one[ -]?(time|off)|lifetime)$/, 'once'],
  [/^daily$/, { unit: 'day', count: 1 }],
  [/^weekly$/, { unit: 'week', count: 1 }],
  [/^fortnightly$/, { unit: 'week', count: 2 }],
  [/^monthly$/, MONTHLY_CYCLE],
  [/^quarterly$/, { unit: 'quarter', count: 1 }],
  [/^(half[ -]?yearly|semi[ -]?annual(ly)?)$/, { unit: 'month', count: 6 }],
  [/^(yearly|annual(ly)?)$/, YEARLY_CYCLE],
]

const COUNTED_CYCLE_PATTERN = /^(?:every |per )?([1-9]\d{0,3})? ?(?:([a-z]+?)s?)?$/

/** Reads `Monthly`, `Every 3 Months`, `per year`, `One-time` or a bare number of months. */
export function parseBillingCycle(cell: string): Result<BillingCycle> {
  const text = cell.toLowerCase()
  const namedCycle = NAMED_CYCLES.find(([pattern]) => pattern.test(text))?.[1]
  if (namedCycle) return { success: true, data: namedCycle }

  const [match, count = '1', unit = 'month'] = COUNTED_CYCLE_PATTERN.exec(text) ?? []
  if (match && isCycleUnit(unit)) return { success: true, data: { unit, count: Number(count) } }
  return { success: false, error: 'Write it like Monthly, Yearly or Every 3 months' }
}

/** The cycle that a price column's header implies, such as "Monthly fee" or "Price (per year)". */
export function inferCycleFromHeader(header: string): BillingCycle {
  if (/year|annual/i.test(header)) return YEARLY_CYCLE
  return /month|\bfee\b/i.test(header) ? MONTHLY_CYCLE : 'once'
}

export function isConvertedToMonthly({ unit }: RecurringCycle): boolean {
  return UNITS_PER_YEAR[unit] > MONTHS_PER_YEAR
}

/** A cycle of days or weeks becomes a monthly plan with the same cost per year. */
export function toBillingPlan(priceMinor: number, cycle: RecurringCycle): BillingPlan {
  const unitsPerYear = UNITS_PER_YEAR[cycle.unit]
  if (isConvertedToMonthly(cycle)) {
    return {
      priceMinor: divideAmount(priceMinor * unitsPerYear, cycle.count * MONTHS_PER_YEAR),
      intervalMonths: 1,
    }
  }
  return { priceMinor, intervalMonths: (cycle.count * MONTHS_PER_YEAR) / unitsPerYear }
}

function isCycleUnit(word: string): word is CycleUnit {
  return Object.keys(UNITS_PER_YEAR).includes(word)
}
