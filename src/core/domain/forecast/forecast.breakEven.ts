import { MONTHS_PER_YEAR } from '../month/month'
import { countUsedMonthsToTarget } from './forecast.target'
import { countCalendarMonths } from './forecast.usage'

export interface BreakEven {
  usedMonthCount: number
  calendarMonthCount: number
}

/** How long a planned purchase takes to reach its target. */
export function calculateBreakEven(
  priceMinor: number,
  targetMonthlyMinor: number,
  usedMonthsPerYear: number,
): BreakEven {
  const usedMonthCount = countUsedMonthsToTarget(priceMinor, targetMonthlyMinor)
  const rate = { usedCount: usedMonthsPerYear, reviewedCount: MONTHS_PER_YEAR }
  return { usedMonthCount, calendarMonthCount: countCalendarMonths(usedMonthCount, rate) }
}
