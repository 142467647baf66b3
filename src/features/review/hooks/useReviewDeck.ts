import { useState } from 'react'
import { AccessibilityInfo } from 'react-native'
import { MONTH_STATE_LABELS } from '@/core/domain/item/item.labels'
import type { ItemSummary } from '@/core/domain/item/item.summary'
import type { Month } from '@/core/domain/month/month'
import type { ReviewChange } from '@/core/domain/review/review.change'
import { orderReviewQueue } from '@/core/domain/review/review.queue'
import type { MonthReview, ReviewStatus } from '@/core/domain/review/review.schema'
import { saveReview } from '@/core/services/review.service'
import { formatCount } from '@/shared/format/phrases'
import { useHaptics } from '@/shared/hooks/useHaptics'
import { durations } from '@/shared/theme/tokens'
import { waitMilliseconds } from '../waitMilliseconds'
import { useReviewActions } from './useReviewActions'

export interface DeckCard {
  key: string
  summary: ItemSummary
  month: Month
  /** The answer that is sending the card off the screen. */
  exitStatus?: ReviewStatus
  /** The undone answer, from whose side the card returns. */
  entryStatus?: ReviewStatus
}

export interface ReviewDeck {
  /** The top card and the one below it. */
  waitingCards: readonly DeckCard[]
  exitingCards: readonly DeckCard[]
  waitingCount: number
  answerCard: (card: DeckCard, status: ReviewStatus) => Promise<void>
  deferCard: (card: DeckCard) => void
  undoLastAnswer: () => void
}

const VISIBLE_CARD_COUNT = 2

/**
 * An answered card leaves the deck before its write finishes, so the next card accepts input at
 * once. If the write fails, the item is still in the queue and its card returns.
 */
export function useReviewDeck(queue: readonly ItemSummary[], month: Month): ReviewDeck {
  const { saveUndoably, undoLastChange } = useReviewActions()
  const playHaptics = useHaptics()
  const [exitingCards, setExitingCards] = useState<readonly DeckCard[]>([])
  const [deferredItemIds, setDeferredItemIds] = useState<readonly string[]>([])
  const [undoneReview, setUndoneReview] = useState<MonthReview | null>(null)

  const exitingItemIds = exitingCards
    .filter((card) => card.month === month)
    .map((card) => card.summary.item.id)
  const waitingSummaries = orderReviewQueue(queue, undoneReview?.itemId, deferredItemIds).filter(
    ({ item }) => !exitingItemIds.includes(item.id),
  )
  const waitingCards = waitingSummaries.slice(0, VISIBLE_CARD_COUNT).map((summary) => ({
    key: `${month}/${summary.item.id}`,
    summary,
    month,
    entryStatus: undoneReview?.itemId === summary.item.id ? undoneReview.status : undefined,
  }))

  function announceResult(result: string): void {
    const nextName = waitingSummaries[1]?.item.name
    AccessibilityInfo.announceForAccessibility(nextName ? `${result}. Next: ${nextName}` : result)
  }

  async function answerCard(card: DeckCard, status: ReviewStatus): Promise<void> {
    const { id: itemId, name } = card.summary.item
    const exitingCard = { ...card, exitStatus: status }
    setExitingCards((cards) => [exitingCard, ...cards])
    setUndoneReview(null)
    playHaptics(status === 'used' ? 'success' : 'light')

    const [isSaved] = await Promise.all([
      saveUndoably((context) => saveReview(context, { itemId, month: card.month, status })),
      waitMilliseconds(durations.cardExit),
    ])
    setExitingCards((cards) => cards.filter((other) => other !== exitingCard))
    if (isSaved) announceResult(`${name}: ${MONTH_STATE_LABELS[status]}`)
  }

  function deferCard({ summary: { item } }: DeckCard): void {
    setUndoneReview(null)
    setDeferredItemIds((itemIds) => [...itemIds.filter((itemId) => itemId !== item.id), item.id])
    announceResult(`${item.name} moved to the back`)
  }

  function restoreCard({ transitions }: ReviewChange): void {
    setUndoneReview(transitions[0]?.after ?? null)
    AccessibilityInfo.announceForAccessibility(
      `${formatCount(transitions.length, 'answer')} undone`,
    )
  }

  return {
    waitingCards,
    exitingCards,
    waitingCount: waitingSummaries.length,
    answerCard,
    deferCard,
    undoLastAnswer: () => void undoLastChange(restoreCard),
  }
}
