import type { MonthIndex } from '../month/month'
import { getMonthState, type Timeline } from './item.timeline'

export interface Streaks {
  currentStreak: number
  longestStreak: number
}

/** The streak length at each month of the timeline. A streak continues across a pause. */
export function listStreakLengths(timeline: Timeline): number[] {
  let streakLength = 0
  return timeline.states.map((state) => {
    if (state === 'used') streakLength += 1
    else if (state !== 'paused') streakLength = 0
    return streakLength
  })
}

export function calculateStreaks(timeline: Timeline, currentIndex: MonthIndex): Streaks {
  const streakLengths = listStreakLengths(timeline)
  // The current month does not break a streak while its review is still open.
  const isReviewOpen = getMonthState(timeline, currentIndex) === 'unreviewed'
  return {
    currentStreak: streakLengths[streakLengths.length - (isReviewOpen ? 2 : 1)] ?? 0,
    longestStreak: Math.max(0, ...streakLengths),
  }
}
