import {
  buildReviewQueue,
  countReviewProgress,
  findPreviousStatus,
  orderReviewQueue,
} from '@/core/domain/review/review.queue'
import {
  buildItem,
  buildItems,
  buildPause,
  buildSubscription,
  buildSummary,
  CURRENT_MONTH,
  listNames,
} from '@test/support/builders'

describe('buildReviewQueue', () => {
  it.each([
    ['reviewed', buildSummary(buildItem(), ['unused', '2026-10'])],
    ['archived', buildSummary(buildItem({ archived: true }))],
    ['ended', buildSummary(buildSubscription({ endDate: '2026-09-30' }))],
    ['paused', buildSummary(buildSubscription({ billingChanges: [buildPause('2026-10')] }))],
    [
      'gone',
      buildSummary(
        buildItem({ disposal: { kind: 'retired', month: '2026-09', proceedsMinor: 0 } }),
      ),
    ],
  ])('excludes an item that is %s', (_title, summary) => {
    expect(buildReviewQueue([summary], CURRENT_MONTH)).toEqual([])
  })

  it('includes a subscription that ended earlier in the month', () => {
    expect(
      buildReviewQueue([buildSummary(buildSubscription({ endDate: '2026-10-03' }))], CURRENT_MONTH),
    ).toHaveLength(1)
  })

  it('excludes an item from a month before its start', () => {
    expect(buildReviewQueue([buildSummary(buildItem())], '2025-12')).toEqual([])
  })
})

describe('countReviewProgress', () => {
  it('counts only active items', () => {
    const summaries = [
      buildSummary(buildItem(), ['used', '2026-10']),
      buildSummary(buildItem(), ['unused', '2026-10']),
      buildSummary(buildItem()),
      buildSummary(buildItem({ archived: true }), ['used', '2026-10']),
    ]

    expect(countReviewProgress(summaries, CURRENT_MONTH)).toEqual({
      usedCount: 1,
      unusedCount: 1,
      remainingCount: 1,
      totalCount: 3,
    })
  })
})

describe('orderReviewQueue', () => {
  const queue = buildItems(3).map((item) => buildSummary(item))

  it('puts deferred items last, in deferral order', () => {
    expect(listNames(orderReviewQueue(queue, undefined, ['item-2', 'item-1']))).toEqual([
      'Item 3',
      'Item 2',
      'Item 1',
    ])
  })

  it('puts firstItemId first although it was deferred', () => {
    expect(listNames(orderReviewQueue(queue, 'item-3', ['item-3']))).toEqual([
      'Item 3',
      'Item 1',
      'Item 2',
    ])
  })
})

describe('findPreviousStatus', () => {
  const summary = buildSummary(buildItem(), ['unused', '2026-03'], ['used', '2026-09'])

  it.each([
    ['2026-10', 'used'],
    ['2026-06', 'unused'],
    ['2026-02', null],
  ])('returns for %s: %s', (month, expectedStatus) => {
    expect(findPreviousStatus(summary, month)).toBe(expectedStatus)
  })
})
