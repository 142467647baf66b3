import * as fc from 'fast-check'
import { editBillingEvents, findNewChangeError } from '@/core/domain/billing/billing.changes'
import { sumBy } from '@/core/domain/common/collection'
import { listCostLines } from '@/core/domain/item/item.breakdown'
import { calculateItemCost } from '@/core/domain/item/item.cost'
import { addMonths, toMonthIndex } from '@/core/domain/month/month'
import { amountArbitrary, itemArbitrary, SEEDED } from '@test/support/arbitraries'
import {
  buildExtraCost,
  buildItem,
  buildPause,
  buildPriceChange,
  buildSubscription,
  buildSummary,
  CURRENT_MONTH,
} from '@test/support/builders'

const yearlyPlan = buildSubscription({
  priceMinor: 89_90,
  billingIntervalMonths: 12,
  startDate: '2026-07-01',
})

describe('cost metrics', () => {
  it.each([
    {
      title: 'a yearly plan from July',
      item: yearlyPlan,
      usedUntil: '2026-09',
      expected: [4, 3, 89_90, 29_97, 9_99],
    },
    {
      title: 'a yearly plan that ended in September',
      item: { ...yearlyPlan, endDate: '2026-09-30' },
      usedUntil: '2026-09',
      expected: [3, 3, 89_90, 89_90, 29_97],
    },
    {
      title: 'a yearly plan in its twelfth month',
      item: { ...yearlyPlan, priceMinor: 69_00, startDate: '2025-11-01' },
      usedUntil: '2026-10',
      expected: [12, 12, 69_00, 69_00, 5_75],
    },
    {
      title: 'two price changes',
      item: buildSubscription({
        priceMinor: 9_99,
        startDate: '2022-11-01',
        billingChanges: [buildPriceChange('2024-11', 12_99), buildPriceChange('2025-11', 17_99)],
      }),
      usedUntil: '2026-10',
      expected: [48, 48, 611_52, 611_52, 12_74],
    },
    {
      title: 'a pause from April to July',
      item: buildSubscription({
        billingChanges: [buildPause('2026-04'), buildPriceChange('2026-08', 30_00)],
      }),
      usedUntil: '2026-10',
      expected: [6, 6, 180_00, 180_00, 30_00],
    },
    {
      title: 'a purchase with repairs',
      item: buildItem({ startDate: '2018-11-01', extraCosts: [buildExtraCost('2022-05', 360_00)] }),
      usedUntil: '2026-10',
      expected: [96, 96, 1560_00, 1560_00, 16_25],
    },
    {
      title: 'a sold purchase',
      item: buildItem({
        priceMinor: 900_00,
        startDate: '2024-01-01',
        disposal: { kind: 'sold', month: '2025-12', proceedsMinor: 400_00 },
      }),
      usedUntil: '2025-08',
      expected: [24, 20, 900_00, 500_00, 25_00],
    },
  ])('account for $title', ({ item, usedUntil, expected }) => {
    const [monthsOwned, monthsUsed, totalPaidMinor, netCostMinor, actualMonthlyMinor] = expected

    const { metrics } = buildSummary(item, ['used', item.startDate, usedUntil])

    expect(metrics).toMatchObject({
      monthsOwned,
      monthsUsed,
      totalPaidMinor,
      netCostMinor,
      actualMonthlyMinor,
    })
  })
})

describe('calculateItemCost', () => {
  const currentIndex = toMonthIndex(CURRENT_MONTH)

  it.each([
    ['end date', { endDate: '2026-12-31' }],
    ['next billing change', { billingChanges: [buildPriceChange('2027-01', 9_00)] }],
  ])('counts no months after the %s as prepaid', (_title, overrides) => {
    expect(calculateItemCost({ ...yearlyPlan, ...overrides }, currentIndex).prepaidMinor).toBe(
      14_98,
    )
  })

  it('excludes an extra cost in a later month', () => {
    const item = buildItem({ extraCosts: [buildExtraCost('2026-11', 80_00)] })

    expect(calculateItemCost(item, currentIndex).totalPaidMinor).toBe(1200_00)
  })

  it('returns netCostMinor 0 for a sale at a profit', () => {
    const item = buildItem({ disposal: { kind: 'sold', month: '2026-05', proceedsMinor: 1500_00 } })

    expect(calculateItemCost(item, currentIndex).netCostMinor).toBe(0)
  })

  it('keeps all earlier charges when a price change is added', () => {
    fc.assert(
      fc.property(itemArbitrary, fc.nat(60), amountArbitrary, (item, offset, priceMinor) => {
        const month = addMonths(item.startDate, offset)
        fc.pre(item.type === 'subscription' && findNewChangeError(item, month) === null)
        const previousIndex = toMonthIndex(month) - 1

        const changedItem = {
          ...item,
          ...editBillingEvents(item, [buildPriceChange(month, priceMinor)]),
        }

        expect(calculateItemCost(changedItem, previousIndex).chargesMinor).toBe(
          calculateItemCost(item, previousIndex).chargesMinor,
        )
      }),
      SEEDED,
    )
  })
})

describe('listCostLines', () => {
  it('omits the lines that do not apply', () => {
    expect(listCostLines(yearlyPlan, CURRENT_MONTH)).toEqual([
      { kind: 'charges', amountMinor: 89_90, chargeCount: 1, priceMinor: 89_90 },
      { kind: 'prepaid', amountMinor: -59_93 },
    ])
  })

  it('adds up to netCostMinor', () => {
    fc.assert(
      fc.property(itemArbitrary, (item) => {
        const totalMinor = sumBy(listCostLines(item, CURRENT_MONTH), (line) => line.amountMinor)
        expect(totalMinor).toBe(buildSummary(item).metrics.netCostMinor)
      }),
      SEEDED,
    )
  })
})
