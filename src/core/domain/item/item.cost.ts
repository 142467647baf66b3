import {
  type BillingPeriod,
  countCharges,
  getLastPaidIndex,
  listBillingPeriods,
} from '../billing/billing.periods'
import { sumBy } from '../common/collection'
import { divideAmount } from '../money/money'
import { type MonthIndex, toMonthIndex } from '../month/month'
import type { ItemFields } from './item.schema'

export interface ItemCost {
  /** The purchase price, or the sum of the subscription's charges. */
  chargesMinor: number
  extraCostsMinor: number
  totalPaidMinor: number
  /** The part of the last charge that pays for months still to come. */
  prepaidMinor: number
  proceedsMinor: number
  netCostMinor: number
}

/** Calculates what the item has cost up to and including `monthIndex`. */
export function calculateItemCost(item: ItemFields, monthIndex: MonthIndex): ItemCost {
  const periods = listBillingPeriods(item)
  const getAmountIfDue = (month: string, amountMinor: number): number =>
    toMonthIndex(month) <= monthIndex ? amountMinor : 0

  const chargesMinor =
    item.type === 'purchase'
      ? getAmountIfDue(item.startDate, item.priceMinor)
      : sumBy(periods, (period) => countCharges(period, monthIndex) * period.priceMinor)
  const extraCostsMinor = sumBy(item.extraCosts, (cost) =>
    getAmountIfDue(cost.month, cost.amountMinor),
  )
  const totalPaidMinor = chargesMinor + extraCostsMinor
  const prepaidMinor = calculatePrepaidAmount(periods, monthIndex)
  const proceedsMinor = item.disposal
    ? getAmountIfDue(item.disposal.month, item.disposal.proceedsMinor)
    : 0
  const netCostMinor = Math.max(0, totalPaidMinor - prepaidMinor - proceedsMinor)

  return {
    chargesMinor,
    extraCostsMinor,
    totalPaidMinor,
    prepaidMinor,
    proceedsMinor,
    netCostMinor,
  }
}

/** Returns `null` until a month is used. */
export function calculateCostPerUsedMonth(netCostMinor: number, monthsUsed: number): number | null {
  return monthsUsed === 0 ? null : divideAmount(netCostMinor, monthsUsed)
}

function calculatePrepaidAmount(periods: BillingPeriod[], monthIndex: MonthIndex): number {
  const period = periods.find(
    ({ startIndex, endIndex }) => startIndex <= monthIndex && monthIndex <= endIndex,
  )
  if (!period) return 0

  const prepaidMonthCount = getLastPaidIndex(period, monthIndex) - monthIndex
  return divideAmount(period.priceMinor * prepaidMonthCount, period.intervalMonths)
}
