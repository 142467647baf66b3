import { type Item, itemSchema } from '@/core/domain/item/item.schema'
import {
  buildExtraCost,
  buildItem,
  buildPause,
  buildPriceChange,
  buildSubscription,
} from '@test/support/builders'
import { getFieldErrors } from '@test/support/results'

const sale = { kind: 'sold', month: '2026-05', proceedsMinor: 1_00 } as const

it.each<[string, Partial<Item>, string]>([
  ['a blank name', { name: '   ' }, 'name'],
  ['a name of 61 characters', { name: 'a'.repeat(61) }, 'name'],
  ['a price of 0', { priceMinor: 0 }, 'priceMinor'],
  ['a price above 10 million', { priceMinor: 10_000_000_01 }, 'priceMinor'],
  ['a fractional price', { priceMinor: 12.5 }, 'priceMinor'],
  ['a target of 0', { targetMonthlyMinor: 0 }, 'targetMonthlyMinor'],
  ['an end date', { endDate: '2026-05-01' }, 'endDate'],
  ['a billing interval', { billingIntervalMonths: 12 }, 'billingIntervalMonths'],
  ['a billing change', { billingChanges: [buildPause('2026-05')] }, 'billingChanges'],
  ['a sale before the start', { disposal: { ...sale, month: '2025-12' } }, 'disposal.month'],
  ['negative proceeds', { disposal: { ...sale, proceedsMinor: -1 } }, 'disposal.proceedsMinor'],
  [
    'an extra cost before the start',
    { extraCosts: [buildExtraCost('2025-12', 1_00)] },
    'extraCosts.0.month',
  ],
  [
    'an extra cost after the sale',
    { disposal: sale, extraCosts: [buildExtraCost('2026-06', 1_00)] },
    'extraCosts.0.month',
  ],
  [
    'two extra costs with one id',
    { extraCosts: [buildExtraCost('2026-02', 1_00), buildExtraCost('2026-02', 2_00)] },
    'extraCosts.1.id',
  ],
])('rejects a purchase with %s', (_title, overrides, expectedPath) => {
  expect(Object.keys(getFieldErrors(itemSchema, buildItem(overrides)))).toEqual([expectedPath])
})

it.each<[string, Partial<Item>, string]>([
  ['an end date before the start date', { endDate: '2026-01-09' }, 'endDate'],
  ['an interval of 121 months', { billingIntervalMonths: 121 }, 'billingIntervalMonths'],
  ['a sale', { disposal: sale }, 'disposal'],
  [
    'a change in the start month',
    { billingChanges: [buildPause('2026-01')] },
    'billingChanges.0.month',
  ],
  [
    'a change after the end',
    { endDate: '2026-04-30', billingChanges: [buildPause('2026-05')] },
    'billingChanges.0.month',
  ],
  [
    'two changes in one month',
    { billingChanges: [buildPause('2026-05'), buildPriceChange('2026-05', 1_00)] },
    'billingChanges.1.month',
  ],
  [
    'changes in descending order',
    { billingChanges: [buildPause('2026-05'), buildPriceChange('2026-03', 1_00)] },
    'billingChanges.1.month',
  ],
  [
    'a changed price of 0',
    { billingChanges: [buildPriceChange('2026-05', 0)] },
    'billingChanges.0.priceMinor',
  ],
])('rejects a subscription with %s', (_title, overrides, expectedPath) => {
  expect(Object.keys(getFieldErrors(itemSchema, buildSubscription(overrides)))).toEqual([
    expectedPath,
  ])
})

it.each<[string, Partial<Item>]>([
  ['a name of 60 characters', { name: 'a'.repeat(60) }],
  ['a price of exactly 10 million', { priceMinor: 10_000_000_00 }],
  ['an end date equal to the start date', { endDate: '2026-01-10' }],
  ['a start date in the future', { startDate: '2099-01-01' }],
])('accepts %s', (_title, overrides) => {
  expect(getFieldErrors(itemSchema, buildSubscription(overrides))).toEqual({})
})
