import { countCharges, listBillingPeriods } from '../billing/billing.periods'
import type { Month } from '../month/month'
import { calculateItemCost } from './item.cost'
import { getCostIndex } from './item.ownership'
import type { ItemFields } from './item.schema'

export type CostLine =
  | { kind: 'charges'; amountMinor: number; chargeCount: number; priceMinor: number }
  | { kind: 'price' | 'extraCosts' | 'prepaid' | 'proceeds' | 'profit'; amountMinor: number }

/** The non-zero, signed parts of the item's net cost. They add up to it exactly. */
export function listCostLines(item: ItemFields, currentMonth: Month): CostLine[] {
  const monthIndex = getCostIndex(item, currentMonth)
  const cost = calculateItemCost(item, monthIndex)
  const balanceMinor = cost.totalPaidMinor - cost.prepaidMinor - cost.proceedsMinor

  const chargeLines = listBillingPeriods(item).map<CostLine>((period) => {
    const { priceMinor } = period
    const chargeCount = countCharges(period, monthIndex)
    return { kind: 'charges', amountMinor: chargeCount * priceMinor, chargeCount, priceMinor }
  })
  const lines: CostLine[] = [
    { kind: 'price', amountMinor: item.type === 'purchase' ? cost.chargesMinor : 0 },
    ...chargeLines,
    { kind: 'extraCosts', amountMinor: cost.extraCostsMinor },
    { kind: 'prepaid', amountMinor: -cost.prepaidMinor },
    { kind: 'proceeds', amountMinor: -cost.proceedsMinor },
    { kind: 'profit', amountMinor: cost.netCostMinor - balanceMinor },
  ]
  return lines.filter((line) => line.amountMinor !== 0)
}
