import {
  listBackfillUsage,
  listPastUsage,
  NO_USAGE_PATTERN,
  type UsagePattern,
} from '@/core/domain/review/review.backfill'
import {
  buildItem,
  buildPause,
  buildSubscription,
  buildSummary,
  CURRENT_MONTH,
} from '@test/support/builders'

const everyMonth: UsagePattern = { ...NO_USAGE_PATTERN, mode: 'everyMonth' }

describe('listPastUsage', () => {
  it('returns nothing for the default pattern', () => {
    expect(listPastUsage(buildItem(), NO_USAGE_PATTERN, CURRENT_MONTH)).toEqual([])
  })

  it('stops before the current month', () => {
    expect(
      listPastUsage(buildItem({ startDate: '2026-09-01' }), everyMonth, CURRENT_MONTH),
    ).toEqual([{ month: '2026-09', status: 'used' }])
  })

  it('skips paused months', () => {
    expect(
      listPastUsage(
        buildSubscription({ billingChanges: [buildPause('2026-03')] }),
        everyMonth,
        CURRENT_MONTH,
      ),
    ).toHaveLength(2)
  })

  it('marks unchosen months, and months after untilMonth, as unused', () => {
    const pattern: UsagePattern = {
      mode: 'someMonths',
      monthNumbers: [7, 8, 9],
      untilMonth: '2026-08',
    }

    const usage = listPastUsage(buildItem({ startDate: '2026-06-01' }), pattern, CURRENT_MONTH)

    expect(usage.map(({ status }) => status)).toEqual(['unused', 'used', 'used', 'unused'])
  })
})

describe('listBackfillUsage', () => {
  const { timeline } = buildSummary(buildItem(), ['unused', '2026-01'], ['used', '2026-02'])

  it.each([
    [false, ['2026-03']],
    [true, ['2026-01', '2026-03']],
  ])('changes, with overwritesReviews %s, %j', (overwritesReviews, expectedMonths) => {
    const usage = listBackfillUsage(timeline, {
      pattern: everyMonth,
      firstMonth: '2026-01',
      lastMonth: '2026-03',
      overwritesReviews,
    })

    expect(usage.map(({ month }) => month)).toEqual(expectedMonths)
  })
})
