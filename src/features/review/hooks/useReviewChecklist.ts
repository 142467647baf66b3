import { useCallback, useState } from 'react'
import type { ItemSummary } from '@/core/domain/item/item.summary'
import type { Month } from '@/core/domain/month/month'
import { findPreviousStatus } from '@/core/domain/review/review.queue'
import type { ReviewStatus } from '@/core/domain/review/review.schema'

export interface ChecklistEntry {
  summary: ItemSummary
  /** `null` leaves the item in the queue. */
  status: ReviewStatus | null
}

interface ReviewChecklist {
  entries: readonly ChecklistEntry[]
  setStatus: (itemId: string, status: ReviewStatus | null) => void
  markAllUsed: () => void
}

/** Unsaved answers for a month's queue, each prefilled from the item's previous review. */
export function useReviewChecklist(queue: readonly ItemSummary[], month: Month): ReviewChecklist {
  const [statusByItemId, setStatusByItemId] = useState<ReadonlyMap<string, ReviewStatus | null>>(
    new Map(),
  )

  const entries = queue.map((summary) => {
    const chosenStatus = statusByItemId.get(summary.item.id)
    return {
      summary,
      status: chosenStatus === undefined ? findPreviousStatus(summary, month) : chosenStatus,
    }
  })

  const setStatus = useCallback((itemId: string, status: ReviewStatus | null) => {
    setStatusByItemId((statuses) => new Map(statuses).set(itemId, status))
  }, [])

  function markAllUsed(): void {
    setStatusByItemId(new Map(queue.map(({ item }) => [item.id, 'used'])))
  }

  return { entries, setStatus, markAllUsed }
}
