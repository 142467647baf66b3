import { listDueBadges } from '@/core/domain/badge/badge.rules'
import { buildBadge, buildItem, buildSubscription, buildSummary } from '@test/support/builders'

it('awards each streak badge with the month in which its length was first reached', () => {
  const summary = buildSummary(buildItem({ startDate: '2025-01-01' }), [
    'used',
    '2025-01',
    '2025-12',
  ])

  expect(listDueBadges(summary, [])).toMatchObject([
    { kind: 'streak_3', earnedMonth: '2025-03' },
    { kind: 'streak_6', earnedMonth: '2025-06' },
    { kind: 'streak_12', earnedMonth: '2025-12' },
  ])
})

it('awards no streak badge for used months that are not consecutive', () => {
  expect(
    listDueBadges(
      buildSummary(buildItem(), ['used', '2026-01', '2026-02'], ['used', '2026-04', '2026-05']),
      [],
    ),
  ).toEqual([])
})

it('awards goal_reached with the first month in which the goal held', () => {
  const summary = buildSummary(
    buildItem({ priceMinor: 100_00 }),
    ['used', '2026-02'],
    ['used', '2026-05'],
    ['used', '2026-09'],
  )

  expect(listDueBadges(summary, [])).toMatchObject([
    { kind: 'goal_reached', earnedMonth: '2026-05' },
  ])
})

it('awards no goal_reached for a goal that held only in the past', () => {
  expect(listDueBadges(buildSummary(buildSubscription(), ['used', '2026-01']), [])).toEqual([])
})

it('awards no badge that the item already holds', () => {
  const item = buildItem()

  expect(
    listDueBadges(buildSummary(item, ['used', '2026-01', '2026-04']), [
      buildBadge(item, 'streak_3', '2026-03'),
    ]),
  ).toEqual([])
})
