import { createItem, deleteItem, updateItem } from '@/core/services/item.service'
import { buildBadge, buildItem, buildReviews } from '@test/support/builders'
import { createTestContext } from '@test/support/testContext'

const item = buildItem()

describe('createItem', () => {
  it('awards the badges that pastUsage earns', async () => {
    const context = await createTestContext()

    await createItem(context, item, buildReviews(item, 'used', '2026-01', '2026-06'))

    expect(context.repository.exportAll().badges).toMatchObject([
      { kind: 'streak_3' },
      { kind: 'streak_6' },
    ])
  })

  it('rejects invalid fields', async () => {
    await expect(createItem(await createTestContext(), { ...item, priceMinor: 0 })).rejects.toThrow(
      'The amount must be above 0',
    )
  })
})

describe('updateItem', () => {
  it('awards goal_reached when a higher target is met', async () => {
    const context = await createTestContext({
      items: [item],
      reviews: buildReviews(item, 'used', '2026-05'),
    })

    await updateItem(context, item.id, { targetMonthlyMinor: 1200_00 })

    expect(context.repository.exportAll().badges).toMatchObject([
      { kind: 'goal_reached', earnedMonth: '2026-05' },
    ])
  })

  it('keeps the reviews that are ahead of the clock', async () => {
    const context = await createTestContext({
      items: [item],
      reviews: buildReviews(item, 'used', '2026-12'),
    })

    await updateItem(context, item.id, { name: 'Gravel bike' })

    expect(context.repository.listReviews(item.id)).toHaveLength(1)
  })
})

describe('deleteItem', () => {
  it('leaves no stored value that refers to the item', async () => {
    const context = await createTestContext({
      items: [item],
      reviews: buildReviews(item, 'used', '2026-05'),
      badges: [buildBadge(item, 'streak_3', '2026-05')],
    })

    await deleteItem(context, item.id)

    expect(JSON.stringify([...context.repository.storedValues])).not.toContain(item.id)
  })
})
