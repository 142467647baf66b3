import { applyChanges, removeItem } from '@/core/domain/data/data.changes'
import { summarizeItems } from '@/core/domain/item/item.summary'
import {
  buildData,
  buildItem,
  buildReviews,
  buildSubscription,
  CURRENT_MONTH,
} from '@test/support/builders'

const bike = buildItem()
const data = buildData({ items: [bike, buildSubscription()] })
const previousSummaries = summarizeItems(data, CURRENT_MONTH)
const reviewedData = applyChanges(data, { savedReviews: buildReviews(bike, 'used', CURRENT_MONTH) })

it('recalculates the item whose reviews changed', () => {
  expect(
    summarizeItems(reviewedData, CURRENT_MONTH, previousSummaries)[0]?.metrics.monthsUsed,
  ).toBe(1)
})

it('reuses the summary of an unchanged item', () => {
  expect(summarizeItems(reviewedData, CURRENT_MONTH, previousSummaries)[1]).toBe(
    previousSummaries[1],
  )
})

it('reuses the summaries after a deleted item', () => {
  expect(summarizeItems(removeItem(data, bike.id), CURRENT_MONTH, previousSummaries)[0]).toBe(
    previousSummaries[1],
  )
})

it('recalculates unchanged items in a new month', () => {
  expect(summarizeItems(data, '2026-11', previousSummaries)[1]?.metrics.monthsOwned).toBe(11)
})
