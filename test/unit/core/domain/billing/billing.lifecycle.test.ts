import {
  getLastPaidMonth,
  isChargeMonth,
  restartSubscription,
} from '@/core/domain/billing/billing.lifecycle'
import { findResumeError } from '@/core/domain/billing/billing.pause'
import { findNextChargeMonth } from '@/core/domain/billing/billing.periods'
import type { Item } from '@/core/domain/item/item.schema'
import {
  buildPause,
  buildPriceChange,
  buildSubscription,
  CURRENT_MONTH,
} from '@test/support/builders'

describe('findNextChargeMonth', () => {
  it.each<[string, Partial<Item>, string | null]>([
    ['a monthly plan', {}, '2026-11'],
    ['a yearly plan', { billingIntervalMonths: 12 }, '2027-01'],
    [
      'a plan that ends before its renewal',
      { billingIntervalMonths: 12, endDate: '2026-12-31' },
      null,
    ],
    ['an open pause', { billingChanges: [buildPause('2026-09')] }, null],
    [
      'a pause with a planned end',
      { billingChanges: [buildPause('2026-09'), buildPriceChange('2027-03', 30_00)] },
      '2027-03',
    ],
  ])('handles %s', (_title, overrides, expectedMonth) => {
    expect(findNextChargeMonth(buildSubscription(overrides), CURRENT_MONTH)).toBe(expectedMonth)
  })
})

describe('isChargeMonth', () => {
  it.each([
    ['2026-04', true],
    ['2026-05', false],
  ])('returns for %s of a quarterly plan from January: %s', (month, expected) => {
    expect(isChargeMonth(buildSubscription({ billingIntervalMonths: 3 }), month)).toBe(expected)
  })
})

describe('getLastPaidMonth', () => {
  it.each<[string, Partial<Item>, string]>([
    ['a monthly plan', {}, '2026-10'],
    ['a yearly plan', { billingIntervalMonths: 12 }, '2026-12'],
    ['a paused plan', { billingChanges: [buildPause('2026-05')] }, '2026-04'],
  ])('handles %s', (_title, overrides, expectedMonth) => {
    expect(getLastPaidMonth(buildSubscription(overrides), CURRENT_MONTH)).toBe(expectedMonth)
  })
})

describe('findResumeError', () => {
  it('rejects the month of the pause', () => {
    expect(findResumeError(buildSubscription(), { month: '2026-04', resumeMonth: '2026-04' })).toBe(
      'Choose a month after the pause starts',
    )
  })

  it('rejects a month after a price change that already ends the pause', () => {
    const item = buildSubscription({ billingChanges: [buildPriceChange('2026-06', 35_00)] })

    expect(findResumeError(item, { month: '2026-04', resumeMonth: '2026-08' })).toBe(
      'Another change in the price history comes before this month',
    )
  })
})

describe('restartSubscription', () => {
  const endedItem = buildSubscription({ endDate: '2026-06-30' })

  it('only clears endDate when there is no gap', () => {
    expect(restartSubscription(endedItem, '2026-06', '2026-07')).toMatchObject({
      endDate: null,
      billingChanges: [],
    })
  })

  it('records the gap as a pause', () => {
    expect(restartSubscription(endedItem, '2026-06', '2026-10')).toMatchObject({
      endDate: null,
      billingChanges: [buildPause('2026-07'), buildPriceChange('2026-10', 30_00)],
    })
  })

  it('ends the pause during which the subscription ended', () => {
    const item = { ...endedItem, billingChanges: [buildPause('2026-05')] }

    expect(restartSubscription(item, '2026-06', '2026-07').billingChanges).toEqual([
      buildPause('2026-05'),
      buildPriceChange('2026-07', 30_00),
    ])
  })
})
