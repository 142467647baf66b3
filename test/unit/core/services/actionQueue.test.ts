import { createActionQueue } from '@/core/services/actionQueue'
import { saveReview } from '@/core/services/review.service'
import { buildItem, buildReviews } from '@test/support/builders'
import { createTestContext } from '@test/support/testContext'

it('stores ten reviews from ten overlapping calls', async () => {
  const item = buildItem()
  const context = await createTestContext({ items: [item] })
  const enqueueAction = createActionQueue()

  await Promise.all(
    buildReviews(item, 'used', '2026-01', '2026-10').map((input) =>
      enqueueAction(() => saveReview(context, input)),
    ),
  )

  expect(context.repository.listReviews(item.id)).toHaveLength(10)
})

it('runs the next action after a rejected one', async () => {
  const enqueueAction = createActionQueue()

  const results = await Promise.allSettled([
    enqueueAction(() => Promise.reject(new Error('first'))),
    enqueueAction(() => Promise.resolve('second')),
  ])

  expect(results).toMatchObject([{ status: 'rejected' }, { value: 'second' }])
})
