import { listCostChanges } from '@/core/domain/review/review.highlights'
import { buildItem, buildSubscription, buildSummary, CURRENT_MONTH } from '@test/support/builders'

it('lists rises and falls by size', () => {
  const summaries = [
    buildSummary(buildSubscription(), ['used', '2026-01', '2026-09'], ['unused', '2026-10']),
    buildSummary(buildItem(), ['used', '2026-09', '2026-10']),
  ]

  expect(listCostChanges(summaries, CURRENT_MONTH)).toMatchObject([
    { costMinor: 600_00, differenceMinor: -600_00 },
    { costMinor: 33_33, differenceMinor: 3_33 },
  ])
})

it('omits an unchanged cost', () => {
  expect(
    listCostChanges(
      [buildSummary(buildSubscription(), ['used', '2026-01', '2026-10'])],
      CURRENT_MONTH,
    ),
  ).toEqual([])
})
