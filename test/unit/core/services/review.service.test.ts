import { deleteItem, updateItem } from '@/core/services/item.service'
import {
  cycleReviewStatus,
  saveReview,
  saveReviewBatch,
  undoReviewChange,
} from '@/core/services/review.service'
import { buildBadge, buildItem, buildReviews } from '@test/support/builders'
import { createTestContext } from '@test/support/testContext'

const item = buildItem()
const october = { itemId: item.id, month: '2026-10' }
const twoMonthStreak = { items: [item], reviews: buildReviews(item, 'used', '2026-08', '2026-09') }

describe('saveReview', () => {
  it('replaces the review of the same item and month', async () => {
    const context = await createTestContext({
      items: [item],
      reviews: buildReviews(item, 'used', '2026-10'),
    })

    await saveReview(context, { ...october, status: 'unused' })

    expect(context.repository.listReviews(item.id)).toMatchObject([
      { month: '2026-10', status: 'unused' },
    ])
  })

  it('stores the badge that the review earns', async () => {
    const context = await createTestContext(twoMonthStreak)

    await saveReview(context, { ...october, status: 'used' })

    expect(context.repository.exportAll().badges).toMatchObject([
      { kind: 'streak_3', earnedMonth: '2026-10' },
    ])
  })

  it('keeps a badge whose streak the review breaks', async () => {
    const badges = [buildBadge(item, 'streak_3', '2026-10')]
    const context = await createTestContext({
      items: [item],
      reviews: buildReviews(item, 'used', '2026-08', '2026-10'),
      badges,
    })

    await saveReview(context, { ...october, status: 'unused' })

    expect(context.repository.exportAll().badges).toEqual(badges)
  })

  it('rejects a month before the start', async () => {
    const context = await createTestContext({ items: [item] })

    await expect(
      saveReview(context, { itemId: item.id, month: '2025-12', status: 'used' }),
    ).rejects.toThrow('can no longer be reviewed')
  })

  it('rejects a deleted item', async () => {
    const context = await createTestContext({ items: [item] })
    await deleteItem(context, item.id)

    await expect(saveReview(context, { ...october, status: 'used' })).rejects.toThrow(
      'can no longer be reviewed',
    )
  })
})

describe('cycleReviewStatus', () => {
  it('removes the badge that the previous tap on the same month awarded', async () => {
    const context = await createTestContext(twoMonthStreak)
    const firstTap = await cycleReviewStatus(context, october, null)

    await cycleReviewStatus(context, october, firstTap)

    expect(context.repository.exportAll().badges).toEqual([])
  })

  it('keeps the badge when a tap on another month came in between', async () => {
    const context = await createTestContext(twoMonthStreak)
    const firstTap = await cycleReviewStatus(context, october, null)
    const secondTap = await cycleReviewStatus(
      context,
      { itemId: item.id, month: '2026-01' },
      firstTap,
    )

    await cycleReviewStatus(context, october, secondTap)

    expect(context.repository.exportAll().badges).toHaveLength(1)
  })
})

describe('undoReviewChange', () => {
  it('restores the reviews and badges from before a batch', async () => {
    const context = await createTestContext({
      items: [item],
      reviews: buildReviews(item, 'unused', '2026-09'),
    })
    const dataBefore = context.repository.exportAll()
    const change = await saveReviewBatch(context, buildReviews(item, 'used', '2026-01', '2026-10'))

    await undoReviewChange(context, change)

    expect(context.repository.exportAll()).toEqual(dataBefore)
  })

  it('keeps a badge that other months have earned since', async () => {
    const context = await createTestContext(twoMonthStreak)
    const change = await saveReview(context, { ...october, status: 'used' })
    await saveReview(context, { itemId: item.id, month: '2026-07', status: 'used' })

    await undoReviewChange(context, change)

    expect(context.repository.exportAll().badges).toMatchObject([{ kind: 'streak_3' }])
  })

  it('rejects a change whose item was edited since', async () => {
    const context = await createTestContext({ items: [item] })
    const change = await saveReview(context, { ...october, status: 'used' })
    await updateItem(context, item.id, { name: 'Gravel bike' })

    await expect(undoReviewChange(context, change)).rejects.toThrow('can no longer be undone')
  })
})
