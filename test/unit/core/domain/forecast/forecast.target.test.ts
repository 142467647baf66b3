import * as fc from 'fast-check'
import { calculateBreakEven } from '@/core/domain/forecast/forecast.breakEven'
import {
  countUsedMonthsToTarget,
  suggestPurchaseTarget,
  suggestSubscriptionTarget,
} from '@/core/domain/forecast/forecast.target'
import { addMonths } from '@/core/domain/month/month'
import { amountArbitrary, SEEDED } from '@test/support/arbitraries'
import { buildSubscription, buildSummary } from '@test/support/builders'

describe('countUsedMonthsToTarget', () => {
  it.each([
    [1200_00, 50_00, 24],
    [100_00, 33_33, 3],
    [10_00, 50_00, 1],
    [3, 1, 3],
  ])('spreads %i to a target of %i over %i months', (costMinor, targetMinor, expectedCount) => {
    expect(countUsedMonthsToTarget(costMinor, targetMinor)).toBe(expectedCount)
  })
})

describe('suggestPurchaseTarget', () => {
  it('suggests 50.00 for 1,200.00 over 2 years', () => {
    expect(suggestPurchaseTarget(1200_00, 2)).toBe(50_00)
  })

  it('is reached within the chosen years', () => {
    fc.assert(
      fc.property(amountArbitrary, fc.constantFrom(1, 2, 3, 5), (priceMinor, yearCount) => {
        expect(
          countUsedMonthsToTarget(priceMinor, suggestPurchaseTarget(priceMinor, yearCount)),
        ).toBeLessThanOrEqual(yearCount * 12)
      }),
      SEEDED,
    )
  })
})

describe('suggestSubscriptionTarget', () => {
  it('is reached after a year with the chosen number of used months', () => {
    fc.assert(
      fc.property(
        amountArbitrary,
        fc.integer({ min: 1, max: 120 }),
        fc.constantFrom(12, 9, 6),
        (priceMinor, intervalMonths, usedCount) => {
          const targetMonthlyMinor = suggestSubscriptionTarget(
            { priceMinor, intervalMonths },
            usedCount,
          )
          const item = buildSubscription({
            startDate: '2025-11-01',
            priceMinor,
            billingIntervalMonths: intervalMonths,
            targetMonthlyMinor,
          })

          expect(
            buildSummary(item, ['used', '2025-11', addMonths('2025-10', usedCount)]).metrics
              .goalReached,
          ).toBe(true)
        },
      ),
      SEEDED,
    )
  })
})

describe('calculateBreakEven', () => {
  it('takes 24 used months, or 6 years, for 600.00 at 25.00 and 4 months a year', () => {
    expect(calculateBreakEven(600_00, 25_00, 4)).toEqual({
      usedMonthCount: 24,
      calendarMonthCount: 72,
    })
  })
})
