import { type Month, type MonthIndex, toMonthIndex } from '../month/month'
import type { MonthReview, ReviewStatus } from '../review/review.schema'
import { getLatestMonth } from './item.ownership'
import type { ItemFields } from './item.schema'

export type MonthState = ReviewStatus | 'unreviewed' | 'paused'

/** One state per month, from the item's start to its end or the current month, if that is earlier. */
export interface Timeline {
  startIndex: MonthIndex
  states: readonly MonthState[]
}

/** The part of a review that calculations read, so that a form can preview unsaved reviews. */
export type MonthUsage = Pick<MonthReview, 'month' | 'status'>

/** Ignores reviews outside the timeline, such as those ahead of a clock that moved backwards. */
export function buildTimeline(
  item: ItemFields,
  reviews: readonly MonthUsage[],
  currentMonth: Month,
): Timeline {
  const startIndex = toMonthIndex(item.startDate)
  const lastIndex = toMonthIndex(getLatestMonth(item, currentMonth))
  const states = new Array<MonthState>(Math.max(0, lastIndex - startIndex + 1)).fill('unreviewed')

  for (const change of item.billingChanges) {
    const state = change.kind === 'pause' ? 'paused' : 'unreviewed'
    states.fill(state, toMonthIndex(change.month) - startIndex)
  }
  for (const review of reviews) {
    const offset = toMonthIndex(review.month) - startIndex
    if (states[offset] === 'unreviewed') states[offset] = review.status
  }
  return { startIndex, states }
}

/** Returns `null` for a month outside the timeline. */
export function getMonthState(timeline: Timeline, monthIndex: MonthIndex): MonthState | null {
  return timeline.states[monthIndex - timeline.startIndex] ?? null
}

/** The first month from now on that has no review: the current month, or else the next. */
export function getNextReviewIndex(timeline: Timeline, currentIndex: MonthIndex): MonthIndex {
  return getMonthState(timeline, currentIndex) === 'unreviewed' ? currentIndex : currentIndex + 1
}

/** The timeline as it stood at the end of `lastIndex`. */
export function truncateTimeline(
  { startIndex, states }: Timeline,
  lastIndex: MonthIndex,
): Timeline {
  return { startIndex, states: states.slice(0, Math.max(0, lastIndex - startIndex + 1)) }
}

export function countMonthStates(states: readonly MonthState[]): Record<MonthState, number> {
  const counts = { used: 0, unused: 0, unreviewed: 0, paused: 0 }
  for (const state of states) counts[state] += 1
  return counts
}

/** Lists the unreviewed months of an inclusive range. */
export function listUnreviewedIndexes(
  { startIndex, states }: Timeline,
  firstIndex: MonthIndex,
  lastIndex: MonthIndex,
): MonthIndex[] {
  const monthIndexes: MonthIndex[] = []
  let offset = states.indexOf('unreviewed', Math.max(0, firstIndex - startIndex))
  while (offset !== -1 && startIndex + offset <= lastIndex) {
    monthIndexes.push(startIndex + offset)
    offset = states.indexOf('unreviewed', offset + 1)
  }
  return monthIndexes
}

export function findLastUsedIndex(timeline: Timeline): MonthIndex | null {
  const offset = timeline.states.lastIndexOf('used')
  return offset === -1 ? null : timeline.startIndex + offset
}

/**
 * Lists the months of the unused reviews since the last used one, oldest first. Unreviewed and
 * paused months neither count nor end the run.
 */
export function listTrailingUnusedIndexes({ startIndex, states }: Timeline): MonthIndex[] {
  const monthIndexes: MonthIndex[] = []
  for (let offset = states.lastIndexOf('used') + 1; offset < states.length; offset += 1) {
    if (states[offset] === 'unused') monthIndexes.push(startIndex + offset)
  }
  return monthIndexes
}
