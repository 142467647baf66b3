import * as fc from 'fast-check'
import { createSummaryArbitrary, itemArbitrary, SEEDED } from '@test/support/arbitraries'
import {
  buildItem,
  buildPause,
  buildPriceChange,
  buildSubscription,
  buildSummary,
  type ReviewRange,
} from '@test/support/builders'

it.each<[string, ReviewRange[], number, number]>([
  ['skips an unreviewed current month', [['used', '2026-06', '2026-09']], 4, 4],
  [
    'resets at an unused month',
    [
      ['used', '2026-06', '2026-09'],
      ['unused', '2026-10'],
    ],
    0,
    4,
  ],
  ['resets at an unreviewed past month', [['used', '2026-01', '2026-06']], 0, 6],
  [
    'restarts after a gap',
    [
      ['used', '2026-01', '2026-06'],
      ['used', '2026-08', '2026-10'],
    ],
    3,
    6,
  ],
  ['is 0 without reviews', [], 0, 0],
])('%s', (_title, ranges, currentStreak, longestStreak) => {
  expect(buildSummary(buildItem(), ...ranges).metrics).toMatchObject({
    currentStreak,
    longestStreak,
  })
})

it('counts back from the end month of an ended subscription', () => {
  const item = buildSubscription({ endDate: '2026-06-30' })

  expect(buildSummary(item, ['used', '2026-01', '2026-06']).metrics.currentStreak).toBe(6)
})

it('does not skip an unreviewed end month', () => {
  const item = buildSubscription({ endDate: '2026-06-30' })

  expect(buildSummary(item, ['used', '2026-01', '2026-05']).metrics.currentStreak).toBe(0)
})

it('continues across a pause', () => {
  const item = buildSubscription({
    billingChanges: [buildPause('2026-04'), buildPriceChange('2026-08', 30_00)],
  })

  const { metrics } = buildSummary(
    item,
    ['used', '2026-01', '2026-03'],
    ['used', '2026-08', '2026-10'],
  )

  expect(metrics.currentStreak).toBe(6)
})

it('returns the longest run of used months, ignoring pauses, as longestStreak', () => {
  fc.assert(
    fc.property(createSummaryArbitrary(itemArbitrary), ({ timeline, metrics }) => {
      const symbols = { used: 'u', unused: ' ', unreviewed: ' ', paused: '' }
      const runs = timeline.states
        .map((state) => symbols[state])
        .join('')
        .split(' ')

      expect(metrics.longestStreak).toBe(Math.max(...runs.map((run) => run.length)))
    }),
    SEEDED,
  )
})
