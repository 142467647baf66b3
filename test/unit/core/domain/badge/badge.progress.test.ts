import { countMonthsToBadge } from '@/core/domain/badge/badge.progress'
import { forecastGoal } from '@/core/domain/forecast/forecast.goal'
import { buildItem, buildSubscription, buildSummary } from '@test/support/builders'

it.each([
  ['streak_12', 4],
  ['goal_reached', 16],
] as const)('counts the months to %s after 8 used months as %i', (kind, expectedCount) => {
  const summary = buildSummary(buildItem(), ['used', '2026-03', '2026-10'])

  expect(countMonthsToBadge(kind, summary, forecastGoal(summary))).toBe(expectedCount)
})

it('returns null for a streak that the end date cuts short', () => {
  const summary = buildSummary(buildSubscription({ endDate: '2026-11-30' }))

  expect(countMonthsToBadge('streak_3', summary, forecastGoal(summary))).toBeNull()
})
