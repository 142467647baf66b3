import {
  canRemovePrice,
  correctPlan,
  editBillingEvents,
  findNewChangeError,
} from '@/core/domain/billing/billing.changes'
import {
  buildPause,
  buildPriceChange,
  buildSubscription,
  CURRENT_MONTH,
} from '@test/support/builders'

describe('correctPlan', () => {
  const plan = { priceMinor: 33_00, intervalMonths: 1 }

  it('corrects the same price on both sides of a pause', () => {
    const item = buildSubscription({
      billingChanges: [buildPause('2026-04'), buildPriceChange('2026-08', 30_00)],
    })

    expect(correctPlan(item, CURRENT_MONTH, plan)).toMatchObject({
      priceMinor: 33_00,
      billingChanges: [buildPause('2026-04'), buildPriceChange('2026-08', 33_00)],
    })
  })

  it('keeps an equal price from before a different one', () => {
    const item = buildSubscription({
      billingChanges: [buildPriceChange('2026-04', 20_00), buildPriceChange('2026-08', 30_00)],
    })

    expect(correctPlan(item, CURRENT_MONTH, plan)).toMatchObject({
      priceMinor: 30_00,
      billingChanges: [buildPriceChange('2026-04', 20_00), buildPriceChange('2026-08', 33_00)],
    })
  })

  it('keeps a future price change', () => {
    const item = buildSubscription({ billingChanges: [buildPriceChange('2027-01', 40_00)] })

    expect(correctPlan(item, CURRENT_MONTH, plan).billingChanges).toEqual([
      buildPriceChange('2027-01', 40_00),
    ])
  })
})

describe('editBillingEvents', () => {
  const pausedItem = buildSubscription({
    billingChanges: [buildPause('2026-12'), buildPriceChange('2027-02', 30_00)],
  })

  it('applies the second price from the start when the first is removed', () => {
    const item = buildSubscription({ billingChanges: [buildPriceChange('2026-04', 99_00, 12)] })

    expect(editBillingEvents(item, [], ['2026-01'])).toEqual({
      priceMinor: 99_00,
      billingIntervalMonths: 12,
      billingChanges: [],
    })
  })

  it('carries a new price across a later pause', () => {
    expect(
      editBillingEvents(pausedItem, [buildPriceChange('2026-11', 35_00)]).billingChanges,
    ).toEqual([
      buildPriceChange('2026-11', 35_00),
      buildPause('2026-12'),
      buildPriceChange('2027-02', 35_00),
    ])
  })

  it('drops the planned end of a pause that a new price ends earlier', () => {
    expect(
      editBillingEvents(pausedItem, [buildPriceChange('2027-01', 35_00)]).billingChanges,
    ).toEqual([buildPause('2026-12'), buildPriceChange('2027-01', 35_00)])
  })

  it('removes the end of a pause together with the pause', () => {
    expect(editBillingEvents(pausedItem, [], ['2026-12']).billingChanges).toEqual([])
  })

  it('merges a new pause into the one that follows it', () => {
    expect(editBillingEvents(pausedItem, [buildPause('2026-11')]).billingChanges).toEqual([
      buildPause('2026-11'),
      buildPriceChange('2027-02', 30_00),
    ])
  })
})

describe('canRemovePrice', () => {
  it('returns false for a first price that a pause follows', () => {
    expect(
      canRemovePrice(buildSubscription({ billingChanges: [buildPause('2026-04')] }), '2026-01'),
    ).toBe(false)
  })
})

describe('findNewChangeError', () => {
  const item = buildSubscription({
    endDate: '2026-12-31',
    billingChanges: [buildPriceChange('2026-04', 20_00)],
  })

  it.each([
    ['2025-12', 'The month cannot be before the start'],
    ['2026-01', 'A change must come after the first month'],
    ['2026-03', null],
    ['2026-04', 'There is already a change in this month'],
    ['2027-01', 'The month cannot be after the end'],
  ])('returns for %s: %s', (month, expectedError) => {
    expect(findNewChangeError(item, month)).toBe(expectedError)
  })
})
