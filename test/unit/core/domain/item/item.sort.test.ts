import { sortItems } from '@/core/domain/item/item.sort'
import type { ItemSort } from '@/core/domain/settings/settings.schema'
import { createFormatter } from '@/shared/format/formatter'
import { buildItem, buildSubscription, buildSummary, listNames } from '@test/support/builders'

const { compareNames } = createFormatter('en-US', 'USD')

const summaries = [
  buildSummary(buildItem({ name: 'Desk', priceMinor: 50_00, startDate: '2026-03-01' })),
  buildSummary(
    buildSubscription({ name: 'cloud', priceMinor: 120_00, billingIntervalMonths: 12 }),
    ['used', '2026-08', '2026-10'],
  ),
  buildSummary(buildItem({ name: 'Bag', priceMinor: 50_00, startDate: '2026-05-01' }), [
    'used',
    '2026-10',
  ]),
]

it.each<[ItemSort['key'], ItemSort['direction'], string[]]>([
  ['name', 'ascending', ['Bag', 'cloud', 'Desk']],
  ['name', 'descending', ['Desk', 'cloud', 'Bag']],
  ['price', 'ascending', ['cloud', 'Bag', 'Desk']],
  ['price', 'descending', ['Bag', 'Desk', 'cloud']],
  ['cost', 'ascending', ['cloud', 'Bag', 'Desk']],
  ['cost', 'descending', ['Bag', 'cloud', 'Desk']],
  ['streak', 'ascending', ['Desk', 'Bag', 'cloud']],
  ['streak', 'descending', ['cloud', 'Bag', 'Desk']],
  ['startDate', 'ascending', ['cloud', 'Desk', 'Bag']],
  ['startDate', 'descending', ['Bag', 'Desk', 'cloud']],
])('sorts by %s %s', (key, direction, expectedNames) => {
  expect(listNames(sortItems(summaries, { key, direction }, compareNames))).toEqual(expectedNames)
})
