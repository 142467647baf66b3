import { EMPTY_ITEM_FILTER, filterItems, type ItemFilter } from '@/core/domain/item/item.filter'
import { buildItem, buildSubscription, buildSummary, listNames } from '@test/support/builders'

const summaries = [
  buildSummary(buildItem({ name: 'Café table', categoryId: 'home', note: 'From Søren' })),
  buildSummary(buildSubscription({ name: 'Gym', categoryId: 'sport' }), [
    'used',
    '2026-01',
    '2026-10',
  ]),
  buildSummary(buildItem({ name: 'Laptop' }), ['used', '2026-01']),
  buildSummary(buildItem({ name: 'Tent', archived: true })),
]

it.each<[Partial<ItemFilter>, string[]]>([
  [{}, ['Café table', 'Gym', 'Laptop']],
  [{ includesArchived: true }, ['Café table', 'Gym', 'Laptop', 'Tent']],
  [{ categoryIds: ['home', 'sport'] }, ['Café table', 'Gym']],
  [{ categoryIds: [null] }, ['Laptop']],
  [{ type: 'subscription' }, ['Gym']],
  [{ goalReached: true }, ['Gym']],
  [{ goalReached: false }, ['Café table', 'Laptop']],
  [{ type: 'purchase', categoryIds: ['sport'] }, []],
  [{ searchText: 'CAFE' }, ['Café table']],
  [{ searchText: 'láptop ' }, ['Laptop']],
  [{ searchText: 'soren table' }, ['Café table']],
])('filters by %j to %j', (criteria, expectedNames) => {
  expect(listNames(filterItems(summaries, { ...EMPTY_ITEM_FILTER, ...criteria }))).toEqual(
    expectedNames,
  )
})
