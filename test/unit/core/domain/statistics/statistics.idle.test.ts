import { listIdlePurchases } from '@/core/domain/statistics/statistics.idle'
import { buildItem, buildSubscription, buildSummary } from '@test/support/builders'

it('lists a purchase whose last six reviews are unused, with its last used month', () => {
  const summary = buildSummary(buildItem(), ['used', '2026-02'], ['unused', '2026-05', '2026-10'])

  expect(listIdlePurchases([summary])).toMatchObject([{ lastUsedMonth: '2026-02' }])
})

it.each([
  ['five unused reviews', buildSummary(buildItem(), ['unused', '2026-06', '2026-10'])],
  ['unreviewed months', buildSummary(buildItem())],
  ['a subscription', buildSummary(buildSubscription(), ['unused', '2026-01', '2026-10'])],
  [
    'a purchase that is gone',
    buildSummary(buildItem({ disposal: { kind: 'retired', month: '2026-10', proceedsMinor: 0 } }), [
      'unused',
      '2026-01',
      '2026-10',
    ]),
  ],
])('lists nothing for %s', (_title, summary) => {
  expect(listIdlePurchases([summary])).toEqual([])
})
