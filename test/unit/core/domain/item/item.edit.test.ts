import { planItemEdit } from '@/core/domain/item/item.edit'
import type { Item, ItemPatch } from '@/core/domain/item/item.schema'
import {
  buildExtraCost,
  buildItem,
  buildPause,
  buildPriceChange,
  buildReviews,
  buildSubscription,
} from '@test/support/builders'

it.each<[string, Item, ItemPatch, string[]]>([
  ['a later start', buildItem(), { startDate: '2026-03-31' }, ['2026-01', '2026-02']],
  ['an end date', buildSubscription(), { endDate: '2026-08-01' }, ['2026-09', '2026-10']],
  ['a pause', buildSubscription(), { billingChanges: [buildPause('2026-10')] }, ['2026-10']],
  [
    'a disposal',
    buildItem(),
    { disposal: { kind: 'retired', month: '2026-09', proceedsMinor: 0 } },
    ['2026-10'],
  ],
  ['a type change', buildItem(), { type: 'subscription' }, []],
])('lists the reviews that %s drops', (_title, item, patch, expectedMonths) => {
  const { droppedReviews } = planItemEdit(
    item,
    buildReviews(item, 'used', '2026-01', '2026-10'),
    patch,
  )

  expect(droppedReviews.map(({ month }) => month)).toEqual(expectedMonths)
})

it('makes the last dropped price change the initial plan', () => {
  const item = buildSubscription({
    billingChanges: [
      buildPriceChange('2026-03', 35_00),
      buildPriceChange('2026-05', 99_00, 3),
      buildPause('2026-08'),
    ],
  })

  const plan = planItemEdit(item, [], { startDate: '2026-05-01' })

  expect(plan.item).toMatchObject({
    priceMinor: 99_00,
    billingIntervalMonths: 3,
    billingChanges: [buildPause('2026-08')],
  })
})

it('counts the billing changes and extra costs after a new end date', () => {
  const item = buildSubscription({
    billingChanges: [buildPause('2026-08'), buildPriceChange('2026-09', 30_00)],
    extraCosts: [buildExtraCost('2026-07', 5_00), buildExtraCost('2026-08', 5_00)],
  })

  expect(planItemEdit(item, [], { endDate: '2026-07-01' })).toMatchObject({
    droppedBillingChangeCount: 2,
    droppedExtraCostCount: 1,
  })
})

it('clears the subscription fields on a change to purchase', () => {
  const item = buildSubscription({
    endDate: '2026-09-01',
    billingIntervalMonths: 3,
    billingChanges: [buildPause('2026-04')],
  })

  expect(planItemEdit(item, [], { type: 'purchase' }).item).toMatchObject({
    endDate: null,
    billingIntervalMonths: 1,
    billingChanges: [],
  })
})

it('clears the disposal on a change to subscription', () => {
  const item = buildItem({ disposal: { kind: 'sold', month: '2026-09', proceedsMinor: 5_00 } })

  expect(planItemEdit(item, [], { type: 'subscription' }).item.disposal).toBeNull()
})
