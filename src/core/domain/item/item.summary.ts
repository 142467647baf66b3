import { type AppData, getItemReviews } from '../data/data.model'
import type { Month, MonthIndex } from '../month/month'
import type { MonthReview } from '../review/review.schema'
import { calculateTimelineMetrics, type ItemMetrics } from './item.metrics'
import { listOverdueIndexes } from './item.overdue'
import type { Item } from './item.schema'
import { buildTimeline, type Timeline } from './item.timeline'

/** An item with everything derived from it. Screens read summaries instead of recalculating. */
export interface ItemSummary {
  item: Item
  reviews: readonly MonthReview[]
  currentMonth: Month
  timeline: Timeline
  metrics: ItemMetrics
  overdueIndexes: readonly MonthIndex[]
}

export function summarizeItem(
  item: Item,
  reviews: readonly MonthReview[],
  currentMonth: Month,
): ItemSummary {
  const timeline = buildTimeline(item, reviews, currentMonth)
  const metrics = calculateTimelineMetrics(item, timeline, currentMonth)
  const overdueIndexes = listOverdueIndexes(item, timeline, currentMonth)
  return { item, reviews, currentMonth, timeline, metrics, overdueIndexes }
}

/** Reuses each previous summary whose inputs are unchanged, so memoised rows skip their render. */
export function summarizeItems(
  data: AppData,
  currentMonth: Month,
  previousSummaries: readonly ItemSummary[] = [],
): ItemSummary[] {
  return data.items.map((item, index) => {
    const reviews = getItemReviews(data, item.id)
    // Items keep their order, so only a deletion moves one, by one index.
    const previous = previousSummaries[previousSummaries[index]?.item === item ? index : index + 1]
    const isUnchanged =
      previous?.item === item &&
      previous.reviews === reviews &&
      previous.currentMonth === currentMonth
    return isUnchanged ? previous : summarizeItem(item, reviews, currentMonth)
  })
}
