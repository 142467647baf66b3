import { listOverdueMonths, listUnreviewedMonths } from '@/core/domain/review/review.backlog'
import { buildItem, buildSummary, CURRENT_MONTH } from '@test/support/builders'

describe('listUnreviewedMonths', () => {
  it('counts the unreviewed items of each past month, newest first', () => {
    const summaries = [
      buildSummary(buildItem({ startDate: '2026-07-01' }), ['used', '2026-08']),
      buildSummary(buildItem({ startDate: '2026-09-01' })),
    ]

    expect(listUnreviewedMonths(summaries, CURRENT_MONTH)).toEqual([
      { month: '2026-09', itemCount: 2 },
      { month: '2026-07', itemCount: 1 },
    ])
  })

  it('returns no months without items', () => {
    expect(listUnreviewedMonths([], CURRENT_MONTH)).toEqual([])
  })
})

describe('listOverdueMonths', () => {
  const item = buildItem({ createdAt: '2026-01-15T12:00:00.000Z' })

  it('lists the months since the last review, oldest first', () => {
    expect(listOverdueMonths([buildSummary(item, ['used', '2026-01', '2026-06'])])).toEqual([
      '2026-07',
      '2026-08',
      '2026-09',
    ])
  })

  it('lists a missed month although the current month is reviewed', () => {
    expect(
      listOverdueMonths([buildSummary(item, ['used', '2026-01', '2026-08'], ['used', '2026-10'])]),
    ).toEqual(['2026-09'])
  })

  it('lists a missed month before a reviewed one', () => {
    const summary = buildSummary(item, ['used', '2026-01', '2026-07'], ['used', '2026-09'])

    expect(listOverdueMonths([summary])).toEqual(['2026-08'])
  })

  it('ignores the blank history from before the item was created', () => {
    const summary = buildSummary(buildItem({ startDate: '2018-11-01' }), ['used', '2019-03'])

    expect(listOverdueMonths([summary])).toEqual([])
  })

  it('lists at most 12 months', () => {
    const summary = buildSummary(
      buildItem({ startDate: '2020-01-01', createdAt: '2020-01-15T12:00:00.000Z' }),
    )

    expect(listOverdueMonths([summary])).toHaveLength(12)
  })
})
