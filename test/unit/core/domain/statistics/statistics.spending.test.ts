import * as fc from 'fast-check'
import { sumBy } from '@/core/domain/common/collection'
import { calculateItemCost } from '@/core/domain/item/item.cost'
import { toMonthIndex } from '@/core/domain/month/month'
import { calculateMonthlySpending } from '@/core/domain/statistics/statistics.spending'
import { itemArbitrary, SEEDED } from '@test/support/arbitraries'
import {
  buildExtraCost,
  buildItem,
  buildSubscription,
  buildSummary,
  CURRENT_MONTH,
} from '@test/support/builders'

it('puts a purchase and its extra costs in their own months', () => {
  const item = buildItem({ extraCosts: [buildExtraCost('2026-10', 80_00)] })

  const spending = calculateMonthlySpending([buildSummary(item)], CURRENT_MONTH)

  expect(spending.filter(({ purchasesMinor }) => purchasesMinor > 0)).toEqual([
    { month: '2026-01', purchasesMinor: 1200_00, subscriptionsMinor: 0 },
    { month: '2026-10', purchasesMinor: 80_00, subscriptionsMinor: 0 },
  ])
})

it('puts a yearly fee in the month of its charge', () => {
  const item = buildSubscription({
    startDate: '2020-11-01',
    priceMinor: 69_00,
    billingIntervalMonths: 12,
  })

  const spending = calculateMonthlySpending([buildSummary(item)], CURRENT_MONTH)

  expect(spending.map(({ subscriptionsMinor }) => subscriptionsMinor)).toEqual([
    69_00, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0,
  ])
})

it('adds up to the growth of totalPaidMinor over 12 months', () => {
  fc.assert(
    fc.property(itemArbitrary, (item) => {
      const summary = buildSummary(item)
      const earlierMinor = calculateItemCost(item, toMonthIndex('2025-10')).totalPaidMinor

      const spending = calculateMonthlySpending([summary], CURRENT_MONTH)

      expect(sumBy(spending, (entry) => entry.purchasesMinor + entry.subscriptionsMinor)).toBe(
        summary.metrics.totalPaidMinor - earlierMinor,
      )
    }),
    SEEDED,
  )
})
