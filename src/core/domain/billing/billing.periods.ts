import { type BillingChange, getStartMonth, type ItemFields } from '../item/item.schema'
import { divideAmount } from '../money/money'
import {
  fromMonthIndex,
  type Month,
  type MonthIndex,
  MONTHS_PER_YEAR,
  toMonthIndex,
} from '../month/month'

export interface BillingPlan {
  priceMinor: number
  intervalMonths: number
}

/** Consecutive months on one plan, charged at `startIndex` and then once per interval. */
export interface BillingPeriod extends BillingPlan {
  startIndex: MonthIndex
  /** Inclusive. `Infinity` while nothing ends the period. */
  endIndex: MonthIndex
}

/** The billing changes, preceded by the initial plan as a price change in the start month. */
export function listBillingHistory(item: ItemFields): BillingChange[] {
  const { priceMinor, billingIntervalMonths: intervalMonths } = item
  return [
    { kind: 'price', month: getStartMonth(item), priceMinor, intervalMonths },
    ...item.billingChanges,
  ]
}

/** Lists a subscription's periods in order. The gaps between them are its pauses. */
export function listBillingPeriods(item: ItemFields): BillingPeriod[] {
  if (item.type === 'purchase') return []

  const lastIndex = item.endDate === null ? Infinity : toMonthIndex(item.endDate)
  const changes = listBillingHistory(item)

  const periods: BillingPeriod[] = []
  changes.forEach((change, index) => {
    if (change.kind === 'pause') return
    const nextChange = changes[index + 1]
    periods.push({
      priceMinor: change.priceMinor,
      intervalMonths: change.intervalMonths,
      startIndex: toMonthIndex(change.month),
      endIndex: nextChange ? toMonthIndex(nextChange.month) - 1 : lastIndex,
    })
  })
  return periods
}

/** Counts the period's charges up to and including `monthIndex`. */
export function countCharges(period: BillingPeriod, monthIndex: MonthIndex): number {
  const elapsedMonthCount = Math.min(monthIndex, period.endIndex) - period.startIndex + 1
  return Math.max(0, Math.ceil(elapsedMonthCount / period.intervalMonths))
}

/** The first month after `monthIndex` that starts a cycle. It can lie beyond the period's end. */
function getNextCycleIndex(period: BillingPeriod, monthIndex: MonthIndex): MonthIndex {
  return period.startIndex + countCharges(period, monthIndex) * period.intervalMonths
}

/** The last month that the period's latest charge up to `monthIndex` pays for. */
export function getLastPaidIndex(period: BillingPeriod, monthIndex: MonthIndex): MonthIndex {
  return Math.min(getNextCycleIndex(period, monthIndex) - 1, period.endIndex)
}

/** The first month after `month` with a charge, or `null` when no charge follows. */
export function findNextChargeMonth(item: ItemFields, month: Month): Month | null {
  for (const period of listBillingPeriods(item)) {
    const chargeIndex = getNextCycleIndex(period, toMonthIndex(month))
    if (chargeIndex <= period.endIndex) return fromMonthIndex(chargeIndex)
  }
  return null
}

/** The plan in force in `month`. During a pause and after the end, that is the last plan. */
export function getBillingPlan(item: ItemFields, month: Month): BillingPlan {
  let plan = { priceMinor: item.priceMinor, intervalMonths: item.billingIntervalMonths }
  for (const change of item.billingChanges) {
    if (change.kind === 'price' && change.month <= month) {
      plan = { priceMinor: change.priceMinor, intervalMonths: change.intervalMonths }
    }
  }
  return plan
}

export function calculateMonthlyFee(plan: BillingPlan): number {
  return divideAmount(plan.priceMinor, plan.intervalMonths)
}

export function calculateYearlyFee(plan: BillingPlan): number {
  return divideAmount(plan.priceMinor * MONTHS_PER_YEAR, plan.intervalMonths)
}

export function arePlansEqual(first: BillingPlan, second: BillingPlan): boolean {
  return first.priceMinor === second.priceMinor && first.intervalMonths === second.intervalMonths
}
