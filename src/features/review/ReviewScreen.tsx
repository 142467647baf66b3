import { type ReactNode, useState } from 'react'
import { IconAction } from '@/shared/components/controls/IconAction'
import { BadgeCelebration } from './components/BadgeCelebration'
import { ChecklistView } from './components/ChecklistView'
import { DeckView } from './components/DeckView'
import { ReviewHeader } from './components/ReviewHeader'
import { useReviewChecklist } from './hooks/useReviewChecklist'
import { useReviewDeck } from './hooks/useReviewDeck'
import { useReviewQueue } from './hooks/useReviewQueue'

interface ReviewScreenProps {
  /** Shown once a month is complete. The route supplies it, because it belongs to another feature. */
  backupReminder: ReactNode
}

export function ReviewScreen({ backupReminder }: ReviewScreenProps): ReactNode {
  const review = useReviewQueue()
  const { queue, month } = review
  const deck = useReviewDeck(queue, month)
  const checklist = useReviewChecklist(month)
  const [prefersChecklist, setPrefersChecklist] = useState(false)

  const header = (
    <ReviewHeader review={review}>
      {queue.length > 0 && (
        <IconAction
          icon={prefersChecklist ? 'cards-outline' : 'format-list-checks'}
          label={prefersChecklist ? 'Review as cards' : 'Review as a list'}
          onPress={() => setPrefersChecklist(!prefersChecklist)}
        />
      )}
    </ReviewHeader>
  )

  return (
    <>
      {prefersChecklist && queue.length > 0 ? (
        <ChecklistView
          header={header}
          review={review}
          checklist={checklist}
          onUndo={deck.undoLastAnswer}
        />
      ) : (
        <DeckView header={header} review={review} deck={deck} backupReminder={backupReminder} />
      )}
      <BadgeCelebration />
    </>
  )
}
