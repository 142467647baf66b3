import * as fc from 'fast-check'
import { forecastGoal } from '@/core/domain/forecast/forecast.goal'
import { listCostHistory } from '@/core/domain/forecast/forecast.history'
import { calculateItemMetrics } from '@/core/domain/item/item.metrics'
import { isMonthOwned } from '@/core/domain/item/item.ownership'
import type { ItemSummary } from '@/core/domain/item/item.summary'
import { listMonths } from '@/core/domain/month/month'
import { createSummaryArbitrary, itemArbitrary, SEEDED } from '@test/support/arbitraries'
import {
  buildItem,
  buildPause,
  buildSubscription,
  buildSummary,
  CURRENT_MONTH,
} from '@test/support/builders'

const bike = buildItem({ startDate: '2024-11-09' })

describe('forecastGoal for a purchase', () => {
  it('dates the remaining used months by the usage rate of the last 12 months', () => {
    const summary = buildSummary(
      bike,
      ['used', '2025-02', '2025-11'],
      ['unused', '2025-12', '2026-02'],
      ['used', '2026-03', '2026-10'],
    )

    expect(forecastGoal(summary)).toMatchObject({
      remainingUsedMonthCount: 6,
      goalMonth: '2027-06',
    })
  })

  it('counts from the current month while it is unreviewed', () => {
    expect(forecastGoal(buildSummary(bike, ['used', '2024-11', '2026-09']))).toMatchObject({
      remainingUsedMonthCount: 1,
      goalMonth: '2026-10',
    })
  })

  it('gives no date with fewer than 3 reviews', () => {
    expect(forecastGoal(buildSummary(bike, ['used', '2026-09', '2026-10']))).toMatchObject({
      remainingUsedMonthCount: 22,
      goalMonth: null,
    })
  })

  it('gives no date at a usage rate of 0', () => {
    expect(forecastGoal(buildSummary(bike, ['unused', '2026-01', '2026-10']))).toMatchObject({
      remainingUsedMonthCount: 24,
      goalMonth: null,
    })
  })
})

describe('forecastGoal for a subscription', () => {
  it('adds the fee of each later month', () => {
    const summary = buildSummary(buildSubscription({ targetMonthlyMinor: 40_00 }), [
      'used',
      '2026-06',
      '2026-10',
    ])

    expect(forecastGoal(summary)).toMatchObject({ remainingUsedMonthCount: 10, goalMonth: null })
  })
})

describe('forecastGoal for an unreachable goal', () => {
  it.each([
    ['feeTooHigh', buildSubscription({ targetMonthlyMinor: 29_99 })],
    ['paused', buildSubscription({ billingChanges: [buildPause('2026-09')] })],
    ['ownershipEnds', buildSubscription({ endDate: '2026-12-31' })],
    ['tooDistant', buildItem({ targetMonthlyMinor: 1 })],
  ])('returns the reason %s', (reason, item) => {
    expect(forecastGoal(buildSummary(item, ['used', '2026-01']))).toEqual({
      kind: 'unreachable',
      reason,
    })
  })
})

describe('remainingUsedMonthCount', () => {
  function isGoalReachedAfter({ item, reviews }: ItemSummary, usedMonthCount: number) {
    const months = listMonths(CURRENT_MONTH, '2127-01')
      .filter(
        (month) => isMonthOwned(item, month) && !reviews.some((review) => review.month === month),
      )
      .slice(0, usedMonthCount)
    const usage = months.map((month) => ({ month, status: 'used' as const }))
    return calculateItemMetrics(item, [...reviews, ...usage], months.at(-1) ?? CURRENT_MONTH)
      .goalReached
  }

  const reachableArbitrary = createSummaryArbitrary(itemArbitrary)
    .map((summary) => ({ summary, ...forecastGoal(summary) }))
    .filter((forecast) => forecast.kind === 'reachable')

  it('reaches the goal', () => {
    fc.assert(
      fc.property(reachableArbitrary, ({ summary, remainingUsedMonthCount }) => {
        expect(isGoalReachedAfter(summary, remainingUsedMonthCount)).toBe(true)
      }),
      SEEDED,
    )
  })

  it('misses the goal with one month fewer', () => {
    fc.assert(
      fc.property(reachableArbitrary, ({ summary, remainingUsedMonthCount }) => {
        expect(isGoalReachedAfter(summary, remainingUsedMonthCount - 1)).toBe(false)
      }),
      SEEDED,
    )
  })
})

describe('listCostHistory', () => {
  it('ends at actualMonthlyMinor', () => {
    fc.assert(
      fc.property(createSummaryArbitrary(itemArbitrary), (summary) => {
        expect(listCostHistory(summary).at(-1)?.costMinor ?? null).toBe(
          summary.metrics.actualMonthlyMinor,
        )
      }),
      SEEDED,
    )
  })
})
