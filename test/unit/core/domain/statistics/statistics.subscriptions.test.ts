import {
  calculateSubscriptionStatistics,
  findUnusedSubscription,
} from '@/core/domain/statistics/statistics.subscriptions'
import {
  buildItem,
  buildPause,
  buildPriceChange,
  buildSubscription,
  buildSummary,
  listNames,
  type ReviewRange,
} from '@test/support/builders'

const unusedSinceAugust: ReviewRange = ['unused', '2026-08', '2026-10']

describe('findUnusedSubscription', () => {
  it('reports the fees paid and the yearly saving', () => {
    const summary = buildSummary(buildSubscription({ priceMinor: 39_00 }), unusedSinceAugust)

    expect(findUnusedSubscription(summary)).toMatchObject({
      unusedMonthCount: 3,
      paidMinor: 117_00,
      yearlySavingMinor: 468_00,
    })
  })

  it('counts each unused month at its own price', () => {
    const summary = buildSummary(
      buildSubscription({ billingChanges: [buildPriceChange('2026-10', 40_00)] }),
      unusedSinceAugust,
    )

    expect(findUnusedSubscription(summary)?.paidMinor).toBe(100_00)
  })

  it('does not count unreviewed months between unused ones', () => {
    const summary = buildSummary(buildSubscription(), ['unused', '2026-05'], ['unused', '2026-09'])

    expect(findUnusedSubscription(summary)?.unusedMonthCount).toBe(2)
  })

  it.each([
    ['one unused review', buildSummary(buildSubscription(), ['unused', '2026-10'])],
    [
      'a later used review',
      buildSummary(buildSubscription(), ['unused', '2026-01', '2026-09'], ['used', '2026-10']),
    ],
    [
      'a cancelled subscription',
      buildSummary(buildSubscription({ endDate: '2026-10-31' }), unusedSinceAugust),
    ],
    ['a purchase', buildSummary(buildItem(), unusedSinceAugust)],
  ])('returns null for %s', (_title, summary) => {
    expect(findUnusedSubscription(summary)).toBeNull()
  })
})

describe('calculateSubscriptionStatistics', () => {
  it('totals only running subscriptions', () => {
    const items = [
      buildSubscription(),
      buildSubscription({ priceMinor: 89_90, billingIntervalMonths: 12 }),
      buildSubscription({ endDate: '2026-09-30' }),
      buildSubscription({ endDate: '2026-10-31' }),
      buildSubscription({ billingChanges: [buildPause('2026-09')] }),
      buildItem(),
    ]

    expect(calculateSubscriptionStatistics(items.map((item) => buildSummary(item)))).toMatchObject({
      runningCount: 2,
      monthlyTotalMinor: 37_49,
      yearlyTotalMinor: 449_90,
    })
  })

  it('orders unused subscriptions by their saving', () => {
    const summaries = [
      buildSummary(buildSubscription({ name: 'Music', priceMinor: 9_99 }), unusedSinceAugust),
      buildSummary(buildSubscription({ name: 'Gym' }), unusedSinceAugust),
    ]

    expect(listNames(calculateSubscriptionStatistics(summaries).unusedSubscriptions)).toEqual([
      'Gym',
      'Music',
    ])
  })

  it('lists the non-monthly renewals of the next three months', () => {
    const items = [
      buildSubscription({ name: 'January', billingIntervalMonths: 12, startDate: '2026-01-01' }),
      buildSubscription({ name: 'February', billingIntervalMonths: 12, startDate: '2026-02-01' }),
      buildSubscription({ name: 'November', billingIntervalMonths: 6, startDate: '2026-05-01' }),
      buildSubscription({ name: 'Monthly' }),
    ]

    expect(
      listNames(calculateSubscriptionStatistics(items.map((item) => buildSummary(item))).renewals),
    ).toEqual(['November', 'January'])
  })
})
