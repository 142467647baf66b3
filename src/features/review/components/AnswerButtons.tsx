import type { ReactNode } from 'react'
import { MONTH_STATE_LABELS } from '@/core/domain/item/item.labels'
import type { ReviewStatus } from '@/core/domain/review/review.schema'
import { AppButton } from '@/shared/components/controls/AppButton'
import { ButtonRow } from '@/shared/components/controls/ButtonRow'
import type { ReviewDeck } from '../hooks/useReviewDeck'

export function AnswerButtons({ deck }: { deck: ReviewDeck }): ReactNode {
  function answerTopCard(status: ReviewStatus): void {
    const [topCard] = deck.waitingCards
    if (topCard) void deck.answerCard(topCard, status)
  }

  return (
    <ButtonRow>
      <AppButton
        tone="neutral"
        icon="close"
        label={MONTH_STATE_LABELS.unused}
        onPress={() => answerTopCard('unused')}
      />
      <AppButton
        tone="success"
        icon="check"
        label={MONTH_STATE_LABELS.used}
        onPress={() => answerTopCard('used')}
      />
    </ButtonRow>
  )
}
