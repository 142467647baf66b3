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

export interface ReviewChecklist {
  toEntry: (summary: ItemSummary) => ChecklistEntry
  setStatus: (itemIds: readonly string[], status: ReviewStatus | null) => void
}

/** Unsaved answers, each prefilled from the item's previous review. They outlive a view change. */
export function useReviewChecklist(month: Month): ReviewChecklist {
  const [statusByKey, setStatusByKey] = useState<ReadonlyMap<string, ReviewStatus | null>>(
    new Map(),
  )

  function toEntry(summary: ItemSummary): ChecklistEntry {
    const chosenStatus = statusByKey.get(`${month}/${summary.item.id}`)
    return {
      summary,
      status: chosenStatus === undefined ? findPreviousStatus(summary, month) : chosenStatus,
    }
  }

  const setStatus = useCallback<ReviewChecklist['setStatus']>(
    (itemIds, status) => {
      const entries = itemIds.map((itemId) => [`${month}/${itemId}`, status] as const)
      setStatusByKey((statuses) => new Map([...statuses, ...entries]))
    },
    [month],
  )

  return { toEntry, setStatus }
}
