import type { ReactNode } from 'react'
import { AppButton } from '@/shared/components/controls/AppButton'
import { StatusView } from '@/shared/components/feedback/StatusView'
import { ScreenLayout } from '@/shared/components/layout/ScreenLayout'
import { ScrollContent } from '@/shared/components/layout/ScrollContent'
import { openNewItem } from '@/shared/navigation'
import type { ReviewDeck } from '../hooks/useReviewDeck'
import type { ReviewQueue } from '../hooks/useReviewQueue'
import { AnswerButtons } from './AnswerButtons'
import { CardDeck } from './CardDeck'
import { CatchUpNotice } from './CatchUpNotice'
import { MonthSummary } from './MonthSummary'
import { ReviewLinks } from './ReviewLinks'

interface DeckViewProps {
  header: ReactNode
  review: ReviewQueue
  deck: ReviewDeck
  backupReminder: ReactNode
}

/** The cards, or the state that follows them: a completed month, or nothing to review. */
export function DeckView({ header, review, deck, backupReminder }: DeckViewProps): ReactNode {
  const hasCards = deck.waitingCount + deck.exitingCards.length > 0
  const hasActiveItems = review.progress.totalCount > 0

  const footer = review.summaries.length > 0 && (
    <>
      {hasCards && <AnswerButtons deck={deck} />}
      <ReviewLinks onUndo={deck.undoLastAnswer} />
    </>
  )

  return (
    <ScreenLayout isTab header={header} footer={footer}>
      {hasCards || hasActiveItems ? (
        <ScrollContent>
          <CatchUpNotice overdueCount={review.overdueMonths.length} />
          {hasCards ? (
            <CardDeck deck={deck} />
          ) : (
            <MonthSummary review={review} backupReminder={backupReminder} />
          )}
        </ScrollContent>
      ) : (
        <StatusView
          icon="cards-outline"
          title="Add items to start reviewing"
          message="Once a month, swipe each item right if you used it and left if you did not."
        >
          <AppButton label="Add an item" onPress={openNewItem} />
        </StatusView>
      )}
    </ScreenLayout>
  )
}
