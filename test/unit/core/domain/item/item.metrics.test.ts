import * as fc from 'fast-check'
import { calculateItemMetrics } from '@/core/domain/item/item.metrics'
import { listMonths } from '@/core/domain/month/month'
import { createSummaryArbitrary, plainItemArbitrary, SEEDED } from '@test/support/arbitraries'
import {
  buildHistory,
  buildItem,
  buildReviews,
  buildSubscription,
  CURRENT_MONTH,
} from '@test/support/builders'

describe('monthsOwned', () => {
  it.each([
    ['2026-10-15', 1],
    ['2026-09-30', 2],
    ['2026-03-01', 8],
    ['2026-12-01', 1],
  ])('counts a start on %s as %i', (startDate, expectedCount) => {
    expect(calculateItemMetrics(buildItem({ startDate }), [], CURRENT_MONTH).monthsOwned).toBe(
      expectedCount,
    )
  })

  it.each([
    ['2026-07-03', 2],
    ['2026-10-03', 5],
    ['2026-12-31', 5],
  ])('counts a subscription from June to %s as %i', (endDate, expectedCount) => {
    const item = buildSubscription({ startDate: '2026-06-01', endDate })

    expect(calculateItemMetrics(item, [], CURRENT_MONTH).monthsOwned).toBe(expectedCount)
  })
})

describe('totalPaidMinor', () => {
  it('is the price of a purchase', () => {
    expect(
      calculateItemMetrics(buildItem({ priceMinor: 649_00 }), [], CURRENT_MONTH).totalPaidMinor,
    ).toBe(649_00)
  })

  it('counts no fees after the current month', () => {
    const item = buildSubscription({
      priceMinor: 10_00,
      startDate: '2026-06-01',
      endDate: '2026-12-31',
    })

    expect(calculateItemMetrics(item, [], CURRENT_MONTH).totalPaidMinor).toBe(50_00)
  })
})

describe('actualMonthlyMinor and goalReached', () => {
  it('are null and false without a used month', () => {
    const item = buildItem({ priceMinor: 1_00 })

    const metrics = calculateItemMetrics(
      item,
      buildReviews(item, 'unused', '2026-09'),
      CURRENT_MONTH,
    )

    expect(metrics).toMatchObject({ actualMonthlyMinor: null, goalReached: false })
  })

  it.each([
    ['2024-12', 52_17, false],
    ['2024-11', 50_00, true],
    ['2024-10', 48_00, true],
  ])('are, for use since %s, %i and %s', (firstMonth, actualMonthlyMinor, goalReached) => {
    const item = buildItem({ startDate: '2024-01-01' })

    const metrics = calculateItemMetrics(
      item,
      buildReviews(item, 'used', firstMonth, '2026-10'),
      CURRENT_MONTH,
    )

    expect(metrics).toMatchObject({ actualMonthlyMinor, goalReached })
  })

  it('compare the rounded cost with the target', () => {
    const item = buildItem({ priceMinor: 100_00, targetMonthlyMinor: 33_33 })

    const metrics = calculateItemMetrics(
      item,
      buildReviews(item, 'used', '2026-01', '2026-03'),
      CURRENT_MONTH,
    )

    expect(metrics.goalReached).toBe(true)
  })
})

describe('month counts', () => {
  it('exclude unreviewed months from monthsUnused', () => {
    const item = buildItem()
    const reviews = buildHistory(item, ['used', '2026-01'], ['unused', '2026-02', '2026-03'])

    expect(calculateItemMetrics(item, reviews, CURRENT_MONTH).monthsUnused).toBe(2)
  })

  it('exclude reviews after currentMonth', () => {
    const item = buildItem()

    expect(
      calculateItemMetrics(item, buildReviews(item, 'used', '2026-09', '2026-12'), CURRENT_MONTH)
        .monthsUsed,
    ).toBe(2)
  })
})

it('equals price or fee × months, over used months, when the cost fields are the defaults', () => {
  fc.assert(
    fc.property(createSummaryArbitrary(plainItemArbitrary), ({ item, reviews }) => {
      const monthsOwned = listMonths(item.startDate, CURRENT_MONTH).filter(
        (month) => month <= (item.endDate ?? month),
      ).length
      const monthsUsed = reviews.filter(({ status }) => status === 'used').length
      const totalPaidMinor = item.priceMinor * (item.type === 'purchase' ? 1 : monthsOwned)

      expect(calculateItemMetrics(item, reviews, CURRENT_MONTH)).toMatchObject({
        monthsOwned,
        monthsUsed,
        totalPaidMinor,
        netCostMinor: totalPaidMinor,
        actualMonthlyMinor: monthsUsed === 0 ? null : Math.round(totalPaidMinor / monthsUsed),
      })
    }),
    SEEDED,
  )
})
